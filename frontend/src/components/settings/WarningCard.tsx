import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AccessibleGroup from '@/components/common/AccessibleGroup';
import Icon from '@/components/common/Icon';
import type { IconName } from '@/components/common/Icon';
import Text from '@/components/common/Text';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing } from '@/styles/theme';

type Props = { icon: IconName; title: string; text: string };

export default function WarningCard({ icon, title, text }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <AccessibleGroup
      label={`${title}\n${text}`}
      style={[styles.card, { backgroundColor: colors.warningTint }]}
    >
      <View style={styles.header}>
        <Icon name={icon} color="warning" />
        <Text variant="label" color="warning">
          {title}
        </Text>
      </View>
      <Text variant="caption">{text}</Text>
    </AccessibleGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.lg, borderRadius: radii.card },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
