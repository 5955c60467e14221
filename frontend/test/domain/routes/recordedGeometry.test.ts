import { getDistanceM } from '@/domain/geo/geodesy';
import { createRouteLine, getPointAtOffset } from '@/domain/geo/routeLine';
import { buildRecordedGeometry } from '@/domain/routes/recordedGeometry';
import { isMapped } from '@/domain/routes/routePoints';
import { createRecording, simulateBreadcrumbs } from '@dev/simulation/breadcrumbs';
import { createGaussMarkovReceiver, readExactFix } from '@dev/simulation/gpsError';
import { buildPlan, toCoordinate } from '@test/support/buildPlan';
import { CREATED_AT, LIBRARY_PATH, LIBRARY_PLAN, parsePath } from '@test/support/routeFixtures';

const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);
const PLANNED_STEPS = ['depart Mill Street', 'right Abbey Lane', 'cross Market Street', 'arrive'];

function walkLeg(newPlan, path, receiver = readExactFix, stops = []) {
  return { newPlan, breadcrumbs: simulateBreadcrumbs(path.map(toCoordinate), receiver, stops) };
}

function buildGeometry(legs, hasArrived = true) {
  return buildRecordedGeometry(createRecording(legs, hasArrived), CREATED_AT);
}

function listSteps({ steps }) {
  return steps.map(({ maneuver, streetName }) => [maneuver, streetName].join(' ').trim());
}

test.each(SEEDS)('a noisy walk along the plan keeps its steps and crossings (seed %i)', (seed) => {
  const geometry = buildGeometry([
    walkLeg(LIBRARY_PLAN, LIBRARY_PATH, createGaussMarkovReceiver(seed, 5)),
  ]);

  expect(listSteps(geometry)).toEqual(PLANNED_STEPS);
  expect(geometry.crossings).toEqual([
    { ...LIBRARY_PLAN.crossings[0], offsetM: expect.closeTo(160, 0) },
  ]);
  expect(geometry.points.every(isMapped)).toBe(true);
});

test('a walk that ends early ends the route there', () => {
  const geometry = buildGeometry([walkLeg(LIBRARY_PLAN, parsePath('0,0 0,100 40,100'))], false);

  expect(listSteps(geometry)).toEqual(['depart Mill Street', 'right Abbey Lane', 'arrive']);
  expect(geometry.crossings).toEqual([]);
  expect(Math.abs(geometry.lengthM - 140)).toBeLessThan(4);
});

test('a walk that ends at a kerb does not include the crossing', () => {
  const geometry = buildGeometry([walkLeg(LIBRARY_PLAN, parsePath('0,0 0,100 63,100'))], false);

  expect(geometry.lengthM).toBeCloseTo(160, 0);
  expect(geometry.crossings).toEqual([]);
});

describe('a detour around a block', () => {
  const plan = buildPlan(parsePath('0,0 0,400'), {
    crossings: [{ offsetM: 150 }, { offsetM: 300 }],
  });
  const geometry = buildGeometry([walkLeg(plan, parsePath('0,0 0,100 60,100 60,200 0,200 0,400'))]);

  test('gets its turns from the track', () => {
    expect(listSteps(geometry).join(', ')).toBe(
      'depart Mill Street, right, left, left, right Mill Street, cross Market Street, arrive',
    );
  });

  test('drops the crossing that it avoids and keeps the next one at its kerb', () => {
    const line = createRouteLine(geometry.points);
    const kerbs = geometry.crossings.map(({ offsetM }) => getPointAtOffset(line, offsetM));

    expect(kerbs.map((kerb) => getDistanceM(kerb, toCoordinate([0, 300])))).toEqual([
      expect.closeTo(0, 0),
    ]);
  });
});

test('a replan contributes its own street names and crossings', () => {
  const replanPath = parsePath('0,128 0,200 150,200 150,100');
  const replan = buildPlan(replanPath, {
    steps: { 1: { streetName: 'North Road' } },
    crossings: [{ offsetM: 120, streetName: 'Canal Street' }],
  });

  const geometry = buildGeometry([
    walkLeg(LIBRARY_PLAN, parsePath('0,0 0,128')),
    walkLeg(replan, replanPath),
  ]);

  expect(listSteps(geometry).join(', ')).toBe(
    'depart Mill Street, right North Road, cross Canal Street, right Station Road, arrive',
  );
});

test('a missed turn and the way back are left out', () => {
  const replanPath = parsePath('0,135 0,100 150,100');
  const replan = buildPlan(replanPath, { crossings: [{ offsetM: 95 }] });

  const geometry = buildGeometry([
    walkLeg(LIBRARY_PLAN, parsePath('0,0 0,135')),
    walkLeg(replan, replanPath),
  ]);

  expect(listSteps(geometry)).toEqual(PLANNED_STEPS);
  expect(geometry.lengthM).toBeCloseTo(250, 0);
});

test('a visit to a shop beside the route is left out', () => {
  const path = parsePath('0,0 0,50 -40,50 0,50 0,100 150,100');

  expect(listSteps(buildGeometry([walkLeg(LIBRARY_PLAN, path)]))).toEqual(PLANNED_STEPS);
});

test('a gap in the fixes, as in a tunnel, keeps the plan', () => {
  const leg = walkLeg(LIBRARY_PLAN, LIBRARY_PATH);
  leg.breadcrumbs.splice(15, 38);

  expect(listSteps(buildGeometry([leg]))).toEqual(PLANNED_STEPS);
});

test('the two sides of a hairpin stay in order', () => {
  const path = parsePath('0,0 0,100 8,100 8,0');
  const plan = buildPlan(path);

  const geometry = buildGeometry([walkLeg(plan, path, createGaussMarkovReceiver(3, 5))]);

  expect(listSteps(geometry)).toEqual(listSteps(plan));
});

test('a walk without a plan takes its turns from the track', () => {
  const geometry = buildGeometry([walkLeg(null, LIBRARY_PATH)]);

  expect(listSteps(geometry)).toEqual(['depart', 'right', 'arrive']);
  expect(geometry.points.some(isMapped)).toBe(false);
});

test.each(SEEDS)('standing still for five minutes adds no turns (seed %i)', (seed) => {
  const stops = [{ offsetM: 100, durationS: 300 }];

  const geometry = buildGeometry([
    walkLeg(null, parsePath('0,0 0,200'), createGaussMarkovReceiver(seed, 5), stops),
  ]);

  expect(listSteps(geometry)).toEqual(['depart', 'arrive']);
});

test('a walk of 15 m is too short for a route', () => {
  expect(buildGeometry([walkLeg(null, parsePath('0,0 0,15'))])).toBeNull();
});

test('a rounded corner is one turn', () => {
  const geometry = buildGeometry([walkLeg(null, parsePath('0,0 0,100 14,114 120,114'))]);

  expect(listSteps(geometry)).toEqual(['depart', 'right', 'arrive']);
});
