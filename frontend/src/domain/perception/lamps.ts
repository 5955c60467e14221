import { getQuantile } from '@/domain/numeric';
import { findRegions, type Region } from '@/domain/perception/connectedRegions';
import type { LightColor, RgbImage } from '@/domain/perception/types';

/** How far, of 255, a lit pixel's own channel exceeds the other colour's. */
const MIN_CHROMA = 30;
/** Signal green is blue-green, but sky is bluer than this. */
const MAX_BLUE_EXCESS = 10;
const MIN_LAMP_PIXEL_COUNT = 12;
/** Of each colour: a figure and the digits of a countdown. */
const MAX_LAMP_COUNT = 3;
/** Outlines are traced at these fractions of the brightness range: one for dim limbs, one for glow. */
const OUTLINE_LEVELS = [0.5, 0.8];
const COLORS: LightColor[] = ['red', 'green'];
const CHANNEL_INDEXES: Record<LightColor, number> = { red: 0, green: 1 };

/** A lit shape. `mask` is 1 where it is lit, row by row. */
export type Lamp = {
  color: LightColor;
  width: number;
  height: number;
  mask: Uint8Array;
  litPixelCount: number;
};

function markColor({ pixels }: RgbImage, color: LightColor): Uint8Array {
  const mask = new Uint8Array(pixels.length / 3);
  const isRed = color === 'red';
  for (let offset = 0, length = pixels.length; offset < length; offset += 3) {
    const red = pixels[offset]!;
    const green = pixels[offset + 1]!;
    const hasColor = isRed
      ? red - green > MIN_CHROMA && red - pixels[offset + 2]! > MIN_CHROMA
      : green - red > MIN_CHROMA && pixels[offset + 2]! - green < MAX_BLUE_EXCESS;
    if (hasColor) mask[offset / 3] = 1;
  }
  return mask;
}

/** Returns the shapes in `mask`, largest first. A gap of two rows, as below a head, is bridged. */
function findShapes(mask: Uint8Array, width: number): Region[] {
  const joined = mask.slice();
  for (let cell = mask.indexOf(1); cell !== -1; cell = mask.indexOf(1, cell + 1)) {
    // A typed array ignores a write above the first row or below the last.
    joined[cell - width] = 1;
    joined[cell + width] = 1;
  }
  return findRegions(joined, width).sort(
    (first, second) => second.cells.length - first.cells.length,
  );
}

/** Returns the brightness of `region`, including an overexposed core, and 0 outside it. */
function measureBrightness(
  { pixels, width }: RgbImage,
  color: LightColor,
  region: Region,
): Uint8Array {
  const isInRegion = new Uint8Array(pixels.length / 3);
  for (const cell of region.cells) isInRegion[cell] = 1;
  const brightness = new Uint8Array(isInRegion.length);
  for (let row = region.top; row < region.bottom; row++) {
    const lastCell = isInRegion.lastIndexOf(1, (row + 1) * width - 1);
    for (let cell = isInRegion.indexOf(1, row * width); cell <= lastCell; cell++) {
      brightness[cell] = pixels[cell * 3 + CHANNEL_INDEXES[color]]!;
    }
  }
  return brightness;
}

function createLamp(color: LightColor, cells: number[], gridWidth: number): Lamp {
  const columns = cells.map((cell) => cell % gridWidth);
  const rows = cells.map((cell) => Math.floor(cell / gridWidth));
  const [left, top] = [getQuantile(columns, 0), getQuantile(rows, 0)];
  const width = getQuantile(columns, 1) + 1 - left;
  const height = getQuantile(rows, 1) + 1 - top;
  const mask = new Uint8Array(width * height);
  cells.forEach((_, index) => (mask[(rows[index]! - top) * width + columns[index]! - left] = 1));
  return { color, width, height, mask, litPixelCount: cells.length };
}

/** Returns the largest bright shape inside the coloured `region` at each outline level. */
function traceLamps(housing: RgbImage, color: LightColor, region: Region): Lamp[] {
  const brightness = measureBrightness(housing, color, region);
  const samples = region.cells.map((cell) => brightness[cell]!);
  const [floor, peak] = [getQuantile(samples, 0.02), getQuantile(samples, 0.95)];
  return OUTLINE_LEVELS.flatMap((level) => {
    const threshold = floor + level * (peak - floor);
    const isLit = brightness.map((value) => Number(value > threshold));
    const [shape] = findShapes(isLit, housing.width);
    if (!shape) return [];
    const litCells = shape.cells.filter((cell) => isLit[cell]);
    return createLamp(color, litCells, housing.width);
  });
}

export function hasLitColor(housing: RgbImage): boolean {
  return COLORS.some((color) => markColor(housing, color).includes(1));
}

/** Returns the red and green shapes that are lit in `housing`. */
export function findLamps(housing: RgbImage): Lamp[] {
  return COLORS.flatMap((color) =>
    findShapes(markColor(housing, color), housing.width)
      .filter(({ cells }) => cells.length >= MIN_LAMP_PIXEL_COUNT)
      .slice(0, MAX_LAMP_COUNT)
      .flatMap((region) => traceLamps(housing, color, region)),
  );
}
