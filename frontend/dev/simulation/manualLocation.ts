import type { LocationFix } from '@/domain/geo/types';
import type { Unsubscribe } from '@/ports/core';
import type { LocationListener, LocationProvider } from '@/ports/location';

/** A location provider that delivers what it is given. */
export interface ManualLocation extends LocationProvider {
  emitFix(fix: LocationFix): void;
  emitHeading(headingDeg: number | null): void;
  emitUnavailable(): void;
  getSubscriptionCount(): number;
}

export function createManualLocation(): ManualLocation {
  const positionListeners = new Set<LocationListener>();
  const headingListeners = new Set<(headingDeg: number | null) => void>();

  function watchPosition(listener: LocationListener): Unsubscribe {
    positionListeners.add(listener);
    return () => positionListeners.delete(listener);
  }

  return {
    watchPosition,
    trackPosition: watchPosition,
    watchHeading: (listener) => {
      headingListeners.add(listener);
      return () => headingListeners.delete(listener);
    },
    emitFix: (fix) => [...positionListeners].forEach((listener) => listener.onFix(fix)),
    emitHeading: (headingDeg) => [...headingListeners].forEach((listener) => listener(headingDeg)),
    emitUnavailable: () => [...positionListeners].forEach((listener) => listener.onUnavailable()),
    getSubscriptionCount: () => positionListeners.size + headingListeners.size,
  };
}
