import { RADIANS_PER_DEGREE } from '@/domain/geo/geodesy';
import { clamp } from '@/domain/numeric';
import {
  getAngularExtent,
  getCoveredFraction,
  getPlaneSize,
  projectPoint,
} from '@/domain/perception/cameraGeometry';
import { cropImage } from '@/domain/perception/image';
import { findLamps, hasLitColor } from '@/domain/perception/lamps';
import { classifyLamps } from '@/domain/perception/lampShape';
import type {
  Box,
  CameraView,
  LabeledBox,
  LightReading,
  RgbImage,
} from '@/domain/perception/types';

/** A light farther than this from the crossing's bearing may belong to another crossing. */
const MAX_LIGHT_OFFSET_DEG = 20;
/** Lights are too small for the detector in the full frame; tiles this wide magnify them. */
const TILE_SIZE_DEG = 28;
const TILE_OFFSETS_DEG = [-9, 9];
const TILE_ELEVATION_DEG = 10;
const MAX_CANDIDATE_COUNT = 3;
const SAME_HOUSING_OVERLAP = 0.5;
/** The detector scores a housing highest when it fills this fraction of its input's height. */
const HOUSING_CROP_FRACTION = 1 / 3;
/** A crop may be larger or smaller than its target by this factor. */
const MAX_SCALE_ERROR = 1.5;
const MIN_HOUSING_SCORE = 0.25;
/** Housings are read at their own resolution, up to this height in pixels. */
const MAX_HOUSING_PIXEL_HEIGHT = 96;
/** The figure on a 200 mm lens is about 17 cm high, and on a 300 mm lens about 25 cm. */
const FIGURE_HEIGHT_M = 0.2;

/** One frame at two sizes. `detail` is for reading lamps; `overview` has the scale of the tiles. */
export type LightImages = { detail: RgbImage; overview: RgbImage };

/** Returns a region around (`x`, `y`), moved to lie inside the frame. */
function createRegion(x: number, y: number, width: number, height: number): Box {
  const left = clamp(x - width / 2, 0, 1 - width);
  const top = clamp(y - height / 2, 0, 1 - height);
  return { left, top, right: left + width, bottom: top + height };
}

function createSquareRegion(
  { aspectRatio }: CameraView,
  x: number,
  y: number,
  height: number,
): Box {
  const fittedHeight = Math.min(height, 1, aspectRatio);
  return createRegion(x, y, fittedHeight / aspectRatio, fittedHeight);
}

/**
 * Returns `size` by `size` pixels that show about `target`, and the region that they do show.
 * Resampling is slow, so the pixels are taken unscaled when one of `images` has nearly that scale.
 */
export function cropDetectorInput(
  { detail, overview }: LightImages,
  target: Box,
  size: number,
): { input: RgbImage; region: Box } {
  const getScaleError = ({ height }: RgbImage): number => {
    const scale = size / height / (target.bottom - target.top);
    return Math.max(scale, 1 / scale);
  };
  const image = getScaleError(overview) < getScaleError(detail) ? overview : detail;
  if (getScaleError(image) > MAX_SCALE_ERROR) {
    return { input: cropImage(detail, target, size, size), region: target };
  }
  const [x, y] = [(target.left + target.right) / 2, (target.top + target.bottom) / 2];
  const region = createRegion(x, y, size / image.width, size / image.height);
  return { input: cropImage(image, region, size, size), region };
}

export function getSearchTiles(view: CameraView, bearingDeg: number): Box[] {
  const height = (TILE_SIZE_DEG * RADIANS_PER_DEGREE) / getPlaneSize(view).height;
  return TILE_OFFSETS_DEG.map((offsetDeg) => {
    const { x, y } = projectPoint(view, {
      right: Math.tan((bearingDeg + offsetDeg) * RADIANS_PER_DEGREE),
      up: Math.tan(TILE_ELEVATION_DEG * RADIANS_PER_DEGREE),
      forward: 1,
    });
    return createSquareRegion(view, x, y, height);
  });
}

export function getHousingCrop(view: CameraView, { left, top, right, bottom }: Box): Box {
  const height = (bottom - top) / HOUSING_CROP_FRACTION;
  return createSquareRegion(view, (left + right) / 2, (top + bottom) / 2, height);
}

/** Returns the pixels of `housing`, undoing any stretch of `image` so that shapes are true. */
export function cropHousing(image: RgbImage, view: CameraView, housing: Box): RgbImage {
  const boxHeight = housing.bottom - housing.top;
  const sourcePixelHeight = boxHeight * Math.min(image.height, image.width / view.aspectRatio);
  const height = clamp(Math.round(sourcePixelHeight), 1, MAX_HOUSING_PIXEL_HEIGHT);
  const aspectRatio = ((housing.right - housing.left) * view.aspectRatio) / boxHeight;
  const width = clamp(Math.round(height * aspectRatio), 1, 2 * MAX_HOUSING_PIXEL_HEIGHT);
  return cropImage(image, housing, width, height);
}

function isSameHousing(first: Box, second: Box): boolean {
  const overlap = Math.max(getCoveredFraction(first, second), getCoveredFraction(second, first));
  return overlap > SAME_HOUSING_OVERLAP;
}

function selectHousings(boxes: LabeledBox[]): LabeledBox[] {
  return boxes
    .filter(({ label }) => label === 'trafficLight')
    .sort((first, second) => second.score - first.score);
}

/** Returns the highest-scoring lit housings along `bearingDeg` among the `boxes` found on the tiles. */
export function selectCandidates(
  image: RgbImage,
  view: CameraView,
  boxes: LabeledBox[],
  bearingDeg: number,
): Box[] {
  const candidates: Box[] = [];
  for (const box of selectHousings(boxes)) {
    if (candidates.length === MAX_CANDIDATE_COUNT) break;
    const offsetDeg = Math.abs(getAngularExtent(view, box).bearingDeg - bearingDeg);
    if (offsetDeg > MAX_LIGHT_OFFSET_DEG) continue;
    if (candidates.some((candidate) => isSameHousing(candidate, box))) continue;
    if (hasLitColor(cropHousing(image, view, box))) candidates.push(box);
  }
  return candidates;
}

/** Reads the figure at `candidate`, if the `boxes` from its tight crop confirm a housing there. */
export function readHousing(
  image: RgbImage,
  view: CameraView,
  candidate: Box,
  boxes: LabeledBox[],
): LightReading | null {
  const housing = selectHousings(boxes).find((box) => isSameHousing(box, candidate));
  if (!housing || housing.score < MIN_HOUSING_SCORE) return null;
  const crop = cropHousing(image, view, housing);
  const figure = classifyLamps(findLamps(crop));
  if (!figure) return null;
  const figureHeight = (figure.pixelHeight / crop.height) * (housing.bottom - housing.top);
  const distanceM = FIGURE_HEIGHT_M / (figureHeight * getPlaneSize(view).height);
  return { color: figure.color, confidence: figure.confidence, distanceM };
}
