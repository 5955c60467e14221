import {
  type LineProjection,
  projectOntoLine,
  projectOntoRange,
  type RouteLine,
} from '@/domain/geo/routeLine';
import type { LocationFix } from '@/domain/geo/types';
import { findArrival } from '@/domain/guidance/arrival';
import {
  getOffRouteDistanceM,
  hasMissedTurn,
  isBeforeCorner,
  isGoingWrongWay,
  isHeadingForward,
  OFF_ROUTE_DURATION_MS,
  updateReversal,
} from '@/domain/guidance/deviation';
import type { FixContext, FollowingPhase, PhaseUpdate } from '@/domain/guidance/guidanceState';
import { selectLegPrompts } from '@/domain/guidance/legPrompts';
import { matchPosition, SEARCH_WINDOW_M } from '@/domain/guidance/matchPosition';
import { advancePassedIndex, findPassedIndex } from '@/domain/guidance/passedSteps';
import { joinRoute, leaveRoute } from '@/domain/guidance/routeTransitions';
import { createPromptHistory } from '@/domain/guidance/stepPrompts';
import { isCrossingStep } from '@/domain/guidance/stepTiming';

const REOPEN_DISTANCE_M = 25;

function isAwayFromMatch(line: RouteLine, match: LineProjection, fix: LocationFix): boolean {
  const limitM = getOffRouteDistanceM(fix);
  if (match.distanceM <= limitM) return false;
  // The match may favour a more distant segment for its direction.
  const [fromM, toM] = [match.offsetM - SEARCH_WINDOW_M, match.offsetM + SEARCH_WINDOW_M];
  return projectOntoRange(line, fix, fromM, toM).distanceM > limitM;
}

function trackWalker(phase: FollowingPhase, context: FixContext): FollowingPhase {
  const { route } = phase;
  const { fix, motion, nowMs } = context;
  const match = matchPosition(route.line, phase.match.offsetM, context);
  const isDeviating = isAwayFromMatch(route.line, match, fix);
  const passedIndex = isDeviating
    ? phase.passedIndex
    : advancePassedIndex(route, phase.passedIndex, match, motion);
  const isTurnMade = phase.warning === 'missedTurn' && passedIndex > phase.passedIndex;
  const hasCrossed = route.steps.slice(phase.passedIndex + 1, passedIndex + 1).some(isCrossingStep);
  return {
    ...phase,
    match,
    passedIndex,
    warning: isTurnMade ? null : phase.warning,
    reversal: updateReversal({ ...phase, match }, context),
    deviatingSinceMs: isDeviating ? (phase.deviatingSinceMs ?? fix.timestampMs) : null,
    standingSinceMs: motion.isWalking ? null : (phase.standingSinceMs ?? nowMs),
    crossedAtMs: hasCrossed ? nowMs : phase.crossedAtMs,
  };
}

/** Handles a walker who has stayed away from their match: off route, or on another part of it. */
function findRouteExit(phase: FollowingPhase, context: FixContext): PhaseUpdate | null {
  const { route, match, deviatingSinceMs } = phase;
  const { fix, nowMs } = context;
  if (deviatingSinceMs === null || fix.timestampMs - deviatingSinceMs < OFF_ROUTE_DURATION_MS) {
    return null;
  }
  const nearest = projectOntoLine(route.line, fix);
  if (nearest.distanceM > getOffRouteDistanceM(fix)) {
    return leaveRoute(route, match.offsetM, nearest, context);
  }
  const prompts = [{ kind: 'backOnRoute', isFirstJoin: true } as const];
  return { phase: joinRoute(route, nearest, nowMs), prompts };
}

/** Raises, holds or clears a warning. Returns null when the walker has none. */
function findWarning(phase: FollowingPhase, context: FixContext): PhaseUpdate | null {
  if (isGoingWrongWay(phase, context)) {
    const warned: FollowingPhase = { ...phase, warning: 'wrongWay', reversal: null };
    return { phase: warned, prompts: [{ kind: 'wrongWay' }] };
  }
  if (phase.warning === null) {
    if (!hasMissedTurn(phase, context)) return null;
    return { phase: { ...phase, warning: 'missedTurn' }, prompts: [{ kind: 'missedTurn' }] };
  }
  const isRecovered =
    isHeadingForward(phase, context) && (phase.warning === 'wrongWay' || isBeforeCorner(phase));
  if (!isRecovered) return { phase, prompts: [] };
  const prompts = [{ kind: 'backOnRoute', isFirstJoin: false } as const];
  return { phase: joinRoute(phase.route, phase.match, context.nowMs), prompts };
}

/** Reopens steps that a fix far ahead of the walker had made count as completed. */
function reopenSteps(phase: FollowingPhase): FollowingPhase {
  const { route, match } = phase;
  if (match.offsetM > route.steps[phase.passedIndex]!.offsetM - REOPEN_DISTANCE_M) return phase;
  const passedIndex = findPassedIndex(route, match.offsetM);
  return { ...phase, passedIndex, history: createPromptHistory(passedIndex) };
}

export function advanceFollowing(previous: FollowingPhase, context: FixContext): PhaseUpdate {
  const phase = reopenSteps(trackWalker(previous, context));
  const update =
    findRouteExit(phase, context) ?? findArrival(phase, context) ?? findWarning(phase, context);
  if (update) return update;
  // A walker who may be on another street must not hear this route's turns.
  return phase.deviatingSinceMs === null
    ? selectLegPrompts(phase, context)
    : { phase, prompts: [] };
}
