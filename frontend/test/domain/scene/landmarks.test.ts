import { moveCoordinate } from '@/domain/geo/geodesy';
import { selectLandmarks } from '@/domain/scene/landmarks';

const FACING_EAST = { lat: 60.17, lon: 24.94, accuracyM: 5, headingDeg: 90 };

function createPlace(name, distanceM, bearingDeg = 90) {
  return { name, category: 'cafe', ...moveCoordinate(FACING_EAST, distanceM, bearingDeg) };
}

const selectNames = (places) => selectLandmarks(places, FACING_EAST).map(({ name }) => name);

test.each([
  [100, 'ahead'],
  [0, 'left'],
  [180, 'right'],
  [280, 'behind'],
])('facing east, a place at bearing %d is %s', (bearingDeg, side) => {
  expect(selectLandmarks([createPlace('A', 40, bearingDeg)], FACING_EAST)[0].side).toBe(side);
});

test('the first three places are given, nearest first', () => {
  const places = [
    createPlace('A', 90),
    createPlace('B', 20),
    createPlace('C', 50),
    createPlace('D', 95),
  ];

  expect(selectNames(places)).toEqual(['B', 'C', 'A']);
});

test('a place beyond 150 m is left out', () => {
  expect(selectNames([createPlace('A', 149), createPlace('B', 151)])).toEqual(['A']);
});

test('two stops of one name count once', () => {
  expect(selectNames([createPlace('Stop', 20), createPlace('Stop', 35)])).toEqual(['Stop']);
});

test('a place within the GPS error has no side', () => {
  const viewpoint = { ...FACING_EAST, accuracyM: 30 };

  expect(selectLandmarks([createPlace('A', 20)], viewpoint)[0].side).toBe('unknown');
});

test('without a heading no place has a side', () => {
  const viewpoint = { ...FACING_EAST, headingDeg: null };

  expect(selectLandmarks([createPlace('A', 80)], viewpoint)[0].side).toBe('unknown');
});
