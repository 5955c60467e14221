import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';
import { distance } from '@turf/distance';

import type { Coordinate } from '@/domain/geo/types';

export const RADIANS_PER_DEGREE = Math.PI / 180;

export function getDistanceM(from: Coordinate, to: Coordinate): number {
  return distance([from.lon, from.lat], [to.lon, to.lat], { units: 'meters' });
}

/** Returns the bearing in [0, 360), clockwise from true north. */
export function getBearingDeg(from: Coordinate, to: Coordinate): number {
  return (bearing([from.lon, from.lat], [to.lon, to.lat]) + 360) % 360;
}

export function moveCoordinate(
  from: Coordinate,
  distanceM: number,
  bearingDeg: number,
): Coordinate {
  const point = destination([from.lon, from.lat], distanceM, bearingDeg, { units: 'meters' });
  const [lon, lat] = point.geometry.coordinates as [number, number];
  return { lat, lon };
}

/** Returns the rotation from `fromDeg` to `toDeg` in [-180, 180); right is positive. */
export function getTurnAngleDeg(fromDeg: number, toDeg: number): number {
  return ((((toDeg - fromDeg) % 360) + 540) % 360) - 180;
}

/** Returns the angle between two bearings, in [0, 180]. */
export function getAngleBetweenDeg(firstDeg: number, secondDeg: number): number {
  return Math.abs(getTurnAngleDeg(firstDeg, secondDeg));
}
