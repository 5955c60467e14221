import { getBearingDeg, getTurnAngleDeg, moveCoordinate } from '@/domain/geo/geodesy';
import { createRouteLine, getChordBearingDeg, getPointAtOffset } from '@/domain/geo/routeLine';
import type { Coordinate } from '@/domain/geo/types';
import { classifyTurn } from '@/domain/guidance/classifyTurn';
import type { Crossing, Intersection, RoutePlan, RouteStep } from '@/domain/guidance/routePlan';

/** Metres east and north of `ORIGIN`. */
export type MeterPoint = [x: number, y: number];

export const ORIGIN: Coordinate = { lat: 52.52, lon: 13.4 };

// prettier-ignore
export const ROUTE_L: MeterPoint[] = [[0, 0], [0, 100], [100, 100]];

const STREET_NAMES = ['Mill Street', 'Abbey Lane', 'Station Road', 'Park Row'];

export type PlanOptions = {
  /** Overrides for the step at each vertex, by vertex index; null makes the vertex a mere bend. */
  steps?: Record<number, Partial<RouteStep> | null>;
  crossings?: (Partial<Crossing> & { offsetM: number })[];
  intersections?: Intersection[];
};

export function toCoordinate([x, y]: MeterPoint): Coordinate {
  return moveCoordinate(moveCoordinate(ORIGIN, y, 0), x, 90);
}

/** Builds a plan with a step at each vertex. Legs are named Mill Street, Abbey Lane, and so on. */
export function buildPlan(vertices: MeterPoint[], options: PlanOptions = {}): RoutePlan {
  const points = vertices.map(toCoordinate);
  const line = createRouteLine(points);

  const buildStep = (offsetM: number, fields: Partial<RouteStep>): RouteStep => ({
    ...getPointAtOffset(line, offsetM),
    index: 0,
    maneuver: 'straight',
    offsetM,
    distanceM: 0,
    bearingDeg: getChordBearingDeg(line, offsetM, offsetM + 1),
    streetName: null,
    nextStreetName: null,
    pathType: 'footway',
    followsCenterLine: false,
    forkBranch: null,
    stairsDirection: null,
    ...fields,
  });

  const getManeuver = (index: number) => {
    const [before, point, after] = [points[index - 1], points[index]!, points[index + 1]];
    if (!before) return 'depart';
    if (!after) return 'arrive';
    return classifyTurn(getTurnAngleDeg(getBearingDeg(before, point), getBearingDeg(point, after)));
  };

  const vertexSteps = line.offsetsM.flatMap((offsetM, index) => {
    const overrides = options.steps?.[index];
    const maneuver = getManeuver(index);
    const streetName = maneuver === 'arrive' ? null : STREET_NAMES[index % STREET_NAMES.length];
    return overrides === null ? [] : [buildStep(offsetM, { maneuver, streetName, ...overrides })];
  });

  const crossings = (options.crossings ?? []).map((fields): Crossing => ({
    ...getPointAtOffset(line, fields.offsetM),
    kind: 'road',
    lengthM: 10,
    streetName: 'Market Street',
    controlType: 'signals',
    hasAcousticSignal: true,
    hasTactilePaving: null,
    hasIsland: null,
    secondStageDirection: null,
    ...fields,
  }));
  const crossSteps = crossings.map(({ offsetM, streetName }) =>
    buildStep(offsetM, { maneuver: 'cross', streetName, pathType: 'crossing' }),
  );

  // Rounding keeps a turn before a crossing that starts at the same vertex.
  const steps = [...vertexSteps, ...crossSteps]
    .sort((first, second) => Math.round(first.offsetM) - Math.round(second.offsetM))
    .map((step, index, sortedSteps) => ({
      ...step,
      index,
      distanceM: Math.max(0, (sortedSteps[index + 1] ?? step).offsetM - step.offsetM),
    }));
  const intersections = options.intersections ?? [];
  return { points, distanceM: line.lengthM, steps, crossings, intersections };
}

/** Builds the argument of `startWalk` for a walk to Central Library at the last vertex. */
export function buildWalkRequest(vertices: MeterPoint[], options: PlanOptions = {}) {
  const plan = buildPlan(vertices, options);
  const destination = { ...plan.points.at(-1)!, name: 'Central Library' };
  return { destination, plan, routeId: null as string | null };
}
