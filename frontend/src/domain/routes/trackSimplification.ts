import CheapRuler from 'cheap-ruler';
import simplify from 'simplify-js';

import { getBearingDeg, getDistanceM, moveCoordinate } from '@/domain/geo/geodesy';
import type { Coordinate } from '@/domain/geo/types';
import { clamp } from '@/domain/numeric';
import type { Breadcrumb } from '@/domain/routes/breadcrumb';

/** Positions drift about this far while the walker stands still. */
const DRIFT_RADIUS_M = 25;
const STOP_RADIUS_M = 15;
/** At 0.5 m/s, a walker takes less than this to cross the circle of `STOP_RADIUS_M`. */
const MIN_STOP_DURATION_MS = 70_000;
const REVISIT_DISTANCE_M = 6;
const MIN_TOLERANCE_M = 4;
const MAX_TOLERANCE_M = 12;
/** GPS cannot resolve a shorter leg; its two ends are one corner. */
const MIN_LEG_LENGTH_M = 15;

/** Replaces the breadcrumbs of each long stop by their mean, which is where the walker stood. */
export function collapseStops(breadcrumbs: Breadcrumb[]): Coordinate[] {
  const points: Coordinate[] = [];
  for (let index = 0; index < breadcrumbs.length;) {
    const first = breadcrumbs[index]!;
    let mean: Coordinate = first;
    let count = 1;
    for (; index + count < breadcrumbs.length; count++) {
      const next = breadcrumbs[index + count]!;
      const distanceM = getDistanceM(mean, next);
      if (distanceM > STOP_RADIUS_M) break;
      mean = moveCoordinate(mean, distanceM / (count + 1), getBearingDeg(mean, next));
    }
    const durationMs = breadcrumbs[index + count - 1]!.timestampMs - first.timestampMs;
    const isStop = durationMs >= MIN_STOP_DURATION_MS;
    points.push(isStop ? mean : first);
    index += isStop ? count : 1;
  }
  return points;
}

/** Skips from each point to its last revisit, which removes the drift of a short stop. */
function removeDrift(points: Coordinate[]): Coordinate[] {
  const keptPoints: Coordinate[] = [];
  for (let index = 0; index < points.length - 1;) {
    const point = points[index]!;
    keptPoints.push(point);
    let nextIndex = index + 1;
    for (let laterIndex = nextIndex; laterIndex < points.length; laterIndex++) {
      const distanceM = getDistanceM(point, points[laterIndex]!);
      if (distanceM > DRIFT_RADIUS_M) break;
      if (distanceM <= REVISIT_DISTANCE_M) nextIndex = laterIndex;
    }
    index = nextIndex;
  }
  return [...keptPoints, ...points.slice(-1)];
}

/** Douglas-Peucker simplification in metres. */
function selectCorners(points: Coordinate[], toleranceM: number): Coordinate[] {
  const origin = points[0]!;
  const { kx, ky } = new CheapRuler(origin.lat, 'meters');
  const planarPoints = points.map((point) => ({
    x: (((point.lon - origin.lon + 540) % 360) - 180) * kx,
    y: (point.lat - origin.lat) * ky,
    point,
  }));
  const corners = new Set(simplify(planarPoints, toleranceM, true));
  return planarPoints.filter((planar) => corners.has(planar)).map(({ point }) => point);
}

function mergeShortLegs(corners: Coordinate[]): Coordinate[] {
  const [start, end] = [corners[0]!, corners.at(-1)!];
  const merged: Coordinate[] = [];
  for (const corner of corners.slice(1, -1)) {
    const previous = merged.at(-1);
    const legM = getDistanceM(previous ?? start, corner);
    if (legM >= MIN_LEG_LENGTH_M) merged.push(corner);
    else if (previous) {
      merged.splice(-1, 1, moveCoordinate(previous, legM / 2, getBearingDeg(previous, corner)));
    }
  }
  if (getDistanceM(merged.at(-1) ?? start, end) < MIN_LEG_LENGTH_M) merged.pop();
  return [start, ...merged, end];
}

/** Reduces two or more GPS `points` of typical error `accuracyM` to their ends and corners. */
export function simplifyTrack(points: Coordinate[], accuracyM: number): Coordinate[] {
  const toleranceM = clamp(accuracyM, MIN_TOLERANCE_M, MAX_TOLERANCE_M);
  return mergeShortLegs(selectCorners(removeDrift(points), toleranceM));
}
