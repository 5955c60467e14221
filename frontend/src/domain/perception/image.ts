import { clamp, createRange, getQuantile } from '@/domain/numeric';
import { FULL_FRAME } from '@/domain/perception/cameraGeometry';
import type { Box, RgbImage } from '@/domain/perception/types';

const OBSCURITY_SAMPLES_PER_AXIS = 32;
/** The least spread between dark and bright pixels, of 255, at which the models see anything. */
const MIN_LUMINANCE_SPREAD = 24;

/** Returns `count` evenly spaced indexes from `start` to `end`, both fractions of `sourceCount`. */
export function sampleIndexes(
  start: number,
  end: number,
  sourceCount: number,
  count: number,
): number[] {
  return createRange(0, count).map((index) => {
    const position = start + ((index + 0.5) / count) * (end - start);
    return clamp(Math.floor(position * sourceCount), 0, sourceCount - 1);
  });
}

/**
 * Resamples `region` of `image` to `width` by `height` pixels, by nearest neighbour. Without a JIT
 * compiler a loop over pixels is far slower than a native copy, so rows are copied whole
 * wherever they can be.
 */
export function cropImage(image: RgbImage, region: Box, width: number, height: number): RgbImage {
  const source = image.pixels;
  const columnOffsets = sampleIndexes(region.left, region.right, image.width, width).map(
    (column) => column * 3,
  );
  const firstOffset = columnOffsets[0]!;
  const isUnscaled = columnOffsets.every((offset, index) => offset === firstOffset + index * 3);
  const rows = sampleIndexes(region.top, region.bottom, image.height, height);
  const rowLength = width * 3;
  const pixels = new Uint8Array(rowLength * height);
  rows.forEach((row, rowIndex) => {
    const rowOffset = row * image.width * 3;
    let offset = rowIndex * rowLength;
    if (isUnscaled) {
      pixels.set(
        source.subarray(rowOffset + firstOffset, rowOffset + firstOffset + rowLength),
        offset,
      );
    } else if (row === rows[rowIndex - 1]) {
      pixels.copyWithin(offset, offset - rowLength, offset);
    } else {
      for (let index = 0; index < width; index++) {
        const sourceOffset = rowOffset + columnOffsets[index]!;
        pixels[offset++] = source[sourceOffset]!;
        pixels[offset++] = source[sourceOffset + 1]!;
        pixels[offset++] = source[sourceOffset + 2]!;
      }
    }
  });
  return { width, height, pixels };
}

/** Returns the luminance, from 0 to 255, on a grid of `samplesPerAxis` squared points in `region`. */
export function sampleLuminances(image: RgbImage, region: Box, samplesPerAxis: number): number[] {
  const { pixels } = cropImage(image, region, samplesPerAxis, samplesPerAxis);
  return createRange(0, samplesPerAxis ** 2).map(
    (index) => (pixels[index * 3]! + pixels[index * 3 + 1]! + pixels[index * 3 + 2]!) / 3,
  );
}

/** Returns whether `image` is too dark or too uniform to show a scene, as under a coat. */
export function isImageObscured(image: RgbImage): boolean {
  const luminances = sampleLuminances(image, FULL_FRAME, OBSCURITY_SAMPLES_PER_AXIS);
  return getQuantile(luminances, 0.95) - getQuantile(luminances, 0.05) < MIN_LUMINANCE_SPREAD;
}
