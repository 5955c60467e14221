import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AccessibleGroup from '@/components/common/AccessibleGroup';
import Icon, { type IconName } from '@/components/common/Icon';
import Text from '@/components/common/Text';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing } from '@/styles/theme';

type Props = { icon: IconName; title?: string; text: string; children?: ReactNode };

/** A warning inside a screen's content, with optional actions. */
export default function Notice({ icon, title, text, children }: Props): ReactNode {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.notice, { backgroundColor: colors.warningTint }]}>
      <AccessibleGroup label={title ? `${title}\n${text}` : text} style={styles.message}>
        {!hasLargeText && <Icon name={icon} size={26} color="warning" />}
        <View style={styles.texts}>
          {!!title && (
            <Text variant="label" color="warning">
              {title}
            </Text>
          )}
          <Text color="warning">{text}</Text>
        </View>
      </AccessibleGroup>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  message: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
