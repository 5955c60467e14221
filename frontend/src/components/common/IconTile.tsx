import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon, { type IconName } from '@/components/common/Icon';
import { useTheme } from '@/hooks/useTheme';
import { radii, type Tone, tones } from '@/styles/theme';

type Props = { name: IconName; tone?: Tone };

export default function IconTile({ name, tone = 'primary' }: Props): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={name} size={26} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 46,
    height: 46,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
