const lightColors = {
  background: '#F6F4F0',
  surface: '#FFFFFF',
  sheet: '#F6F4F0',
  control: '#FFFFFF',
  divider: '#E2E0DA',
  outline: '#6B7775',
  text: '#16201F',
  secondaryText: '#46524F',
  primary: '#0A4A4F',
  onPrimary: '#FFFFFF',
  primaryTint: '#DCECEA',
  accent: '#FFCB3D',
  onAccent: '#16201F',
  warning: '#5C3D00',
  warningTint: '#FFF0C7',
  danger: '#9A1B1B',
  dangerTint: '#FFFFFF',
  hero: '#0A4A4F',
  onHero: '#FFFFFF',
  onHeroSecondary: '#DCECEA',
  heroControl: '#2B6367',
  scrim: 'rgba(11, 18, 19, 0.6)',
  mapGround: '#E9E6DF',
  mapStreet: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  ...lightColors,
  background: '#0B1213',
  surface: '#223132',
  sheet: '#182425',
  control: '#223132',
  divider: '#364748',
  outline: '#8A9C99',
  text: '#F4F7F6',
  secondaryText: '#B4C4C1',
  primary: '#7FDDD2',
  onPrimary: '#0B1213',
  primaryTint: '#173B3D',
  warning: '#FFCB3D',
  warningTint: '#3A2F0C',
  danger: '#FFA79E',
  dangerTint: '#3B1D1B',
  scrim: 'rgba(0, 0, 0, 0.7)',
  mapGround: '#101B1C',
  mapStreet: '#27383A',
};

export const palettes: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** Foreground and background of tinted elements. Every pair has a contrast of 7:1 or more. */
export const tones = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  solid: { foreground: 'onPrimary', background: 'primary' },
  accent: { foreground: 'onAccent', background: 'accent' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  neutral: { foreground: 'text', background: 'control' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radii = { tile: 14, card: 18, sheet: 26, pill: 999 } as const;
export const touchSizes = { minimum: 48, primary: 60, walkControl: 88 } as const;

export const DISABLED_OPACITY = 0.45;
export const shadows = {
  card: '0 2px 10px rgba(22, 32, 31, 0.07)',
  raised: '0 4px 16px rgba(22, 32, 31, 0.18)',
} as const;

export const fontFamilies = {
  regular: 'AtkinsonHyperlegibleNext_400Regular',
  bold: 'AtkinsonHyperlegibleNext_700Bold',
} as const;

export const typography = {
  distance: { fontSize: 56, lineHeight: 62, weight: 'bold' },
  title: { fontSize: 34, lineHeight: 42, weight: 'bold' },
  heading: { fontSize: 26, lineHeight: 32, weight: 'bold' },
  button: { fontSize: 20, lineHeight: 26, weight: 'bold' },
  lead: { fontSize: 20, lineHeight: 28, weight: 'regular' },
  label: { fontSize: 18, lineHeight: 24, weight: 'bold' },
  announcement: { fontSize: 18, lineHeight: 23, weight: 'bold' },
  body: { fontSize: 18, lineHeight: 25, weight: 'regular' },
  chip: { fontSize: 16, lineHeight: 22, weight: 'bold' },
  caption: { fontSize: 16, lineHeight: 22, weight: 'regular' },
} as const;

export type TextVariant = keyof typeof typography;

/** These grow less with the system text size, or a word would not fit a line nor a prompt the screen. */
export const maxTextScales: Partial<Record<TextVariant, number>> = {
  distance: 1.3,
  title: 1.3,
  heading: 1.5,
  announcement: 1.5,
};

/** Three labels share the width; Home repeats each tab at full text size. */
export const MAX_TAB_LABEL_SCALE = 1.2;

/** For pictures of real space: the walker's left stays left in every language. */
export const leftToRight = { direction: 'ltr' } as const;

/** In a wrapping row, two such items share a line while their content fits. */
export const halfWidthItem = { flexGrow: 1, minWidth: '47.8%', maxWidth: '100%' } as const;
