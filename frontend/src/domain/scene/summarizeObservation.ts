import type { ObjectLabel } from '@/domain/perception/objectClasses';
import type { Detection, SceneObservation, Surface } from '@/domain/perception/types';

const MAX_GROUP_COUNT = 6;
/** The middle third of a portrait frame. */
const AHEAD_HALF_ANGLE_DEG = 9;

export type FrameSide = 'ahead' | 'left' | 'right';

export type ObjectGroup = { label: ObjectLabel; side: FrameSide; count: number; nearestM: number };
export type SurfaceArea = { surface: Surface; side: FrameSide | 'bothSides' };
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
    const group = groups.get(`${label} ${side}`) ?? { label, side, count: 0, nearestM: distanceM };
    groups.set(`${label} ${side}`, { ...group, count: group.count + 1 });
  }
  return [...groups.values()].slice(0, MAX_GROUP_COUNT);
}

function listAreas({ left, center, right }: SceneObservation['surfaces']): SurfaceArea[] {
  const surfacesBySide: [SurfaceArea['side'], Surface | null][] =
    left === right
      ? [['bothSides', left]]
      : [
          ['left', left],
          ['right', right],
        ];
  surfacesBySide.unshift(['ahead', center]);
  return surfacesBySide.flatMap(([side, surface]) => (surface ? [{ surface, side }] : []));
}

/** Reduces a frame to what is worth saying: objects by kind and side, nearest first; then surfaces. */
export function summarizeObservation({ objects, surfaces }: SceneObservation): ObservationSummary {
  return { groups: groupObjects(objects), areas: listAreas(surfaces) };
}
