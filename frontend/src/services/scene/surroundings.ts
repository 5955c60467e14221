import type { PlaceCategory } from '@/api/mapApi';
import type { LocationFix } from '@/domain/geo/types';
import type { Walk } from '@/domain/guidance/walk';
import { type Landmark, selectLandmarks } from '@/domain/scene/landmarks';
import type { Unsubscribe } from '@/ports/core';
import type { CoreServices } from '@/services/core/createCoreServices';
import type { GuidanceServices } from '@/services/guidance/createGuidanceServices';
import { runWithTimeout } from '@/services/scene/abortable';

const FIX_TIMEOUT_MS = 5000;
/** Nothing is spoken until the map answers, so the wait is short. */
const MAP_TIMEOUT_MS = 3000;

export type SurroundingsReport = {
  streetName: string | null;
  headingDeg: number | null;
  landmarks: Landmark<PlaceCategory>[];
  /** What kept the report from being complete. */
  missing: 'location' | 'map' | null;
};

type Services = CoreServices & GuidanceServices;
type Pose = { fix: LocationFix | null; headingDeg: number | null };

function getWalkPose({ fix, headingDeg, gpsStatus }: Walk): Pose {
  return { fix: gpsStatus === 'good' || gpsStatus === 'weak' ? fix : null, headingDeg };
}

/** Outside a walk nothing tracks the position, so one fix is requested. */
async function requestPose(
  { adapters, permissions }: Services,
  signal: AbortSignal,
): Promise<Pose> {
  if (permissions.store.getState().location !== 'granted') return { fix: null, headingDeg: null };
  const { location, clock } = adapters;
  let headingDeg: number | null = null;
  const subscriptions: Unsubscribe[] = [location.watchHeading((value) => (headingDeg = value))];
  const firstFix = new Promise<LocationFix | null>((resolve) => {
    subscriptions.push(
      location.watchPosition({ onFix: resolve, onUnavailable: () => resolve(null) }),
    );
  });
  const options = { clock, signal, timeoutMs: FIX_TIMEOUT_MS };
  const fix = await runWithTimeout(options, () => firstFix).catch(() => null);
  subscriptions.forEach((unsubscribe) => unsubscribe());
  return { fix, headingDeg };
}

/** Reports the street, heading and landmarks, or as much of them as is known. Never rejects. */
export async function lookUpSurroundings(
  services: Services,
  signal: AbortSignal,
): Promise<SurroundingsReport> {
  const { adapters, mapApi, navigationSession } = services;
  const { walk } = navigationSession.store.getState();
  const { fix, headingDeg } = walk ? getWalkPose(walk) : await requestPose(services, signal);
  if (!fix) return { streetName: null, headingDeg, landmarks: [], missing: 'location' };

  const routeStreetName = walk?.status === 'offRoute' ? null : (walk?.streetName ?? null);
  const options = { clock: adapters.clock, signal, timeoutMs: MAP_TIMEOUT_MS };
  const map = adapters.isOnline.getState()
    ? await runWithTimeout(options, (taskSignal) => mapApi.getSurroundings(fix, taskSignal)).catch(
        () => null,
      )
    : null;
  return {
    // The route knows which street is being followed; near a corner the map's nearest may differ.
    streetName: routeStreetName ?? map?.streetName ?? null,
    headingDeg,
    landmarks: selectLandmarks(map?.places ?? [], { ...fix, headingDeg }),
    missing: map ? null : 'map',
  };
}
