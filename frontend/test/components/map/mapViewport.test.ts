import { formatSvgPath } from '@/components/map/mapViewport';

const SIZE = { width: 100, height: 100 };

function formatPath(...pixels) {
  return formatSvgPath(
    pixels.map(([x, y]) => ({ x, y })),
    SIZE,
  );
}

test('a segment that crosses the map is drawn although both ends are outside', () => {
  expect(formatPath([-50, 50], [150, 50])).toBe('M-50.0 50.0L150.0 50.0');
});

test('a route that leaves the map and returns is drawn in two parts', () => {
  expect(formatPath([10, 10], [200, 10], [200, 90], [10, 90])).toBe(
    'M10.0 10.0L200.0 10.0M200.0 90.0L10.0 90.0',
  );
});
