import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import Button from '@/components/common/Button';
import Icon from '@/components/common/Icon';
import Text from '@/components/common/Text';
import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing } from '@/styles/theme';

type Props = { style?: StyleProp<ViewStyle> };

/** The current toast. It is part of the focused screen's layout, so it covers no control. */
export default function ToastView({ style }: Props): ReactNode {
  const { messages } = useServices();
  const { colors } = useTheme();
  const toast = useStore(messages.toast);
  const isFocused = useIsScreenFocused();
  if (!toast || !isFocused) return null;

  const { text, tone, action } = toast;
  return (
    <View style={[styles.toast, { backgroundColor: colors.text }, style]}>
      <Icon name={tone === 'error' ? 'alert-circle' : 'check-circle'} color="background" />
      <Text variant="label" color="background" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Button
          label={action.label}
          tone="accent"
          size="small"
          onPress={() => {
            messages.hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  text: { flexGrow: 1, flexBasis: '40%' },
});
