import type { Destination, RoutePlan } from '@/domain/guidance/routePlan';
import type { Breadcrumb } from '@/domain/routes/breadcrumb';
import { refineGeometry } from '@/domain/routes/refinement';
import { RouteError } from '@/domain/routes/routeError';
import { createRoutePoints, MAPPED_ACCURACY_M } from '@/domain/routes/routePoints';
import {
  formatTimestamp,
  getNextUpdatedAt,
  MAX_POINT_COUNT,
  type RouteGeometry,
  type SavedRoute,
} from '@/domain/routes/savedRoute';
import { parseRouteName, truncateRouteName } from '@/domain/routes/userText';
import { findLastChange } from '@/domain/sync/mergeRoute';

const NO_GEOMETRY: RouteGeometry = {
  lengthM: 0,
  points: [],
  steps: [],
  crossings: [],
  intersections: [],
};

export type Draft = Pick<SavedRoute, 'id' | 'ownerId' | 'name' | 'destination'> & {
  /** Null for a Free walk: the draft then only holds hazards. */
  plan: RoutePlan | null;
};

function checkPointCount(geometry: RouteGeometry): RouteGeometry {
  const pointCount = geometry.points.length;
  if (pointCount > MAX_POINT_COUNT) {
    throw new RouteError(
      'tooManyPoints',
      `Route has ${pointCount} points; limit ${MAX_POINT_COUNT}`,
    );
  }
  return geometry;
}

function changeRoute(route: SavedRoute, changes: Partial<SavedRoute>, nowMs: number): SavedRoute {
  return { ...route, ...changes, updatedAt: getNextUpdatedAt(route.updatedAt, nowMs) };
}

/** Creates a route that has not been walked yet. */
export function createDraftRoute({ plan, name, ...identity }: Draft, nowMs: number): SavedRoute {
  const now = formatTimestamp(nowMs);
  const geometry = plan && {
    lengthM: plan.distanceM,
    points: createRoutePoints(plan.points, MAPPED_ACCURACY_M, now),
    steps: plan.steps,
    crossings: plan.crossings,
    intersections: plan.intersections,
  };
  return {
    ...identity,
    ...checkPointCount(geometry ?? NO_GEOMETRY),
    name: parseRouteName(truncateRouteName(name)),
    source: plan ? 'planned' : 'recorded',
    createdAt: now,
    updatedAt: now,
    lastWalkedAt: null,
    deletedAt: null,
    walkCount: 0,
    hazards: [],
  };
}

export function renameRoute(route: SavedRoute, name: string, nowMs: number): SavedRoute {
  return changeRoute(route, { name: parseRouteName(name) }, nowMs);
}

export function createTombstone(route: SavedRoute, nowMs: number): SavedRoute {
  // A hazard newer than the tombstone would restore the route at the next sync.
  const deletedAt = getNextUpdatedAt(findLastChange(route).updatedAt, nowMs);
  const emptyRoute = { ...route, ...NO_GEOMETRY, destination: null, hazards: [] };
  return { ...emptyRoute, deletedAt, updatedAt: deletedAt };
}

export type FirstWalk = {
  name: string;
  destination: Destination | null;
  geometry: RouteGeometry;
  walkedAtMs: number;
};

/** Replaces the line of `draft` with the one that was walked, and keeps its hazards. */
export function applyFirstWalk(draft: SavedRoute, walk: FirstWalk, nowMs: number): SavedRoute {
  const changes: Partial<SavedRoute> = {
    ...checkPointCount(walk.geometry),
    name: parseRouteName(walk.name),
    destination: walk.destination,
    source: 'recorded',
    walkCount: draft.walkCount + 1,
    lastWalkedAt: formatTimestamp(walk.walkedAtMs),
  };
  return changeRoute(draft, changes, nowMs);
}

export function applyCompletedWalk(
  route: SavedRoute,
  breadcrumbs: Breadcrumb[],
  nowMs: number,
): SavedRoute {
  const now = formatTimestamp(nowMs);
  const geometry = refineGeometry(route, breadcrumbs, now);
  return changeRoute(
    route,
    { ...geometry, walkCount: route.walkCount + 1, lastWalkedAt: now },
    nowMs,
  );
}

export function convertToPlan(route: RouteGeometry): RoutePlan {
  const { lengthM, points, steps, crossings, intersections } = route;
  return {
    points: points.map(({ lat, lon }) => ({ lat, lon })),
    distanceM: lengthM,
    steps,
    crossings,
    intersections,
  };
}
