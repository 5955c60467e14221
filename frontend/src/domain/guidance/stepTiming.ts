import type { FixContext, FollowingPhase } from '@/domain/guidance/guidanceState';
import type { GuidedRoute, GuidedStep } from '@/domain/guidance/guidedRoute';

export const CROSSING_NOTICE_DISTANCE_M = 25;
export const QUIET_ZONE_DISTANCE_M = 5;
export const SHORT_LEG_M = 25;

const MAX_EXECUTE_DISTANCE_M = 20;
/** Where the prompt is to end: about two standard deviations of GPS error before the corner. */
const EXECUTE_BASE_DISTANCE_M = 9.5;
const EARCON_DURATION_S = 0.3;
const PLAIN_PROMPT_DURATION_S = 1.7;
const LONG_PROMPT_DURATION_S = 3.3;
/** Starts a prompt before a crossing earlier, so that it ends before the quiet zone. */
const QUIET_ZONE_LEAD_M = 3;
/** A step this close to another cannot wait until the walker has completed the other. */
export const FOLLOW_UP_DISTANCE_M = 12;
/** More than this cannot be remembered; the rest is given on the way. */
const MAX_FOLLOW_UP_COUNT = 3;

export type Timing = Pick<FixContext, 'motion' | 'preferences' | 'nowMs'>;

/** Returns how far before `steps` their execute prompt starts, so that it ends in time. */
export function getExecuteDistanceM(steps: GuidedStep[], { motion, preferences }: Timing): number {
  const isPlain = steps.length === 1 && steps[0]!.anchor === null;
  const speechS = isPlain ? PLAIN_PROMPT_DURATION_S : LONG_PROMPT_DURATION_S;
  const travelM = motion.paceMps * (EARCON_DURATION_S + speechS / preferences.speechRate);
  const quietZoneM = steps.some(isCrossingStep) ? QUIET_ZONE_LEAD_M : 0;
  const distanceM = EXECUTE_BASE_DISTANCE_M + travelM + quietZoneM;
  return Math.min(distanceM, MAX_EXECUTE_DISTANCE_M);
}

export function isCrossingStep({ maneuver }: GuidedStep): boolean {
  return maneuver === 'cross';
}

export function getDistanceToM({ match }: FollowingPhase, step: GuidedStep): number {
  return step.offsetM - match.offsetM;
}

/** Returns the first step not yet completed. There always is one, because the arrival never is. */
export function getNextStep({ route, passedIndex }: FollowingPhase): GuidedStep {
  return route.steps[passedIndex + 1]!;
}

export function getNextStepDistanceM(phase: FollowingPhase): number {
  return getDistanceToM(phase, getNextStep(phase));
}

export function findNextCrossing({ route, passedIndex }: FollowingPhase): GuidedStep | undefined {
  return route.steps.find((step) => step.index > passedIndex && isCrossingStep(step));
}

/** Returns the next crossing once the prompts that must precede its quiet zone are due. */
export function findImminentCrossing(phase: FollowingPhase, timing: Timing): GuidedStep | null {
  const step = findNextCrossing(phase);
  if (!step) return null;
  const hasFollowUps = findClusterEnd(phase.route, step) > step.index + 1;
  const leadM = hasFollowUps ? CROSSING_NOTICE_DISTANCE_M : getExecuteDistanceM([step], timing);
  return getDistanceToM(phase, step) <= leadM ? step : null;
}

/** Returns the index of the last step that follows `step` with no room for a prompt in between. */
export function findClusterEnd({ steps }: GuidedRoute, step: GuidedStep): number {
  let referenceM = step.endOffsetM;
  let endIndex = step.index;
  for (const next of steps.slice(step.index + 1, step.index + 1 + MAX_FOLLOW_UP_COUNT)) {
    if (next.offsetM - referenceM >= FOLLOW_UP_DISTANCE_M || next.maneuver === 'arrive') break;
    if (isCrossingStep(next)) referenceM = next.endOffsetM;
    endIndex = next.index;
  }
  return endIndex;
}
