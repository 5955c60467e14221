import { RADIANS_PER_DEGREE } from '@/domain/geo/geodesy';
import { clamp } from '@/domain/numeric';
import {
  getAngularExtent,
  getGroundDistanceM,
  getHeightAtM,
  getHeightBand,
  getSlope,
  HEADROOM_M,
} from '@/domain/perception/cameraGeometry';
import { type ClassLabel, OBJECT_CLASSES } from '@/domain/perception/objectClasses';
import type { CameraView, LabeledBox, Sighting } from '@/domain/perception/types';

export const MIN_CONFIDENCE = 0.5;
/** A box that ends below this row is cut off by the frame. */
const CUT_OFF_ROW = 0.97;
const MAX_BENCH_WIDTH = 0.9;
/** The range of real heights around the typical one; the lower end is a child or a seated person. */
const MIN_HEIGHT_RATIO = 0.5;
const MAX_HEIGHT_RATIO = 1.2;
/** These do not touch the ground, so only their size gives a distance. */
const RAISED_LABELS: ClassLabel[] = ['trafficLight', 'stopSign', 'umbrella'];

export type NamedSighting = Sighting & { distanceM: number; isOverhead: boolean };

export function isStanding({ label }: LabeledBox): boolean {
  return !RAISED_LABELS.includes(label);
}

function estimateForwardDistanceM(view: CameraView, box: LabeledBox): number {
  const sizeDistanceM =
    OBJECT_CLASSES[box.label].heightM / (getSlope(view, box.top) - getSlope(view, box.bottom));
  if (!isStanding(box)) return sizeDistanceM;
  const footDistanceM = getGroundDistanceM(view, box.bottom);
  // Both estimates are upper bounds for an object whose foot is below the frame.
  if (box.bottom > CUT_OFF_ROW) return Math.min(footDistanceM, sizeDistanceM);
  // The foot is the better cue, but a slope or a wrong pitch moves it without limit.
  return clamp(footDistanceM, sizeDistanceM * MIN_HEIGHT_RATIO, sizeDistanceM * MAX_HEIGHT_RATIO);
}

export function locateObject(view: CameraView, box: LabeledBox): NamedSighting {
  const extent = getAngularExtent(view, box);
  const forwardDistanceM = estimateForwardDistanceM(view, box);
  const lowestEdgeM = isStanding(box) ? 0 : getHeightAtM(view, box.bottom, forwardDistanceM);
  return {
    ...extent,
    label: box.label,
    confidence: box.score,
    distanceM: forwardDistanceM / Math.cos(extent.bearingDeg * RADIANS_PER_DEGREE),
    heightBand: getHeightBand(lowestEdgeM),
    // Signals are mounted above head height, and vary too much in size to be placed by it.
    isOverhead: box.label === 'trafficLight' || lowestEdgeM > HEADROOM_M,
  };
}

/** The detector takes some zebra crossings for a bench. Depth still finds a real one this wide. */
function isGroundPattern({ label, left, right }: LabeledBox): boolean {
  return label === 'bench' && right - left > MAX_BENCH_WIDTH;
}

export function selectConfidentBoxes(boxes: LabeledBox[]): LabeledBox[] {
  return boxes.filter((box) => box.score >= MIN_CONFIDENCE && !isGroundPattern(box));
}

/** Returns the bearing, distance and height band of each confident box. */
export function locateNamedObjects(view: CameraView, boxes: LabeledBox[]): NamedSighting[] {
  return selectConfidentBoxes(boxes).map((box) => locateObject(view, box));
}
