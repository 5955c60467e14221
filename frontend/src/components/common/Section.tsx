import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '@/components/common/Text';
import { spacing } from '@/styles/theme';

type Props = { title: string; control?: ReactNode; children?: ReactNode };

export default function Section({ title, control, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="label" color="secondaryText" style={styles.title}>
          {title}
        </Text>
        {control}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: { marginHorizontal: spacing.xs },
});
