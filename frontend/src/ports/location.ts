import type { LocationFix } from '@/domain/geo/types';
import type { Unsubscribe } from '@/ports/core';

export type LocationListener = {
  onFix(fix: LocationFix): void;
  /** Updates could not start or have stopped: permission is revoked or location is off. */
  onUnavailable(): void;
};

export interface LocationProvider {
  /** Delivers fixes while the app is in the foreground. */
  watchPosition(listener: LocationListener): Unsubscribe;
  /** Delivers one fix a second, also while the screen is locked. Start it in the foreground. */
  trackPosition(listener: LocationListener): Unsubscribe;
  /** Delivers where the camera points, from true north; null while the compass is unreliable. */
  watchHeading(listener: (headingDeg: number | null) => void): Unsubscribe;
}
