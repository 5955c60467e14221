import { type ReactNode, use } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import Heading from '@/components/common/Heading';
import Sheet from '@/components/common/Sheet';
import Text from '@/components/common/Text';
import VoiceCommandButton from '@/components/voice/VoiceCommandButton';
import { useDirection } from '@/hooks/useDirection';
import { useServices } from '@/hooks/useServices';
import { useSpokenMessage } from '@/hooks/useSpokenMessage';
import { useTheme } from '@/hooks/useTheme';
import { ControlLayerContext } from '@/hooks/useVoiceControl';
import { spacing } from '@/styles/theme';

type Props = { title: string; message?: string; onDismiss: () => void; children: ReactNode };

/** A modal bottom sheet that holds focus. It is shown while it is mounted. */
export default function Dialog({ title, message, onDismiss, children }: Props): ReactNode {
  const { colors } = useTheme();
  const { voiceCommands, adapters } = useServices();
  // A screen reader reads the heading when it takes focus.
  useSpokenMessage(useStore(adapters.screenReader.isEnabled) ? null : title);
  const insets = useSafeAreaInsets();
  const direction = useDirection();
  const layer = use(ControlLayerContext) + 1;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        accessibilityViewIsModal
        onAccessibilityEscape={onDismiss}
        onMagicTap={() => voiceCommands.listen()}
        style={[styles.scrim, { backgroundColor: colors.scrim, paddingTop: insets.top, direction }]}
      >
        <ControlLayerContext value={layer}>
          <ScrollView keyboardShouldPersistTaps="handled" bounces={false} style={styles.scroll}>
            <Sheet style={{ paddingBottom: insets.bottom + spacing.lg }}>
              <View style={styles.header}>
                <Heading variant="heading">{title}</Heading>
                <VoiceCommandButton />
              </View>
              {!!message && <Text color="secondaryText">{message}</Text>}
              {children}
            </Sheet>
          </ScrollView>
        </ControlLayerContext>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  scroll: { flexGrow: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
