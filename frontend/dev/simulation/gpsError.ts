import { moveCoordinate } from '@/domain/geo/geodesy';
import type { Coordinate, LocationFix } from '@/domain/geo/types';
import { createRandom, type Random } from '@dev/simulation/random';

const POSITION_TIME_CONSTANT_S = 47;
const VELOCITY_TIME_CONSTANT_S = 4;
const SPEED_NOISE_MPS = 0.25;
const COURSE_NOISE_DEG = 15;
const MIN_SPEED_SCALE = 0.8;
/** Receivers report no course below this speed. */
const MIN_COURSE_SPEED_MPS = 0.2;
const EXACT_FIX_ACCURACY_M = 5;
export const ACCURACY_PER_SIGMA = 1.5;

/** Where a simulated walker really is. `speedMps` is 0 while standing. */
export type Pose = Coordinate & { headingDeg: number; speedMps: number };

/** Turns a pose into what a receiver reports. Call it once per simulated second. */
export type GpsReceiver = (pose: Pose, timestampMs: number) => LocationFix;

export type GpsError = { eastM: number; northM: number; speedMps: number; courseDeg: number };

export const readExactFix: GpsReceiver = ({ lat, lon, headingDeg, speedMps }, timestampMs) => ({
  lat,
  lon,
  accuracyM: EXACT_FIX_ACCURACY_M,
  speedMps,
  courseDeg: speedMps > 0 ? headingDeg : null,
  timestampMs,
});

export function applyGpsError(
  pose: Pose,
  error: GpsError,
  accuracyM: number,
  timestampMs: number,
): LocationFix {
  const speedMps = Math.max(0, pose.speedMps + error.speedMps);
  const courseDeg = (pose.headingDeg + error.courseDeg + 720) % 360;
  return {
    ...moveCoordinate(moveCoordinate(pose, error.eastM, 90), error.northM, 0),
    accuracyM,
    speedMps,
    courseDeg: speedMps >= MIN_COURSE_SPEED_MPS ? courseDeg : null,
    timestampMs,
  };
}

/** Returns a stationary first-order Gauss-Markov process that is sampled once a second. */
function createGaussMarkov(random: Random, sigma: number, timeConstantS: number): () => number {
  const retention = Math.exp(-1 / timeConstantS);
  let value = sigma * random.getNormal();
  return () => {
    value = retention * value + sigma * Math.sqrt(1 - retention ** 2) * random.getNormal();
    return value;
  };
}

/** A receiver whose position errs by `sigmaM` per axis, and whose error persists as a phone's. */
export function createGaussMarkovReceiver(seed: number, sigmaM: number): GpsReceiver {
  const random = createRandom(seed);
  const getEastM = createGaussMarkov(random, sigmaM, POSITION_TIME_CONSTANT_S);
  const getNorthM = createGaussMarkov(random, sigmaM, POSITION_TIME_CONSTANT_S);
  const getSpeedMps = createGaussMarkov(random, SPEED_NOISE_MPS, VELOCITY_TIME_CONSTANT_S);
  const getCourseDeg = createGaussMarkov(random, COURSE_NOISE_DEG, VELOCITY_TIME_CONSTANT_S);
  const speedScale = random.getUniform(MIN_SPEED_SCALE, 1);

  return (pose, timestampMs) => {
    const error = {
      eastM: getEastM(),
      northM: getNorthM(),
      speedMps: getSpeedMps() - pose.speedMps * (1 - speedScale),
      courseDeg: getCourseDeg(),
    };
    return applyGpsError(pose, error, ACCURACY_PER_SIGMA * sigmaM, timestampMs);
  };
}
