import type { FixContext, FollowingPhase, PromptHistory } from '@/domain/guidance/guidanceState';
import { getStepPair, type GuidedStep } from '@/domain/guidance/guidedRoute';
import type { StepPrompt } from '@/domain/guidance/prompt';

export const CROSSING_NOTICE_DISTANCE_M = 25;
export const QUIET_ZONE_DISTANCE_M = 5;
export const SHORT_LEG_M = 25;
const PREPARE_DISTANCE_M = 52;
export const MIN_PREPARE_DISTANCE_M = 35;
const MIN_PREPARE_LEG_M = 75;

const MAX_EXECUTE_DISTANCE_M = 20;
/** Centres the prompt between 20 m and the corner, which GPS error hits least often. */
const EXECUTE_BASE_DISTANCE_M = 10;
const EXECUTE_TRAVEL_FACTOR = 0.8;
const EARCON_DURATION_S = 0.5;
const PLAIN_PROMPT_DURATION_S = 1.7;
const LONG_PROMPT_DURATION_S = 3.3;
/** A prompt this close to the execute distance makes a separate execute prompt redundant. */
const EXECUTE_MERGE_DISTANCE_M = 5;
/** Starts a prompt before a crossing earlier, so that it ends before the quiet zone. */
const QUIET_ZONE_LEAD_M = 3;
/** A third step this close to the first cannot wait until the walker has completed the first. */
const FOLLOW_UP_DISTANCE_M = 12;
const CONFIRM_AFTER_CROSSING_M = 8;

type Timing = Pick<FixContext, 'motion' | 'preferences'>;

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

/** Returns how far before `steps` their execute prompt starts, so that it ends in time. */
function getExecuteDistanceM(steps: GuidedStep[], { motion, preferences }: Timing): number {
  const isPlain = steps.length === 1 && steps[0]!.anchor === null;
  const speechS = isPlain ? PLAIN_PROMPT_DURATION_S : LONG_PROMPT_DURATION_S;
  const travelM = motion.paceMps * (EARCON_DURATION_S + speechS / preferences.speechRate);
  const quietZoneM = steps.some(isCrossingStep) ? QUIET_ZONE_LEAD_M : 0;
  const distanceM = EXECUTE_BASE_DISTANCE_M + EXECUTE_TRAVEL_FACTOR * travelM + quietZoneM;
  return Math.min(distanceM, MAX_EXECUTE_DISTANCE_M);
}

function isCrossingStep({ maneuver }: GuidedStep): boolean {
  return maneuver === 'cross';
}

function getDistanceToM({ match }: FollowingPhase, step: GuidedStep): number {
  return step.offsetM - match.offsetM;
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
  const isLastOfChain = !phase.route.steps[lastIndex + 1]?.isChained;
  return {
    prompt: {
      kind: newCrossing ? 'crossing' : 'execute',
      stepIndexes: toIndexes(steps),
      isReminder: !newCrossing && lastIndex <= phase.history.preparedIndex && isLastOfChain,
    },
    covered: {
      preparedIndex: lastIndex,
      ...(newCrossing && { describedCrossingIndex: lastIndex }),
      ...(isFinal && { instructedIndex: lastIndex }),
    },
  };
}

/** Returns true when `step` is the next crossing, and its quiet zone is about to begin. */
function isEnteringCrossing(phase: FollowingPhase, step: GuidedStep, timing: Timing): boolean {
  const stepsAhead = phase.route.steps.slice(phase.passedIndex + 1, step.index + 1);
  const isNear = getDistanceToM(phase, step) <= getExecuteDistanceM([step], timing);
  return stepsAhead.find(isCrossingStep) === step && isNear;
}

/** Schedules `step`, which closely follows a step that has already been instructed. */
function findChainedPrompt(
  phase: FollowingPhase,
  step: GuidedStep,
  timing: Timing,
): DuePrompt | null {
  const previous = phase.route.steps[step.index - 1]!;
  const beforePrevious = phase.route.steps[step.index - 2]!;
  const isDue = isCrossingStep(previous)
    ? isEnteringCrossing(phase, previous, timing)
    : phase.passedIndex >= beforePrevious.index;
  if (isDue) return buildInstruction(phase, [previous, step], true);

  const needsFollowUp =
    step.index > phase.history.preparedIndex &&
    step.maneuver !== 'arrive' &&
    step.offsetM - beforePrevious.endOffsetM < FOLLOW_UP_DISTANCE_M &&
    (!isCrossingStep(beforePrevious) || isEnteringCrossing(phase, beforePrevious, timing));
  return needsFollowUp ? buildInstruction(phase, [step], false) : null;
}

/** However many steps crowd before it, a crossing is described before the walker reaches it. */
function findOverdueCrossingPrompt(phase: FollowingPhase, timing: Timing): DuePrompt | null {
  const { route, passedIndex, history } = phase;
  const step = route.steps.find((step) => step.index > passedIndex && isCrossingStep(step));
  const isOverdue =
    step && step.index > history.describedCrossingIndex && isEnteringCrossing(phase, step, timing);
  if (!isOverdue || step.index <= history.instructedIndex + 1) return null;
  const prompt: StepPrompt = { kind: 'crossing', stepIndexes: [step.index] };
  return { prompt, covered: { describedCrossingIndex: step.index } };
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
  const chainedPrompt = step.isChained ? findChainedPrompt(phase, step, timing) : null;
  return chainedPrompt ?? findOverdueCrossingPrompt(phase, timing);
}

/** Returns the confirmation of the step just completed, without step indexes. */
export function findConfirmPrompt(phase: FollowingPhase): DuePrompt | null {
  const { route, passedIndex, history, match } = phase;
  const step = route.steps[passedIndex]!;
  if (passedIndex <= history.confirmedIndex || step.maneuver === 'stairs') return null;
  const next = route.steps[passedIndex + 1]!;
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
