import { getAngleBetweenDeg, getDistanceM } from '@/domain/geo/geodesy';
import { createRouteLine, getChordBearingDeg, type RouteLine } from '@/domain/geo/routeLine';
import type {
  Crossing,
  Destination,
  Intersection,
  Maneuver,
  RoutePlan,
  RouteStep,
} from '@/domain/guidance/routePlan';
import { clamp } from '@/domain/numeric';

/** Steps closer than this are spoken together, and a turn this close to a kerb is anchored to it. */
const CHAIN_DISTANCE_M = 15;
export const ARRIVAL_DISTANCE_M = 10;
const MAX_BEARING_CHORD_M = 8;
const MIN_BEARING_CHORD_M = 3;
const CORNER_MANEUVERS: Maneuver[] = ['left', 'right', 'sharpLeft', 'sharpRight'];

/** Why a bare distance would be unsafe at a turn: a road lies ahead, or the side is unknown. */
export type TurnAnchor = 'kerb' | 'centerLine';

export type GuidedStep = RouteStep & {
  /** The far kerb of a crossing; otherwise `offsetM`. */
  endOffsetM: number;
  /** Distance from the end of the previous step. */
  approachM: number;
  /** The step follows another maneuver too closely for a prompt of its own. */
  isChained: boolean;
  crossing: Crossing | null;
  incomingDeg: number;
  outgoingDeg: number;
  turnAngleDeg: number;
  anchor: TurnAnchor | null;
};

/** A plan with everything that guidance derives from it once. Offsets are along `line`. */
export type GuidedRoute = {
  plan: RoutePlan;
  destination: Destination;
  line: RouteLine;
  steps: GuidedStep[];
  intersections: Intersection[];
  /** Distance from the end of the path to the destination. */
  destinationGapM: number;
  reachesDestination: boolean;
};

/** Returns the crossing that the `cross` step `step` enters, or null for any other step. */
export function findStepCrossing({ crossings }: RoutePlan, step: RouteStep): Crossing | null {
  if (step.maneuver !== 'cross') return null;
  const getGapM = ({ offsetM }: Crossing): number => Math.abs(offsetM - step.offsetM);
  return crossings.reduce<Crossing | null>(
    (nearest, crossing) => (nearest && getGapM(nearest) <= getGapM(crossing) ? nearest : crossing),
    null,
  );
}

export function findAnchor({ steps, intersections }: RoutePlan, index: number): TurnAnchor | null {
  const step = steps[index]!;
  if (!CORNER_MANEUVERS.includes(step.maneuver)) return null;
  if (step.followsCenterLine || steps[index - 1]?.followsCenterLine) return 'centerLine';
  // A walker who overshoots a turn onto a sidewalk steps into the road beside it.
  const isBesideRoad =
    step.pathType === 'sidewalk' ||
    (step.pathType === null &&
      intersections.some((junction) => getDistanceM(step, junction) <= CHAIN_DISTANCE_M));
  return isBesideRoad ? 'kerb' : null;
}

function getChordM(legM: number): number {
  return clamp(legM, MIN_BEARING_CHORD_M, MAX_BEARING_CHORD_M);
}

export function prepareRoute(plan: RoutePlan, destination: Destination): GuidedRoute {
  if (plan.steps.length < 2) {
    throw new RangeError(`plan has ${plan.steps.length} steps; depart and arrive are required`);
  }
  const line = createRouteLine(plan.points);
  // The plan may have been measured on another model of the Earth, which differs by up to 0.5%.
  const scale = plan.distanceM > 0 ? line.lengthM / plan.distanceM : 1;
  const toLineOffsetM = (offsetM: number): number => Math.min(offsetM * scale, line.lengthM);

  const steps: GuidedStep[] = [];
  plan.steps.forEach((step, index) => {
    const previous = steps[index - 1];
    const crossing = findStepCrossing(plan, step);
    const offsetM = toLineOffsetM(step.offsetM);
    const approachM = Math.max(0, offsetM - (previous?.endOffsetM ?? 0));
    const incomingM = getChordM(previous?.distanceM ?? 0);
    const incomingDeg = getChordBearingDeg(line, offsetM - incomingM, offsetM);
    const outgoingM = getChordM(step.distanceM || MAX_BEARING_CHORD_M);
    const outgoingDeg = getChordBearingDeg(line, offsetM, offsetM + outgoingM);
    steps.push({
      ...step,
      index,
      offsetM,
      endOffsetM: toLineOffsetM(step.offsetM + (crossing?.lengthM ?? 0)),
      approachM,
      isChained: index > 1 && approachM < CHAIN_DISTANCE_M,
      crossing,
      incomingDeg,
      outgoingDeg,
      turnAngleDeg: getAngleBetweenDeg(incomingDeg, outgoingDeg),
      anchor: findAnchor(plan, index),
    });
  });

  const intersections = plan.intersections.map((intersection) => ({
    ...intersection,
    offsetM: toLineOffsetM(intersection.offsetM),
  }));
  const destinationGapM = getDistanceM(plan.points.at(-1)!, destination);
  const reachesDestination = destinationGapM <= ARRIVAL_DISTANCE_M;
  return { plan, destination, line, steps, intersections, destinationGapM, reachesDestination };
}

/** Returns the step at `index` and, when it follows closely, the one after it. */
export function getStepPair({ steps }: GuidedRoute, index: number): GuidedStep[] {
  return steps.slice(index, steps[index + 1]?.isChained ? index + 2 : index + 1);
}

/** Returns the step that names the path followed after `passedIndex`; a crossing names none. */
export function findLegStep({ steps }: GuidedRoute, passedIndex: number): GuidedStep {
  let index = passedIndex;
  while (index > 0 && steps[index]!.maneuver === 'cross') index -= 1;
  return steps[index]!;
}

/** Returns the step that ends the leg after `passedIndex`; a leg continues over crossings. */
export function findLegEnd({ steps }: GuidedRoute, passedIndex: number): GuidedStep {
  let index = Math.min(passedIndex + 1, steps.length - 1);
  while (index < steps.length - 1 && steps[index]!.maneuver === 'cross') index += 1;
  return steps[index]!;
}
