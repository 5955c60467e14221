import type { HeadGesture } from '@/domain/gestures/recognizeGesture';
import type { Unsubscribe } from '@/ports/core';
import type { BaseServices } from '@/services/createBaseServices';
import type { HeadGestures } from '@/services/gestures/headGestures';
import type { GuidanceServices } from '@/services/guidance/createGuidanceServices';
import type { RouteServices } from '@/services/routes/createRouteServices';
import type { SceneDescription } from '@/services/scene/sceneDescription';

/** A shake resolves a hazard, so it counts only this soon after the question. Buttons last longer. */
const SHAKE_ANSWER_WINDOW_MS = 12_000;

type Services = BaseServices &
  GuidanceServices &
  RouteServices & { headGestures: HeadGestures; sceneDescription: SceneDescription };

/** Gives nods and shakes their meaning during a walk, while the setting is on. */
export function connectWalkGestures(services: Services): void {
  const { settings, navigationSession, hazardQuestion, sceneDescription, headGestures } = services;
  const { clock } = services.adapters;
  let stopWatching: Unsubscribe | null = null;
  let askedAtMs = -Infinity;

  function handleGesture(gesture: HeadGesture): void {
    if (sceneDescription.store.getState()) {
      // A shake at the description must never resolve a hazard.
      if (gesture === 'shake') sceneDescription.close();
    } else if (hazardQuestion.store.getState()) {
      const isInWindow = clock.getNowMs() - askedAtMs <= SHAKE_ANSWER_WINDOW_MS;
      if (gesture === 'nod' || isInWindow) hazardQuestion.answer(gesture === 'nod');
    } else if (gesture === 'nod' && !isCrossing()) {
      sceneDescription.open();
    }
  }

  /** A mistaken nod must not start speech that masks the traffic. */
  function isCrossing(): boolean {
    return navigationSession.store.getState().walk?.crossingMode?.phase === 'crossing';
  }

  function updateWatching(): void {
    const isWalking = navigationSession.store.getState().walk !== null;
    if (isWalking && settings.store.getState().headGestures) {
      stopWatching ??= headGestures.watchGestures(handleGesture);
      return;
    }
    stopWatching?.();
    stopWatching = null;
  }

  hazardQuestion.store.subscribe(() => (askedAtMs = clock.getNowMs()));
  settings.store.subscribe(updateWatching);
  navigationSession.store.subscribe(updateWatching);
}
