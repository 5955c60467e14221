import {
  getAngleBetweenDeg,
  getBearingDeg,
  getDistanceM,
  RADIANS_PER_DEGREE,
} from '@/domain/geo/geodesy';
import { getPointAtOffset, projectOntoRange } from '@/domain/geo/routeLine';
import type { LocationFix } from '@/domain/geo/types';
import { isWeakFix } from '@/domain/guidance/gpsSignal';
import type { FixContext, FollowingPhase, Reversal } from '@/domain/guidance/guidanceState';
import { getCourseDeg, getFixIntervalS, hasSteadyCourse } from '@/domain/guidance/motion';
import { isKeepingStraight, MIN_DETECTABLE_TURN_DEG } from '@/domain/guidance/passedSteps';
import { getNextStep, getNextStepDistanceM } from '@/domain/guidance/stepTiming';
import { clamp } from '@/domain/numeric';

export const OFF_ROUTE_DISTANCE_M = 20;
export const OFF_ROUTE_DURATION_MS = 5000;
export const BACK_ON_ROUTE_DISTANCE_M = 15;
/** Below 30 m, so that 30 m off the route always counts while GPS is not weak. */
const MAX_OFF_ROUTE_DISTANCE_M = 28;

const MISSED_TURN_DISTANCE_M = 10;
const MISSED_TURN_ACCURACY_FACTOR = 1.3;
/** A walker may rightly cross a road's centre line to turn on its far sidewalk. */
const FAR_SIDEWALK_M = 5;
/** The line around a corner that the walker must be clear of. */
const CORNER_RANGE_M = 30;

const OPPOSITE_COURSE_DEG = 120;
const FORWARD_COURSE_DEG = 60;
const WRONG_WAY_DISTANCE_M = 8;
const WRONG_WAY_REPEAT_DISTANCE_M = 30;
/** Time to hear "Turn around" and act on it after joining a route. */
const WRONG_WAY_GRACE_MS = 15_000;

/** Returns the distance from the line beyond which `fix` counts as off route. */
export function getOffRouteDistanceM(fix: LocationFix): number {
  const uncertaintyM = 2 * fix.accuracyM;
  if (isWeakFix(fix)) return uncertaintyM;
  return clamp(uncertaintyM, OFF_ROUTE_DISTANCE_M, MAX_OFF_ROUTE_DISTANCE_M);
}

/** Returns true when the walker is past the next corner, clear of the line and still straight on. */
export function hasMissedTurn(phase: FollowingPhase, { fix, motion }: FixContext): boolean {
  const { line } = phase.route;
  const step = getNextStep(phase);
  const isCorner = step.turnAngleDeg >= MIN_DETECTABLE_TURN_DEG && step.maneuver !== 'arrive';
  const isNearCorner = Math.abs(getNextStepDistanceM(phase)) <= CORNER_RANGE_M;
  if (!isCorner || !isNearCorner || isWeakFix(fix) || !isKeepingStraight(motion, step)) {
    return false;
  }

  const corner = getPointAtOffset(line, step.offsetM);
  const angleDeg = getAngleBetweenDeg(step.incomingDeg, getBearingDeg(corner, fix));
  const overshootM = getDistanceM(corner, fix) * Math.cos(angleDeg * RADIANS_PER_DEGREE);
  const [fromM, toM] = [step.offsetM - CORNER_RANGE_M, step.offsetM + CORNER_RANGE_M];
  const { distanceM } = projectOntoRange(line, fix, fromM, toM);
  const thresholdM = Math.max(MISSED_TURN_DISTANCE_M, MISSED_TURN_ACCURACY_FACTOR * fix.accuracyM);
  const sideM = step.followsCenterLine && step.pathType === 'road' ? FAR_SIDEWALK_M : 0;
  return Math.min(overshootM, distanceM) >= thresholdM + sideM;
}

/** Returns the offset of the match, continued below 0 for a walker behind the start. */
function getSignedOffsetM({ match }: FollowingPhase): number {
  return match.offsetM > 0 ? match.offsetM : -match.distanceM;
}

export function updateReversal(phase: FollowingPhase, { motion }: FixContext): Reversal | null {
  const courseDeg = getCourseDeg(motion);
  if (courseDeg === null) return phase.reversal;
  const angleDeg = getAngleBetweenDeg(courseDeg, phase.match.bearingDeg);
  if (angleDeg <= FORWARD_COURSE_DEG) return null;
  if (angleDeg < OPPOSITE_COURSE_DEG) return phase.reversal;
  const { startOffsetM = getSignedOffsetM(phase), walkedM = 0 } = phase.reversal ?? {};
  return { startOffsetM, walkedM: walkedM + motion.paceMps * getFixIntervalS(motion) };
}

/** Returns true when both position and course show the walker going back along the route. */
export function isGoingWrongWay(phase: FollowingPhase, { fix, nowMs }: FixContext): boolean {
  const { reversal, warning, startedAtMs } = phase;
  if (!reversal || isWeakFix(fix) || nowMs - startedAtMs < WRONG_WAY_GRACE_MS) return false;
  const backwardM = Math.min(reversal.startOffsetM - getSignedOffsetM(phase), reversal.walkedM);
  if (warning === 'wrongWay') return backwardM >= WRONG_WAY_REPEAT_DISTANCE_M;
  // The way back to a missed turn opposes the route as far as the corner.
  const isReturning = warning === 'missedTurn' && !isBeforeCorner(phase);
  return !isReturning && backwardM >= WRONG_WAY_DISTANCE_M;
}

/** Returns true when the walker is clearly short of the next step. */
export function isBeforeCorner(phase: FollowingPhase): boolean {
  return getNextStepDistanceM(phase) > MISSED_TURN_DISTANCE_M;
}

export function isHeadingForward({ match }: FollowingPhase, { motion }: FixContext): boolean {
  return hasSteadyCourse(
    motion,
    (courseDeg) => getAngleBetweenDeg(courseDeg, match.bearingDeg) <= FORWARD_COURSE_DEG,
  );
}
