import {
  getCoveredFraction,
  projectPoint,
  CAMERA_HEIGHT_M,
} from '@/domain/perception/cameraGeometry';
import { type DepthGrid, GRID_SIZE } from '@/domain/perception/depthGrid';
import { MIN_OBSTACLE_HEIGHT_M, type PointCloud } from '@/domain/perception/groundObstacles';
import {
  getSideBand,
  isSidewalk,
  mapSides,
  NEAR_BAND_TOP,
  type SurfaceFrame,
} from '@/domain/perception/surfaces';
import type { Box, CameraView, Side } from '@/domain/perception/types';

/** The ground band runs from the lower edge of the frame to this distance. */
export const BAND_DISTANCE_M = 5;
const MIN_BLOCKED_OCCUPANCY = 0.25;
const MAX_FREE_OCCUPANCY = 0.08;

/** The occupied fraction of each third of the ground band. */
export type Occupancy = Record<Side, number>;
export type OuterSide = Exclude<Side, 'center'>;
export type PathAdvice = OuterSide | 'blocked';

/** Returns the row in which the ground band ends. */
function getBandTop(view: CameraView): number {
  const { y } = projectPoint(view, { right: 0, up: -CAMERA_HEIGHT_M, forward: BAND_DISTANCE_M });
  return Math.max(0, y);
}

/** Returns the fraction of `band` that is not level ground: obstacles and drops alike. */
function measureUnevenFraction({ heightsM }: PointCloud, band: Box): number {
  let cellCount = 0;
  let levelCount = 0;
  for (let row = Math.round(band.top * GRID_SIZE); row < GRID_SIZE; row++) {
    const endColumn = Math.round(band.right * GRID_SIZE);
    for (let column = Math.round(band.left * GRID_SIZE); column < endColumn; column++) {
      cellCount++;
      if (Math.abs(heightsM[row * GRID_SIZE + column]!) < MIN_OBSTACLE_HEIGHT_M) levelCount++;
    }
  }
  return 1 - levelCount / cellCount;
}

/**
 * Returns the occupancy from both the depth model and the `obstacleBoxes`, whichever is higher.
 * Without a `cloud` no ground is known to be level, so everything counts as occupied.
 */
export function measureOccupancy(
  { view }: DepthGrid,
  cloud: PointCloud | null,
  obstacleBoxes: Box[],
): Occupancy {
  return mapSides((side) => {
    if (!cloud) return 1;
    const band = getSideBand(side, getBandTop(view));
    // An obstacle closes the whole lane that it stands or hangs in.
    const boxFractions = obstacleBoxes.map((box) =>
      getCoveredFraction(band, { ...box, top: 0, bottom: 1 }),
    );
    return Math.max(measureUnevenFraction(cloud, band), ...boxFractions);
  });
}

export function isCenterBlocked(occupancy: Occupancy): boolean {
  return occupancy.center >= MIN_BLOCKED_OCCUPANCY;
}

/** Returns the sides whose ground is sidewalk, at least as far as the ground band reaches. */
export function findSidewalkSides(view: CameraView, frame: SurfaceFrame): OuterSide[] {
  const top = Math.min(getBandTop(view), NEAR_BAND_TOP);
  return (['left', 'right'] as const).filter((side) => isSidewalk(frame, getSideBand(side, top)));
}

/** Returns the least occupied of `sidewalkSides`, if it is free. */
export function choosePathAdvice(occupancy: Occupancy, sidewalkSides: OuterSide[]): PathAdvice {
  const [side] = sidewalkSides
    .filter((candidate) => occupancy[candidate] <= MAX_FREE_OCCUPANCY)
    .sort((first, second) => occupancy[first] - occupancy[second]);
  return side ?? 'blocked';
}
