import type { Units } from '@/domain/settings/settings';

export type RoundedDistance = { count: number; unit: 'meters' | 'kilometers' | 'feet' | 'miles' };

const METERS_PER_FOOT = 0.3048;
const FEET_PER_MILE = 5280;

function roundToIncrement(value: number, increment: number): number {
  return Math.max(1, Math.round(value / increment)) * increment;
}

function roundShortDistance(value: number): number {
  if (value < 10) return roundToIncrement(value, 1);
  return roundToIncrement(value, value < 100 ? 5 : 10);
}

/** Rounds `distanceM` as people say it, and never to zero. */
export function roundDistance(distanceM: number, units: Units): RoundedDistance {
  if (units === 'meters') {
    const meters = roundShortDistance(distanceM);
    if (meters < 1000) return { count: meters, unit: 'meters' };
    return { count: Math.round(distanceM / 100) / 10, unit: 'kilometers' };
  }
  const feet = roundShortDistance(distanceM / METERS_PER_FOOT);
  if (feet < 1500) return { count: feet, unit: 'feet' };
  return { count: Math.round((feet / FEET_PER_MILE) * 10) / 10, unit: 'miles' };
}
