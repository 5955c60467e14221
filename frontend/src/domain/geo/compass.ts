const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** Returns the nearest of the 8 compass points for a `bearingDeg` in [0, 360]. */
export function getCompassPoint(bearingDeg: number): CompassPoint {
  return COMPASS_POINTS[Math.round(bearingDeg / 45)] ?? 'north';
}
