import { getRouteCrossingMode } from '@/domain/guidance/crossingMode';
import type { FixContext, FollowingPhase, PhaseUpdate } from '@/domain/guidance/guidanceState';
import { getFixIntervalS } from '@/domain/guidance/motion';
import { findConfirmPrompt, findInstructionPrompt } from '@/domain/guidance/stepPrompts';
import {
  CROSSING_NOTICE_DISTANCE_M,
  getNextStep,
  getNextStepDistanceM,
} from '@/domain/guidance/stepTiming';

const MAX_SILENCE_MS = { full: 60_000, brief: 120_000 };
/** A progress prompt is queued this long before the limit, and ranks as a turn prompt near it. */
const PROGRESS_LEAD_MS = 12_000;
const PROGRESS_OVERDUE_LEAD_MS = 3000;
/** This close to a step, its own prompt will probably end the silence in time. */
const STEP_NEAR_M = 65;
/** A shorter stop is usually a slow walker's GPS noise. */
const MIN_STOP_MS = 3000;
/** An intersection this close to a step or to another intersection is part of the same junction. */
const JUNCTION_SIZE_M = 30;

type Update = PhaseUpdate<FollowingPhase>;

function findStepUpdate(phase: FollowingPhase, context: FixContext): Update | null {
  const confirmation = findConfirmPrompt(phase);
  const instruction = findInstructionPrompt(phase, context);
  const due = instruction ?? confirmation;
  if (!due) return null;
  // On a short leg the confirmation's chime leads the next maneuver, in place of its own prompt.
  const isMerged = confirmation && due.prompt.kind === 'execute';
  const history = { ...phase.history, ...confirmation?.covered, ...instruction?.covered };
  return {
    phase: { ...phase, history, promptedAtMs: context.nowMs, isProgressQueued: false },
    prompts: [isMerged ? { ...due.prompt, kind: 'confirm' } : due.prompt],
  };
}

function findIntersectionUpdate(phase: FollowingPhase, { nowMs }: FixContext): Update | null {
  const { route, match, passedIndex, intersectionOffsetM } = phase;
  const fromM = Math.max(
    match.offsetM,
    intersectionOffsetM,
    passedIndex > 0 ? route.steps[passedIndex]!.endOffsetM + JUNCTION_SIZE_M : 0,
  );
  const toM = Math.min(
    match.offsetM + CROSSING_NOTICE_DISTANCE_M,
    getNextStep(phase).offsetM - JUNCTION_SIZE_M,
  );
  const intersection = route.intersections.find(({ offsetM }) => offsetM > fromM && offsetM <= toM);
  if (!intersection) return null;
  return {
    phase: {
      ...phase,
      intersectionOffsetM: intersection.offsetM + JUNCTION_SIZE_M,
      promptedAtMs: nowMs,
    },
    prompts: [{ kind: 'intersection', intersection }],
  };
}

function findProgressUpdate(phase: FollowingPhase, context: FixContext): Update | null {
  const { nowMs, preferences } = context;
  if (phase.history.instructedIndex > phase.passedIndex) return null;
  const remainingMs = phase.promptedAtMs + MAX_SILENCE_MS[preferences.verbosity] - nowMs;
  if (remainingMs <= PROGRESS_OVERDUE_LEAD_MS) {
    return {
      phase: { ...phase, promptedAtMs: nowMs, isProgressQueued: false },
      prompts: [{ kind: 'progress', isOverdue: true }],
    };
  }
  const isStepPromptNear = getNextStepDistanceM(phase) <= STEP_NEAR_M;
  if (remainingMs > PROGRESS_LEAD_MS || phase.isProgressQueued || isStepPromptNear) return null;
  return {
    phase: { ...phase, isProgressQueued: true },
    prompts: [{ kind: 'progress', isOverdue: false }],
  };
}

/** Only walking counts towards the limit on silence. */
function pauseSilenceTimer(phase: FollowingPhase, { motion, nowMs }: FixContext): FollowingPhase {
  const hasStopped = nowMs - (phase.standingSinceMs ?? nowMs) >= MIN_STOP_MS;
  const pauseMs = hasStopped ? getFixIntervalS(motion) * 1000 : 0;
  return { ...phase, promptedAtMs: Math.min(phase.promptedAtMs + pauseMs, nowMs) };
}

/** Returns at most one prompt for a walker who follows the route, the most important first. */
export function selectLegPrompts(phase: FollowingPhase, context: FixContext): Update {
  const stepUpdate = findStepUpdate(phase, context);
  if (stepUpdate) return stepUpdate;
  if (!context.motion.isWalking) return { phase: pauseSilenceTimer(phase, context), prompts: [] };
  // With GPS error the walker may be in the road anywhere in crossing mode.
  if (getRouteCrossingMode(phase)) return { phase, prompts: [] };
  const update = findIntersectionUpdate(phase, context) ?? findProgressUpdate(phase, context);
  return update ?? { phase, prompts: [] };
}
