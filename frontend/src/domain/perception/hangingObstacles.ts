import { RADIANS_PER_DEGREE } from '@/domain/geo/geodesy';
import {
  ASSUMED_DISTANCE_M,
  BODY_BAND_START_M,
  getAngularExtent,
  getHeightAtM,
  getPlaneSize,
  HEADROOM_M,
} from '@/domain/perception/cameraGeometry';
import { findRegions, type Region } from '@/domain/perception/connectedRegions';
import { convertCellsToBox, type DepthGrid, GRID_SIZE } from '@/domain/perception/depthGrid';
import { createRange, getQuantile } from '@/domain/perception/statistics';
import type { Box, CameraView } from '@/domain/perception/types';

/** The least depth steps at the sides and at the top, as fractions of the frame's depth range. */
const MIN_SIDE_STEP = 0.014;
const MIN_TOP_STEP = 0.045;
/** The fraction of columns in which the region must end against a farther background. */
const MIN_TOP_EDGE_FRACTION = 0.7;
/** An edge is a step across this many cells to each side; the slope around it is discounted. */
const EDGE_RADIUS = 1;
const SLOPE_RADIUS = 3;
const SLOPE_WEIGHT = 0.25;
/** A board 60 cm wide reaches this width at 2.8 m. */
const MIN_WIDTH_DEG = 12;
const MIN_ROW_COUNT = 4;
/** Boards fill their bounds; treetops and crowds do not. */
const MIN_FILL = 0.8;
const MAX_NEAR_EDGE_DEG = 8;
/** A region that stays below this height is left to the ground rules. */
const MIN_TOP_HEIGHT_M = 1.2;
/** Coprime with the grid size, so that samples fall in every column. */
const RANGE_SAMPLE_STRIDE = 7;

/** Returns the step towards the camera from left to right at `cell`; negative is a step away. */
function measureStep(values: Float32Array, cell: number): number {
  const step = values[cell + EDGE_RADIUS]! - values[cell - EDGE_RADIUS]!;
  const slope = values[cell + SLOPE_RADIUS]! - values[cell - SLOPE_RADIUS]! - step;
  return Math.sign(step) * Math.max(0, Math.abs(step) - SLOPE_WEIGHT * Math.abs(slope));
}

/** Marks the cells of each row that lie between a step towards the camera and the next step away. */
function markForegroundRuns({ values, view }: DepthGrid, minStep: number): Uint8Array {
  const minRunLength = (MIN_WIDTH_DEG * RADIANS_PER_DEGREE * GRID_SIZE) / getPlaneSize(view).width;
  const mask = new Uint8Array(values.length);
  for (let rowStart = 0; rowStart < values.length; rowStart += GRID_SIZE) {
    let runStart: number | null = null;
    for (let cell = rowStart + SLOPE_RADIUS; cell < rowStart + GRID_SIZE - SLOPE_RADIUS; cell++) {
      const step = measureStep(values, cell);
      if (step > minStep) {
        runStart = cell;
      } else if (step < -minStep && runStart !== null) {
        if (cell + 1 - runStart >= minRunLength) mask.fill(1, runStart, cell + 1);
        runStart = null;
      }
    }
  }
  return mask;
}

function isSolid({ cells, left, top, right, bottom }: Region): boolean {
  return (
    bottom - top >= MIN_ROW_COUNT && cells.length >= MIN_FILL * (right - left) * (bottom - top)
  );
}

function hasTopEdge({ values }: DepthGrid, { left, top, right }: Region, minStep: number): boolean {
  const outsideRow = top - 1 - EDGE_RADIUS;
  const insideRow = top + EDGE_RADIUS;
  if (outsideRow < 0) return false;
  const steps = createRange(left, right).map(
    (column) => values[insideRow * GRID_SIZE + column]! - values[outsideRow * GRID_SIZE + column]!,
  );
  return getQuantile(steps, 1 - MIN_TOP_EDGE_FRACTION) > minStep;
}

function isInWayOfUpperBody(view: CameraView, box: Box): boolean {
  const { bearingDeg, widthDeg } = getAngularExtent(view, box);
  const lowestEdgeM = getHeightAtM(view, box.bottom, ASSUMED_DISTANCE_M);
  return (
    Math.abs(bearingDeg) - widthDeg / 2 <= MAX_NEAR_EDGE_DEG &&
    getHeightAtM(view, box.top, ASSUMED_DISTANCE_M) >= MIN_TOP_HEIGHT_M &&
    lowestEdgeM >= BODY_BAND_START_M &&
    lowestEdgeM <= HEADROOM_M
  );
}

/**
 * Returns the foreground regions at chest to head height that have an outline on three sides.
 * The depth model stands a hanging board on the ground behind it, so its distance cannot be used.
 */
export function findHangingRegions(grid: DepthGrid): Box[] {
  const samples = createRange(0, Math.floor(grid.values.length / RANGE_SAMPLE_STRIDE)).map(
    (index) => grid.values[index * RANGE_SAMPLE_STRIDE]!,
  );
  const depthRange = getQuantile(samples, 0.95) - getQuantile(samples, 0.05);
  return findRegions(markForegroundRuns(grid, MIN_SIDE_STEP * depthRange), GRID_SIZE)
    .filter((region) => isSolid(region) && hasTopEdge(grid, region, MIN_TOP_STEP * depthRange))
    .map(convertCellsToBox)
    .filter((box) => isInWayOfUpperBody(grid.view, box));
}
