import type { Hazard, RouteRecord, SavedRoute, Timestamp } from '@/domain/routes/savedRoute';

type Versioned = { updatedAt: Timestamp };

function isNewer(first: Versioned, second: Versioned): boolean {
  return Date.parse(first.updatedAt) > Date.parse(second.updatedAt);
}

/** A hazard marked after the route's deletion shows that the route is still in use. */
export function findLastChange(route: SavedRoute): Versioned {
  return route.hazards.reduce<Versioned>(
    (latest, hazard) => (isNewer(hazard, latest) ? hazard : latest),
    route,
  );
}

export function compareByCreation(first: Hazard, second: Hazard): number {
  const differenceMs = Date.parse(first.createdAt) - Date.parse(second.createdAt);
  return differenceMs || (first.id < second.id ? -1 : 1);
}

/**
 * The newer `updatedAt` wins, separately for the route and for each hazard, and a tie keeps
 * `remote`. Returns `remote` itself when `local` adds nothing to it.
 * backend/waychime/domain/sync/merge.py applies the same rule on the server.
 */
export function mergeRoute(remote: SavedRoute, local: SavedRoute): SavedRoute {
  if (remote.deletedAt !== null || local.deletedAt !== null) {
    return isNewer(findLastChange(local), findLastChange(remote)) ? local : remote;
  }
  const hazardsById = new Map(remote.hazards.map((hazard) => [hazard.id, hazard]));
  const newerHazards = local.hazards.filter((hazard) => {
    const remoteHazard = hazardsById.get(hazard.id);
    return !remoteHazard || isNewer(hazard, remoteHazard);
  });
  if (newerHazards.length === 0 && !isNewer(local, remote)) return remote;

  newerHazards.forEach((hazard) => hazardsById.set(hazard.id, hazard));
  const hazards = [...hazardsById.values()].sort(compareByCreation);
  return { ...(isNewer(local, remote) ? local : remote), hazards };
}

/** Returns the record to store once the server has sent `remote`, or null to remove it. */
export function applyRemoteRoute(
  current: RouteRecord | null,
  remote: SavedRoute,
): RouteRecord | null {
  // One id is in two accounts only after the first was deleted and the second adopted its routes.
  if (current?.route.ownerId !== remote.ownerId) {
    return remote.deletedAt === null ? { route: remote, isSynced: true } : current;
  }
  const route = mergeRoute(remote, current.route);
  const isSynced = route === remote;
  return isSynced && route.deletedAt !== null ? null : { route, isSynced };
}

/** Limits every `updatedAt` to `limit`. Returns `route` itself when none is later. */
export function clampTimestamps(route: SavedRoute, limit: Timestamp): SavedRoute {
  const latest = { updatedAt: limit };
  if (!isNewer(findLastChange(route), latest)) return route;

  function clampItem<Item extends Versioned>(item: Item): Item {
    return isNewer(item, latest) ? { ...item, ...latest } : item;
  }
  return { ...clampItem(route), hazards: route.hazards.map(clampItem) };
}
