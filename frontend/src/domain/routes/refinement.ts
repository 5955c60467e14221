import { createRouteLine, type RouteLine } from '@/domain/geo/routeLine';
import type { RouteStep } from '@/domain/guidance/routePlan';
import { clamp, findFloorIndex } from '@/domain/numeric';
import { type Breadcrumb, MAX_BREADCRUMB_ACCURACY_M } from '@/domain/routes/breadcrumb';
import { correctPoint, INFLUENCE_DISTANCE_M } from '@/domain/routes/pointCorrection';
import { isMapped } from '@/domain/routes/routePoints';
import type { RouteGeometry, RoutePoint, Timestamp } from '@/domain/routes/savedRoute';
import { type Match, matchTrack } from '@/domain/routes/trackMatching';
import {
  classifyCorner,
  createStep,
  getCornerAngleDeg,
  renumberSteps,
} from '@/domain/routes/trackSteps';

/** A recorded turn that later walks flatten below this angle was GPS error. */
const MIN_KEPT_TURN_ANGLE_DEG = 25;
/** A recorded turn moves to the next point when the line bends this much more there. */
const TURN_MOVE_MARGIN_DEG = 15;
/** A corner this near a step is taken to be that step. */
const MIN_NEW_TURN_SPACING_M = 30;
/** A step this near a point, along the route, is at that point. */
const SAME_OFFSET_M = 1;

/** Returns the indexes of the points that hold the line through a step or a crossing. */
function findAnchorIndexes({ steps, crossings }: RouteGeometry, line: RouteLine): Set<number> {
  const indexes = new Set<number>();
  for (const { offsetM, lengthM } of [
    ...steps.map((step) => ({ ...step, lengthM: 0 })),
    ...crossings,
  ]) {
    const firstIndex = findFloorIndex(line.offsetsM, offsetM + SAME_OFFSET_M);
    const lastIndex = findFloorIndex(line.offsetsM, offsetM + lengthM - SAME_OFFSET_M) + 1;
    const [low, high] = [Math.min(firstIndex, lastIndex), Math.max(firstIndex, lastIndex)];
    for (let index = low; index <= high; index++) indexes.add(index);
  }
  return indexes;
}

function selectMatchesNear(matches: Match[], offsetsM: number[], offsetM: number): Match[] {
  const firstIndex = findFloorIndex(offsetsM, offsetM - INFLUENCE_DISTANCE_M);
  return matches.slice(firstIndex, findFloorIndex(offsetsM, offsetM + INFLUENCE_DISTANCE_M) + 1);
}

function getCornerSizeDeg(line: RouteLine, offsetM: number): number {
  return Math.abs(getCornerAngleDeg(line, offsetM));
}

/** Keeps a recorded `turn` on the corner of the refined `line`, near the point at `index`. */
function moveTrackTurn(turn: RouteStep, line: RouteLine, index: number): RouteStep[] {
  const ownOffsetM = line.offsetsM[index]!;
  const sharperOffsetM = [line.offsetsM[index - 1], line.offsetsM[index + 1]].find(
    (offsetM) =>
      offsetM !== undefined &&
      getCornerSizeDeg(line, offsetM) > getCornerSizeDeg(line, ownOffsetM) + TURN_MOVE_MARGIN_DEG,
  );
  const offsetM = sharperOffsetM ?? ownOffsetM;
  if (getCornerSizeDeg(line, offsetM) < MIN_KEPT_TURN_ANGLE_DEG) return [];
  const maneuver = classifyCorner(line, offsetM) ?? turn.maneuver;
  return [createStep(line, offsetM, maneuver, turn)];
}

/** Adds a turn at each corner of the GPS track that the first walk was too noisy to show. */
function addMissingTurns(steps: RouteStep[], points: RoutePoint[], line: RouteLine): RouteStep[] {
  const sharpestFirstM = line.offsetsM
    .filter((offsetM, index) => !isMapped(points[index]!) && classifyCorner(line, offsetM))
    .sort((first, second) => getCornerSizeDeg(line, second) - getCornerSizeDeg(line, first));
  const allSteps = [...steps];
  for (const offsetM of sharpestFirstM) {
    if (allSteps.some((step) => Math.abs(step.offsetM - offsetM) < MIN_NEW_TURN_SPACING_M))
      continue;
    allSteps.push(createStep(line, offsetM, classifyCorner(line, offsetM)!));
  }
  return allSteps;
}

/** Two recorded turns can converge on one corner. */
function isDistinctStep(step: RouteStep, index: number, steps: RouteStep[]): boolean {
  const previous = steps[index - 1];
  return step.offsetM !== previous?.offsetM || step.maneuver !== previous.maneuver;
}

/**
 * Blends one walk's `breadcrumbs` into `geometry`. The number of points never changes, and mapped
 * turns and crossings stay where the map has them.
 */
export function refineGeometry(
  geometry: RouteGeometry,
  breadcrumbs: Breadcrumb[],
  t: Timestamp,
): RouteGeometry {
  const line = createRouteLine(geometry.points);
  const accurateBreadcrumbs = breadcrumbs.filter(
    ({ accuracyM }) => accuracyM <= MAX_BREADCRUMB_ACCURACY_M,
  );
  const matches = matchTrack(line, accurateBreadcrumbs)
    .flat()
    .sort((first, second) => first.offsetM - second.offsetM);
  if (matches.length === 0) return geometry;

  const matchOffsetsM = matches.map(({ offsetM }) => offsetM);
  const anchorIndexes = findAnchorIndexes(geometry, line);
  const points = geometry.points.map((point, index) => {
    if (isMapped(point) && anchorIndexes.has(index)) return point;
    const nearbyMatches = selectMatchesNear(matches, matchOffsetsM, line.offsetsM[index]!);
    return correctPoint(line, index, point, nearbyMatches, t);
  });
  const refinedLine = createRouteLine(points);

  function moveFeature<Feature extends { offsetM: number }>(feature: Feature): Feature {
    const index = findFloorIndex(line.offsetsM, feature.offsetM + SAME_OFFSET_M);
    const offsetM = feature.offsetM + refinedLine.offsetsM[index]! - line.offsetsM[index]!;
    return { ...feature, offsetM: clamp(offsetM, 0, refinedLine.lengthM) };
  }

  function moveStep(step: RouteStep): RouteStep[] {
    const index = findFloorIndex(line.offsetsM, step.offsetM + SAME_OFFSET_M);
    if (isMapped(points[index]!)) return [moveFeature(step)];
    const isEnd = step.maneuver === 'depart' || step.maneuver === 'arrive';
    if (isEnd) return [createStep(refinedLine, refinedLine.offsetsM[index]!, step.maneuver, step)];
    return moveTrackTurn(step, refinedLine, index);
  }

  const steps = geometry.steps.flatMap(moveStep).filter(isDistinctStep);
  return {
    lengthM: refinedLine.lengthM,
    points,
    steps: renumberSteps(addMissingTurns(steps, points, refinedLine)),
    crossings: geometry.crossings.map(moveFeature),
    intersections: geometry.intersections.map(moveFeature),
  };
}
