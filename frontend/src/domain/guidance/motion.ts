import { getBearingDeg, getDistanceM } from '@/domain/geo/geodesy';
import type { LocationFix } from '@/domain/geo/types';

export const DEFAULT_SPEED_MPS = 1;
const DISPLACEMENT_WINDOW_MS = 8000;
const MIN_WALKING_DISPLACEMENT_M = 3;
/** A slower walker is standing, and the pace is never below it. */
const MIN_WALKING_SPEED_MPS = 0.3;
const SPEED_WINDOW_MS = 120_000;
const MIN_SPEED_SAMPLE_COUNT = 5;
const COURSE_COUNT = 3;
/** A walker who has stood for longer may have turned on the spot. */
const MAX_COURSE_AGE_MS = 30_000;

type SpeedSample = { timestampMs: number; speedMps: number };

/** How the walker moves, from the latest fixes and the compass. Its size is bounded. */
export type Motion = {
  /** The fixes of the last few seconds, oldest first. */
  fixes: LocationFix[];
  isWalking: boolean;
  /** The courses at the latest fixes, oldest first; empty while standing. */
  coursesDeg: number[];
  lastCourse: { courseDeg: number; timestampMs: number } | null;
  compassDeg: number | null;
  speedSamples: SpeedSample[];
  /** The average speed while moving. */
  paceMps: number;
};

export const INITIAL_MOTION: Motion = {
  fixes: [],
  isWalking: false,
  coursesDeg: [],
  lastCourse: null,
  compassDeg: null,
  speedSamples: [],
  paceMps: DEFAULT_SPEED_MPS,
};

export function getLatestFix({ fixes }: Motion): LocationFix | null {
  return fixes.at(-1) ?? null;
}

/** Returns the seconds between the two latest fixes, or 0 at the first. */
export function getFixIntervalS({ fixes }: Motion): number {
  const [previous, latest] = fixes.slice(-2);
  return previous && latest ? (latest.timestampMs - previous.timestampMs) / 1000 : 0;
}

/** Rejects a malformed fix, and one that is a duplicate or was delivered out of order. */
export function isUsableFix({ fixes }: Motion, fix: LocationFix): boolean {
  const isValid = Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) <= 180 && fix.accuracyM >= 0;
  const ageMs = (fixes.at(-1)?.timestampMs ?? -Infinity) - fix.timestampMs;
  // A much older timestamp means that the clock was set back.
  return isValid && (ageMs < 0 || ageMs > DISPLACEMENT_WINDOW_MS);
}

function getAverageSpeedMps(samples: SpeedSample[]): number {
  if (samples.length < MIN_SPEED_SAMPLE_COUNT) return DEFAULT_SPEED_MPS;
  const totalMps = samples.reduce((sum, { speedMps }) => sum + speedMps, 0);
  return Math.max(totalMps / samples.length, MIN_WALKING_SPEED_MPS);
}

export function updateMotion(motion: Motion, fix: LocationFix): Motion {
  const { timestampMs } = fix;
  const earlierFixes = motion.fixes.filter((earlier, index) => {
    const ageMs = timestampMs - earlier.timestampMs;
    return ageMs > 0 && (ageMs <= DISPLACEMENT_WINDOW_MS || index === motion.fixes.length - 1);
  });
  const oldestFix = earlierFixes[0] ?? fix;
  const spanMs = timestampMs - oldestFix.timestampMs;
  const distantFix = earlierFixes
    .filter((earlier) => getDistanceM(earlier, fix) >= MIN_WALKING_DISPLACEMENT_M)
    .at(-1);

  // Reported speed can stay high while standing and position drifts, so both must show movement.
  const hasSpeed = fix.speedMps === null || fix.speedMps >= MIN_WALKING_SPEED_MPS;
  const isStartingUp = spanMs < DISPLACEMENT_WINDOW_MS / 2 && fix.courseDeg !== null;
  const isWalking = hasSpeed && (distantFix !== undefined || isStartingUp);
  const derivedCourseDeg = distantFix ? getBearingDeg(distantFix, fix) : null;
  const courseDeg = isWalking ? (fix.courseDeg ?? derivedCourseDeg) : null;

  const speedSamples = motion.speedSamples.filter(
    (sample) => Math.abs(timestampMs - sample.timestampMs) <= SPEED_WINDOW_MS,
  );
  if (isWalking && spanMs >= DISPLACEMENT_WINDOW_MS / 2) {
    speedSamples.push({ timestampMs, speedMps: (getDistanceM(oldestFix, fix) * 1000) / spanMs });
  }

  return {
    fixes: [...earlierFixes, fix],
    isWalking,
    coursesDeg: courseDeg === null ? [] : [...motion.coursesDeg, courseDeg].slice(-COURSE_COUNT),
    lastCourse: courseDeg === null ? motion.lastCourse : { courseDeg, timestampMs },
    compassDeg: motion.compassDeg,
    speedSamples,
    paceMps: getAverageSpeedMps(speedSamples),
  };
}

/** Returns the course while walking, else null. */
export function getCourseDeg({ coursesDeg }: Motion): number | null {
  return coursesDeg.at(-1) ?? null;
}

/** Returns true when the walker was moving at each of the last three fixes. */
export function isWalkingSteadily({ coursesDeg }: Motion): boolean {
  return coursesDeg.length === COURSE_COUNT;
}

/** Returns true when the course satisfied `predicate` at each of the last three fixes. */
export function hasSteadyCourse(
  motion: Motion,
  predicate: (courseDeg: number) => boolean,
): boolean {
  return isWalkingSteadily(motion) && motion.coursesDeg.every(predicate);
}

/** Returns where the walker faces: the course, else the compass, else a recent course. */
export function getHeadingDeg(motion: Motion): number | null {
  const { lastCourse, compassDeg } = motion;
  const ageMs = (getLatestFix(motion)?.timestampMs ?? 0) - (lastCourse?.timestampMs ?? 0);
  const recentCourseDeg = lastCourse && ageMs <= MAX_COURSE_AGE_MS ? lastCourse.courseDeg : null;
  return getCourseDeg(motion) ?? compassDeg ?? recentCourseDeg;
}
