import { cropDetectorInput, getSearchTiles } from '@/domain/perception/lightSearch';
import { IMAGE_FORMATS } from '@/platform/perception/vision';

const LEVELS = { detail: 1, overview: 2 };
const IMAGES = Object.fromEntries(
  Object.entries(LEVELS).map(([name, level]) => {
    const { width, height } = IMAGE_FORMATS[name];
    return [name, { width, height, pixels: new Uint8Array(width * height * 3).fill(level) }];
  }),
);

const measureHeight = ({ top, bottom }) => bottom - top;

it('takes a search tile from the overview, within 1% of its size', () => {
  const [tile] = getSearchTiles({ aspectRatio: 0.75, pitchDeg: 0 }, 0);

  const { input, region } = cropDetectorInput(IMAGES, tile, 320);

  expect(input.pixels[0]).toBe(LEVELS.overview);
  expect(measureHeight(region) / measureHeight(tile)).toBeCloseTo(1, 2);
});

it.each([
  [120, 120],
  [240, 320],
  [450, 320],
])('crops a target of %d detail pixels as %d of them', (targetPixels, expectedPixels) => {
  const target = { left: 0, top: 0, right: targetPixels / 1440, bottom: targetPixels / 1920 };

  const { input, region } = cropDetectorInput(IMAGES, target, 320);

  expect(input.pixels[0]).toBe(LEVELS.detail);
  expect(measureHeight(region) * 1920).toBeCloseTo(expectedPixels);
});
