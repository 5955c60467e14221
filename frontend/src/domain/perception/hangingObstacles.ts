import { RADIANS_PER_DEGREE } from '@/domain/geo/geodesy';
import { createRange, getQuantile } from '@/domain/numeric';
import {
  ASSUMED_DISTANCE_M,
  BODY_BAND_START_M,
  getAngularExtent,
  getCoveredFraction,
  getHeightAtM,
  getPlaneSize,
  HEADROOM_M,
} from '@/domain/perception/cameraGeometry';
import { findRegions, type Region } from '@/domain/perception/connectedRegions';
import { convertCellsToBox, type DepthGrid, GRID_SIZE } from '@/domain/perception/depthGrid';
import type { Box, CameraView } from '@/domain/perception/types';

/**
 * The least depth steps at the sides and at the top, as fractions of the frame's depth range. The
 * lower side step finds a faint outline; the higher one ignores faint edges that would break it up.
 */
const MIN_SIDE_STEPS = [0.014, 0.04];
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
/** A region that lies this far inside an earlier one is the same object. */
const SAME_REGION_COVERAGE = 0.5;
/** Coprime with the grid size, so that samples fall in every column. */
const RANGE_SAMPLE_STRIDE = 7;

/** Returns each cell's step towards the camera from left to right; negative is a step away. */
function measureSteps({ values }: DepthGrid): Float32Array {
  const steps = new Float32Array(values.length);
  for (let rowStart = 0; rowStart < values.length; rowStart += GRID_SIZE) {
    for (let cell = rowStart + SLOPE_RADIUS; cell < rowStart + GRID_SIZE - SLOPE_RADIUS; cell++) {
      const step = values[cell + EDGE_RADIUS]! - values[cell - EDGE_RADIUS]!;
      const slope = values[cell + SLOPE_RADIUS]! - values[cell - SLOPE_RADIUS]! - step;
      const magnitude = Math.abs(step) - SLOPE_WEIGHT * Math.abs(slope);
      if (magnitude > 0) steps[cell] = step > 0 ? magnitude : -magnitude;
    }
  }
  return steps;
}

/** Marks the cells of each row that lie between a step towards the camera and the next step away. */
function markForegroundRuns(view: CameraView, steps: Float32Array, minStep: number): Uint8Array {
  const minRunLength = (MIN_WIDTH_DEG * RADIANS_PER_DEGREE * GRID_SIZE) / getPlaneSize(view).width;
  const mask = new Uint8Array(steps.length);
  for (let rowStart = 0; rowStart < steps.length; rowStart += GRID_SIZE) {
    let runStart: number | null = null;
    for (let cell = rowStart; cell < rowStart + GRID_SIZE; cell++) {
      const step = steps[cell]!;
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
  const steps = measureSteps(grid);
  const boxes = MIN_SIDE_STEPS.flatMap((minStep) =>
    findRegions(markForegroundRuns(grid.view, steps, minStep * depthRange), GRID_SIZE),
  )
    .filter((region) => isSolid(region) && hasTopEdge(grid, region, MIN_TOP_STEP * depthRange))
    .map(convertCellsToBox)
    .filter((box) => isInWayOfUpperBody(grid.view, box));
  return boxes.filter((box, index) =>
    boxes
      .slice(0, index)
      .every((earlier) => getCoveredFraction(box, earlier) < SAME_REGION_COVERAGE),
  );
}
