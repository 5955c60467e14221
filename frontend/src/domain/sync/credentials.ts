export const MAX_EMAIL_LENGTH = 320;
export const CODE_LENGTH = 8;
export const CODE_LIFETIME_MS = 15 * 60_000;

/** The zeros of the ASCII, Arabic-Indic, Persian, Devanagari and full-width digits. */
const ZERO_CODE_POINTS = [0x30, 0x660, 0x6f0, 0x966, 0xff10];

function convertDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? '' : String(codePoint - zero);
}

/** Returns the digits in typed, pasted or dictated `text` as ASCII digits. */
export function normalizeCode(text: string): string {
  return [...text].map(convertDigit).join('');
}

export function normalizeEmail(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '').toLowerCase();
}

/** Detects typing errors offline. The server does the full validation. */
export function isPlausibleEmail(text: string): boolean {
  return /^[^@]+@[^@.]+(\.[^@.]+)+$/.test(normalizeEmail(text));
}
