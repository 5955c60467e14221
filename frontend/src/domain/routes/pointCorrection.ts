import {
  getBearingDeg,
  getTurnAngleDeg,
  moveCoordinate,
  RADIANS_PER_DEGREE,
} from '@/domain/geo/geodesy';
import { getChordBearingDeg, type RouteLine } from '@/domain/geo/routeLine';
import { isMapped, MIN_TRACK_ACCURACY_M, roundCoordinate } from '@/domain/routes/routePoints';
import type { RoutePoint, Timestamp } from '@/domain/routes/savedRoute';
import type { Match } from '@/domain/routes/trackMatching';

/** Breadcrumbs within this distance along the route inform a point, the nearer ones more. */
export const INFLUENCE_DISTANCE_M = 20;
const MAX_SHIFT_M = 5;
/** A point whose two legs differ by more than this is corrected by intersecting them. */
const MIN_INTERSECTED_ANGLE_DEG = 40;
/** The legs of a sharper corner are nearly parallel, so their intersection is ill-defined. */
const MAX_INTERSECTED_ANGLE_DEG = 140;
/** Walkers cut corners, so breadcrumbs this near one say nothing about either leg. */
const CORNER_CLEARANCE_M = 4;

/** Where one walk puts a point, relative to the point, and how accurately. */
type Observation = { distanceM: number; bearingDeg: number; accuracyM: number };
/** How far to the right of the line one walk ran. */
type LateralEstimate = { rightM: number; accuracyM: number };

function getRightDistanceM({ point, breadcrumb, distanceM, bearingDeg }: Match): number {
  const angleDeg = getTurnAngleDeg(bearingDeg, getBearingDeg(point, breadcrumb));
  return distanceM * Math.sin(angleDeg * RADIANS_PER_DEGREE);
}

function estimateLateral(matches: Match[], offsetM: number): LateralEstimate | null {
  let [proximitySum, weightSum, weightedRightM] = [0, 0, 0];
  for (const match of matches) {
    const proximity = Math.max(0, 1 - Math.abs(match.offsetM - offsetM) / INFLUENCE_DISTANCE_M);
    const weight = proximity / Math.max(match.breadcrumb.accuracyM, MIN_TRACK_ACCURACY_M) ** 2;
    proximitySum += proximity;
    weightSum += weight;
    weightedRightM += weight * getRightDistanceM(match);
  }
  if (weightSum === 0) return null;
  // GPS error persists for about a minute, so neighbouring breadcrumbs count as one measurement.
  return { rightM: weightedRightM / weightSum, accuracyM: Math.sqrt(proximitySum / weightSum) };
}

/** A corner moves to the intersection of its two shifted legs, so it stays sharp. */
function observeCorner(
  matches: Match[],
  offsetM: number,
  incomingDeg: number,
  angleDeg: number,
): Observation | null {
  const [incoming, outgoing] = [-1, 1].map((side) =>
    estimateLateral(
      matches.filter((match) => (match.offsetM - offsetM) * side > CORNER_CLEARANCE_M),
      offsetM,
    ),
  );
  if (!incoming || !outgoing) return null;
  const angleRad = angleDeg * RADIANS_PER_DEGREE;
  const forwardM = (incoming.rightM * Math.cos(angleRad) - outgoing.rightM) / Math.sin(angleRad);
  return {
    distanceM: Math.hypot(forwardM, incoming.rightM),
    bearingDeg: incomingDeg + Math.atan2(incoming.rightM, forwardM) / RADIANS_PER_DEGREE,
    accuracyM: Math.max(incoming.accuracyM, outgoing.accuracyM),
  };
}

function observePoint(line: RouteLine, index: number, matches: Match[]): Observation | null {
  const offsetM = line.offsetsM[index]!;
  const incomingDeg = getChordBearingDeg(line, line.offsetsM[index - 1] ?? offsetM, offsetM);
  const outgoingDeg = getChordBearingDeg(line, offsetM, line.offsetsM[index + 1] ?? offsetM);
  const angleDeg = getTurnAngleDeg(incomingDeg, outgoingDeg);
  if (Math.abs(angleDeg) > MAX_INTERSECTED_ANGLE_DEG) return null;
  if (Math.abs(angleDeg) > MIN_INTERSECTED_ANGLE_DEG) {
    return observeCorner(matches, offsetM, incomingDeg, angleDeg);
  }
  const estimate = estimateLateral(matches, offsetM);
  if (!estimate) return null;
  return {
    distanceM: Math.abs(estimate.rightM),
    bearingDeg: incomingDeg + angleDeg / 2 + Math.sign(estimate.rightM) * 90,
    accuracyM: estimate.accuracyM,
  };
}

/**
 * Blends the `matches` of one walk into `point`, which is at `index` of `line`, by inverse
 * variance. Each walk improves `accuracyM`, so the next one has less weight.
 */
export function correctPoint(
  line: RouteLine,
  index: number,
  point: RoutePoint,
  matches: Match[],
  t: Timestamp,
): RoutePoint {
  const observation = observePoint(line, index, matches);
  if (!observation) return point;
  const gain = point.accuracyM ** 2 / (point.accuracyM ** 2 + observation.accuracyM ** 2);
  const blendedAccuracyM = point.accuracyM * Math.sqrt(1 - gain);
  // A mapped point moves no farther than its accuracy improves. These shifts sum to less than
  // MAPPED_ACCURACY_M, so GPS that is always reflected one way cannot pull it into the road.
  const maxShiftM = isMapped(point) ? point.accuracyM - blendedAccuracyM : MAX_SHIFT_M;
  const shiftM = Math.min(gain * observation.distanceM, maxShiftM);
  return {
    ...roundCoordinate(moveCoordinate(point, shiftM, observation.bearingDeg)),
    t,
    accuracyM: Math.max(blendedAccuracyM, isMapped(point) ? 0 : MIN_TRACK_ACCURACY_M),
  };
}
