import { getAngleBetweenDeg } from '@/domain/geo/geodesy';
import {
  type LineProjection,
  projectOntoLine,
  projectOntoRange,
  projectOntoSegments,
  type RouteLine,
} from '@/domain/geo/routeLine';
import { isWeakFix } from '@/domain/guidance/gpsSignal';
import type { FixContext } from '@/domain/guidance/guidanceState';
import { getFixIntervalS } from '@/domain/guidance/motion';

export const SEARCH_WINDOW_M = 60;
const MAX_WALKING_SPEED_MPS = 2;
/** Added to the distance of a segment that is at right angles to the course, or beyond. */
const DIRECTION_PENALTY_M = 10;
const JUMP_PENALTY_PER_M = 0.1;
/** Another part of the route is chosen only when it is this much nearer than the expected part. */
const RELOCATION_MARGIN_M = 15;

/**
 * Returns the walker's position on `line` near `previousOffsetM`. Direction and continuity count
 * beside distance, so that progress never skips to the other side of a loop.
 */
export function matchPosition(
  line: RouteLine,
  previousOffsetM: number,
  { fix, motion }: FixContext,
): LineProjection {
  // A weak fix scatters by tens of metres, so it moves the match no faster than a person walks.
  const walkableM = MAX_WALKING_SPEED_MPS * getFixIntervalS(motion);
  const windowM = isWeakFix(fix) ? walkableM : SEARCH_WINDOW_M + walkableM;
  const courseDeg = motion.lastCourse?.courseDeg;

  const getCostM = ({ distanceM, bearingDeg, offsetM }: LineProjection): number => {
    const angleDeg = courseDeg === undefined ? 0 : getAngleBetweenDeg(courseDeg, bearingDeg);
    const directionCostM = DIRECTION_PENALTY_M * Math.min(angleDeg / 90, 1);
    return distanceM + directionCostM + JUMP_PENALTY_PER_M * Math.abs(offsetM - previousOffsetM);
  };
  return projectOntoSegments(line, fix, previousOffsetM - windowM, previousOffsetM + windowM)
    .map((projection) => ({ projection, costM: getCostM(projection) }))
    .reduce((best, candidate) => (candidate.costM < best.costM ? candidate : best)).projection;
}

/** Returns the nearest point of `line`, preferring the part around `expectedOffsetM`. */
export function locateOnLine(
  line: RouteLine,
  expectedOffsetM: number,
  { fix }: FixContext,
): LineProjection {
  const fromM = expectedOffsetM - SEARCH_WINDOW_M;
  const toM = expectedOffsetM + SEARCH_WINDOW_M;
  const expected = projectOntoRange(line, fix, fromM, toM);
  const nearest = projectOntoLine(line, fix);
  const isAtWindowEdge = expected.offsetM <= fromM || expected.offsetM >= toM;
  return isAtWindowEdge || nearest.distanceM + RELOCATION_MARGIN_M < expected.distanceM
    ? nearest
    : expected;
}
