import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import Icon, { type IconName } from '@/components/common/Icon';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useTheme } from '@/hooks/useTheme';
import { DISABLED_OPACITY, spacing, type Tone, tones, touchSizes } from '@/styles/theme';

type Props = {
  label: string;
  /** The accessible name, where `label` needs its context: "Delete Construction". */
  accessibleName?: string;
  onPress: () => void;
  /** `text` has no background. */
  tone?: Tone | 'text';
  size?: 'large' | 'small';
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function Button({
  label,
  accessibleName = label,
  tone = 'solid',
  size = 'large',
  icon,
  trailingIcon,
  style,
  ...touchableProps
}: Props): ReactNode {
  const { colors } = useTheme();
  const hasIcons = !useHasLargeText();
  const foreground = tone === 'text' ? 'primary' : tones[tone].foreground;
  const backgroundColor = tone === 'text' ? undefined : colors[tones[tone].background];

  return (
    <Touchable
      {...touchableProps}
      label={accessibleName}
      style={[
        styles.button,
        size === 'large' && tone !== 'text' && styles.large,
        tone === 'danger' && { borderWidth: 2, borderColor: colors.danger },
        touchableProps.isDisabled && styles.disabled,
        { backgroundColor },
        style,
      ]}
    >
      {touchableProps.isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        hasIcons && icon && <Icon name={icon} color={foreground} />
      )}
      <Text variant={size === 'large' ? 'button' : 'label'} color={foreground} isCentered>
        {label}
      </Text>
      {hasIcons && trailingIcon && <Icon name={trailingIcon} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: touchSizes.primary / 2,
  },
  large: { minHeight: touchSizes.primary },
  disabled: { opacity: DISABLED_OPACITY },
});
