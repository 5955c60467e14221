import { decodeDetectorOutput } from '@/domain/perception/detectorOutput';
import { cropImage } from '@/domain/perception/image';
import {
  getHousingCrop,
  getSearchTiles,
  readHousing,
  selectCandidates,
} from '@/domain/perception/lightSearch';
import type {
  Box,
  CameraView,
  LabeledBox,
  LightReading,
  RgbImage,
  SquareMap,
} from '@/domain/perception/types';
import type { Model } from '@/platform/perception/vision';

export async function detectObjects(
  detector: Model,
  input: ArrayBuffer,
  region?: Box,
): Promise<LabeledBox[]> {
  return decodeDetectorOutput(await detector.run(input), detector.spec.outputs, region);
}

/** Returns the single output of `model`: one 32-bit value for each input pixel. */
async function runPixelModel(model: Model, input: ArrayBuffer): Promise<ArrayBuffer> {
  const [output] = await model.run(input);
  const expectedByteLength = 4 * model.spec.input.size ** 2;
  if (output?.byteLength !== expectedByteLength) {
    throw new Error(
      `${model.spec.name} returned ${output?.byteLength} bytes; expected ${expectedByteLength}`,
    );
  }
  return output;
}

export async function estimateDepth(
  model: Model,
  input: ArrayBuffer,
): Promise<SquareMap<Float32Array>> {
  return {
    size: model.spec.input.size,
    values: new Float32Array(await runPixelModel(model, input)),
  };
}

export async function segmentSurfaces(
  model: Model,
  input: ArrayBuffer,
): Promise<SquareMap<Int32Array>> {
  return { size: model.spec.input.size, values: new Int32Array(await runPixelModel(model, input)) };
}

function detectInRegion(detector: Model, image: RgbImage, region: Box): Promise<LabeledBox[]> {
  const { size } = detector.spec.input;
  return detectObjects(detector, cropImage(image, region, size, size).pixels.buffer, region);
}

/** Confirms the housing at `candidate` on a tight crop, and reads its lamp. */
export async function confirmLight(
  detector: Model,
  image: RgbImage,
  view: CameraView,
  candidate: Box,
): Promise<LightReading | null> {
  const boxes = await detectInRegion(detector, image, getHousingCrop(view, candidate));
  return readHousing(image, view, candidate, boxes);
}

/** Returns the pedestrian lights in `image` along `bearingDeg`, relative to the camera. */
export async function readLights(
  detector: Model,
  image: RgbImage,
  view: CameraView,
  bearingDeg: number,
): Promise<LightReading[]> {
  const boxes: LabeledBox[] = [];
  for (const tile of getSearchTiles(view, bearingDeg)) {
    boxes.push(...(await detectInRegion(detector, image, tile)));
  }
  const readings: LightReading[] = [];
  for (const candidate of selectCandidates(image, view, boxes, bearingDeg)) {
    const reading = await confirmLight(detector, image, view, candidate);
    if (reading) readings.push(reading);
  }
  return readings;
}
