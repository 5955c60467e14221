import { createRange, getMean, getQuantile } from '@/domain/numeric';
import { CAMERA_HEIGHT_M, getRay, type Ray } from '@/domain/perception/cameraGeometry';
import type { Box, CameraView, SquareMap } from '@/domain/perception/types';

/** About one degree a cell: fine enough for a pole at 5 m, and cheap without a JIT compiler. */
export const GRID_SIZE = 64;
/** How far the fitted ground reaches, in the order tried. Farther rows mostly show buildings. */
const FITTED_DISTANCES_M = [14, 8, 5.5, 4, 3.3, 2.8];
const MIN_FITTED_ROW_COUNT = 6;
/** Obstacles are nearer than the ground behind them, so a row's far cells are its ground. */
const GROUND_QUANTILE = 0.25;
const STRAIGHT_CORRELATION = 0.99;
const MIN_GROUND_CORRELATION = 0.9;

/** Relative inverse depth is `offset + scale / depthM`. */
export type GroundFit = { scale: number; offset: number };

export type DepthGrid = {
  view: CameraView;
  /** The model's relative inverse depth: larger is nearer, in no unit. */
  values: Float32Array;
  /** The ray through the middle of each row. */
  rowRays: Ray[];
  /** Null when the lower rows do not recede as ground does, so there is no metric scale. */
  groundFit: GroundFit | null;
};

function downsampleMap({ size, values }: SquareMap<Float32Array>): Float32Array {
  const stride = size / GRID_SIZE;
  const center = Math.floor(stride / 2);
  const grid = new Float32Array(GRID_SIZE * GRID_SIZE);
  for (let row = 0; row < GRID_SIZE; row++) {
    const rowStart = (row * stride + center) * size + center;
    for (let column = 0; column < GRID_SIZE; column++) {
      grid[row * GRID_SIZE + column] = values[rowStart + column * stride]!;
    }
  }
  return grid;
}

type Sample = { x: number; y: number };

function fitLine(samples: Sample[]): GroundFit & { correlation: number } {
  const meanX = getMean(samples.map(({ x }) => x));
  const meanY = getMean(samples.map(({ y }) => y));
  const varianceX = getMean(samples.map(({ x }) => (x - meanX) ** 2));
  const varianceY = getMean(samples.map(({ y }) => (y - meanY) ** 2));
  const covariance = getMean(samples.map(({ x, y }) => (x - meanX) * (y - meanY)));
  const scale = covariance / varianceX;
  return {
    scale,
    offset: meanY - scale * meanX,
    correlation: covariance / Math.sqrt(varianceX * varianceY),
  };
}

/**
 * Fits the scale and offset that put each row's far cells on level ground. A wall across the path
 * hides the far ground, so shorter stretches are tried until one is straight.
 */
function fitGround(values: Float32Array, rowRays: Ray[]): GroundFit | null {
  const samples = rowRays.flatMap(({ up }, row) => {
    const expected = -up / CAMERA_HEIGHT_M;
    if (expected < 1 / FITTED_DISTANCES_M[0]!) return [];
    const rowValues = values.subarray(row * GRID_SIZE, (row + 1) * GRID_SIZE);
    return { x: expected, y: getQuantile(rowValues, GROUND_QUANTILE) };
  });
  const fits = FITTED_DISTANCES_M.map((distanceM) => samples.filter(({ x }) => x >= 1 / distanceM))
    .filter((stretch) => stretch.length >= MIN_FITTED_ROW_COUNT)
    .map(fitLine);
  const findFit = (minCorrelation: number): GroundFit | undefined =>
    fits.find(({ correlation }) => correlation >= minCorrelation);
  return findFit(STRAIGHT_CORRELATION) ?? findFit(MIN_GROUND_CORRELATION) ?? null;
}

/** `inverseDepth.size` must be a multiple of `GRID_SIZE`. */
export function createDepthGrid(
  view: CameraView,
  inverseDepth: SquareMap<Float32Array>,
): DepthGrid {
  const values = downsampleMap(inverseDepth);
  const rowRays = createRange(0, GRID_SIZE).map((row) =>
    getRay(view, 0.5, (row + 0.5) / GRID_SIZE),
  );
  return { view, values, rowRays, groundFit: fitGround(values, rowRays) };
}

/** Converts a rectangle of cells to fractions of the frame. */
export function convertCellsToBox({ left, top, right, bottom }: Box): Box {
  return {
    left: left / GRID_SIZE,
    top: top / GRID_SIZE,
    right: right / GRID_SIZE,
    bottom: bottom / GRID_SIZE,
  };
}
