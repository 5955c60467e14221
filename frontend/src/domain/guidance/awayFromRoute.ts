import { getDistanceM } from '@/domain/geo/geodesy';
import { declareArrival } from '@/domain/guidance/arrival';
import { BACK_ON_ROUTE_DISTANCE_M, getOffRouteDistanceM } from '@/domain/guidance/deviation';
import { isWeakFix } from '@/domain/guidance/gpsSignal';
import type { AwayPhase, FixContext, PhaseUpdate } from '@/domain/guidance/guidanceState';
import { ARRIVAL_DISTANCE_M } from '@/domain/guidance/guidedRoute';
import { locateOnLine } from '@/domain/guidance/matchPosition';
import { joinRoute, leaveRoute } from '@/domain/guidance/routeTransitions';

/** How long the walker waits for a new route before hearing the direction to the old one. */
const REPLAN_WAIT_MS = 6000;
const GUIDE_BACK_INTERVAL_MS = { near: 20_000, far: 45_000 };
const NEAR_DISTANCE_M = 60;

/** Starts guiding in a straight line, unless that has begun already. */
export function startGuidingBack(phase: AwayPhase, nowMs: number): PhaseUpdate {
  if (phase.guidedAtMs !== null) return { phase, prompts: [] };
  return {
    phase: { ...phase, guidedAtMs: nowMs },
    prompts: [{ kind: 'guideBack', isFirst: true }],
  };
}

function continueGuidingBack(phase: AwayPhase, { motion, nowMs }: FixContext): PhaseUpdate {
  if (phase.guidedAtMs === null) {
    const isWaiting = nowMs - phase.startedAtMs < REPLAN_WAIT_MS;
    return isWaiting ? { phase, prompts: [] } : startGuidingBack(phase, nowMs);
  }
  const range = phase.target.distanceM <= NEAR_DISTANCE_M ? 'near' : 'far';
  if (!motion.isWalking || nowMs - phase.guidedAtMs < GUIDE_BACK_INTERVAL_MS[range]) {
    return { phase, prompts: [] };
  }
  return {
    phase: { ...phase, guidedAtMs: nowMs },
    prompts: [{ kind: 'guideBack', isFirst: false }],
  };
}

export function advanceAway(phase: AwayPhase, context: FixContext): PhaseUpdate {
  const { route, lastOffsetM } = phase;
  const { fix, nowMs } = context;
  const target = locateOnLine(route.line, lastOffsetM, context);
  if (target.distanceM <= BACK_ON_ROUTE_DISTANCE_M) {
    const prompts = [{ kind: 'backOnRoute', isFirstJoin: !phase.isOffRoute } as const];
    return { phase: joinRoute(route, target, nowMs), prompts };
  }
  if (!isWeakFix(fix) && getDistanceM(fix, route.destination) <= ARRIVAL_DISTANCE_M) {
    return declareArrival(route);
  }
  const isReceding = target.distanceM - phase.minDistanceM > getOffRouteDistanceM(fix);
  if (isReceding && !phase.needsReplan) return leaveRoute(route, lastOffsetM, target, context);

  const minDistanceM = Math.min(phase.minDistanceM, target.distanceM);
  return continueGuidingBack({ ...phase, target, minDistanceM }, context);
}
