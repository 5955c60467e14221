import { getAngleBetweenDeg } from '@/domain/geo/geodesy';
import type { Unsubscribe } from '@/ports/core';
import type { BaseServices } from '@/services/createBaseServices';
import type { GuidanceRunner } from '@/services/guidance/guidanceRunner';

/** The compass reports many times a second; smaller changes would only redraw the screen. */
const MIN_HEADING_CHANGE_DEG = 5;

/** Feeds fixes, the compass and the loss of location to `runner` until the result is called. */
export function watchWalkSensors(
  { adapters: { location, isForeground }, permissions, announcer }: BaseServices,
  { dispatch, getState }: GuidanceRunner,
): Unsubscribe {
  let subscriptions: Unsubscribe[] = [];

  function handleHeading(headingDeg: number | null): void {
    const { compassDeg } = getState().motion;
    const hasChanged =
      headingDeg === null || compassDeg === null
        ? headingDeg !== compassDeg
        : getAngleBetweenDeg(headingDeg, compassDeg) >= MIN_HEADING_CHANGE_DEG;
    if (hasChanged) dispatch({ type: 'compass', headingDeg });
  }

  function stopTracking(): void {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = [];
  }

  function startTracking(): void {
    stopTracking();
    subscriptions = [
      // A phone in a pocket points anywhere.
      location.watchHeading((degrees) => handleHeading(isForeground.getState() ? degrees : null)),
      location.trackPosition({
        onFix: (fix) => {
          dispatch({ type: 'fix', fix });
          announcer.tick();
        },
        onUnavailable: () => dispatch({ type: 'locationUnavailable' }),
      }),
    ];
  }

  function applyPermission(): void {
    if (permissions.store.getState().location === 'granted') return startTracking();
    stopTracking();
    dispatch({ type: 'locationUnavailable' });
  }

  const unsubscribePermissions = permissions.store.subscribe((current, previous) => {
    if (current.location !== previous.location) applyPermission();
  });
  const unsubscribeForeground = isForeground.subscribe((isActive) => {
    if (!isActive) handleHeading(null);
    // The walker may be back from turning location on, and tracking starts in the foreground only.
    else if (getState().signal.status === 'revoked') applyPermission();
  });
  applyPermission();

  return () => {
    unsubscribePermissions();
    unsubscribeForeground();
    stopTracking();
  };
}
