import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Divider from '@/components/common/Divider';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing } from '@/styles/theme';

type Props = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a virtualized list; the rows together look like a `Card`. */
export default function CardSegment({ isFirst, isLast, children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface },
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { marginHorizontal: spacing.lg, overflow: 'hidden' },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    marginBottom: spacing.lg,
  },
});
