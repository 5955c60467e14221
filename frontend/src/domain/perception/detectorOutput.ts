import { FULL_FRAME, intersectBoxes } from '@/domain/perception/cameraGeometry';
import { type ClassLabel, OBJECT_CLASSES } from '@/domain/perception/objectClasses';
import type { Box, LabeledBox } from '@/domain/perception/types';

/** Light candidates use this score; every other consumer applies a higher one. */
const MIN_DECODED_SCORE = 0.2;

const LABELS_BY_CLASS_INDEX = new Map(
  Object.entries(OBJECT_CLASSES).map(([label, { classIndex }]) => [
    classIndex,
    label as ClassLabel,
  ]),
);

/**
 * Returns the boxes in EfficientDet's four output `buffers`, which `outputNames` names in order.
 * `region` is the part of the frame that was the model's input. Throws on another tensor layout.
 */
export function decodeDetectorOutput(
  buffers: ArrayBuffer[],
  outputNames: string[],
  region: Box = FULL_FRAME,
): LabeledBox[] {
  const [scores, corners, classes, count] = ['scores', 'boxes', 'classes', 'count'].map(
    (name) => new Float32Array(buffers[outputNames.indexOf(name)] ?? new ArrayBuffer(0)),
  ) as [Float32Array, Float32Array, Float32Array, Float32Array];
  const hasExpectedLayout =
    count.length === 1 && corners.length === 4 * scores.length && classes.every(Number.isInteger);
  if (!hasExpectedLayout) {
    throw new Error(`Detector outputs are not in the order ${outputNames.join(', ')}`);
  }

  const width = region.right - region.left;
  const height = region.bottom - region.top;
  return [...scores.subarray(0, count[0])].flatMap((score, index) => {
    const label = LABELS_BY_CLASS_INDEX.get(classes[index]!);
    if (!label || score < MIN_DECODED_SCORE) return [];
    const box = intersectBoxes(region, {
      top: region.top + corners[4 * index]! * height,
      left: region.left + corners[4 * index + 1]! * width,
      bottom: region.top + corners[4 * index + 2]! * height,
      right: region.left + corners[4 * index + 3]! * width,
    });
    return box.right > box.left && box.bottom > box.top ? [{ ...box, label, score }] : [];
  });
}
