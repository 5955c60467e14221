import { getPointAtOffset, projectOntoLine, type RouteLine } from '@/domain/geo/routeLine';
import type { Coordinate } from '@/domain/geo/types';
import { type Breadcrumb, createBreadcrumb } from '@/domain/routes/breadcrumb';
import type { Recording } from '@/domain/routes/recording';
import type { GpsReceiver } from '@dev/simulation/gpsError';
import { simulateWalk, type Stop } from '@dev/simulation/walker';

const WALKING_SPEED_MPS = 1.2;
const SAMPLE_SPACING_M = 2;

/** Returns the breadcrumbs that the app records while `receiver` is carried along `path`. */
export function simulateBreadcrumbs(
  path: Coordinate[],
  receiver: GpsReceiver,
  stops: Stop[] = [],
): Breadcrumb[] {
  const breadcrumbs: Breadcrumb[] = [];
  simulateWalk(path, WALKING_SPEED_MPS, stops).forEach((pose, second) => {
    const breadcrumb = createBreadcrumb(receiver(pose, second * 1000), breadcrumbs.at(-1));
    if (breadcrumb) breadcrumbs.push(breadcrumb);
  });
  return breadcrumbs;
}

export function createRecording(chunks: Recording['chunks'], hasArrived = true): Recording {
  return { id: 'walk-1', ownerId: null, destination: null, startedAtMs: 0, hasArrived, chunks };
}

/** Returns the mean distance from `truth` of evenly spaced samples of `line`. */
export function getMeanDistanceM(line: RouteLine, truth: RouteLine): number {
  const sampleCount = Math.floor(line.lengthM / SAMPLE_SPACING_M);
  const samples = Array.from({ length: sampleCount }, (_, index) =>
    getPointAtOffset(line, index * SAMPLE_SPACING_M),
  );
  return (
    samples.reduce((sumM, sample) => sumM + projectOntoLine(truth, sample).distanceM, 0) /
    sampleCount
  );
}
