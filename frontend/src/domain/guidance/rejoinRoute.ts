import { getTurnAngleDeg } from '@/domain/geo/geodesy';
import {
  createRouteLine,
  getChordBearingDeg,
  getPointAtOffset,
  projectOntoLine,
  projectWithinRadius,
  type RouteLine,
  sliceLine,
} from '@/domain/geo/routeLine';
import type { Coordinate } from '@/domain/geo/types';
import { classifyTurn } from '@/domain/guidance/classifyTurn';
import { OFF_ROUTE_DISTANCE_M } from '@/domain/guidance/deviation';
import { findLegStep, type GuidedRoute, prepareRoute } from '@/domain/guidance/guidedRoute';
import { findPassedIndex } from '@/domain/guidance/passedSteps';
import type { RoutePlan, RouteStep } from '@/domain/guidance/routePlan';

/** Less than a road's width, so that the far sidewalk does not count as the saved route. */
const CONTACT_DISTANCE_M = 3;
const BEARING_CHORD_M = 10;

type Junction = { approachOffsetM: number; savedOffsetM: number };

/** Returns the nearest point of `saved` from `minOffsetM` on that is not inside a road. */
export function findRejoinTarget(
  { line, steps }: GuidedRoute,
  minOffsetM: number,
  position: Coordinate,
): Coordinate {
  const { offsetM } = projectOntoLine(line, position, minOffsetM);
  const crossing = steps.find((step) => step.offsetM < offsetM && offsetM < step.endOffsetM);
  return getPointAtOffset(line, crossing?.endOffsetM ?? offsetM);
}

/** Finds where `approach` first meets `saved` outside a road, so that no stretch is walked twice. */
function findJunction(
  approach: GuidedRoute,
  saved: RouteLine,
  minOffsetM: number,
): Junction | null {
  const { points, offsetsM } = approach.line;
  for (const [index, point] of points.entries()) {
    const isLast = index === points.length - 1;
    const radiusM = isLast ? OFF_ROUTE_DISTANCE_M : CONTACT_DISTANCE_M;
    const contact = projectWithinRadius(saved, point, radiusM, minOffsetM);
    if (!contact) continue;
    const approachOffsetM = offsetsM[index]!;
    const isInRoad = approach.steps.some(
      (step) => step.offsetM < approachOffsetM - 1 && approachOffsetM + 1 < step.endOffsetM,
    );
    if (isLast || !isInRoad) return { approachOffsetM, savedOffsetM: contact.offsetM };
  }
  return null;
}

function shiftOffsets<Item extends { offsetM: number }>(items: Item[], shiftM: number): Item[] {
  return items.map((item) => ({ ...item, offsetM: Math.max(0, item.offsetM + shiftM) }));
}

/**
 * Returns a route that follows `approachPlan` to `saved` and then the rest of `saved`, or null when
 * the approach does not reach it. `saved` is not changed.
 */
export function spliceRoutes(
  approachPlan: RoutePlan,
  saved: GuidedRoute,
  minOffsetM: number,
): GuidedRoute | null {
  const approach = prepareRoute(approachPlan, saved.destination);
  const junction = findJunction(approach, saved.line, minOffsetM);
  if (!junction) return null;
  const { approachOffsetM, savedOffsetM } = junction;

  const head = sliceLine(approach.line, 0, approachOffsetM);
  const sliceTail = (lengthM: number): Coordinate[] =>
    sliceLine(saved.line, savedOffsetM, savedOffsetM + lengthM);
  // The junction's geometry needs only the first metres of the tail.
  const line = createRouteLine([...head, ...sliceTail(BEARING_CHORD_M)]);
  const junctionM = line.offsetsM[head.length]!;
  const shiftM = junctionM - savedOffsetM;
  const isBefore = ({ offsetM }: { offsetM: number }): boolean => offsetM < approachOffsetM - 1;

  // A saved turn at the junction itself is replaced by the turn onto the route.
  const passedIndex = findPassedIndex(saved, savedOffsetM + 1);
  const bearingDeg = getChordBearingDeg(line, junctionM, junctionM + BEARING_CHORD_M);
  const incomingDeg = getChordBearingDeg(line, approachOffsetM - BEARING_CHORD_M, approachOffsetM);
  const headSteps = approach.steps.filter(isBefore);
  const junctionStep: RouteStep = {
    ...saved.plan.steps[findLegStep(saved, passedIndex).index]!,
    ...getPointAtOffset(line, junctionM),
    maneuver: headSteps.length ? classifyTurn(getTurnAngleDeg(incomingDeg, bearingDeg)) : 'depart',
    offsetM: junctionM,
    bearingDeg,
    forkBranch: null,
    stairsDirection: null,
  };
  const tailSteps = shiftOffsets(saved.steps.slice(passedIndex + 1), shiftM).map((step) => ({
    ...step,
    offsetM: Math.max(step.offsetM, junctionM),
  }));

  const plan: RoutePlan = {
    points: [...head, ...sliceTail(saved.line.lengthM - savedOffsetM)],
    distanceM: saved.line.lengthM + shiftM,
    steps: [...headSteps, junctionStep, ...tailSteps].map((step, index, steps) => ({
      ...step,
      index,
      distanceM: (steps[index + 1] ?? step).offsetM - step.offsetM,
    })),
    crossings: [...headSteps, ...tailSteps].flatMap(({ crossing, offsetM }) =>
      crossing ? [{ ...crossing, offsetM }] : [],
    ),
    intersections: [
      ...approach.intersections.filter(isBefore),
      ...shiftOffsets(
        saved.intersections.filter(({ offsetM }) => offsetM > savedOffsetM),
        shiftM,
      ),
    ],
  };
  return prepareRoute(plan, saved.destination);
}
