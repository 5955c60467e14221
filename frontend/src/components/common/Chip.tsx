import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import AccessibleGroup from '@/components/common/AccessibleGroup';
import Icon, { type IconName } from '@/components/common/Icon';
import Text from '@/components/common/Text';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing, type Tone, tones } from '@/styles/theme';

type Props = { icon: IconName; label: string; accessibleName?: string; tone?: Tone };

export default function Chip({
  icon,
  label,
  accessibleName = label,
  tone = 'primary',
}: Props): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <AccessibleGroup
      label={accessibleName}
      style={[styles.chip, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={20} color={foreground} />
      <Text variant="chip" color={foreground}>
        {label}
      </Text>
    </AccessibleGroup>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.card,
  },
});
