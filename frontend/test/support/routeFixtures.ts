import { getBearingDeg, getDistanceM } from '@/domain/geo/geodesy';
import { buildPlan, ORIGIN, toCoordinate } from '@test/support/buildPlan';

export const CREATED_AT = '2027-01-04T09:00:00.000Z';

/** 100 m north on Mill Street, then 150 m east on Abbey Lane, crossing Market Street after 60 m. */
export const LIBRARY_PATH = parsePath('0,0 0,100 150,100');
export const LIBRARY_PLAN = buildPlan(LIBRARY_PATH, { crossings: [{ offsetM: 160 }] });
export const LIBRARY = { ...toCoordinate([150, 100]), name: 'Central Library' };

export function buildHazard(overrides = {}) {
  return {
    ...toCoordinate([0, 50]),
    id: 'hazard-1',
    routeId: 'route-1',
    type: 'construction',
    note: null,
    temporary: false,
    status: 'active',
    createdAt: CREATED_AT,
    confirmedAt: CREATED_AT,
    updatedAt: CREATED_AT,
    deletedAt: null,
    ...overrides,
  };
}

export function buildRoute(overrides = {}) {
  const { points, distanceM, ...features } = LIBRARY_PLAN;
  return {
    id: 'route-1',
    ownerId: null,
    name: 'Central Library',
    source: 'planned',
    destination: LIBRARY,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    lastWalkedAt: null,
    deletedAt: null,
    lengthM: distanceM,
    walkCount: 0,
    points: points.map((point) => ({ ...point, t: CREATED_AT, accuracyM: 0 })),
    ...features,
    hazards: [],
    ...overrides,
  };
}

export function storeRoute(repository, route, isSynced = false) {
  return repository.updateRecord(route.id, () => ({ route, isSynced }));
}

/** Returns the position of `coordinate` as metres east and north of the fixtures' origin. */
export function toMeters(coordinate) {
  const distanceM = getDistanceM(ORIGIN, coordinate);
  const bearingRad = (getBearingDeg(ORIGIN, coordinate) * Math.PI) / 180;
  return [distanceM * Math.sin(bearingRad), distanceM * Math.cos(bearingRad)];
}

/** Parses "0,0 0,100" into points in metres east and north. */
export function parsePath(text) {
  return text.split(' ').map((pair) => pair.split(',').map(Number));
}
