import type { Coordinate } from '@/domain/geo/types';
import type { Crossing, Destination, Intersection, RouteStep } from '@/domain/guidance/routePlan';

export const HAZARD_TYPES = [
  'railingGap',
  'construction',
  'steps',
  'hangingObject',
  'other',
] as const;

export type HazardType = (typeof HAZARD_TYPES)[number];

/** An ISO 8601 timestamp in UTC with milliseconds. */
export type Timestamp = string;

export type RoutePoint = Coordinate & { t: Timestamp; accuracyM: number };

export type Hazard = Coordinate & {
  id: string;
  routeId: string;
  type: HazardType;
  note: string | null;
  temporary: boolean;
  status: 'active' | 'resolved';
  createdAt: Timestamp;
  confirmedAt: Timestamp;
  updatedAt: Timestamp;
  deletedAt: Timestamp | null;
};

/** A deleted route is a tombstone: `deletedAt` is set and its arrays are empty. */
export type SavedRoute = {
  id: string;
  ownerId: string | null;
  name: string;
  source: 'planned' | 'recorded';
  destination: Destination | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  lastWalkedAt: Timestamp | null;
  deletedAt: Timestamp | null;
  lengthM: number;
  walkCount: number;
  points: RoutePoint[];
  steps: RouteStep[];
  crossings: Crossing[];
  intersections: Intersection[];
  hazards: Hazard[];
};

export type RouteGeometry = Pick<
  SavedRoute,
  'lengthM' | 'points' | 'steps' | 'crossings' | 'intersections'
>;

export type RouteRecord = { route: SavedRoute; isSynced: boolean };

export const MAX_POINT_COUNT = 10_000;
/** Deleted hazards do not count. */
export const MAX_HAZARD_COUNT = 500;

export function formatTimestamp(timeMs: number): Timestamp {
  return new Date(timeMs).toISOString();
}

/** Returns an `updatedAt` that is later than `previous`, also when the clock was set back. */
export function getNextUpdatedAt(previous: Timestamp, nowMs: number): Timestamp {
  return formatTimestamp(Math.max(nowMs, Date.parse(previous) + 1));
}

export function listHazards(route: SavedRoute): Hazard[] {
  return route.hazards.filter(({ deletedAt }) => deletedAt === null);
}

/** Returns the route of `record`, or null when there is none or it is a tombstone. */
export function getLiveRoute(record: RouteRecord | null): SavedRoute | null {
  return record?.route.deletedAt === null ? record.route : null;
}
