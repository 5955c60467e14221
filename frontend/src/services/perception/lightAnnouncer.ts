import type { CrossingMode } from '@/domain/guidance/walk';
import {
  getCurrentLight,
  INITIAL_LIGHT_TRACKER,
  isLightRelevant,
  LIGHT_EXPIRY_MS,
  type LightFrame,
  updateLightTracker,
} from '@/domain/perception/lightState';
import { formatLight } from '@/i18n/perception/formatPerception';
import type { Unsubscribe } from '@/ports/core';
import type {
  PerceptionDependencies,
  PerceptionState,
} from '@/services/perception/perceptionState';

const KEY = 'light';
/** At mapped signals, a light that has not been read after this long is announced as unclear. */
const SEARCH_TIMEOUT_MS = 4000;

/** Speaks each change of the pedestrian light. Outlasts the camera, so that a loss is spoken. */
export interface LightAnnouncer {
  setCrossingMode(mode: CrossingMode | null): void;
  addFrame(frame: LightFrame): void;
  /** Ends the confirmed state at once, because the camera has stopped. */
  discardLight(): void;
}

export function createLightAnnouncer(
  { adapters: { clock }, announcer, getFormatter }: PerceptionDependencies,
  onChange: (light: PerceptionState['light']) => void,
): LightAnnouncer {
  let tracker = INITIAL_LIGHT_TRACKER;
  let crossingKey: string | null = null;
  let announcedState: PerceptionState['light'] = null;
  let cancelTimer: Unsubscribe | undefined;

  function publishLight(): void {
    const light = getCurrentLight(tracker, clock.getNowMs());
    const state = light?.state ?? 'unknown';
    if (state === announcedState) return;
    const isFirstUnclear = announcedState === null && !light;
    announcedState = state;
    onChange(state);
    // Stops an earlier state that is still being spoken.
    announcer.cancel(KEY);
    announcer.announce({
      key: KEY,
      kind: 'light',
      priority: isFirstUnclear ? 'object' : 'pathObstacle',
      isAudibleWhileCrossing: !isFirstUnclear,
      isResumable: true,
      getText: () => formatLight(getFormatter(), getCurrentLight(tracker, clock.getNowMs())),
    });
  }

  function schedulePublish(delayMs: number): void {
    cancelTimer?.();
    cancelTimer = clock.setTimer(publishLight, delayMs);
  }

  function setCrossingMode(mode: CrossingMode | null): void {
    // A light that was read at one crossing says nothing about the next.
    const nextKey = isLightRelevant(mode) ? `${mode.bearingDeg}/${mode.crossing.streetName}` : null;
    if (nextKey === crossingKey) return;
    crossingKey = nextKey;
    tracker = INITIAL_LIGHT_TRACKER;
    announcedState = null;
    cancelTimer?.();
    announcer.cancel(KEY);
    const hasSignals = isLightRelevant(mode) && mode.crossing.controlType === 'signals';
    onChange(hasSignals ? 'unknown' : null);
    if (hasSignals) schedulePublish(SEARCH_TIMEOUT_MS);
  }

  function addFrame(frame: LightFrame): void {
    if (crossingKey === null) return;
    const nowMs = clock.getNowMs();
    const previous = tracker.confirmed;
    tracker = updateLightTracker(tracker, frame, nowMs);
    if (tracker.confirmed === previous) return;
    publishLight();
    schedulePublish(LIGHT_EXPIRY_MS);
  }

  function discardLight(): void {
    const hadLight = tracker.confirmed !== null;
    tracker = INITIAL_LIGHT_TRACKER;
    if (hadLight) publishLight();
  }

  return { setCrossingMode, addFrame, discardLight };
}
