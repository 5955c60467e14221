import CheapRuler from 'cheap-ruler';

import type { Coordinate } from '@/domain/geo/types';

const MIN_SPAN_M = 120;
const PADDING_FACTOR = 1.9;

export type MapViewport = { center: Coordinate; widthM: number; heightM: number };
export type Size = { width: number; height: number };
export type Projection = (coordinate: Coordinate) => { x: number; y: number };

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

export function formatSvgPath(points: Coordinate[], project: Projection): string {
  return points
    .map(project)
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}
