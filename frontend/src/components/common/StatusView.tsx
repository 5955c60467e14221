import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import Icon, { type IconName } from '@/components/common/Icon';
import Text from '@/components/common/Text';
import { useSpokenMessage } from '@/hooks/useSpokenMessage';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing, type Tone, tones } from '@/styles/theme';

type Props = {
  /** An icon name, or `loading` for a spinner. */
  icon?: IconName;
  /** Drawn instead of the icon. */
  illustration?: ReactNode;
  tone?: Tone;
  title: string;
  message?: string;
  /** Says the title and message when they appear. Use it for results and errors. */
  isSpoken?: boolean;
  /** The next actions. */
  children?: ReactNode;
};

/** A loading, empty, error, offline or permission state. */
export default function StatusView({
  icon = 'loading',
  illustration,
  tone = 'primary',
  title,
  message,
  isSpoken = false,
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  useSpokenMessage(isSpoken ? [title, message].filter(Boolean).join('\n') : null);

  return (
    <View style={styles.status}>
      <View aria-hidden style={styles.picture}>
        {illustration ?? (
          <View style={[styles.circle, { backgroundColor: colors[background] }]}>
            {icon === 'loading' ? (
              <ActivityIndicator size="large" color={colors[foreground]} />
            ) : (
              <Icon name={icon} size={48} color={foreground} />
            )}
          </View>
        )}
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      {!!message && (
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
  picture: { alignItems: 'center', marginBottom: spacing.md },
  circle: {
    width: 104,
    height: 104,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actions: { gap: spacing.sm, marginTop: spacing.lg },
});
