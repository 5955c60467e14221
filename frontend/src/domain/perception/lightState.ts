import { getAngleBetweenDeg, getTurnAngleDeg } from '@/domain/geo/geodesy';
import type { CrossingMode } from '@/domain/guidance/walk';
import { getMean } from '@/domain/numeric';
import type { LightColor, LightReading } from '@/domain/perception/types';

export const MIN_LIGHT_CONFIDENCE = 0.7;
const REQUIRED_FRAME_COUNT = 3;
/** A state that no frame has supported for this long is unknown. */
export const LIGHT_EXPIRY_MS = 1000;
/** Green counts as a fresh change only if red was still confirmed this recently. */
const MAX_CHANGE_GAP_MS = 3000;
/** Two states that were read in directions farther apart than this may be two lights. */
const MAX_SAME_LIGHT_ANGLE_DEG = 20;
/** Beyond this, the crossing is outside the camera's view. */
const MAX_CROSSING_BEARING_DEG = 30;

export type LightFrame = {
  readings: LightReading[];
  /** The compass direction in which the frame was searched; null when it is unknown. */
  directionDeg: number | null;
};

export type ConfirmedLight = {
  state: LightColor;
  distanceM: number;
  /** Green followed a confirmed red, so most of the green phase remains. */
  isSeenToChange: boolean;
  directionDeg: number | null;
  seenAtMs: number;
};

export type LightTracker = {
  /** The latest consecutive readings of one colour. */
  streak: LightReading[];
  updatedAtMs: number;
  confirmed: ConfirmedLight | null;
};

export const INITIAL_LIGHT_TRACKER: LightTracker = {
  streak: [],
  updatedAtMs: -Infinity,
  confirmed: null,
};

export function getCurrentLight({ confirmed }: LightTracker, nowMs: number): ConfirmedLight | null {
  return confirmed && nowMs - confirmed.seenAtMs < LIGHT_EXPIRY_MS ? confirmed : null;
}

/** Returns the most confident of one frame's `readings`, or null when there is none or they disagree. */
export function selectReading(readings: LightReading[]): LightReading | null {
  const [best] = [...readings].sort((first, second) => second.confidence - first.confidence);
  if (!best || best.confidence < MIN_LIGHT_CONFIDENCE) return null;
  return readings.every(({ color }) => color === best.color) ? best : null;
}

/** A walker who turns from one crossing's red to another's green has seen no change. */
function wasJustRed(
  previous: ConfirmedLight | null,
  directionDeg: number | null,
  nowMs: number,
): boolean {
  if (previous?.state !== 'red' || previous.directionDeg === null || directionDeg === null) {
    return false;
  }
  return (
    nowMs - previous.seenAtMs <= MAX_CHANGE_GAP_MS &&
    getAngleBetweenDeg(previous.directionDeg, directionDeg) <= MAX_SAME_LIGHT_ANGLE_DEG
  );
}

export function updateLightTracker(
  tracker: LightTracker,
  { readings, directionDeg }: LightFrame,
  nowMs: number,
): LightTracker {
  const reading = selectReading(readings);
  const isConsecutive =
    tracker.streak[0]?.color === reading?.color && nowMs - tracker.updatedAtMs < LIGHT_EXPIRY_MS;
  const streak = reading
    ? [...(isConsecutive ? tracker.streak : []), reading].slice(-REQUIRED_FRAME_COUNT)
    : [];
  const hasRedFigure = readings.some(({ color }) => color === 'red');
  // One red figure ends green at once, at any confidence.
  const previous = tracker.confirmed?.state === 'green' && hasRedFigure ? null : tracker.confirmed;
  const isContinued =
    getCurrentLight({ ...tracker, confirmed: previous }, nowMs)?.state === reading?.color;
  if (!reading || (!isContinued && streak.length < REQUIRED_FRAME_COUNT)) {
    return { streak, updatedAtMs: nowMs, confirmed: previous };
  }
  const confirmed = {
    state: reading.color,
    distanceM: getMean(streak.map(({ distanceM }) => distanceM)),
    isSeenToChange: isContinued
      ? previous!.isSeenToChange
      : reading.color === 'green' && wasJustRed(previous, directionDeg, nowMs),
    directionDeg,
    seenAtMs: nowMs,
  };
  return { streak, updatedAtMs: nowMs, confirmed };
}

/** Returns whether the walker is before or on a crossing that is not mapped as having no lights. */
export function isLightRelevant(mode: CrossingMode | null): mode is CrossingMode {
  if (!mode || mode.phase === 'leaving') return false;
  return mode.crossing.controlType === 'signals' || mode.crossing.controlType === null;
}

/**
 * Returns where this crossing's light is, relative to a camera that faces `headingDeg`, or null
 * when a light in view might belong to another crossing or to the far half of this one.
 */
export function getLightBearingDeg(
  mode: CrossingMode | null,
  headingDeg: number | null,
): number | null {
  if (!isLightRelevant(mode) || mode.crossing.hasIsland) return null;
  // Without a route, the crossing that matters is the one that the walker faces.
  if (mode.bearingDeg === null) return 0;
  if (headingDeg === null) return null;
  const bearingDeg = getTurnAngleDeg(headingDeg, mode.bearingDeg);
  return Math.abs(bearingDeg) <= MAX_CROSSING_BEARING_DEG ? bearingDeg : null;
}
