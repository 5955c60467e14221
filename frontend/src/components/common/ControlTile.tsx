import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Icon, { type IconName } from '@/components/common/Icon';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useTheme } from '@/hooks/useTheme';
import { halfWidthItem, radii, spacing, type Tone, tones, touchSizes } from '@/styles/theme';

type Props = {
  icon: IconName;
  label: string;
  accessibleName?: string;
  onPress: () => void;
  tone?: Tone;
};

/** A large walk control. With large text it is its label alone, so that all four stay on screen. */
export default function ControlTile({
  icon,
  label,
  accessibleName = label,
  onPress,
  tone = 'neutral',
}: Props): ReactNode {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { foreground, background } = tones[tone];
  return (
    <Touchable
      label={accessibleName}
      onPress={onPress}
      style={[
        styles.tile,
        hasLargeText && styles.textTile,
        { backgroundColor: colors[background] },
      ]}
    >
      {!hasLargeText && <Icon name={icon} size={32} color={foreground} />}
      <Text variant="button" color={foreground} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...halfWidthItem,
    minHeight: touchSizes.walkControl,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.card,
  },
  textTile: { minHeight: touchSizes.primary },
});
