import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/common/Icon';
import IconTile from '@/components/common/IconTile';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { halfWidthItem, radii, shadows, spacing, type Tone } from '@/styles/theme';

type Props = { icon: IconName; tone?: Tone; title: string; subtitle: string; onPress: () => void };

export default function HomeTile({ icon, tone, title, subtitle, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      label={`${title}, ${subtitle}`}
      voiceLabel={title}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      <IconTile name={icon} tone={tone} />
      <Text variant="button" style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" color="secondaryText">
        {subtitle}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...halfWidthItem,
    padding: spacing.lg,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  title: { marginTop: spacing.lg },
});
