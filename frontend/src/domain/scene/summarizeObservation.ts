import type { ObjectLabel } from '@/domain/perception/objectClasses';
import type { Detection, SceneObservation, Surface } from '@/domain/perception/types';

const MAX_GROUP_COUNT = 6;
const MAX_STATED_DISTANCE_M = 5;
/** These vary too much in size: a light across the street comes out at half its distance. */
const UNMEASURABLE_LABELS: ObjectLabel[] = ['trafficLight', 'stopSign'];
/** The middle third of a portrait frame. */
const AHEAD_HALF_ANGLE_DEG = 9;

export type FrameSide = 'ahead' | 'left' | 'right';

/** `nearestM` is null when the estimate is not good enough to say. */
export type ObjectGroup = {
  label: ObjectLabel;
  side: FrameSide;
  count: number;
  nearestM: number | null;
};
export type SurfaceArea = {
  surface: Exclude<Surface, 'sidewalk'>;
  side: FrameSide | 'bothSides' | 'across';
};
export type ObservationSummary = { groups: ObjectGroup[]; areas: SurfaceArea[] };

export function getFrameSide(bearingDeg: number): FrameSide {
  if (Math.abs(bearingDeg) <= AHEAD_HALF_ANGLE_DEG) return 'ahead';
  return bearingDeg < 0 ? 'left' : 'right';
}

function groupObjects(objects: Detection[]): ObjectGroup[] {
  const groups = new Map<string, ObjectGroup>();
  const nearestFirst = [...objects].sort((first, second) => first.distanceM - second.distanceM);
  for (const { label, bearingDeg, distanceM } of nearestFirst) {
    const side = getFrameSide(bearingDeg);
    const isMeasurable = distanceM <= MAX_STATED_DISTANCE_M && !UNMEASURABLE_LABELS.includes(label);
    const nearestM = isMeasurable ? distanceM : null;
    const group = groups.get(`${label} ${side}`) ?? { label, side, count: 0, nearestM };
    groups.set(`${label} ${side}`, { ...group, count: group.count + 1 });
  }
  return [...groups.values()].slice(0, MAX_GROUP_COUNT);
}

function listAreas({ left, center, right }: SceneObservation['surfaces']): SurfaceArea[] {
  function listSides(): [SurfaceArea['side'], Surface | null][] {
    if (left !== right)
      return [
        ['ahead', center],
        ['left', left],
        ['right', right],
      ];
    return left === center
      ? [['across', center]]
      : [
          ['ahead', center],
          ['bothSides', left],
        ];
  }
  // The segmenter takes a shaded road for a sidewalk, so a sidewalk is never announced.
  return listSides().flatMap(([side, surface]) =>
    surface && surface !== 'sidewalk' ? [{ surface, side }] : [],
  );
}

/** Reduces a frame to what is worth saying: objects by kind and side, nearest first; then surfaces. */
export function summarizeObservation({ objects, surfaces }: SceneObservation): ObservationSummary {
  return { groups: groupObjects(objects), areas: listAreas(surfaces) };
}
