import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDirection } from '@/hooks/useDirection';
import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/styles/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** These follow the reading direction. Turn arrows show real directions and never mirror. */
const MIRRORED_ICONS: IconName[] = ['arrow-left', 'chevron-left', 'chevron-right'];

type Props = { name: IconName; size?: number; color?: ColorName };

export default function Icon({ name, size = 24, color = 'text' }: Props): ReactNode {
  const { colors } = useTheme();
  const isMirrored = useDirection() === 'rtl' && MIRRORED_ICONS.includes(name);
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <MaterialCommunityIcons name={name} size={size} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
