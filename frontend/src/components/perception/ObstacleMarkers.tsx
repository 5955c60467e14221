import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import Chip from '@/components/common/Chip';
import type { IconName } from '@/components/common/Icon';
import type { ObjectLabel } from '@/domain/perception/objectClasses';
import { getSide } from '@/domain/perception/obstacleAlerts';
import { SIDES } from '@/domain/perception/surfaces';
import { isHanging } from '@/domain/perception/tracking';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { formatObjectName } from '@/i18n/perception/formatPerception';
import { leftToRight, spacing } from '@/styles/theme';

const MAX_MARKERS_PER_SIDE = 2;

const OBJECT_ICONS: Record<ObjectLabel, IconName> = {
  person: 'walk',
  bicycle: 'bicycle',
  car: 'car',
  motorcycle: 'motorbike',
  bus: 'bus',
  train: 'tram',
  truck: 'truck',
  trafficLight: 'traffic-light',
  fireHydrant: 'fire-hydrant',
  stopSign: 'octagon',
  parkingMeter: 'parking',
  bench: 'bench',
  dog: 'dog-side',
  horse: 'horse',
  umbrella: 'umbrella',
  suitcase: 'bag-suitcase',
  chair: 'seat',
  plant: 'flower',
  table: 'table-furniture',
  obstacle: 'alert',
};

/** Marks the nearest obstacles over the third of the camera picture that each is in. */
export default function ObstacleMarkers(): ReactNode {
  const formatter = useFormatter();
  const obstacles = useStore(useServices().perception.store, (state) => state.obstacles);
  const nearestFirst = [...obstacles].sort(
    (first, second) => (first.distanceM ?? 0) - (second.distanceM ?? 0),
  );

  return (
    <View style={[styles.sides, leftToRight]}>
      {SIDES.map((side) => (
        <View key={side} style={styles.side}>
          {nearestFirst
            .filter(({ bearingDeg }) => getSide(bearingDeg) === side)
            .slice(0, MAX_MARKERS_PER_SIDE)
            .map((track) => (
              <Chip
                key={track.id}
                tone="accent"
                icon={isHanging(track) ? 'head-alert' : OBJECT_ICONS[track.label]}
                label={
                  track.distanceM === null
                    ? formatter.t('perception.near')
                    : formatter.formatShortDistance(track.distanceM)
                }
                accessibleName={formatObjectName(formatter, track)}
              />
            ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { flex: 1, flexDirection: 'row' },
  side: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
