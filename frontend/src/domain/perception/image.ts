import { clamp, createRange, getQuantile } from '@/domain/perception/statistics';
import type { Box, RgbImage } from '@/domain/perception/types';

const LUMINANCE_SAMPLE_COUNT = 1000;
/** The least spread between dark and bright pixels, of 255, at which the models see anything. */
const MIN_LUMINANCE_SPREAD = 24;

function sampleIndexes(start: number, end: number, sourceCount: number, count: number): number[] {
  return createRange(0, count).map((index) => {
    const position = start + ((index + 0.5) / count) * (end - start);
    return clamp(Math.floor(position * sourceCount), 0, sourceCount - 1);
  });
}

/** Resamples `region` of `image` to `width` by `height` pixels, by nearest neighbour. */
export function cropImage(image: RgbImage, region: Box, width: number, height: number): RgbImage {
  const source = image.pixels;
  const columnOffsets = sampleIndexes(region.left, region.right, image.width, width).map(
    (column) => column * 3,
  );
  const rows = sampleIndexes(region.top, region.bottom, image.height, height);
  const pixels = new Uint8Array(width * height * 3);
  rows.forEach((row, rowIndex) => {
    let offset = rowIndex * width * 3;
    if (row === rows[rowIndex - 1]) {
      // A magnified crop repeats most rows, and a native copy is far cheaper than this loop.
      pixels.copyWithin(offset, offset - width * 3, offset);
      return;
    }
    const rowOffset = row * image.width * 3;
    for (let index = 0; index < width; index++) {
      const sourceOffset = rowOffset + columnOffsets[index]!;
      pixels[offset++] = source[sourceOffset]!;
      pixels[offset++] = source[sourceOffset + 1]!;
      pixels[offset++] = source[sourceOffset + 2]!;
    }
  });
  return { width, height, pixels };
}

/** Returns whether `image` is too dark or too uniform to show a scene, as under a coat. */
export function isImageObscured({ width, height, pixels }: RgbImage): boolean {
  const luminances = sampleIndexes(0, 1, width * height, LUMINANCE_SAMPLE_COUNT).map(
    (index) => (pixels[index * 3]! + pixels[index * 3 + 1]! + pixels[index * 3 + 2]!) / 3,
  );
  return getQuantile(luminances, 0.95) - getQuantile(luminances, 0.05) < MIN_LUMINANCE_SPREAD;
}
