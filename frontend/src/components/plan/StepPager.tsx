import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import ActionButtons from '@/components/common/ActionButtons';
import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import { MANEUVER_ICONS } from '@/components/common/maneuverIcons';
import Text from '@/components/common/Text';
import type { RoutePlan } from '@/domain/guidance/routePlan';
import { useAccessibilityLanguage } from '@/hooks/useAccessibilityLanguage';
import { useDirection } from '@/hooks/useDirection';
import { useFormatter } from '@/hooks/useFormatter';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useServices } from '@/hooks/useServices';
import { formatStep } from '@/i18n/guidance/formatStep';
import { spacing } from '@/styles/theme';

const SWIPE_DISTANCE = 24;

type Props = { plan: RoutePlan };

/** One step at a time: by swipe, by button, or by the screen reader's adjust gesture. */
export default function StepPager({ plan }: Props): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const { messages } = useServices();
  const forwardSign = useDirection() === 'rtl' ? 1 : -1;
  const hasLargeText = useHasLargeText();
  const accessibilityLanguage = useAccessibilityLanguage();
  const [selectedIndex, setSelectedIndex] = useState(0);
  // The route is planned again when the position returns, and can then have fewer steps.
  const stepIndex = Math.min(selectedIndex, plan.steps.length - 1);
  const step = plan.steps[stepIndex];
  if (!step) return null;

  function formatPosition(index: number): string {
    return t('plan.preview.stepPosition', { position: index + 1, total: plan.steps.length });
  }

  function formatSpokenStep(index: number): string {
    const { instruction, detail } = formatStep(formatter, plan, index);
    return [instruction, detail, formatPosition(index)].filter(Boolean).join('\n');
  }

  function showStep(index: number): void {
    if (plan.steps[index]) setSelectedIndex(index);
  }

  function showAndSpeakStep(index: number): void {
    showStep(index);
    if (plan.steps[index]) messages.speak(formatSpokenStep(index));
  }

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) =>
      showAndSpeakStep(stepIndex + Math.sign(translationX) * forwardSign),
    );
  const { instruction, detail } = formatStep(formatter, plan, stepIndex);

  return (
    <Card variant="padded">
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View
          accessible
          // iOS gets the adjustable trait from this role only, not from `role="slider"`.
          accessibilityRole="adjustable"
          accessibilityLanguage={accessibilityLanguage}
          aria-label={t('plan.preview.steps')}
          aria-valuemin={1}
          aria-valuemax={plan.steps.length}
          aria-valuenow={stepIndex + 1}
          aria-valuetext={formatSpokenStep(stepIndex)}
          accessibilityActions={[
            { name: 'increment', label: t('plan.preview.next') },
            { name: 'decrement', label: t('plan.preview.previous') },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            showStep(stepIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          style={styles.page}
        >
          <Text variant="caption" color="secondaryText">
            {formatPosition(stepIndex)}
          </Text>
          <View style={styles.step}>
            {!hasLargeText && (
              <Icon name={MANEUVER_ICONS[step.maneuver]} size={48} color="primary" />
            )}
            <View style={styles.texts}>
              <Text variant="button">{instruction}</Text>
              {!!detail && (
                <Text variant="caption" color="secondaryText">
                  {detail}
                </Text>
              )}
            </View>
          </View>
        </View>
      </GestureDetector>
      <ActionButtons
        actions={[
          {
            label: t('plan.preview.previous'),
            icon: 'chevron-left',
            isDisabled: stepIndex === 0,
            onPress: () => showAndSpeakStep(stepIndex - 1),
          },
          {
            label: t('plan.preview.next'),
            trailingIcon: 'chevron-right',
            isDisabled: stepIndex === plan.steps.length - 1,
            onPress: () => showAndSpeakStep(stepIndex + 1),
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.xs },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 74 },
  texts: { flex: 1 },
});
