import { getDistanceM } from '@/domain/geo/geodesy';
import { projectOntoLine } from '@/domain/geo/routeLine';
import { isClearingRoad } from '@/domain/guidance/crossingMode';
import { getOffRouteDistanceM } from '@/domain/guidance/deviation';
import { isWeakFix } from '@/domain/guidance/gpsSignal';
import type {
  FixContext,
  FollowingPhase,
  PathEndPhase,
  PhaseUpdate,
} from '@/domain/guidance/guidanceState';
import { ARRIVAL_DISTANCE_M, type GuidedRoute } from '@/domain/guidance/guidedRoute';
import { leaveRoute } from '@/domain/guidance/routeTransitions';

const PATH_END_DISTANCE_M = 5;
/** GPS can hold a walker who has stopped at the door this far short of it for a minute. */
const STOPPED_ARRIVAL_DISTANCE_M = 18;
const STOPPED_DURATION_MS = 4000;
/** A last turn this close to the end is never walked far enough to count as completed. */
const LAST_TURN_TOLERANCE_M = 3;
const ROUTE_END_TOLERANCE_M = 1;
const PATH_END_REMINDER_MS = 20_000;

export function declareArrival(route: GuidedRoute, mayBeInRoad = false): PhaseUpdate {
  return { phase: { name: 'arrived', route }, prompts: [{ kind: 'arrival', mayBeInRoad }] };
}

function isOnLastLeg({ route, passedIndex, match }: FollowingPhase): boolean {
  return route.steps
    .slice(passedIndex + 1, -1)
    .every((step) => !step.crossing && step.offsetM <= match.offsetM + LAST_TURN_TOLERANCE_M);
}

/** Returns the arrival, or the end of a path that stops short of the destination, once reached. */
export function findArrival(phase: FollowingPhase, context: FixContext): PhaseUpdate | null {
  const { route, match, standingSinceMs } = phase;
  const { fix, nowMs } = context;
  const remainingM = route.line.lengthM - match.offsetM;
  const isNearLine = match.distanceM <= getOffRouteDistanceM(fix);
  if (remainingM > 2 * STOPPED_ARRIVAL_DISTANCE_M || !isNearLine || !isOnLastLeg(phase)) {
    return null;
  }
  // A walker who hears that they have arrived stops, so the prompt waits until they are out of the
  // road. At the route's end it warns instead, because the next metres may be another carriageway.
  const mayBeInRoad = isClearingRoad(phase, nowMs);
  if (mayBeInRoad && remainingM > ROUTE_END_TOLERANCE_M) return null;

  const fixDistanceM = isWeakFix(fix) ? Infinity : getDistanceM(fix, route.destination);
  const distanceM = Math.min(fixDistanceM, getDistanceM(match.point, route.destination));
  if (distanceM <= ARRIVAL_DISTANCE_M) return declareArrival(route, mayBeInRoad);

  const hasStopped = standingSinceMs !== null && nowMs - standingSinceMs >= STOPPED_DURATION_MS;
  if (remainingM > (hasStopped ? STOPPED_ARRIVAL_DISTANCE_M : PATH_END_DISTANCE_M)) return null;
  if (route.reachesDestination) return declareArrival(route, mayBeInRoad);
  return {
    phase: { name: 'pathEnd', route, guidedAtMs: nowMs },
    prompts: [{ kind: 'pathEnd', mayBeInRoad }],
  };
}

export function advancePathEnd(phase: PathEndPhase, context: FixContext): PhaseUpdate {
  const { route, guidedAtMs } = phase;
  const { fix, motion, nowMs } = context;
  const distanceM = getDistanceM(fix, route.destination);
  if (distanceM <= ARRIVAL_DISTANCE_M && !isWeakFix(fix)) return declareArrival(route);
  if (distanceM > route.destinationGapM + 2 * getOffRouteDistanceM(fix)) {
    return leaveRoute(route, route.line.lengthM, projectOntoLine(route.line, fix), context);
  }
  if (!motion.isWalking || nowMs - guidedAtMs < PATH_END_REMINDER_MS) return { phase, prompts: [] };
  return {
    phase: { ...phase, guidedAtMs: nowMs },
    prompts: [{ kind: 'repeat', isRequested: false }],
  };
}
