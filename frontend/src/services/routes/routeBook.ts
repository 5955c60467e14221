import type { Destination, RoutePlan } from '@/domain/guidance/routePlan';
import type { Breadcrumb } from '@/domain/routes/breadcrumb';
import {
  addHazard,
  changeHazard,
  type HazardChanges,
  type HazardInput,
  type PositionedHazardInput,
} from '@/domain/routes/hazardEdits';
import {
  applyCompletedWalk,
  convertToPlan,
  createDraftRoute,
  createTombstone,
  renameRoute,
} from '@/domain/routes/routeEdits';
import { RouteError } from '@/domain/routes/routeError';
import { isMapped } from '@/domain/routes/routePoints';
import {
  formatTimestamp,
  getLiveRoute,
  type Hazard,
  type SavedRoute,
} from '@/domain/routes/savedRoute';
import { parseHazardNote } from '@/domain/routes/userText';
import type { BaseServices } from '@/services/createBaseServices';
import type { GuidanceServices } from '@/services/guidance/createGuidanceServices';
import type { RouteRepository } from '@/services/routes/routeRepository';

/** The user's operations on saved routes. Each resolves once its change is stored. */
export interface RouteBook {
  /** Returns null when the route is deleted, unreadable or another account's. */
  readRoute(routeId: string): Promise<SavedRoute | null>;
  /** Stores `plan` as a route that has not been walked, and returns its id. */
  savePlan(destination: Destination, plan: RoutePlan): Promise<string>;
  renameRoute(routeId: string, name: string): Promise<void>;
  deleteRoute(routeId: string): Promise<void>;
  startWalk(routeId: string): Promise<void>;
  /** Counts a completed walk and refines the route with its `breadcrumbs`. */
  completeWalk(routeId: string, breadcrumbs: Breadcrumb[]): Promise<void>;
  addHazard(routeId: string, input: PositionedHazardInput): Promise<void>;
  editHazard(hazard: Hazard, input: HazardInput): Promise<void>;
  resolveHazard(hazard: Hazard): Promise<void>;
  /** Records that `hazard` is there now, which also reopens a resolved one. */
  confirmHazard(hazard: Hazard): Promise<void>;
  deleteHazard(hazard: Hazard): Promise<void>;
}

function createMissingRouteError(routeId: string): RouteError {
  return new RouteError('routeMissing', `No walkable or editable route has id "${routeId}"`);
}

export function createRouteBook(
  {
    adapters: { clock, createUuid },
    announcer,
    navigationSession,
    getFormatter,
  }: BaseServices & GuidanceServices,
  repository: RouteRepository,
): RouteBook {
  const getTimestamp = (): string => formatTimestamp(clock.getNowMs());

  function editRoute(
    routeId: string,
    edit: (route: SavedRoute, nowMs: number) => SavedRoute,
  ): Promise<void> {
    return repository.updateRecord(routeId, (record) => {
      const route = getLiveRoute(record);
      if (!route) throw createMissingRouteError(routeId);
      return { route: edit(route, clock.getNowMs()), isSynced: false };
    });
  }

  function updateHazard({ routeId, id }: Hazard, changes: HazardChanges): Promise<void> {
    return editRoute(routeId, (route, nowMs) => changeHazard(route, id, changes, nowMs));
  }

  async function readRoute(routeId: string): Promise<SavedRoute | null> {
    const route = getLiveRoute(await repository.readRecord(routeId));
    return repository.store.getState().visibleRoutes.some(({ id }) => id === routeId)
      ? route
      : null;
  }

  async function savePlan(destination: Destination, plan: RoutePlan): Promise<string> {
    const { ownerId } = repository.store.getState();
    const draft = { id: createUuid(), ownerId, name: destination.name, destination, plan };
    const route = createDraftRoute(draft, clock.getNowMs());
    await repository.updateRecord(route.id, () => ({ route, isSynced: false }));
    return route.id;
  }

  function deleteRoute(routeId: string): Promise<void> {
    return repository.updateRecord(routeId, (record) => {
      // A route without an owner has never been uploaded, so no other device needs a tombstone.
      if (!record?.route.ownerId) return null;
      return { route: createTombstone(record.route, clock.getNowMs()), isSynced: false };
    });
  }

  async function startWalk(routeId: string): Promise<void> {
    const route = await readRoute(routeId);
    const end = route?.points.at(-1);
    if (!route || !end) throw createMissingRouteError(routeId);
    const destination = route.destination ?? { name: route.name, lat: end.lat, lon: end.lon };
    navigationSession.startWalk({ routeId, destination, plan: convertToPlan(route) });
    if (route.points.every(isMapped)) return;
    // A walker who is used to crossing prompts would take their absence to mean no street.
    announcer.announce({
      key: 'unmappedRoute',
      kind: 'unmappedRoute',
      priority: 'turnPrompt',
      getText: () => getFormatter().t('routes.detail.recordedByGps'),
    });
  }

  return {
    readRoute,
    savePlan,
    deleteRoute,
    startWalk,
    renameRoute: (routeId, name) =>
      editRoute(routeId, (route, nowMs) => renameRoute(route, name, nowMs)),
    completeWalk: (routeId, breadcrumbs) =>
      editRoute(routeId, (route, nowMs) => applyCompletedWalk(route, breadcrumbs, nowMs)),
    addHazard: (routeId, input) =>
      editRoute(routeId, (route, nowMs) => addHazard(route, createUuid(), input, nowMs)),
    editHazard: async (hazard, { type, note, temporary }) => {
      // The 14 days until "still there?" count from when the hazard became temporary.
      const confirmation = temporary && !hazard.temporary ? { confirmedAt: getTimestamp() } : {};
      await updateHazard(hazard, { type, temporary, note: parseHazardNote(note), ...confirmation });
    },
    resolveHazard: (hazard) => updateHazard(hazard, { status: 'resolved' }),
    confirmHazard: (hazard) =>
      updateHazard(hazard, { status: 'active', confirmedAt: getTimestamp() }),
    deleteHazard: (hazard) => updateHazard(hazard, { note: null, deletedAt: getTimestamp() }),
  };
}
