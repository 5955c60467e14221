import type { RgbImage } from '@/domain/perception/types';

const COLORS = { G: [40, 230, 180], R: [240, 50, 50], W: [250, 250, 250], '.': [20, 22, 24] };
const MARGIN = 3;

export const WALKING_FIGURE = `
  ....GG....
  ....GG....
  ...GGGG...
  ..GGGGGG..
  .G.GGGG.G.
  ...GGGG...
  ...GGGG...
  ..GG..GG..
  ..GG..GG..
  .GG....GG.
  GG......GG`;

export const STANDING_FIGURE = `
  ..RR..
  ..RR..
  RRRRRR
  RRRRRR
  RRRRRR
  .RRRR.
  .RRRR.
  .RRRR.
  .RRRR.`;

/** Draws `art` on a dark housing, with `scale` pixels a character. */
export function drawLamp(art: string, scale = 2): RgbImage {
  const rows = art
    .trim()
    .split('\n')
    .map((row) => row.trim());
  const width = (rows[0].length + 2 * MARGIN) * scale;
  const height = (rows.length + 2 * MARGIN) * scale;
  const pixels = new Uint8Array(width * height * 3);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const character = rows[Math.floor(y / scale) - MARGIN]?.[Math.floor(x / scale) - MARGIN];
      pixels.set(COLORS[character ?? '.'], (y * width + x) * 3);
    }
  }
  return { width, height, pixels };
}
