import { getBearingDeg, getDistanceM, moveCoordinate } from '@/domain/geo/geodesy';
import type { Coordinate } from '@/domain/geo/types';
import type { RoutePoint, Timestamp } from '@/domain/routes/savedRoute';

/** The accuracy of a point from the map, and the farthest that refinement can ever move it. */
export const MAPPED_ACCURACY_M = 1.5;
/** A point from GPS never counts as better than this, so it keeps adapting to new walks. */
export const MIN_TRACK_ACCURACY_M = 2;
/** Refinement moves points and adds none, so long segments get points in advance. */
const MAX_POINT_SPACING_M = 20;
/** Seven decimal places are about 1 cm. */
const COORDINATE_SCALE = 1e7;

export function isMapped({ accuracyM }: RoutePoint): boolean {
  return accuracyM <= MAPPED_ACCURACY_M;
}

export function roundCoordinate({ lat, lon }: Coordinate): Coordinate {
  const roundDegrees = (degrees: number): number =>
    Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE;
  return { lat: roundDegrees(lat), lon: roundDegrees(lon) };
}

export function createRoutePoints(
  vertices: Coordinate[],
  accuracyM: number,
  t: Timestamp,
): RoutePoint[] {
  return vertices
    .flatMap((vertex, index) => {
      const nextVertex = vertices[index + 1];
      if (!nextVertex) return [vertex];
      const lengthM = getDistanceM(vertex, nextVertex);
      const bearingDeg = getBearingDeg(vertex, nextVertex);
      const partCount = Math.ceil(lengthM / MAX_POINT_SPACING_M);
      return Array.from({ length: partCount }, (_, partIndex) =>
        moveCoordinate(vertex, (lengthM * partIndex) / partCount, bearingDeg),
      );
    })
    .map((coordinate) => ({ ...roundCoordinate(coordinate), t, accuracyM }));
}
