import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import Icon from '@/components/common/Icon';
import Text from '@/components/common/Text';
import { useAccessibilityLanguage } from '@/hooks/useAccessibilityLanguage';
import { useDirection } from '@/hooks/useDirection';
import { useSpokenMessage } from '@/hooks/useSpokenMessage';
import { useTextStyle } from '@/hooks/useTextStyle';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing, touchSizes } from '@/styles/theme';

type Props = Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
  label: string;
  /** Shown under the field, such as a character count. */
  hint?: string;
  /** Shown under the field and spoken. */
  error?: string | null;
  /** A control inside the field, such as the dictation button. */
  control?: ReactNode;
};

export default function TextField({
  label,
  hint,
  error,
  control,
  style,
  ...inputProps
}: Props): ReactNode {
  const { colors, scheme } = useTheme();
  const textStyle = useTextStyle('body');
  const textAlign = useDirection() === 'rtl' ? 'right' : 'left';
  const [isFocused, setIsFocused] = useState(false);
  useSpokenMessage(error);
  const restingBorderColor = isFocused ? colors.primary : colors.outline;

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color="secondaryText" style={styles.inset}>
        {label}
      </Text>
      <View
        style={[
          styles.box,
          {
            backgroundColor: colors.control,
            borderColor: error ? colors.danger : restingBorderColor,
          },
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityLanguage={useAccessibilityLanguage()}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.secondaryText}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            textStyle,
            { color: colors.text, textAlign },
            style,
          ]}
        />
        {control}
      </View>
      {!!error && (
        <View style={[styles.error, styles.inset]}>
          <Icon name="alert-circle" size={22} color="danger" />
          <Text variant="chip" color="danger">
            {error}
          </Text>
        </View>
      )}
      {!!hint && (
        <Text variant="caption" color="secondaryText" style={styles.inset}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  inset: { marginHorizontal: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  input: { flex: 1, minWidth: 0, minHeight: touchSizes.minimum, padding: spacing.md },
  multiline: { minHeight: touchSizes.walkControl, textAlignVertical: 'top' },
  error: { flexDirection: 'row', gap: spacing.sm },
});
