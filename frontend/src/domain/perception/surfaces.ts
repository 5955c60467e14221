import type { Box, Side, SquareMap, Surface } from '@/domain/perception/types';

/** MOSAIC's ADE20K class indexes. It takes some sidewalks for indoor floor. */
const SURFACES_BY_CLASS_INDEX: Record<number, Surface> = {
  1: 'wall',
  2: 'building',
  4: 'sidewalk',
  5: 'tree',
  7: 'road',
  10: 'grass',
  12: 'sidewalk',
};
const SAMPLES_PER_AXIS = 16;
const MIN_DOMINANT_FRACTION = 0.35;
/** The lower part of the frame: the ground within about 6 m. */
const NEAR_BAND_TOP = 0.65;

export const SIDES: Side[] = ['left', 'center', 'right'];

/** Returns the third of the frame on `side`, from row `top` down. */
export function getSideBand(side: Side, top: number): Box {
  const index = SIDES.indexOf(side);
  return { left: index / 3, right: (index + 1) / 3, top, bottom: 1 };
}

export function mapSides<Value>(getValue: (side: Side) => Value): Record<Side, Value> {
  return { left: getValue('left'), center: getValue('center'), right: getValue('right') };
}

/** Returns the share of the near ground on `side` that each surface covers. */
export function measureSurfaces(
  { size, values }: SquareMap<Int32Array>,
  side: Side,
): Map<Surface, number> {
  const { left, top, right, bottom } = getSideBand(side, NEAR_BAND_TOP);
  const fractions = new Map<Surface, number>();
  for (let rowIndex = 0.5; rowIndex < SAMPLES_PER_AXIS; rowIndex++) {
    const row = Math.floor((top + ((bottom - top) * rowIndex) / SAMPLES_PER_AXIS) * size);
    for (let columnIndex = 0.5; columnIndex < SAMPLES_PER_AXIS; columnIndex++) {
      const column = Math.floor((left + ((right - left) * columnIndex) / SAMPLES_PER_AXIS) * size);
      const surface = SURFACES_BY_CLASS_INDEX[values[row * size + column]!];
      if (surface) fractions.set(surface, (fractions.get(surface) ?? 0) + SAMPLES_PER_AXIS ** -2);
    }
  }
  return fractions;
}

export function findDominantSurfaces(classes: SquareMap<Int32Array>): Record<Side, Surface | null> {
  return mapSides((side) => {
    const [dominant] = [...measureSurfaces(classes, side)].sort(
      (first, second) => second[1] - first[1],
    );
    return dominant && dominant[1] >= MIN_DOMINANT_FRACTION ? dominant[0] : null;
  });
}
