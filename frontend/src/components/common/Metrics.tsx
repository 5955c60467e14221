import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AccessibleGroup from '@/components/common/AccessibleGroup';
import Text from '@/components/common/Text';
import { spacing } from '@/styles/theme';

type Props = {
  /** All the figures as one sentence for the screen reader. */
  label: string;
  metrics: { value: string; caption: string }[];
};

export default function Metrics({ label, metrics }: Props): ReactNode {
  return (
    <AccessibleGroup label={label} style={styles.row}>
      {metrics.map(({ value, caption }) => (
        <View key={caption}>
          <Text variant="heading">{value}</Text>
          <Text variant="caption" color="secondaryText">
            {caption}
          </Text>
        </View>
      ))}
    </AccessibleGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
});
