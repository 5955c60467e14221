// These edits leave the route's own `updatedAt` alone. Sync merges hazards separately, so a hazard
// edit on a stale copy of a route must not outrank a newer rename from another device.
import type { Coordinate } from '@/domain/geo/types';
import { RouteError } from '@/domain/routes/routeError';
import {
  formatTimestamp,
  getNextUpdatedAt,
  type Hazard,
  type HazardType,
  listHazards,
  MAX_HAZARD_COUNT,
  type SavedRoute,
} from '@/domain/routes/savedRoute';
import { parseHazardNote } from '@/domain/routes/userText';

/** The values of the hazard form, with `note` as typed. */
export type HazardInput = { type: HazardType; note: string; temporary: boolean };
export type PositionedHazardInput = HazardInput & { position: Coordinate };
export type HazardChanges = Partial<Omit<Hazard, 'id' | 'routeId' | 'createdAt' | 'updatedAt'>>;

export function addHazard(
  route: SavedRoute,
  id: string,
  input: PositionedHazardInput,
  nowMs: number,
): SavedRoute {
  if (listHazards(route).length >= MAX_HAZARD_COUNT) {
    throw new RouteError('tooManyHazards', `Route already has ${MAX_HAZARD_COUNT} hazards`);
  }
  const now = formatTimestamp(nowMs);
  const hazard: Hazard = {
    id,
    routeId: route.id,
    type: input.type,
    note: parseHazardNote(input.note),
    temporary: input.temporary,
    lat: input.position.lat,
    lon: input.position.lon,
    status: 'active',
    createdAt: now,
    confirmedAt: now,
    updatedAt: now,
    deletedAt: null,
  };
  return { ...route, hazards: [...route.hazards, hazard] };
}

export function changeHazard(
  route: SavedRoute,
  hazardId: string,
  changes: HazardChanges,
  nowMs: number,
): SavedRoute {
  const current = listHazards(route).find(({ id }) => id === hazardId);
  if (!current) throw new RouteError('hazardMissing', `Route has no hazard "${hazardId}"`);
  const next = { ...current, ...changes, updatedAt: getNextUpdatedAt(current.updatedAt, nowMs) };
  return { ...route, hazards: route.hazards.map((hazard) => (hazard === current ? next : hazard)) };
}
