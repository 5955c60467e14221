import { roundDistance } from '@/domain/geo/roundDistance';

test.each([
  [0.2, 'meters', 1, 'meters'],
  [7.4, 'meters', 7, 'meters'],
  [23, 'meters', 25, 'meters'],
  [643, 'meters', 640, 'meters'],
  [997, 'meters', 1, 'kilometers'],
  [2440, 'meters', 2.4, 'kilometers'],
  [10, 'feet', 35, 'feet'],
  [805, 'feet', 0.5, 'miles'],
])('%d m in %s is said as %d %s', (distanceM, units, count, unit) => {
  expect(roundDistance(distanceM, units)).toEqual({ count, unit });
});
