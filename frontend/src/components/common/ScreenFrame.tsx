import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, use } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ToastView from '@/components/common/ToastView';
import { useDirection } from '@/hooks/useDirection';
import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { type ColorName, spacing } from '@/styles/theme';

type Props = {
  background?: ColorName;
  /** The content behind the status bar is dark in both colour schemes. */
  hasDarkTop?: boolean;
  /** False when the screen places the toast itself. */
  hasToast?: boolean;
  /** Called on the screen reader's escape gesture. */
  onEscape?: () => void;
  /** The main actions, which stay above the keyboard and the home bar. */
  footer?: ReactNode;
  children: ReactNode;
};

/** What every screen has: status bar, keyboard avoidance, toast, footer and the bottom inset. */
export default function ScreenFrame({
  background = 'background',
  hasDarkTop = false,
  hasToast = true,
  onEscape,
  footer,
  children,
}: Props): ReactNode {
  const { colors, scheme } = useTheme();
  const { voiceCommands } = useServices();
  const insets = useSafeAreaInsets();
  const isFocused = useIsScreenFocused();
  const direction = useDirection();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // A flattened view is no ancestor of its children, so their gestures would not reach it.
      collapsable={false}
      onAccessibilityEscape={onEscape}
      onMagicTap={() => voiceCommands.listen()}
      style={[styles.fill, { backgroundColor: colors[background], direction }]}
    >
      {isFocused && <StatusBar style={hasDarkTop || scheme === 'dark' ? 'light' : 'dark'} />}
      <View style={[styles.fill, { paddingBottom: hasTabBar ? 0 : insets.bottom }]}>
        <View style={styles.fill}>{children}</View>
        {hasToast && <ToastView style={styles.toast} />}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toast: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
