import fc from 'fast-check';

import { getDistanceM } from '@/domain/geo/geodesy';
import {
  createRouteLine,
  getChordBearingDeg,
  getPointAtOffset,
  projectOntoLine,
  projectOntoRange,
  projectWithinRadius,
  sliceLine,
} from '@/domain/geo/routeLine';
import { ORIGIN, ROUTE_L, toCoordinate } from '@test/support/buildPlan';

const RUN_OPTIONS = { seed: 1, numRuns: 200 };
const lineL = createRouteLine(ROUTE_L.map(toCoordinate));
const meters = fc.integer({ min: -300, max: 300 });
const coordinate = fc.tuple(meters, meters).map(toCoordinate);
const anyLine = fc.array(coordinate, { minLength: 1, maxLength: 40 }).map(createRouteLine);

test('projects a point beside the second leg', () => {
  const { offsetM, distanceM, bearingDeg } = projectOntoLine(lineL, toCoordinate([30, 108]));
  expect([offsetM, distanceM, bearingDeg].map(Math.round)).toEqual([130, 8, 90]);
});

test('a projection onto a range stays inside the range', () => {
  expect(projectOntoRange(lineL, toCoordinate([30, 100]), 20, 60).offsetM).toBe(60);
});

test.each([
  [10, 0, 50],
  [7, 0, undefined],
  [10, 60, undefined],
])(
  'within %i m of (8,50) and from %i m on, the nearest offset is %s',
  (radiusM, fromM, expected) => {
    const projection = projectWithinRadius(lineL, toCoordinate([8, 50]), radiusM, fromM);
    expect(projection ? Math.round(projection.offsetM) : undefined).toBe(expected);
  },
);

test('an offset beyond either end gives that end', () => {
  expect(getPointAtOffset(lineL, -5)).toEqual(toCoordinate([0, 0]));
  expect(getPointAtOffset(lineL, 500)).toEqual(toCoordinate([100, 100]));
});

test('the chord across a corner has the mean bearing', () => {
  expect(getChordBearingDeg(lineL, 90, 110)).toBeCloseTo(45, 1);
});

test('a slice keeps the corner between its ends', () => {
  expect(createRouteLine(sliceLine(lineL, 80, 130)).offsetsM.map(Math.round)).toEqual([0, 20, 50]);
});

test('a line of one repeated point has length 0', () => {
  const line = createRouteLine([ORIGIN, ORIGIN]);
  expect(projectOntoLine(line, toCoordinate([0, 10])).offsetM).toBe(0);
});

test('rejects an empty line', () => {
  expect(() => createRouteLine([])).toThrow('at least one coordinate');
});

test('the indexed projection equals the exhaustive one', () => {
  const property = fc.property(anyLine, coordinate, meters, (line, point, fromM) => {
    const expected = projectOntoRange(line, point, fromM, Infinity);
    expect(projectOntoLine(line, point, fromM).distanceM).toBeCloseTo(expected.distanceM, 6);
  });
  fc.assert(property, RUN_OPTIONS);
});

test('the offset of a projection leads back to its point', () => {
  const property = fc.property(anyLine, coordinate, (line, point) => {
    const projection = projectOntoLine(line, point);
    const distanceM = getDistanceM(getPointAtOffset(line, projection.offsetM), projection.point);
    expect(distanceM).toBeLessThan(0.01);
  });
  fc.assert(property, RUN_OPTIONS);
});
