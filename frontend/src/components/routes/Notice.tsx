import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon, { type IconName } from '@/components/common/Icon';
import Text from '@/components/common/Text';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing } from '@/styles/theme';

type Props = { icon: IconName; text: string; children?: ReactNode };

/** A warning inside a screen's content, with optional actions. */
export default function Notice({ icon, text, children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.notice, { backgroundColor: colors.warningTint }]}>
      <View style={styles.message}>
        <Icon name={icon} size={26} color="warning" />
        <Text color="warning">{text}</Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  message: { flexDirection: 'row', gap: spacing.md },
});
