import { createRouteLine, type RouteLine, sliceLine } from '@/domain/geo/routeLine';
import type { Coordinate } from '@/domain/geo/types';
import type { RouteStep } from '@/domain/guidance/routePlan';
import { getMedian } from '@/domain/numeric';
import type { Breadcrumb } from '@/domain/routes/breadcrumb';
import type { Recording } from '@/domain/routes/recording';
import {
  createRoutePoints,
  MAPPED_ACCURACY_M,
  MIN_TRACK_ACCURACY_M,
} from '@/domain/routes/routePoints';
import type { RouteGeometry, RoutePoint, Timestamp } from '@/domain/routes/savedRoute';
import { collapseStops, simplifyTrack } from '@/domain/routes/trackSimplification';
import {
  classifyCorner,
  createStep,
  isSameCorner,
  renumberSteps,
} from '@/domain/routes/trackSteps';
import { type PlanSection, SAME_PATH_DISTANCE_M, splitWalk } from '@/domain/routes/walkSections';

/** A shorter track is indistinguishable from GPS drift. */
const MIN_ROUTE_LENGTH_M = 25;
/** A corner this near another turn is that same turn. */
const MIN_TURN_SPACING_M = 10;

/** A planned section, or a track whose ends coincide with those of its neighbours. */
type Stretch = { vertices: Coordinate[]; accuracyM: number; section?: PlanSection };
type MeasuredStretch = Stretch & { vertexOffsetsM: number[] };

function createTrack(
  breadcrumbs: Breadcrumb[],
  before: Coordinate[],
  after: Coordinate[],
): Stretch[] {
  const points = [...before.slice(-1), ...collapseStops(breadcrumbs), ...after.slice(0, 1)];
  if (points.length < 2) return [];
  // A track that only joins two planned sections has no breadcrumbs.
  const accuraciesM = breadcrumbs.map(({ accuracyM }) => accuracyM);
  const medianM = accuraciesM.length > 0 ? getMedian(accuraciesM) : 0;
  const accuracyM = Math.max(medianM, MIN_TRACK_ACCURACY_M);
  return [{ vertices: simplifyTrack(points, accuracyM), accuracyM }];
}

function listStretches(recording: Recording): Stretch[] {
  const { sections, tail } = splitWalk(recording);
  const stretches: Stretch[] = [];
  for (const section of sections) {
    const vertices = sliceLine(section.line, section.fromM, section.toM);
    stretches.push(...createTrack(section.approach, stretches.at(-1)?.vertices ?? [], vertices));
    stretches.push({ vertices, accuracyM: MAPPED_ACCURACY_M, section });
  }
  return [...stretches, ...createTrack(tail, stretches.at(-1)?.vertices ?? [], [])];
}

function measureStretches(stretches: Stretch[], line: RouteLine): MeasuredStretch[] {
  const offsetsM = [...line.offsetsM];
  return stretches.map((stretch) => ({
    ...stretch,
    vertexOffsetsM: offsetsM.splice(0, stretch.vertices.length),
  }));
}

/** Returns the `features` of a planned stretch that were walked, with offsets along the new line. */
function transferFeatures<Feature extends { offsetM: number }>(
  { section, vertexOffsetsM }: MeasuredStretch,
  selectFeatures: (section: PlanSection) => Feature[],
): Feature[] {
  if (!section) return [];
  const { fromM, toM } = section;
  return selectFeatures(section)
    .filter(({ offsetM }) => offsetM + SAME_PATH_DISTANCE_M >= fromM)
    .filter(({ offsetM }) => offsetM + SAME_PATH_DISTANCE_M < toM)
    .map((feature) => ({
      ...feature,
      offsetM: vertexOffsetsM[0]! + Math.max(0, feature.offsetM - fromM),
    }));
}

/** A crossing or stairs: such a step describes a feature and not the street that follows. */
function isFeatureStep({ maneuver }: RouteStep): boolean {
  return maneuver === 'cross' || maneuver === 'stairs';
}

function selectPlannedSteps({ plan, fromM }: PlanSection): RouteStep[] {
  // A turn at the start of a section was planned for an approach that the walker did not take.
  return plan.steps
    .slice(1, -1)
    .filter(
      (step) => isFeatureStep(step) || fromM === 0 || step.offsetM > fromM + SAME_PATH_DISTANCE_M,
    );
}

function findStreetAtStart(section: PlanSection | undefined): RouteStep | undefined {
  return section?.plan.steps
    .filter((step) => !isFeatureStep(step) && step.offsetM <= section.fromM + SAME_PATH_DISTANCE_M)
    .at(-1);
}

function createSteps(stretches: MeasuredStretch[], line: RouteLine): RouteStep[] {
  const plannedSteps = stretches.flatMap((stretch) =>
    transferFeatures(stretch, selectPlannedSteps),
  );
  const turns: RouteStep[] = [
    createStep(line, 0, 'depart', findStreetAtStart(stretches[0]?.section)),
  ];
  const arrival = createStep(line, line.lengthM, 'arrive');
  const fixedSteps = [...plannedSteps.filter((step) => !isFeatureStep(step)), arrival];

  stretches.forEach(({ section, vertexOffsetsM }, stretchIndex) => {
    if (section) return;
    const endM = vertexOffsetsM.at(-1)!;
    for (const offsetM of vertexOffsetsM) {
      const maneuver = classifyCorner(line, offsetM);
      const isDuplicate = [turns.at(-1)!, ...fixedSteps].some(
        (step) => Math.abs(step.offsetM - offsetM) < MIN_TURN_SPACING_M,
      );
      if (!maneuver || isDuplicate) continue;
      const joinsPlan = endM - offsetM < MIN_TURN_SPACING_M;
      const nextSection = joinsPlan ? stretches[stretchIndex + 1]?.section : undefined;
      const turn = createStep(line, offsetM, maneuver, findStreetAtStart(nextSection));
      if (!isSameCorner(turns.at(-1)!, turn)) turns.push(turn);
    }
  });
  return renumberSteps([...turns, ...plannedSteps, arrival]);
}

function createPoints(stretches: Stretch[], t: Timestamp): RoutePoint[] {
  return stretches.flatMap(({ vertices, accuracyM, section }, index) => {
    const points = createRoutePoints(vertices, accuracyM, t);
    if (section) return points;
    return points.slice(index > 0 ? 1 : 0, index < stretches.length - 1 ? -1 : undefined);
  });
}

/**
 * Builds the route that `recording` walked: the plan's own line, steps and crossings where the
 * walker followed it, and the simplified track elsewhere. Returns null when it is too short.
 */
export function buildRecordedGeometry(recording: Recording, t: Timestamp): RouteGeometry | null {
  const stretches = listStretches(recording);
  if (stretches.length === 0) return null;
  const line = createRouteLine(stretches.flatMap(({ vertices }) => vertices));
  if (line.lengthM < MIN_ROUTE_LENGTH_M) return null;

  const measuredStretches = measureStretches(stretches, line);
  return {
    lengthM: line.lengthM,
    points: createPoints(stretches, t),
    steps: createSteps(measuredStretches, line),
    crossings: measuredStretches.flatMap((stretch) =>
      transferFeatures(stretch, ({ plan }) => plan.crossings),
    ),
    intersections: measuredStretches.flatMap((stretch) =>
      transferFeatures(stretch, ({ plan }) => plan.intersections),
    ),
  };
}
