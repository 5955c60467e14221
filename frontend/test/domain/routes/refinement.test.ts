import { getDistanceM } from '@/domain/geo/geodesy';
import { createRouteLine, getPointAtOffset } from '@/domain/geo/routeLine';
import { buildRecordedGeometry } from '@/domain/routes/recordedGeometry';
import { refineGeometry } from '@/domain/routes/refinement';
import {
  createRecording,
  getMeanDistanceM,
  simulateBreadcrumbs,
} from '@dev/simulation/breadcrumbs';
import { createGaussMarkovReceiver, readExactFix } from '@dev/simulation/gpsError';
import { toCoordinate } from '@test/support/buildPlan';
import {
  CREATED_AT,
  LIBRARY_PATH,
  LIBRARY_PLAN,
  parsePath,
  toMeters,
} from '@test/support/routeFixtures';

function walkPath(path, receiver = readExactFix) {
  return simulateBreadcrumbs(path.map(toCoordinate), receiver);
}

/** Walks the library path displaced by `eastM` and `northM`. */
function walkDisplaced(eastM, northM, accuracyM = 5) {
  const path = LIBRARY_PATH.map(([x, y]) => [x + eastM, y + northM]);
  return walkPath(path).map((breadcrumb) => ({ ...breadcrumb, accuracyM }));
}

function recordRoute(newPlan = null, breadcrumbs = walkPath(LIBRARY_PATH)) {
  return buildRecordedGeometry(createRecording([{ newPlan, breadcrumbs }]), CREATED_AT);
}

function applyWalks(geometry, walks) {
  return walks.reduce((current, walk) => refineGeometry(current, walk, CREATED_AT), geometry);
}

/** Returns how far east of Mill Street the route runs, 50 m along it. */
function getEastM({ points }) {
  return toMeters(getPointAtOffset(createRouteLine(points), 50))[0];
}

function getMeanErrorM({ points }) {
  return getMeanDistanceM(createRouteLine(points), createRouteLine(LIBRARY_PLAN.points));
}

test('a second walk of equal accuracy moves a recorded route halfway', () => {
  const geometry = recordRoute();

  expect(getEastM(applyWalks(geometry, [walkDisplaced(4, 0)]))).toBeCloseTo(
    (getEastM(geometry) + 4) / 2,
    1,
  );
});

test('a less accurate walk has less weight', () => {
  const geometry = recordRoute();

  const shiftM = getEastM(applyWalks(geometry, [walkDisplaced(10, 0, 15)])) - getEastM(geometry);

  expect(shiftM).toBeCloseTo(1, 0);
});

test('a walk has less weight after many others', () => {
  const settled = applyWalks(recordRoute(), Array(10).fill(walkDisplaced(0, 0)));

  expect(getEastM(applyWalks(settled, [walkDisplaced(4, 0)]))).toBeLessThan(0.7);
});

test('one walk moves no point by more than 5 m', () => {
  const geometry = recordRoute();

  const refined = applyWalks(geometry, [walkDisplaced(15, 0, 2)]);

  const shiftsM = refined.points.map((point, index) => getDistanceM(point, geometry.points[index]));
  expect(Math.max(...shiftsM)).toBeCloseTo(5, 1);
});

test('breadcrumbs less accurate than 25 m are ignored', () => {
  const geometry = recordRoute();

  expect(applyWalks(geometry, [walkDisplaced(10, 0, 26)])).toEqual(geometry);
});

test('a detour moves nothing', () => {
  const geometry = recordRoute();
  const detour = walkPath(parsePath('0,0 0,20 -50,20 -50,80 0,80 0,100 150,100'));

  expect(getEastM(applyWalks(geometry, [detour]))).toBeCloseTo(getEastM(geometry), 0);
});

test('a corner stays sharp when every walk cuts it', () => {
  const shortcut = walkPath(parsePath('0,0 0,96 4,100 150,100'));

  const [, turn] = applyWalks(recordRoute(), Array(50).fill(shortcut)).steps;

  expect(turn.maneuver).toBe('right');
  expect(getDistanceM(turn, toCoordinate([0, 100]))).toBeLessThan(0.5);
});

test('a recorded corner follows both of its legs', () => {
  const [, turn] = applyWalks(recordRoute(), Array(30).fill(walkDisplaced(3, 3))).steps;

  expect(getDistanceM(turn, toCoordinate([3, 103]))).toBeLessThan(0.5);
});

test('GPS that is always 8 m to one side moves a mapped sidewalk by less than 1.5 m', () => {
  const eastM = getEastM(
    applyWalks(recordRoute(LIBRARY_PLAN), Array(100).fill(walkDisplaced(8, 0))),
  );

  expect(eastM).toBeGreaterThan(0.5);
  expect(eastM).toBeLessThan(1.5);
});

test('mapped turns and crossings do not move, and their offsets follow the line', () => {
  const refined = applyWalks(recordRoute(LIBRARY_PLAN), Array(50).fill(walkDisplaced(6, 6)));

  const line = createRouteLine(refined.points);
  const errorsM = [...LIBRARY_PLAN.steps, ...LIBRARY_PLAN.crossings].map((planned, index) => {
    const { offsetM } = [...refined.steps, ...refined.crossings][index];
    return getDistanceM(planned, getPointAtOffset(line, offsetM));
  });
  expect(Math.max(...errorsM)).toBeLessThan(0.1);
});

test('a turn that later walks do not confirm is removed', () => {
  const geometry = recordRoute(null, walkPath(parsePath('0,0 0,60 19,100 0,140 0,200')));
  expect(geometry.steps.length).toBeGreaterThan(2);

  const { steps } = applyWalks(geometry, Array(10).fill(walkPath(parsePath('0,0 0,200'))));

  expect(steps.map(({ maneuver }) => maneuver)).toEqual(['depart', 'arrive']);
});

test('a turn that the first walk missed is added', () => {
  const geometry = recordRoute();
  const steps = geometry.steps.filter(({ maneuver }) => maneuver !== 'right');

  const refined = applyWalks({ ...geometry, steps }, [walkPath(LIBRARY_PATH)]);

  expect(refined.steps.map(({ maneuver }) => maneuver)).toEqual(['depart', 'right', 'arrive']);
});

test('five noisy walks halve the mean error and add no points', () => {
  let [recordedErrorM, refinedErrorM] = [0, 0];
  for (let seed = 0; seed < 30; seed++) {
    const [firstWalk, ...laterWalks] = [0, 1, 2, 3, 4, 5].map((walkIndex) =>
      walkPath(LIBRARY_PATH, createGaussMarkovReceiver(seed * 10 + walkIndex, 5)),
    );
    const geometry = recordRoute(null, firstWalk);
    const refined = applyWalks(geometry, laterWalks);
    expect(refined.points).toHaveLength(geometry.points.length);
    recordedErrorM += getMeanErrorM(geometry);
    refinedErrorM += getMeanErrorM(refined);
  }

  expect(refinedErrorM / recordedErrorM).toBeLessThan(0.5);
});
