import { getAngleBetweenDeg, getTurnAngleDeg, RADIANS_PER_DEGREE } from '@/domain/geo/geodesy';
import type { Walk } from '@/domain/guidance/walk';

const MAX_AIM_ERROR_DEG = 45;
export const TURN_AWAY_DELAY_MS = 1500;
export const RESUME_DELAY_MS = 1000;
/** The course of one or two fixes can be far off, so the camera may agree with any of this many. */
const RECENT_COURSE_COUNT = 3;
/** The walker may face any leg of the route that starts within this distance. */
const TURN_WINDOW_M = 20;

/** Pitch is the camera's elevation above the horizon; roll is its rotation from portrait. */
export type Tilt = { pitchDeg: number; rollDeg: number };

export type Aim = Tilt & {
  /** Null while the compass is unreliable. */
  compassDeg: number | null;
  /** The result of `appendCourse` for each fix so far. */
  coursesDeg: number[];
};

/** `gravity` points down, in device axes: x to the right, y to the top, z out of the screen. */
export function getTilt(gravity: { x: number; y: number; z: number }): Tilt {
  return {
    pitchDeg: Math.atan2(gravity.z, Math.hypot(gravity.x, gravity.y)) / RADIANS_PER_DEGREE,
    rollDeg: Math.atan2(gravity.x, -gravity.y) / RADIANS_PER_DEGREE,
  };
}

function getNearbyLegBearingsDeg({ plan, offsetM }: Walk): number[] {
  if (!plan || offsetM === null) return [];
  return plan.steps
    .filter(
      (step) => step.maneuver !== 'arrive' && Math.abs(step.offsetM - offsetM) <= TURN_WINDOW_M,
    )
    .map((step) => step.bearingDeg);
}

/** Returns the recent courses, oldest first. A null `courseDeg` (standing) empties the list. */
export function appendCourse(coursesDeg: number[], courseDeg: number | null): number[] {
  return courseDeg === null ? [] : [...coursesDeg, courseDeg].slice(-RECENT_COURSE_COUNT);
}

/** The GPS course lags behind a real turn, so its latest change is extrapolated by one fix. */
function predictCourseDeg(coursesDeg: number[]): number {
  const latestDeg = coursesDeg.at(-1)!;
  return latestDeg + getTurnAngleDeg(coursesDeg.at(-2) ?? latestDeg, latestDeg);
}

function isYawedAway({ compassDeg, coursesDeg }: Aim, walk: Walk): boolean {
  if (compassDeg === null || coursesDeg.length === 0) return false;
  return [...coursesDeg, predictCourseDeg(coursesDeg), ...getNearbyLegBearingsDeg(walk)].every(
    (headingDeg) => getAngleBetweenDeg(headingDeg, compassDeg) > MAX_AIM_ERROR_DEG,
  );
}

/** Returns whether pitch, roll or yaw is more than `MAX_AIM_ERROR_DEG` from facing forward. */
export function isAimedAway(aim: Aim, walk: Walk): boolean {
  const tiltDeg = Math.max(Math.abs(aim.pitchDeg), Math.abs(aim.rollDeg));
  return tiltDeg > MAX_AIM_ERROR_DEG || isYawedAway(aim, walk);
}
