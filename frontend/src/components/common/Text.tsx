import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { useAccessibilityLanguage } from '@/hooks/useAccessibilityLanguage';
import { useTextStyle } from '@/hooks/useTextStyle';
import { useTheme } from '@/hooks/useTheme';
import { type ColorName, maxTextScales, type TextVariant } from '@/styles/theme';

type Props = TextProps & { variant?: TextVariant; color?: ColorName; isCentered?: boolean };

export default function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: Props): ReactNode {
  const { colors } = useTheme();
  const textStyle = useTextStyle(variant);
  // React Native mirrors 'left' in a right-to-left layout.
  const textAlign = isCentered ? 'center' : 'left';
  return (
    <NativeText
      accessibilityLanguage={useAccessibilityLanguage()}
      maxFontSizeMultiplier={maxTextScales[variant]}
      {...textProps}
      android_hyphenationFrequency="normal"
      style={[textStyle, { color: colors[color], textAlign, flexShrink: 1 }, style]}
    />
  );
}
