import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { RouteSummary } from '@/domain/routes/routeSummary';
import type { SavedRoute } from '@/domain/routes/savedRoute';
import { useServices } from '@/hooks/useServices';

export type SavedRouteState =
  | { status: 'loading' | 'missing' }
  | { status: 'failed'; retry: () => void }
  | { status: 'ready'; route: SavedRoute; summary: RouteSummary };

/** Reads a route from storage, and again whenever it changes, by an edit or by sync. */
export function useSavedRoute(routeId: string): SavedRouteState {
  const { routeBook, routeRepository } = useServices();
  const summary = useStore(routeRepository.store, ({ visibleRoutes }) =>
    visibleRoutes.find(({ id }) => id === routeId),
  );
  const [attemptCount, setAttemptCount] = useState(0);
  const [state, setState] = useState<SavedRouteState>({ status: 'loading' });

  // The repository answers in call order, so a later read is never overwritten by an earlier one.
  useEffect(() => {
    routeBook.readRoute(routeId).then(
      (route) =>
        setState(route && summary ? { status: 'ready', route, summary } : { status: 'missing' }),
      () => setState({ status: 'failed', retry: () => setAttemptCount(attemptCount + 1) }),
    );
  }, [routeBook, routeId, summary, attemptCount]);

  return state;
}
