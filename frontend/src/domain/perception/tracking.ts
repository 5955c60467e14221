import { getQuantile } from '@/domain/numeric';
import type { Sighting } from '@/domain/perception/types';

/** Long enough to bridge a missed depth frame. */
const TRACK_EXPIRY_MS = 1500;
/** A guide dog drifts in and out of the frame, and must not be announced on each return. */
const COMPANION_EXPIRY_MS = 15_000;
export const SAME_BEARING_DEG = 12;
const MAX_DISTANCE_CHANGE_M = 1.5;
const HISTORY_MS = 3000;
/** A companion's distance changes by less than this while the walker covers the baseline. */
const COMPANION_TOLERANCE_M = 0.5;
const COMPANION_BASELINE_M = 1.5;
/** A shorter baseline changes an object's width by less than the width's own error. */
const MIN_GROWTH_BASELINE_M = 0.3;
/** Just below the median, so that the nearer of two estimates counts. */
const GROWTH_QUANTILE = 0.4;

/** `odometerM` is the distance walked by `timeMs`. `speedMps` is 0 while the walker stands. */
export type Motion = { timeMs: number; odometerM: number; speedMps: number };
type Sample = Motion & Sighting;

export type Track = Sighting & {
  id: number;
  /** Oldest first. */
  history: Sample[];
  seenAtMs: number;
  /** It keeps its distance while the walker moves: a guide dog, a companion or the cane. */
  isCompanion: boolean;
};

export type Tracker = { tracks: Track[]; nextId: number };

export const INITIAL_TRACKER: Tracker = { tracks: [], nextId: 1 };

export function isHanging({ heightBand }: Pick<Sighting, 'heightBand'>): boolean {
  return heightBand !== 'ground';
}

export function isTrackInView(track: Track, nowMs: number): boolean {
  return nowMs - track.seenAtMs <= TRACK_EXPIRY_MS;
}

function canContinue(track: Track, sighting: Sighting): boolean {
  const lastDistanceM = track.history.at(-1)!.distanceM;
  const distanceChangeM =
    lastDistanceM === null || sighting.distanceM === null
      ? 0
      : Math.abs(lastDistanceM - sighting.distanceM);
  const bearingToleranceDeg = Math.max(SAME_BEARING_DEG, sighting.widthDeg / 2);
  return (
    track.label === sighting.label &&
    isHanging(track) === isHanging(sighting) &&
    Math.abs(track.bearingDeg - sighting.bearingDeg) <= bearingToleranceDeg &&
    distanceChangeM <= (track.isCompanion ? COMPANION_TOLERANCE_M : MAX_DISTANCE_CHANGE_M)
  );
}

/** A fixed object's width is inversely proportional to its distance. Null without a baseline. */
function estimateDistanceFromGrowthM(history: Sample[], latest: Sample): number | null {
  const estimatesM = history.flatMap(({ odometerM, widthDeg }) => {
    const baselineM = latest.odometerM - odometerM;
    if (baselineM < MIN_GROWTH_BASELINE_M) return [];
    const growthDeg = latest.widthDeg - widthDeg;
    return growthDeg > 0 ? (baselineM * widthDeg) / growthDeg : Infinity;
  });
  // One frame can merge the object with its background, so no single estimate decides.
  return estimatesM.length > 0 ? getQuantile(estimatesM, GROWTH_QUANTILE) : null;
}

/** Returns null when the walker has not covered enough ground in `history` to tell. */
function isKeepingDistance(history: Sample[]): boolean | null {
  const distancesM = history.flatMap(({ distanceM }) => distanceM ?? []);
  if (distancesM.length === 0) return false;
  if (Math.max(...distancesM) - Math.min(...distancesM) > COMPANION_TOLERANCE_M) return false;
  return history.at(-1)!.odometerM - history[0]!.odometerM >= COMPANION_BASELINE_M ? true : null;
}

function extendTrack(
  id: number,
  previous: Track | undefined,
  sighting: Sighting,
  motion: Motion,
): Track {
  const sample = { ...sighting, ...motion };
  const recentSamples = previous?.history.filter(
    ({ timeMs }) => motion.timeMs - timeMs <= HISTORY_MS,
  );
  const history = [...(recentSamples ?? []), sample];
  return {
    ...sighting,
    id,
    history,
    seenAtMs: motion.timeMs,
    distanceM: sighting.distanceM ?? estimateDistanceFromGrowthM(history, sample),
    isCompanion: isKeepingDistance(history) ?? previous?.isCompanion ?? false,
  };
}

/** Matches each of `sightings` to the track nearest in bearing, or starts a track for it. */
export function updateTracker(tracker: Tracker, sightings: Sighting[], motion: Motion): Tracker {
  const unmatched = new Set(
    tracker.tracks.filter(
      ({ seenAtMs, isCompanion }) =>
        motion.timeMs - seenAtMs <= (isCompanion ? COMPANION_EXPIRY_MS : TRACK_EXPIRY_MS),
    ),
  );
  let { nextId } = tracker;
  const updatedTracks = sightings.map((sighting) => {
    const getOffsetDeg = (track: Track): number => Math.abs(track.bearingDeg - sighting.bearingDeg);
    const [previous] = [...unmatched]
      .filter((track) => canContinue(track, sighting))
      .sort((first, second) => getOffsetDeg(first) - getOffsetDeg(second));
    if (previous) unmatched.delete(previous);
    return extendTrack(previous?.id ?? nextId++, previous, sighting, motion);
  });
  return { tracks: [...updatedTracks, ...unmatched], nextId };
}

/** Returns whether `track` has enough evidence to be announced. */
export function isTrackConfirmed(track: Track): boolean {
  if (track.label !== 'obstacle') return true;
  // Depth alone has no score to go by, so it needs a second frame. A walker's next step gives a
  // missing distance; a standing one is warned without it.
  const isWalking = track.history.at(-1)!.speedMps > 0;
  return track.history.length >= 2 && (track.distanceM !== null || !isWalking);
}
