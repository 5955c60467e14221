import { getDistanceM } from '@/domain/geo/geodesy';
import type { LocationFix } from '@/domain/geo/types';
import type { RouteSummary } from '@/domain/routes/routeSummary';
import type { Hazard } from '@/domain/routes/savedRoute';

export const HAZARD_RADIUS_M = 15;
export const CONFIRMATION_INTERVAL_DAYS = 14;
const MS_PER_DAY = 86_400_000;
/** A worse fix could use up the one announcement of a walk far from the hazard. */
const MAX_FIX_ACCURACY_M = 50;
/** The walker has passed a hazard when this much farther from it than at the closest. */
const PASSED_DISTANCE_M = 10;
/** About 22 m. Comparing latitudes first skips the geodesic for nearly all hazards. */
const LATITUDE_WINDOW_DEG = 0.0002;

export function findNearbyHazards(routes: RouteSummary[], fix: LocationFix): Hazard[] {
  if (fix.accuracyM > MAX_FIX_ACCURACY_M) return [];
  return routes
    .flatMap(({ activeHazards }) => activeHazards)
    .filter(
      (hazard) =>
        Math.abs(hazard.lat - fix.lat) < LATITUDE_WINDOW_DEG &&
        getDistanceM(hazard, fix) <= HAZARD_RADIUS_M,
    );
}

export function isConfirmationDue(hazard: Hazard, nowMs: number): boolean {
  const ageMs = nowMs - Date.parse(hazard.confirmedAt);
  return hazard.temporary && ageMs >= CONFIRMATION_INTERVAL_DAYS * MS_PER_DAY;
}

/** The walker's progress past one hazard. */
export type HazardPass = { hazard: Hazard; distanceM: number; closestDistanceM: number };

export function startPass(hazard: Hazard): HazardPass {
  return { hazard, distanceM: HAZARD_RADIUS_M, closestDistanceM: HAZARD_RADIUS_M };
}

export function advancePass(pass: HazardPass, fix: LocationFix): HazardPass {
  if (fix.accuracyM > MAX_FIX_ACCURACY_M) return pass;
  const distanceM = getDistanceM(pass.hazard, fix);
  return { ...pass, distanceM, closestDistanceM: Math.min(pass.closestDistanceM, distanceM) };
}

export function hasPassed({ distanceM, closestDistanceM }: HazardPass): boolean {
  return distanceM >= closestDistanceM + PASSED_DISTANCE_M;
}
