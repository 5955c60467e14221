import type { PlaceCategory } from '@/api/mapApi';
import type { LocationFix } from '@/domain/geo/types';
import type { Walk } from '@/domain/guidance/walk';
import { type Landmark, selectLandmarks } from '@/domain/scene/landmarks';
import type { Unsubscribe } from '@/ports/core';
import type { CoreServices } from '@/services/core/createCoreServices';
import type { GuidanceServices } from '@/services/guidance/createGuidanceServices';
import { runWithTimeout } from '@/services/scene/abortable';

const FIX_TIMEOUT_MS = 5000;
const COMPASS_TIMEOUT_MS = 1000;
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

/** Resolves to the first value that `watch` delivers, or to null after the timeout. */
async function readFirstValue<Value>(
  options: Parameters<typeof runWithTimeout>[0],
  watch: (listener: (value: Value | null) => void) => Unsubscribe,
): Promise<Value | null> {
  let unsubscribe: Unsubscribe | undefined;
  const firstValue = new Promise<Value | null>((resolve) => (unsubscribe = watch(resolve)));
  return runWithTimeout(options, () => firstValue)
    .catch(() => null)
    .finally(unsubscribe);
}

async function readPose(services: Services, walk: Walk | null, signal: AbortSignal): Promise<Pose> {
  if (walk?.gpsStatus === 'good' || walk?.gpsStatus === 'weak') return walk;
  if (services.permissions.store.getState().location !== 'granted')
    return { fix: null, headingDeg: null };

  // A walk without GPS keeps its last fix and course, which are no longer true.
  const { location, clock } = services.adapters;
  const [fix, headingDeg] = await Promise.all([
    walk
      ? null
      : readFirstValue<LocationFix>({ clock, signal, timeoutMs: FIX_TIMEOUT_MS }, (onFix) =>
          location.watchPosition({ onFix, onUnavailable: () => onFix(null) }),
        ),
    readFirstValue<number>({ clock, signal, timeoutMs: COMPASS_TIMEOUT_MS }, (onHeading) =>
      location.watchHeading((value) => value !== null && onHeading(value)),
    ),
  ]);
  return { fix, headingDeg };
}

/** Reports the street, heading and landmarks, or as much of them as is known. Never rejects. */
export async function lookUpSurroundings(
  services: Services,
  signal: AbortSignal,
): Promise<SurroundingsReport> {
  const { adapters, mapApi, navigationSession } = services;
  const { walk } = navigationSession.store.getState();
  const { fix, headingDeg } = await readPose(services, walk, signal);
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
