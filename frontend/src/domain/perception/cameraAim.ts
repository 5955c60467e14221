import { getTurnAngleDeg, RADIANS_PER_DEGREE } from '@/domain/geo/geodesy';
import type { Walk } from '@/domain/guidance/walk';

const MAX_AIM_ERROR_DEG = 45;
export const TURN_AWAY_DELAY_MS = 1500;
export const RESUME_DELAY_MS = 1000;
/** After a turn, the GPS course keeps the old direction for up to this long. */
export const COURSE_LAG_MS = 5000;
/** The walker may face any leg of the route that starts within this distance. */
const TURN_WINDOW_M = 20;

/** Pitch is the camera's elevation above the horizon; roll is its rotation from portrait. */
export type Tilt = { pitchDeg: number; rollDeg: number };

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

function isYawedAway(compassDeg: number | null, walk: Walk): boolean {
  if (compassDeg === null || walk.travelHeadingDeg === null) return false;
  return [walk.travelHeadingDeg, ...getNearbyLegBearingsDeg(walk)].every(
    (headingDeg) => Math.abs(getTurnAngleDeg(headingDeg, compassDeg)) > MAX_AIM_ERROR_DEG,
  );
}

/** Returns how long this aim must last to count as turned away, or null when it is forward. */
export function getTurnAwayDelayMs(
  tilt: Tilt,
  compassDeg: number | null,
  walk: Walk,
): number | null {
  if (Math.max(Math.abs(tilt.pitchDeg), Math.abs(tilt.rollDeg)) > MAX_AIM_ERROR_DEG) {
    return TURN_AWAY_DELAY_MS;
  }
  if (!isYawedAway(compassDeg, walk)) return null;
  // Away from a route, only time tells a turned phone from a turn that the course has yet to show.
  return walk.offsetM === null ? TURN_AWAY_DELAY_MS + COURSE_LAG_MS : TURN_AWAY_DELAY_MS;
}
