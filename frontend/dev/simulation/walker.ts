import { createRouteLine, getChordBearingDeg, getPointAtOffset } from '@/domain/geo/routeLine';
import type { Coordinate } from '@/domain/geo/types';
import type { Pose } from '@dev/simulation/gpsError';

/** A pause of `durationS` seconds at `offsetM` along the path, as at a kerb. */
export type Stop = { offsetM: number; durationS: number };

export type PathPose = Pose & { offsetM: number };

/** Returns the walker's true pose for each second, from the first to the last of `path`. */
export function simulateWalk(path: Coordinate[], speedMps: number, stops: Stop[] = []): PathPose[] {
  const line = createRouteLine(path);
  const getPose = (offsetM: number, currentSpeedMps: number): PathPose => ({
    ...getPointAtOffset(line, offsetM),
    headingDeg: getChordBearingDeg(line, offsetM - speedMps, offsetM),
    speedMps: currentSpeedMps,
    offsetM,
  });

  const poses = [getPose(0, speedMps)];
  let offsetM = 0;
  const sortedStops = [...stops].sort((first, second) => first.offsetM - second.offsetM);
  for (const stop of [...sortedStops, { offsetM: line.lengthM, durationS: 0 }]) {
    while (offsetM < stop.offsetM) {
      offsetM = Math.min(offsetM + speedMps, stop.offsetM);
      poses.push(getPose(offsetM, speedMps));
    }
    for (let second = 0; second < stop.durationS; second += 1) poses.push(getPose(offsetM, 0));
  }
  return poses;
}
