import { getDistanceM } from '@/domain/geo/geodesy';
import type { LocationFix } from '@/domain/geo/types';

export const MAX_BREADCRUMB_ACCURACY_M = 25;
const BREADCRUMB_SPACING_M = 3;

export type Breadcrumb = Pick<LocationFix, 'lat' | 'lon' | 'accuracyM' | 'timestampMs'>;

/** Returns the breadcrumb for `fix`, or null when it is inaccurate or too near `previous`. */
export function createBreadcrumb(fix: LocationFix, previous?: Breadcrumb): Breadcrumb | null {
  if (fix.accuracyM > MAX_BREADCRUMB_ACCURACY_M) return null;
  if (previous && getDistanceM(previous, fix) < BREADCRUMB_SPACING_M) return null;
  return { lat: fix.lat, lon: fix.lon, accuracyM: fix.accuracyM, timestampMs: fix.timestampMs };
}
