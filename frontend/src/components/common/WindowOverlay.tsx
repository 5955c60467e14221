import type { ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import Sheet from '@/components/common/Sheet';
import { useDirection } from '@/hooks/useDirection';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/styles/theme';

type Props = {
  label: string;
  /** False leaves VoiceOver's focus where it is, so that it does not talk into the microphone. */
  holdsFocus?: boolean;
  minHeight?: `${number}%`;
  onDismiss: () => void;
  children: ReactNode;
};

/** A bottom sheet that can open at any moment, above whatever screen or dialog is showing. */
export default function WindowOverlay({
  label,
  holdsFocus = true,
  minHeight,
  onDismiss,
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { voiceCommands } = useServices();
  const insets = useSafeAreaInsets();
  const direction = useDirection();

  const content = (
    <View
      // A flattened view is no ancestor of its children, so their gestures would not reach it.
      collapsable={false}
      onAccessibilityEscape={onDismiss}
      onMagicTap={() => voiceCommands.listen()}
      style={[styles.scrim, { backgroundColor: colors.scrim, direction }]}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={onDismiss}
        style={[styles.backdrop, { minHeight: insets.top + spacing.xl }]}
      />
      <Sheet style={[styles.sheet, { minHeight, paddingBottom: insets.bottom + spacing.lg }]}>
        {children}
      </Sheet>
    </View>
  );

  // iOS refuses to present a Modal while another modal is presented.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={holdsFocus}>
      {content}
    </FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  backdrop: { flexGrow: 1 },
  sheet: { flexShrink: 1 },
});
