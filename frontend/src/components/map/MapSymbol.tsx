import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { Colors } from '@/styles/theme';

export const MAP_SYMBOL_SIZE = 56;

export type MapSymbolKind = 'walker' | 'destination' | 'hazard';

type Props = { kind: MapSymbolKind; colors: Colors; headingDeg?: number | null };

/** A map marker in SVG, centred on the origin. */
export default function MapSymbol({ kind, colors, headingDeg = null }: Props): ReactNode {
  const outline = { fill: colors.accent, stroke: colors.onAccent, strokeWidth: 2.5 };
  if (kind === 'hazard') return <Path d="M0-13L13 10H-13z" strokeLinejoin="round" {...outline} />;
  if (kind === 'destination') {
    return (
      <G>
        <Circle r={13} {...outline} />
        <Circle r={4} fill={colors.onAccent} />
      </G>
    );
  }
  return (
    <G>
      <Circle r={MAP_SYMBOL_SIZE / 2 - 2} fill={colors.primary} opacity={0.2} />
      <Circle r={15} fill={colors.primary} stroke={colors.onHero} strokeWidth={3} />
      {headingDeg !== null && (
        <Path d="M0-8L6 7 0 4-6 7z" fill={colors.onPrimary} transform={`rotate(${headingDeg})`} />
      )}
    </G>
  );
}
