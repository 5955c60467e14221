import { getDistanceM } from '@/domain/geo/geodesy';
import type { Coordinate } from '@/domain/geo/types';
import type { GuidanceEvent } from '@/domain/guidance/engine';
import { hasPosition } from '@/domain/guidance/gpsSignal';
import type { AwayPhase, GuidanceState } from '@/domain/guidance/guidanceState';
import { type GuidedRoute, prepareRoute } from '@/domain/guidance/guidedRoute';
import { getHeadingDeg, getLatestFix } from '@/domain/guidance/motion';
import { findRejoinTarget, spliceRoutes } from '@/domain/guidance/rejoinRoute';
import type { BaseServices } from '@/services/createBaseServices';
import { createSingleRequest } from '@/services/guidance/singleRequest';

/** A route from a position that the walker has left by more than this is stale. */
const MAX_REPLAN_DRIFT_M = 30;
/** Surroundings cover 150 m, and the street's name must stay current. */
const SURROUNDINGS_REFRESH_M = 40;

/** Fetches what the engine lacks: a new route when off it, the surroundings on a Free walk. */
export interface MapUpdater {
  update(state: GuidanceState): void;
  isReplanning(): boolean;
  stop(): void;
}

/** With `savedRoute`, a replan leads back to it instead of straight to the destination. */
export function createMapUpdater(
  { adapters: { clock, isOnline }, mapApi }: BaseServices,
  savedRoute: GuidedRoute | null,
  dispatch: (event: GuidanceEvent) => void,
): MapUpdater {
  const request = createSingleRequest(clock);
  const unsubscribe = isOnline.subscribe(request.resetBackOff);
  let position: Coordinate;
  let surroundingsOrigin: Coordinate | null = null;
  let savedProgressM = 0;
  let isReplanning = false;

  async function fetchRoute(
    { route, lastOffsetM }: AwayPhase,
    headingDeg: number | null,
    signal: AbortSignal,
  ): Promise<GuidedRoute | null> {
    const from = position;
    if (!savedRoute) {
      const plan = await mapApi.getDirections({ from, to: route.destination, headingDeg }, signal);
      return prepareRoute(plan, route.destination);
    }
    // `route` ends with the rest of the saved route, so both have the same distance left.
    const walkedM = savedRoute.line.lengthM - (route.line.lengthM - lastOffsetM);
    savedProgressM = Math.max(savedProgressM, walkedM);
    const to = findRejoinTarget(savedRoute, savedProgressM, from);
    const approach = await mapApi.getDirections({ from, to, headingDeg }, signal);
    return spliceRoutes(approach, savedRoute, savedProgressM);
  }

  function replanRoute(phase: AwayPhase, headingDeg: number | null): void {
    const origin = position;
    request.attempt(
      async (signal) => (isOnline.getState() ? fetchRoute(phase, headingDeg, signal) : null),
      (route) => {
        const isCurrent = route && getDistanceM(origin, position) <= MAX_REPLAN_DRIFT_M;
        dispatch(isCurrent ? { type: 'replanned', route } : { type: 'replanFailed' });
      },
    );
  }

  function loadSurroundings(): void {
    const origin = position;
    request.attempt(
      async (signal) => (isOnline.getState() ? mapApi.getSurroundings(origin, signal) : null),
      (surroundings) => {
        if (!surroundings) return dispatch({ type: 'surroundingsFailed' });
        surroundingsOrigin = origin;
        dispatch({ type: 'surroundings', ...surroundings });
      },
    );
  }

  return {
    update: ({ phase, motion, signal }) => {
      const fix = getLatestFix(motion);
      const needsReplan = phase.name === 'away' && phase.needsReplan;
      if (!needsReplan && phase.name !== 'freeWalk') request.abort();
      if (fix && hasPosition(signal)) {
        position = fix;
        const movedM = surroundingsOrigin ? getDistanceM(surroundingsOrigin, fix) : Infinity;
        if (needsReplan) replanRoute(phase, getHeadingDeg(motion));
        if (phase.name === 'freeWalk' && movedM >= SURROUNDINGS_REFRESH_M) loadSurroundings();
      }
      isReplanning = needsReplan && request.isPending() && isOnline.getState();
    },
    isReplanning: () => isReplanning,
    stop: () => {
      unsubscribe();
      request.abort();
    },
  };
}
