import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

type Props = { size: number };

/** A heading arrow under two sound arcs. */
export default function Logo({ size }: Props): ReactNode {
  const { accent } = useTheme().colors;
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 64 64"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path
          d="M11 16a28 28 0 0 1 42 0M20 24a16 16 0 0 1 24 0"
          stroke={accent}
          strokeWidth={5}
          fill="none"
        />
        <Path d="M32 31l12 27-12-6-12 6z" stroke={accent} strokeWidth={3} fill={accent} />
      </Svg>
    </View>
  );
}
