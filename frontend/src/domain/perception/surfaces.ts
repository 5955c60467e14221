import { getMedian } from '@/domain/numeric';
import { sampleIndexes, sampleLuminances } from '@/domain/perception/image';
import type { Box, RgbImage, Side, SquareMap, Surface } from '@/domain/perception/types';

/** MOSAIC's ADE20K class indexes. "Floor" is left out, because the model gives it to some roads. */
const SURFACES_BY_CLASS_INDEX: Record<number, Surface> = {
  1: 'wall',
  2: 'building',
  5: 'tree',
  7: 'road',
  10: 'grass',
  12: 'sidewalk',
};
const SAMPLES_PER_AXIS = 16;
const MIN_DOMINANT_FRACTION = 0.35;
/** The lower part of a level frame: the ground within about 7 m. */
export const NEAR_BAND_TOP = 0.65;
const MIN_SIDEWALK_FRACTION = 0.5;
const MAX_ROAD_FRACTION = 0.1;
/** Of 255. The model labels darker asphalt as sidewalk. */
const MIN_SIDEWALK_LUMINANCE = 64;

export const SIDES: Side[] = ['left', 'center', 'right'];

/** The surface model's input, and the class that it gave each pixel. */
export type SurfaceFrame = { image: RgbImage; classes: SquareMap<Int32Array> };

/** Returns the third of the frame on `side`, from row `top` down. */
export function getSideBand(side: Side, top: number): Box {
  const index = SIDES.indexOf(side);
  return { left: index / 3, right: (index + 1) / 3, top, bottom: 1 };
}

export function mapSides<Value>(getValue: (side: Side) => Value): Record<Side, Value> {
  return { left: getValue('left'), center: getValue('center'), right: getValue('right') };
}

/** Returns the fraction of `band` that each surface covers. */
function measureSurfaces({ size, values }: SquareMap<Int32Array>, band: Box): Map<Surface, number> {
  const columns = sampleIndexes(band.left, band.right, size, SAMPLES_PER_AXIS);
  const fractions = new Map<Surface, number>();
  for (const row of sampleIndexes(band.top, band.bottom, size, SAMPLES_PER_AXIS)) {
    for (const column of columns) {
      const surface = SURFACES_BY_CLASS_INDEX[values[row * size + column]!];
      if (surface) fractions.set(surface, (fractions.get(surface) ?? 0) + SAMPLES_PER_AXIS ** -2);
    }
  }
  return fractions;
}

/** Requires evidence of sidewalk, because the model often labels a road as something else. */
export function isSidewalk({ image, classes }: SurfaceFrame, band: Box): boolean {
  const fractions = measureSurfaces(classes, band);
  const luminances = sampleLuminances(image, band, SAMPLES_PER_AXIS);
  return (
    (fractions.get('sidewalk') ?? 0) >= MIN_SIDEWALK_FRACTION &&
    (fractions.get('road') ?? 0) <= MAX_ROAD_FRACTION &&
    getMedian(luminances) >= MIN_SIDEWALK_LUMINANCE
  );
}

export function findDominantSurfaces(classes: SquareMap<Int32Array>): Record<Side, Surface | null> {
  return mapSides((side) => {
    const [dominant] = [...measureSurfaces(classes, getSideBand(side, NEAR_BAND_TOP))].sort(
      (first, second) => second[1] - first[1],
    );
    return dominant && dominant[1] >= MIN_DOMINANT_FRACTION ? dominant[0] : null;
  });
}
