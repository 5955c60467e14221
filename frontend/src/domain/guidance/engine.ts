import type { LocationFix } from '@/domain/geo/types';
import { advancePathEnd, declareArrival } from '@/domain/guidance/arrival';
import { advanceAway, startGuidingBack } from '@/domain/guidance/awayFromRoute';
import { advanceFollowing } from '@/domain/guidance/followRoute';
import { advanceFreeWalk } from '@/domain/guidance/freeWalk';
import {
  applyFix,
  checkFixTimeout,
  createGpsSignal,
  revokeSignal,
  type SignalUpdate,
} from '@/domain/guidance/gpsSignal';
import type {
  FixContext,
  GuidanceState,
  Phase,
  PhaseUpdate,
  Preferences,
} from '@/domain/guidance/guidanceState';
import type { GuidedRoute } from '@/domain/guidance/guidedRoute';
import { getLatestFix, INITIAL_MOTION, isUsableFix, updateMotion } from '@/domain/guidance/motion';
import type { NearbyCrossing, Prompt } from '@/domain/guidance/prompt';
import { startRoute } from '@/domain/guidance/routeTransitions';
import { createPromptHistory, recordRepeat } from '@/domain/guidance/stepPrompts';

export type GuidanceEvent =
  | { type: 'fix'; fix: LocationFix }
  | { type: 'compass'; headingDeg: number | null }
  | { type: 'preferences'; preferences: Preferences }
  | { type: 'replanned'; route: GuidedRoute }
  | { type: 'surroundings'; streetName: string | null; crossings: NearbyCrossing[] }
  /** `isRequested` is false after an interruption, during which prompts were lost. */
  | { type: 'repeat'; isRequested: boolean }
  | { type: 'replanFailed' | 'surroundingsFailed' }
  | { type: 'start' | 'tick' | 'locationUnavailable' | 'progressSpoken' | 'finish' };

export type GuidanceUpdate = { state: GuidanceState; prompts: Prompt[] };

export function createGuidanceState(
  phase: Phase,
  preferences: Preferences,
  nowMs: number,
): GuidanceState {
  const signal = createGpsSignal('waiting', nowMs);
  return { nowMs, preferences, motion: INITIAL_MOTION, signal, phase };
}

function advancePhase(phase: Phase, context: FixContext): PhaseUpdate {
  switch (phase.name) {
    case 'waiting':
      return startRoute(phase.route, phase.start, context);
    case 'following':
      return advanceFollowing(phase, context);
    case 'away':
      return advanceAway(phase, context);
    case 'pathEnd':
      return advancePathEnd(phase, context);
    case 'freeWalk':
      return advanceFreeWalk(phase, context);
    case 'arrived':
      return { phase, prompts: [] };
  }
}

function applyPhase(state: GuidanceState, { phase, prompts }: PhaseUpdate): GuidanceUpdate {
  return { state: { ...state, phase }, prompts };
}

function applySignal(state: GuidanceState, { signal, prompts }: SignalUpdate): GuidanceUpdate {
  return { state: { ...state, signal }, prompts: state.phase.name === 'arrived' ? [] : prompts };
}

function handleFix(previous: GuidanceState, fix: LocationFix): GuidanceUpdate {
  if (!isUsableFix(previous.motion, fix)) return { state: previous, prompts: [] };
  const motion = updateMotion(previous.motion, fix);
  const signalUpdate = applyFix(previous.signal, fix, previous.nowMs);
  const { state, prompts } = applySignal({ ...previous, motion }, signalUpdate);
  const update = advancePhase(state.phase, { ...state, fix });
  return applyPhase(state, { phase: update.phase, prompts: [...prompts, ...update.prompts] });
}

function handleRepeat(state: GuidanceState, isRequested: boolean): GuidanceUpdate {
  const { phase, nowMs } = state;
  const prompts: Prompt[] = [{ kind: 'repeat', isRequested }];
  if (phase.name !== 'following') {
    const hasInstruction = phase.name !== 'arrived' && phase.name !== 'freeWalk';
    return { state, prompts: isRequested || hasInstruction ? prompts : [] };
  }
  const heardHistory = isRequested ? phase.history : createPromptHistory(phase.passedIndex);
  const history = recordRepeat({ ...phase, history: heardHistory }, state);
  return applyPhase(state, { phase: { ...phase, history, promptedAtMs: nowMs }, prompts });
}

/** Handles the events that only one phase expects; in any other they are stale. */
function handlePhaseEvent(state: GuidanceState, event: GuidanceEvent): PhaseUpdate {
  const { phase, nowMs } = state;
  const fix = getLatestFix(state.motion);
  if (event.type === 'start' && phase.name === 'freeWalk') {
    return { phase, prompts: [{ kind: 'freeWalk' }] };
  }
  if (event.type === 'replanned' && phase.name === 'away' && fix) {
    return startRoute(event.route, { expectedOffsetM: 0, origin: 'replanned' }, { ...state, fix });
  }
  if (event.type === 'replanFailed' && phase.name === 'away') return startGuidingBack(phase, nowMs);
  if (event.type === 'finish' && phase.route && phase.name !== 'arrived') {
    return declareArrival(phase.route);
  }
  if (event.type === 'progressSpoken' && phase.name === 'following') {
    return { phase: { ...phase, promptedAtMs: nowMs, isProgressQueued: false }, prompts: [] };
  }
  if (event.type === 'surroundings' && phase.name === 'freeWalk') {
    const { streetName, crossings } = event;
    return { phase: { ...phase, streetName, crossings, hasMap: true }, prompts: [] };
  }
  if (event.type === 'surroundingsFailed' && phase.name === 'freeWalk' && phase.hasMap) {
    const prompts: Prompt[] = [{ kind: 'mapUnavailable' }];
    return { phase: { ...phase, streetName: null, hasMap: false }, prompts };
  }
  return { phase, prompts: [] };
}

/** The guidance engine: a pure function of the state, an event and the time. */
export function advanceGuidance(
  previous: GuidanceState,
  event: GuidanceEvent,
  nowMs: number,
): GuidanceUpdate {
  const state = { ...previous, nowMs };
  switch (event.type) {
    case 'fix':
      return handleFix(state, event.fix);
    case 'tick':
      return applySignal(state, checkFixTimeout(state.signal, nowMs));
    case 'locationUnavailable':
      return applySignal(state, revokeSignal(state.signal));
    case 'compass': {
      const motion = { ...state.motion, compassDeg: event.headingDeg };
      return { state: { ...state, motion }, prompts: [] };
    }
    case 'preferences':
      return { state: { ...state, preferences: event.preferences }, prompts: [] };
    case 'repeat':
      return handleRepeat(state, event.isRequested);
    default:
      return applyPhase(state, handlePhaseEvent(state, event));
  }
}
