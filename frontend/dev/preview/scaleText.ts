import { MAX_TAB_LABEL_SCALE, maxTextScales, type TextVariant, typography } from '@/styles/theme';

/** Finds a variant by its size and line height, which differs in scripts other than Latin. */
function formatRule(variant: TextVariant, scale: number, ancestorSelector = ''): string {
  const { fontSize, lineHeight } = typography[variant];
  return `${ancestorSelector} [style*="font-size: ${fontSize}px; line-height: ${lineHeight}px"] {
    font-size: ${fontSize * scale}px !important;
    line-height: ${lineHeight * scale}px !important;
  }`;
}

/** Browsers have no system text size, so this scales the app's Latin text as a phone would. */
export function scaleText(fontScale: number): void {
  const variants = Object.keys(typography) as TextVariant[];
  const rules = [
    ...variants.map((variant) =>
      formatRule(variant, Math.min(fontScale, maxTextScales[variant] ?? fontScale)),
    ),
    formatRule('caption', Math.min(fontScale, MAX_TAB_LABEL_SCALE), '[role=tab]'),
  ];
  document.head.appendChild(document.createElement('style')).textContent = rules.join('\n');
}
