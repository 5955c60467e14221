import { isClearingRoad } from '@/domain/guidance/crossingMode';
import type { FollowingPhase, PromptHistory } from '@/domain/guidance/guidanceState';
import { getStepPair, type GuidedStep } from '@/domain/guidance/guidedRoute';
import type { StepPrompt } from '@/domain/guidance/prompt';
import {
  CROSSING_NOTICE_DISTANCE_M,
  findClusterEnd,
  findImminentCrossing,
  findNextCrossing,
  FOLLOW_UP_DISTANCE_M,
  getDistanceToM,
  getExecuteDistanceM,
  getNextStep,
  isCrossingStep,
  SHORT_LEG_M,
  type Timing,
} from '@/domain/guidance/stepTiming';

const PREPARE_DISTANCE_M = 52;
export const MIN_PREPARE_DISTANCE_M = 35;
const MIN_PREPARE_LEG_M = 75;

/** A prompt this close to the execute distance makes a separate execute prompt redundant. */
const EXECUTE_MERGE_DISTANCE_M = 5;
const CONFIRM_AFTER_CROSSING_M = 8;

/** A prompt that is due, and the history entries that it advances. */
export type DuePrompt = { prompt: StepPrompt; covered: Partial<PromptHistory> };

export function createPromptHistory(passedIndex: number): PromptHistory {
  return {
    preparedIndex: passedIndex,
    describedCrossingIndex: passedIndex,
    instructedIndex: passedIndex,
    confirmedIndex: passedIndex,
  };
}

function toIndexes(steps: GuidedStep[]): number[] {
  return steps.map(({ index }) => index);
}

function findNewCrossing({ history }: FollowingPhase, steps: GuidedStep[]): GuidedStep | undefined {
  return steps.find((step) => isCrossingStep(step) && step.index > history.describedCrossingIndex);
}

/** Builds the prompt for `steps`; it describes a crossing among them the first time. */
function buildInstruction(phase: FollowingPhase, steps: GuidedStep[], isFinal: boolean): DuePrompt {
  const lastIndex = steps.at(-1)!.index;
  const newCrossing = findNewCrossing(phase, steps);
  return {
    prompt: {
      kind: newCrossing ? 'crossing' : 'execute',
      stepIndexes: toIndexes(steps),
      isReminder: !newCrossing && lastIndex <= phase.history.preparedIndex,
    },
    covered: {
      preparedIndex: Math.max(lastIndex, phase.history.preparedIndex),
      ...(newCrossing && { describedCrossingIndex: lastIndex }),
      ...(isFinal && { instructedIndex: lastIndex }),
    },
  };
}

/** Schedules `step`, which closely follows a step that has already been instructed. */
function findChainedPrompt(
  phase: FollowingPhase,
  step: GuidedStep,
  timing: Timing,
): DuePrompt | null {
  const previous = phase.route.steps[step.index - 1]!;
  const canWait = step.approachM >= FOLLOW_UP_DISTANCE_M && isClearingRoad(phase, timing.nowMs);
  const isDue = isCrossingStep(previous)
    ? findImminentCrossing(phase, timing) === previous
    : phase.passedIndex >= step.index - 2 && !canWait;
  return isDue ? buildInstruction(phase, [previous, step], true) : null;
}

/** Gives the further steps of a cluster in advance, one a prompt and in order. */
function findFollowUpPrompt(phase: FollowingPhase, timing: Timing): DuePrompt | null {
  const { route, history } = phase;
  const nextStep = getNextStep(phase);
  // Only the step at the far kerb is needed in the road, and it is no follow-up.
  const isInRoad = isCrossingStep(nextStep) && getDistanceToM(phase, nextStep) < 0;
  if (isInRoad && timing.motion.isWalking) return null;
  const firstStep = findImminentCrossing(phase, timing) ?? nextStep;
  const stepIndex = history.preparedIndex + 1;
  if (stepIndex > findClusterEnd(route, firstStep)) return null;
  return buildInstruction(phase, [route.steps[stepIndex]!], false);
}

/** Schedules `step`, which is the next step. */
function findApproachPrompt(
  phase: FollowingPhase,
  step: GuidedStep,
  timing: Timing,
): DuePrompt | null {
  const distanceM = getDistanceToM(phase, step);
  if (isCrossingStep(step)) {
    return distanceM <= CROSSING_NOTICE_DISTANCE_M ? buildInstruction(phase, [step], true) : null;
  }

  const steps = getStepPair(phase.route, step.index);
  const executeDistanceM = getExecuteDistanceM(steps, timing);
  const isShortLeg = step.index > 1 && step.approachM < SHORT_LEG_M;
  const isAfterTurn = !isCrossingStep(phase.route.steps[step.index - 1]!);
  const isExecuteDue = distanceM <= executeDistanceM || (isShortLeg && isAfterTurn);
  if (isExecuteDue && step.maneuver !== 'arrive') return buildInstruction(phase, steps, true);

  const newCrossing = findNewCrossing(phase, steps);
  if (newCrossing && getDistanceToM(phase, newCrossing) <= CROSSING_NOTICE_DISTANCE_M) {
    return buildInstruction(phase, steps, distanceM <= executeDistanceM + EXECUTE_MERGE_DISTANCE_M);
  }

  const isPrepareDue =
    step.index > phase.history.preparedIndex &&
    step.approachM >= MIN_PREPARE_LEG_M &&
    distanceM <= PREPARE_DISTANCE_M &&
    distanceM >= MIN_PREPARE_DISTANCE_M &&
    !newCrossing &&
    timing.motion.isWalking;
  if (!isPrepareDue) return null;
  const prompt: StepPrompt = { kind: 'prepare', stepIndexes: toIndexes(steps) };
  return { prompt, covered: { preparedIndex: steps.at(-1)!.index } };
}

/** Returns the prompt that is due for the first step not yet instructed. */
export function findInstructionPrompt(phase: FollowingPhase, timing: Timing): DuePrompt | null {
  const { route, passedIndex, history } = phase;
  const step = route.steps[Math.max(history.instructedIndex, passedIndex) + 1];
  if (!step) return null;
  if (step.index === passedIndex + 1) return findApproachPrompt(phase, step, timing);
  if (!step.isChained) return null;
  const chainedPrompt = findChainedPrompt(phase, step, timing);
  // The step after the next crossing waits to be spoken with that crossing.
  const isAfterNextCrossing = findNextCrossing(phase)?.index === step.index - 1;
  return chainedPrompt ?? (isAfterNextCrossing ? null : findFollowUpPrompt(phase, timing));
}

/** Returns the confirmation of the step just completed, without step indexes. */
export function findConfirmPrompt(phase: FollowingPhase): DuePrompt | null {
  const { route, passedIndex, history, match } = phase;
  const step = route.steps[passedIndex]!;
  if (passedIndex <= history.confirmedIndex || step.maneuver === 'stairs') return null;
  const next = getNextStep(phase);
  // A turn into a crossing is confirmed on the far side, once the walker is surely off the road.
  if (isCrossingStep(next) && next.isChained) return null;
  if (isCrossingStep(step)) {
    const isClear = match.offsetM >= step.endOffsetM + CONFIRM_AFTER_CROSSING_M;
    if (!step.isChained || !isClear || next.approachM < MIN_PREPARE_DISTANCE_M) return null;
  }
  return { prompt: { kind: 'confirm', stepIndexes: [] }, covered: { confirmedIndex: passedIndex } };
}

/** Returns `phase.history` after the current instruction was spoken on request. */
export function recordRepeat(phase: FollowingPhase, timing: Timing): PromptHistory {
  const steps = getStepPair(phase.route, phase.passedIndex + 1);
  const distanceM = getDistanceToM(phase, steps[0]!);
  if (distanceM > getExecuteDistanceM(steps, timing) + EXECUTE_MERGE_DISTANCE_M) {
    const isPrepared = distanceM <= PREPARE_DISTANCE_M + EXECUTE_MERGE_DISTANCE_M;
    return isPrepared ? { ...phase.history, preparedIndex: steps.at(-1)!.index } : phase.history;
  }
  if (phase.history.instructedIndex >= steps.at(-1)!.index) return phase.history;
  return { ...phase.history, ...buildInstruction(phase, steps, true).covered };
}
