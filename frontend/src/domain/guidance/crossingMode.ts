import { getFreeWalkCrossingMode } from '@/domain/guidance/freeWalk';
import { hasPosition } from '@/domain/guidance/gpsSignal';
import type { FollowingPhase, GuidanceState } from '@/domain/guidance/guidanceState';
import type { GuidedStep } from '@/domain/guidance/guidedRoute';
import { getLatestFix } from '@/domain/guidance/motion';
import { CROSSING_NOTICE_DISTANCE_M, QUIET_ZONE_DISTANCE_M } from '@/domain/guidance/stepTiming';
import type { CrossingMode } from '@/domain/guidance/walk';

const LEAVING_DISTANCE_M = 10;
/** The time to walk about one standard deviation of GPS error. */
const ROAD_CLEARANCE_MS = 4000;

/** Returns the first crossing not yet completed whose near kerb is within `distanceM`. */
function findCrossingAhead(phase: FollowingPhase, distanceM: number): GuidedStep | null {
  const { steps } = phase.route;
  const limitM = phase.match.offsetM + distanceM;
  for (let index = phase.passedIndex + 1; index < steps.length; index += 1) {
    const step = steps[index]!;
    if (step.offsetM > limitM) break;
    if (step.crossing) return step;
  }
  return null;
}

function findCrossingBehind({ route, passedIndex, match }: FollowingPhase): GuidedStep | null {
  for (let index = passedIndex; index > 0; index -= 1) {
    const step = route.steps[index]!;
    if (step.endOffsetM + LEAVING_DISTANCE_M < match.offsetM) break;
    if (step.crossing) return step;
  }
  return null;
}

/** Returns true from 5 m before a near kerb to the far kerb, where the walker listens to traffic. */
export function isInQuietZone(phase: FollowingPhase): boolean {
  return phase.warning === null && findCrossingAhead(phase, QUIET_ZONE_DISTANCE_M) !== null;
}

/** Returns true just after a crossing counts as completed, when GPS may be ahead of the walker. */
export function isClearingRoad({ crossedAtMs, warning }: FollowingPhase, nowMs: number): boolean {
  if (warning !== null || crossedAtMs === null) return false;
  // `nowMs` is before `crossedAtMs` once the system clock has been set back.
  return nowMs >= crossedAtMs && nowMs - crossedAtMs < ROAD_CLEARANCE_MS;
}

export function getRouteCrossingMode(phase: FollowingPhase): CrossingMode | null {
  if (phase.warning !== null) return null;
  const ahead = findCrossingAhead(phase, CROSSING_NOTICE_DISTANCE_M);
  const step = ahead ?? findCrossingBehind(phase);
  if (!step?.crossing) return null;
  const phaseAhead = isInQuietZone(phase) ? 'crossing' : 'approaching';
  return {
    phase: ahead ? phaseAhead : 'leaving',
    crossing: step.crossing,
    bearingDeg: step.outgoingDeg,
  };
}

/** Without fixes the mode could never end, and its quiet zone would hold the notice of their loss. */
export function getCrossingMode({ phase, motion, signal }: GuidanceState): CrossingMode | null {
  const fix = getLatestFix(motion);
  if (!fix || !hasPosition(signal)) return null;
  if (phase.name === 'following') return getRouteCrossingMode(phase);
  return phase.name === 'freeWalk' ? getFreeWalkCrossingMode(phase, fix) : null;
}

/** Returns true while announcements that can wait are held, so that the walker hears traffic. */
export function shouldHoldAnnouncements(state: GuidanceState): boolean {
  const { phase, signal, nowMs } = state;
  const isClearing = phase.name === 'following' && isClearingRoad(phase, nowMs);
  return (isClearing && hasPosition(signal)) || getCrossingMode(state)?.phase === 'crossing';
}
