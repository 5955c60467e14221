import { type LineProjection, projectOntoRange } from '@/domain/geo/routeLine';
import { isInQuietZone } from '@/domain/guidance/crossingMode';
import { getOffRouteDistanceM } from '@/domain/guidance/deviation';
import { isWeakFix } from '@/domain/guidance/gpsSignal';
import type {
  AwayPhase,
  FixContext,
  FollowingPhase,
  PhaseUpdate,
  RouteStart,
} from '@/domain/guidance/guidanceState';
import type { GuidedRoute } from '@/domain/guidance/guidedRoute';
import { locateOnLine } from '@/domain/guidance/matchPosition';
import { findJoinIndex } from '@/domain/guidance/passedSteps';
import type { Prompt } from '@/domain/guidance/prompt';
import { createPromptHistory, MIN_PREPARE_DISTANCE_M } from '@/domain/guidance/stepPrompts';
import { getNextStepDistanceM } from '@/domain/guidance/stepTiming';

/** A first fix this far along the route is GPS error, and must not skip the first steps. */
const START_TOLERANCE_M = 15;
/** From further away, a new route is more useful than a straight line to the start. */
const MAX_UNPLANNED_APPROACH_M = 75;

export function joinRoute(
  route: GuidedRoute,
  match: LineProjection,
  nowMs: number,
): FollowingPhase {
  const passedIndex = findJoinIndex(route, match.offsetM);
  return {
    name: 'following',
    route,
    match,
    passedIndex,
    history: createPromptHistory(passedIndex),
    startedAtMs: nowMs,
    promptedAtMs: nowMs,
    isProgressQueued: false,
    intersectionOffsetM: match.offsetM,
    warning: null,
    reversal: null,
    deviatingSinceMs: null,
    standingSinceMs: null,
    crossedAtMs: null,
  };
}

export function leaveRoute(
  route: GuidedRoute,
  lastOffsetM: number,
  target: LineProjection,
  { nowMs }: FixContext,
): PhaseUpdate<AwayPhase> {
  const phase: AwayPhase = {
    name: 'away',
    route,
    isOffRoute: true,
    needsReplan: true,
    lastOffsetM,
    target,
    minDistanceM: target.distanceM,
    startedAtMs: nowMs,
    guidedAtMs: null,
  };
  return { phase, prompts: [{ kind: 'offRoute' }] };
}

function approachRoute(
  route: GuidedRoute,
  { expectedOffsetM, origin }: RouteStart,
  target: LineProjection,
  context: FixContext,
): PhaseUpdate {
  const { phase } = leaveRoute(route, expectedOffsetM, target, context);
  const isFar = origin === 'planned' && target.distanceM > MAX_UNPLANNED_APPROACH_M;
  if (origin === 'stored' || isFar) {
    return { phase: { ...phase, isOffRoute: false }, prompts: [{ kind: 'findingRoute' }] };
  }
  // The route starts at the nearest path, so asking again would give the same route.
  const prompts: Prompt[] = [
    { kind: 'guideBack', isFirst: true, isNewRoute: origin === 'replanned' },
  ];
  return {
    phase: { ...phase, isOffRoute: false, needsReplan: false, guidedAtMs: context.nowMs },
    prompts:
      origin === 'planned' ? [...prompts, { kind: 'summary', startsAtKerb: false }] : prompts,
  };
}

function selectFirstMatch(
  { line }: GuidedRoute,
  { expectedOffsetM }: RouteStart,
  nearest: LineProjection,
  { fix }: FixContext,
): LineProjection {
  // A cold receiver's first fix is weak, and says less than the expectation does.
  const expected = projectOntoRange(line, fix, expectedOffsetM, expectedOffsetM);
  if (isWeakFix(fix) && expected.distanceM <= getOffRouteDistanceM(fix)) return expected;
  return nearest.offsetM <= START_TOLERANCE_M ? projectOntoRange(line, fix, 0, 0) : nearest;
}

/** Begins `route` from the current fix: on it, or on the way to it. */
export function startRoute(
  route: GuidedRoute,
  start: RouteStart,
  context: FixContext,
): PhaseUpdate {
  const { fix, nowMs } = context;
  const nearest = locateOnLine(route.line, start.expectedOffsetM, context);
  if (nearest.distanceM > getOffRouteDistanceM(fix)) {
    return approachRoute(route, start, nearest, context);
  }

  const phase = joinRoute(route, selectFirstMatch(route, start, nearest, context), nowMs);
  const isNewRoute = start.origin === 'replanned';
  const hasSummary = !isNewRoute && getNextStepDistanceM(phase) >= MIN_PREPARE_DISTANCE_M;
  const prompts: Prompt[] = [
    { kind: 'depart', isNewRoute, hasSummary, stepIndex: phase.passedIndex },
  ];
  // With a step close ahead, the totals wait in the queue behind that step's prompt.
  const summary: Prompt = { kind: 'summary', startsAtKerb: isInQuietZone(phase) };
  return { phase, prompts: hasSummary || isNewRoute ? prompts : [...prompts, summary] };
}
