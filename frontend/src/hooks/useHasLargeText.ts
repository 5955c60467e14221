import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

/** Below this width, in points of unscaled text, a long word does not fit beside an icon. */
const MIN_ROW_WIDTH = 290;

/** Overrides the system's font scale, where the platform reports none. */
export const FontScaleContext = createContext<number | null>(null);

/** True when the text is so large for the screen that it needs the full width to itself. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (use(FontScaleContext) ?? fontScale) < MIN_ROW_WIDTH;
}
