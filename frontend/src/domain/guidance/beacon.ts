import type { Beacon } from '@/domain/announcements/announcement';
import {
  getAngleBetweenDeg,
  getBearingDeg,
  getDistanceM,
  getTurnAngleDeg,
} from '@/domain/geo/geodesy';
import { getChordBearingDeg } from '@/domain/geo/routeLine';
import type { Coordinate } from '@/domain/geo/types';
import { isInQuietZone } from '@/domain/guidance/crossingMode';
import type { FollowingPhase, GuidanceState } from '@/domain/guidance/guidanceState';
import {
  getHeadingDeg,
  getLatestFix,
  hasSteadyCourse,
  type Motion,
} from '@/domain/guidance/motion';
import { getNextStep, getNextStepDistanceM } from '@/domain/guidance/stepTiming';
import { clamp } from '@/domain/numeric';

const LOOKAHEAD_M = 15;
const VEER_ANGLE_DEG = 35;
const MIN_INTERVAL_MS = 500;
const MAX_INTERVAL_MS = 2000;
const INTERVAL_MS_PER_M = 60;

type Target = { bearingDeg: number; distanceM: number };

function getTarget(from: Coordinate, to: Coordinate): Target {
  return { bearingDeg: getBearingDeg(from, to), distanceM: getDistanceM(from, to) };
}

function findRouteTarget(phase: FollowingPhase, motion: Motion, fix: Coordinate): Target | null {
  const { route, match, warning } = phase;
  const step = getNextStep(phase);
  if (warning === 'missedTurn') return getTarget(fix, step);
  if (isInQuietZone(phase)) return null;

  // From the match and not the fix: GPS error would steer the walker sideways into the road.
  const bearingDeg = getChordBearingDeg(route.line, match.offsetM, match.offsetM + LOOKAHEAD_M);
  const distanceM = Math.max(0, getNextStepDistanceM(phase));
  const isNearTurn = distanceM <= LOOKAHEAD_M && step.maneuver !== 'cross';
  const isVeering = hasSteadyCourse(motion, (courseDeg) =>
    [bearingDeg, match.bearingDeg].every(
      (routeDeg) => getAngleBetweenDeg(courseDeg, routeDeg) > VEER_ANGLE_DEG,
    ),
  );
  return isNearTurn || isVeering ? { bearingDeg, distanceM } : null;
}

function findTarget({ phase, motion }: GuidanceState, fix: Coordinate): Target | null {
  if (phase.name === 'following') return findRouteTarget(phase, motion, fix);
  if (phase.name === 'pathEnd') return getTarget(fix, phase.route.destination);
  const isGuidingBack = phase.name === 'away' && phase.guidedAtMs !== null;
  return isGuidingBack ? getTarget(fix, phase.target.point) : null;
}

/** Returns the pulse towards the current target, or null when the beacon is silent. */
export function getBeacon(state: GuidanceState): Beacon | null {
  const fix = getLatestFix(state.motion);
  const headingDeg = getHeadingDeg(state.motion);
  if (!fix || headingDeg === null || state.signal.status !== 'good') return null;
  const target = findTarget(state, fix);
  if (!target) return null;
  return {
    pan: clamp(getTurnAngleDeg(headingDeg, target.bearingDeg) / 90, -1, 1),
    intervalMs: Math.min(MIN_INTERVAL_MS + INTERVAL_MS_PER_M * target.distanceM, MAX_INTERVAL_MS),
  };
}
