import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import type { MapViewProps } from '@/ports/core';
import { radii } from '@/styles/theme';

type Props = Pick<MapViewProps, 'points' | 'hazards'> & { height: number };

/** A small still map of a whole route. */
export default function MapPreview({ points, hazards, height }: Props): ReactNode {
  const { MapView } = useServices().adapters;
  return (
    <View aria-hidden style={[styles.map, { height }]}>
      <View style={styles.overhang}>
        <MapView points={points} hazards={hazards} focus={points} walker={null} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: radii.card, overflow: 'hidden', pointerEvents: 'none' },
  // A map keeps its credit clear of the sheet that overlaps it on other screens.
  overhang: { flex: 1, marginBottom: -radii.sheet },
});
