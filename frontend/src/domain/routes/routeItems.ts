import { createRouteLine, projectOntoLine } from '@/domain/geo/routeLine';
import type { RouteStep } from '@/domain/guidance/routePlan';
import { type Hazard, listHazards, type SavedRoute } from '@/domain/routes/savedRoute';

export type RouteItem = { offsetM: number } & (
  { kind: 'step'; step: RouteStep } | { kind: 'hazard'; hazard: Hazard }
);

/** Returns the steps and hazards of `route` in the order in which a walker meets them. */
export function listRouteItems(route: SavedRoute): RouteItem[] {
  const line = route.points.length > 0 ? createRouteLine(route.points) : null;
  const stepItems = route.steps.map((step): RouteItem => ({
    kind: 'step',
    step,
    offsetM: step.offsetM,
  }));
  const hazardItems = listHazards(route).map((hazard): RouteItem => {
    const offsetM = line ? projectOntoLine(line, hazard).offsetM : 0;
    return { kind: 'hazard', hazard, offsetM };
  });
  // The departure stays first and the arrival last, also beside a hazard at either end.
  const middleItems = [...stepItems.slice(1, -1), ...hazardItems].sort(
    (first, second) => first.offsetM - second.offsetM,
  );
  return [...stepItems.slice(0, 1), ...middleItems, ...stepItems.slice(1).slice(-1)];
}
