import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AccessibleGroup from '@/components/common/AccessibleGroup';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing } from '@/styles/theme';

type Props = { stepIndex: number; stepCount: number };

export default function StepProgress({ stepIndex, stepCount }: Props): ReactNode {
  const { t } = useFormatter();
  const { colors } = useTheme();
  return (
    <AccessibleGroup
      label={t('onboarding.progress', { step: stepIndex + 1, stepCount })}
      style={styles.bar}
    >
      {Array.from({ length: stepCount }, (_item, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index <= stepIndex ? colors.accent : colors.heroControl },
          ]}
        />
      ))}
    </AccessibleGroup>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: 'row', gap: spacing.xs, paddingVertical: spacing.lg },
  segment: { flex: 1, height: 6, borderRadius: radii.pill },
});
