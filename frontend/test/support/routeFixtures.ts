import { getBearingDeg, getDistanceM, moveCoordinate } from '@/domain/geo/geodesy';

export const CREATED_AT = '2027-01-04T09:00:00.000Z';
const ORIGIN = { lat: 60.17, lon: 24.94 };

/** Converts metres east and north of a fixed origin to a coordinate. */
export function toCoordinate([eastM, northM]) {
  return moveCoordinate(moveCoordinate(ORIGIN, northM, 0), eastM, 90);
}

/** Builds a plan with one step per vertex: `[eastM, northM, maneuver, streetName]`. */
export function buildPlan(vertices) {
  const points = vertices.map(toCoordinate);
  let offsetM = 0;
  const steps = vertices.map(([, , maneuver, streetName = null], index) => {
    const nextPoint = points[index + 1] ?? points[index];
    const step = {
      ...points[index],
      index,
      maneuver,
      offsetM,
      distanceM: getDistanceM(points[index], nextPoint),
      bearingDeg: getBearingDeg(points[index], nextPoint),
      streetName,
      nextStreetName: null,
      pathType: maneuver === 'cross' ? 'crossing' : 'sidewalk',
      followsCenterLine: false,
      forkBranch: null,
      stairsDirection: null,
    };
    offsetM += step.distanceM;
    return step;
  });
  const crossings = steps
    .filter(({ maneuver }) => maneuver === 'cross')
    .map(({ lat, lon, offsetM, streetName }) => ({
      lat,
      lon,
      offsetM,
      streetName,
      lengthM: 10,
      kind: 'road',
      controlType: 'signals',
      hasAcousticSignal: true,
      hasTactilePaving: null,
      hasIsland: null,
      secondStageDirection: null,
    }));
  return { points, distanceM: offsetM, steps, crossings, intersections: [] };
}

/** 100 m north, then 150 m east with a crossing after 60 m. */
export const LIBRARY_PLAN = buildPlan([
  [0, 0, 'depart', 'Mill Street'],
  [0, 100, 'right', 'Abbey Lane'],
  [60, 100, 'cross', 'Market Street'],
  [150, 100, 'arrive'],
]);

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
