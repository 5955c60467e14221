import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { radii } from '@/styles/theme';

const WIDTH = 360;
const HEIGHT = 180;

type Props = { scene: 'mount' | 'hangingObstacle' };

/** A walker with a cane, seen from the side, and the view of the phone on their chest. */
export default function WalkerIllustration({ scene }: Props): ReactNode {
  const { colors } = useTheme();
  const lineStyle = { stroke: colors.primary, fill: 'none' };
  const highlight = { fill: colors.accent, stroke: colors.onAccent, strokeWidth: 2.5 };

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.primaryTint }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M112 66L360 2V164H318z" fill={colors.accent} opacity={0.35} />
        <Rect y={164} width={WIDTH} height={16} fill={colors.primary} opacity={0.2} />

        {scene === 'mount' ? (
          <Path d="M132 66H300M288 56l12 10-12 10" strokeWidth={4} {...lineStyle} />
        ) : (
          <G>
            <Path d="M296 164V14H218M230 14V30M270 14V30" strokeWidth={4} {...lineStyle} />
            <Rect x={218} y={30} width={64} height={46} rx={8} {...highlight} />
            <Path d="M250 41V55M250 65v0.1" stroke={colors.onAccent} strokeWidth={6} />
            <Path
              d="M62 20a16 16 0 0 0 0 20M52 13a27 27 0 0 0 0 34"
              strokeWidth={4}
              {...lineStyle}
            />
          </G>
        )}

        <Circle cx={90} cy={30} r={14} fill={colors.primary} />
        <Path d="M87 62L84 100" strokeWidth={27} {...lineStyle} />
        <Path d="M88 104l16 26 4 28M80 104l-5 28-16 25" strokeWidth={13} {...lineStyle} />
        <Path d="M86 64l10 27 22 10" strokeWidth={10} {...lineStyle} />
        <Path d="M118 99L186 161" stroke={colors.text} strokeWidth={3.5} />
        <Path d="M172 148L186 161" stroke={colors.danger} strokeWidth={4} />
        <Path d="M80 49Q94 48 106 60" stroke={colors.accent} strokeWidth={3} fill="none" />
        <Rect x={102} y={58} width={10} height={26} rx={3} {...highlight} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: WIDTH / HEIGHT, borderRadius: radii.card, overflow: 'hidden' },
});
