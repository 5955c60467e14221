import type { ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useAccessibilityLanguage } from '@/hooks/useAccessibilityLanguage';
import { useVoiceControl } from '@/hooks/useVoiceControl';
import { touchSizes } from '@/styles/theme';

type AccessibilityAction = { label: string; onPress: () => void };

type Props = {
  /** The accessible name. */
  label: string;
  /** What the user says to press the control; `label` by default, null for none. */
  voiceLabel?: string | null;
  onPress: () => void;
  role?: 'button' | 'radio' | 'switch' | 'tab';
  isDisabled?: boolean;
  isBusy?: boolean;
  isChecked?: boolean;
  isSelected?: boolean;
  actions?: AccessibilityAction[];
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control: name, role, state, target size, press feedback and voice command. */
export default function Touchable({
  label,
  voiceLabel = label,
  onPress,
  role = 'button',
  isDisabled = false,
  isBusy = false,
  isChecked,
  isSelected,
  actions,
  style,
  children,
}: Props): ReactNode {
  const isInactive = isDisabled || isBusy;
  useVoiceControl(isInactive ? null : voiceLabel, label, onPress);

  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityLanguage={useAccessibilityLanguage()}
      aria-busy={isBusy}
      aria-checked={isChecked}
      aria-selected={isSelected}
      accessibilityActions={actions?.map((action) => ({ name: action.label, label: action.label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions?.find((action) => action.label === nativeEvent.actionName)?.onPress()
      }
      disabled={isInactive}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: touchSizes.minimum, minHeight: touchSizes.minimum },
  pressed: { opacity: 0.7 },
});
