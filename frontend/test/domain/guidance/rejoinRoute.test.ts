import { getDistanceM } from '@/domain/geo/geodesy';
import { type GuidedRoute, prepareRoute } from '@/domain/guidance/guidedRoute';
import { findRejoinTarget, spliceRoutes } from '@/domain/guidance/rejoinRoute';
import { buildPlan, buildWalkRequest, ROUTE_L, toCoordinate } from '@test/support/buildPlan';
import { createPath } from '@test/support/walkPath';

const { plan, destination } = buildWalkRequest(ROUTE_L, { crossings: [{ offsetM: 60 }] });
const saved = prepareRoute(plan, destination);

function listSteps(route: GuidedRoute | null) {
  return route?.steps.map(({ maneuver, offsetM }) => `${maneuver} ${Math.round(offsetM)}`);
}

test('the approach is followed by a turn onto the saved route and its remaining steps', () => {
  const route = spliceRoutes(buildPlan(createPath([-40, 20], [0, 20])), saved, 0);
  expect(listSteps(route)).toEqual(['depart 0', 'left 40', 'cross 80', 'right 120', 'arrive 220']);
});

test('the crossings of both parts are kept', () => {
  const crossings = [{ offsetM: 10, streetName: 'Park Row' }];
  const route = spliceRoutes(buildPlan(createPath([-40, 20], [0, 20]), { crossings }), saved, 0);
  expect(route?.steps.flatMap(({ crossing }) => crossing?.streetName ?? [])).toEqual([
    'Park Row',
    'Market Street',
  ]);
});

test('an approach that would run backwards along the saved route is cut where it meets it', () => {
  const route = spliceRoutes(buildPlan(createPath([-40, 80], [0, 80], [0, 30])), saved, 0);
  expect(listSteps(route)).toEqual(['depart 0', 'left 40', 'right 60', 'arrive 160']);
});

test('joining at the saved corner replaces its turn', () => {
  const route = spliceRoutes(buildPlan(createPath([0, 140], [0, 100])), saved, 0);
  expect(listSteps(route)).toEqual(['depart 0', 'left 40', 'arrive 140']);
});

test('an approach that ends 30 m from the saved route is rejected', () => {
  expect(spliceRoutes(buildPlan(createPath([-80, 20], [-30, 20])), saved, 0)).toBeNull();
});

test('the target is never inside a road', () => {
  const target = findRejoinTarget(saved, 0, toCoordinate([-40, 64]));
  expect(getDistanceM(target, toCoordinate([0, 70]))).toBeLessThan(0.1);
});

test('the target is never on a part already walked', () => {
  const target = findRejoinTarget(saved, 90, toCoordinate([-40, 20]));
  expect(getDistanceM(target, toCoordinate([0, 90]))).toBeLessThan(0.1);
});
