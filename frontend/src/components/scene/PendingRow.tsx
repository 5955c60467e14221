import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import AccessibleGroup from '@/components/common/AccessibleGroup';
import Text from '@/components/common/Text';
import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/styles/theme';

type Props = { label: string };

export default function PendingRow({ label }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <AccessibleGroup label={label} aria-busy style={styles.row}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Text variant="lead" color="secondaryText">
        {label}
      </Text>
    </AccessibleGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
});
