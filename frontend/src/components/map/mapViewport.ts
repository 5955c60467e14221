import CheapRuler from 'cheap-ruler';

import type { Coordinate } from '@/domain/geo/types';

const MIN_SPAN_M = 120;
const PADDING_FACTOR = 1.9;

export type MapViewport = { center: Coordinate; widthM: number; heightM: number };
export type Size = { width: number; height: number };
type Pixel = { x: number; y: number };
export type Projection = (coordinate: Coordinate) => Pixel;

/** Returns the area that shows all of `focus` with a margin, or null when `focus` is empty. */
export function getViewport(focus: Coordinate[]): MapViewport | null {
  if (focus.length === 0) return null;
  const lats = focus.map(({ lat }) => lat);
  const lons = focus.map(({ lon }) => lon);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lons), Math.max(...lons)];
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const ruler = new CheapRuler(center.lat, 'meters');
  return {
    center,
    widthM: Math.max(MIN_SPAN_M, (east - west) * ruler.kx * PADDING_FACTOR),
    heightM: Math.max(MIN_SPAN_M, (north - south) * ruler.ky * PADDING_FACTOR),
  };
}

/** Returns a north-up projection that fits `viewport` into `size`. */
export function createProjection({ center, widthM, heightM }: MapViewport, size: Size): Projection {
  const ruler = new CheapRuler(center.lat, 'meters');
  const pixelsPerMeter = Math.min(size.width / widthM, size.height / heightM);
  return ({ lat, lon }) => ({
    x: size.width / 2 + (lon - center.lon) * ruler.kx * pixelsPerMeter,
    y: size.height / 2 - (lat - center.lat) * ruler.ky * pixelsPerMeter,
  });
}

function isBeyondOneEdge(start: Pixel, end: Pixel, { width, height }: Size): boolean {
  return (
    Math.max(start.x, end.x) < 0 ||
    Math.min(start.x, end.x) > width ||
    Math.max(start.y, end.y) < 0 ||
    Math.min(start.y, end.y) > height
  );
}

/** Leaves out segments that cannot be seen in `size`, so that a long route costs no more to draw. */
export function formatSvgPath(pixels: Pixel[], size: Size): string {
  const formatPixel = ({ x, y }: Pixel): string => `${x.toFixed(1)} ${y.toFixed(1)}`;
  let path = '';
  let isConnected = false;
  for (let index = 1; index < pixels.length; index++) {
    const [start, end] = [pixels[index - 1]!, pixels[index]!];
    const isVisible = !isBeyondOneEdge(start, end, size);
    if (isVisible) path += `${isConnected ? '' : `M${formatPixel(start)}`}L${formatPixel(end)}`;
    isConnected = isVisible;
  }
  return path;
}
