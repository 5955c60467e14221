import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '@/components/common/Text';
import { spacing } from '@/styles/theme';

type Props = { title: string; children: ReactNode };

export default function Section({ title, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" color="secondaryText" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { marginHorizontal: spacing.xs },
});
