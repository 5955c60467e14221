import type { TextStyle } from 'react-native';

import type { Language } from '@/domain/settings/settings';
import { useSetting } from '@/hooks/useSettings';
import { fontFamilies, type TextVariant, typography } from '@/styles/theme';

/** Atkinson Hyperlegible Next covers Latin script only. */
const SYSTEM_FONT_LANGUAGES: Language[] = ['ru', 'ar', 'hi', 'ja', 'zh'];

export function useTextStyle(variant: TextVariant): TextStyle {
  const { fontSize, lineHeight, weight } = typography[variant];
  if (!SYSTEM_FONT_LANGUAGES.includes(useSetting('language'))) {
    return { fontSize, lineHeight, fontFamily: fontFamilies[weight] };
  }
  // Arabic and Devanagari marks are clipped at the Latin line height.
  return {
    fontSize,
    lineHeight: Math.max(lineHeight, fontSize * 1.4),
    fontWeight: weight === 'bold' ? '700' : '400',
  };
}
