import { getQuantile } from '@/domain/numeric';
import { CAMERA_HEIGHT_M, HEADROOM_M } from '@/domain/perception/cameraGeometry';
import { findRegions } from '@/domain/perception/connectedRegions';
import {
  convertCellsToBox,
  type DepthGrid,
  GRID_SIZE,
  type GroundFit,
} from '@/domain/perception/depthGrid';
import type { Box } from '@/domain/perception/types';

/** Covers the highest sensitivity. */
const MAX_DISTANCE_M = 5;
/** The depth model's error on flat ground reaches this height, so lower objects are not seen. */
export const MIN_OBSTACLE_HEIGHT_M = 0.4;
/** An obstacle rises at least this far within the region that is found. */
const MIN_RISE_M = 0.3;
const MIN_CELL_COUNT = 12;
/** The model's output is unreliable in the outermost columns, and shows there as a sliver. */
const BORDER_COLUMN_COUNT = 2;
/** The model often loses the foot of a thin pole, so a lower edge below this counts as grounded. */
const MIN_RAISED_EDGE_M = 1.1;
/** Neighbouring cells whose distances differ by more belong to different objects. */
const MAX_DISTANCE_STEP_M = 0.5;

/** Each cell's forward distance and height above the ground. */
export type PointCloud = { distancesM: Float32Array; heightsM: Float32Array };
export type GroundObstacle = Box & {
  forwardDistanceM: number;
  /** 0 unless open space is visible below the obstacle. */
  lowestEdgeM: number;
};

export function createPointCloud({ values, rowRays }: DepthGrid, fit: GroundFit): PointCloud {
  const distancesM = new Float32Array(values.length);
  const heightsM = new Float32Array(values.length);
  rowRays.forEach(({ up, forward }, row) => {
    for (let cell = row * GRID_SIZE; cell < (row + 1) * GRID_SIZE; cell++) {
      const depthM = fit.scale / Math.max(0, values[cell]! - fit.offset);
      distancesM[cell] = depthM * forward;
      heightsM[cell] = CAMERA_HEIGHT_M + depthM * up;
    }
  });
  return { distancesM, heightsM };
}

/** Returns whatever rises from the ground plane nearby: poles, walls, branches and named objects. */
export function findGroundObstacles({ distancesM, heightsM }: PointCloud): GroundObstacle[] {
  const mask = new Uint8Array(distancesM.length);
  for (let cell = 0; cell < mask.length; cell++) {
    const heightM = heightsM[cell]!;
    const isInWay = heightM > MIN_OBSTACLE_HEIGHT_M && heightM < HEADROOM_M;
    if (isInWay && distancesM[cell]! < MAX_DISTANCE_M) mask[cell] = 1;
  }
  const areJoined = (cell: number, neighbor: number): boolean =>
    Math.abs(distancesM[cell]! - distancesM[neighbor]!) < MAX_DISTANCE_STEP_M;

  return findRegions(mask, GRID_SIZE, areJoined).flatMap((region) => {
    const isBorderSliver =
      region.right <= BORDER_COLUMN_COUNT || region.left >= GRID_SIZE - BORDER_COLUMN_COUNT;
    if (region.cells.length < MIN_CELL_COUNT || isBorderSliver) return [];
    const cellHeightsM = region.cells.map((cell) => heightsM[cell]!);
    if (getQuantile(cellHeightsM, 0.95) < MIN_OBSTACLE_HEIGHT_M + MIN_RISE_M) return [];
    const bottomHeightM = getQuantile(cellHeightsM, 0);
    const isRaised = region.bottom < GRID_SIZE && bottomHeightM >= MIN_RAISED_EDGE_M;
    return {
      ...convertCellsToBox(region),
      forwardDistanceM: getQuantile(
        region.cells.map((cell) => distancesM[cell]!),
        0.25,
      ),
      lowestEdgeM: isRaised ? bottomHeightM : 0,
    };
  });
}
