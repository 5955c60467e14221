import { createStore } from 'zustand/vanilla';

import type { LocationFix } from '@/domain/geo/types';
import type { Adapters } from '@/ports/adapters';
import type { Observable, Unsubscribe } from '@/ports/core';

/** An older fix would plan a route from where the user no longer is. */
const MAX_FIX_AGE_MS = 30_000;

export type Position = { fix: LocationFix | null; isUnavailable: boolean };

/** The position on the planning screens, shared so that the next screen need not wait for GPS. */
export interface PositionService {
  store: Observable<Position>;
  watch(): Unsubscribe;
}

export function createPositionService({ location, clock }: Adapters): PositionService {
  const store = createStore<Position>(() => ({ fix: null, isUnavailable: false }));

  function watchPosition(): Unsubscribe {
    const { fix } = store.getState();
    const isFresh = fix !== null && clock.getNowMs() - fix.timestampMs <= MAX_FIX_AGE_MS;
    store.setState({ fix: isFresh ? fix : null, isUnavailable: false });
    return location.watchPosition({
      onFix: (nextFix) => store.setState({ fix: nextFix, isUnavailable: false }),
      onUnavailable: () => store.setState({ fix: null, isUnavailable: true }),
    });
  }

  return { store, watch: watchPosition };
}
