import { decodeDetectorOutput } from '@/domain/perception/detectorOutput';
import {
  cropDetectorInput,
  getHousingCrop,
  getSearchTiles,
  type LightImages,
  readHousing,
  selectCandidates,
} from '@/domain/perception/lightSearch';
import type {
  Box,
  CameraView,
  LabeledBox,
  LightReading,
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

function detectInRegion(detector: Model, images: LightImages, target: Box): Promise<LabeledBox[]> {
  const { input, region } = cropDetectorInput(images, target, detector.spec.input.size);
  return detectObjects(detector, input.pixels.buffer, region);
}

/** Returns the pedestrian lights in `images` along `bearingDeg`, relative to the camera. */
export async function readLights(
  detector: Model,
  images: LightImages,
  view: CameraView,
  bearingDeg: number,
): Promise<LightReading[]> {
  const tileBoxes: LabeledBox[] = [];
  for (const tile of getSearchTiles(view, bearingDeg)) {
    tileBoxes.push(...(await detectInRegion(detector, images, tile)));
  }
  const readings: LightReading[] = [];
  for (const candidate of selectCandidates(images.detail, view, tileBoxes, bearingDeg)) {
    const cropBoxes = await detectInRegion(detector, images, getHousingCrop(view, candidate));
    const reading = readHousing(images.detail, view, candidate, cropBoxes);
    if (reading) readings.push(reading);
  }
  return readings;
}
