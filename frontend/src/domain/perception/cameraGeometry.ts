import { RADIANS_PER_DEGREE } from '@/domain/geo/geodesy';
import type { Box, CameraView, HeightBand } from '@/domain/perception/types';

/** A chest or neck mount on an adult. */
export const CAMERA_HEIGHT_M = 1.4;
/** A phone's main camera (26 mm equivalent). VisionCamera reports no field of view on Android. */
const LONG_SIDE_FIELD_OF_VIEW_DEG = 67;
/** A cane finds anything whose lowest edge is below this. */
export const BODY_BAND_START_M = 0.68;
const HEAD_BAND_START_M = 1.45;
/** Anything whose lowest edge is above this passes overhead. */
export const HEADROOM_M = 2.1;

/** An object of unknown distance is judged as if it were this near. */
export const ASSUMED_DISTANCE_M = 2;

export const FULL_FRAME: Box = { left: 0, top: 0, right: 1, bottom: 1 };

/** A point's offset from the camera, in level axes, per metre along the optical axis. */
export type Ray = { right: number; up: number; forward: number };

/** Returns the size of the image plane at 1 m along the optical axis. */
export function getPlaneSize({ aspectRatio }: CameraView): { width: number; height: number } {
  const longSide = 2 * Math.tan((LONG_SIDE_FIELD_OF_VIEW_DEG / 2) * RADIANS_PER_DEGREE);
  return {
    width: longSide * Math.min(1, aspectRatio),
    height: longSide * Math.min(1, 1 / aspectRatio),
  };
}

/** Returns the ray through (`x`, `y`), both fractions of the frame. */
export function getRay(view: CameraView, x: number, y: number): Ray {
  const plane = getPlaneSize(view);
  const planeUp = (0.5 - y) * plane.height;
  const pitchRad = view.pitchDeg * RADIANS_PER_DEGREE;
  return {
    right: (x - 0.5) * plane.width,
    up: Math.sin(pitchRad) + planeUp * Math.cos(pitchRad),
    forward: Math.cos(pitchRad) - planeUp * Math.sin(pitchRad),
  };
}

/** The inverse of `getRay`: returns where a point at `offset` from the camera appears. */
export function projectPoint(view: CameraView, offset: Ray): { x: number; y: number } {
  const plane = getPlaneSize(view);
  const pitchRad = view.pitchDeg * RADIANS_PER_DEGREE;
  const depth = offset.forward * Math.cos(pitchRad) + offset.up * Math.sin(pitchRad);
  const planeUp = offset.up * Math.cos(pitchRad) - offset.forward * Math.sin(pitchRad);
  return { x: 0.5 + offset.right / depth / plane.width, y: 0.5 - planeUp / depth / plane.height };
}

/** Returns the rise per metre of forward distance along row `y`; negative below the horizon. */
export function getSlope(view: CameraView, y: number): number {
  const { up, forward } = getRay(view, 0.5, y);
  return up / forward;
}

/** Returns the height above the ground of a point in row `y` at `forwardDistanceM`. */
export function getHeightAtM(view: CameraView, y: number, forwardDistanceM: number): number {
  return CAMERA_HEIGHT_M + forwardDistanceM * getSlope(view, y);
}

/** Returns the forward distance at which row `y` meets level ground; Infinity above the horizon. */
export function getGroundDistanceM(view: CameraView, y: number): number {
  const slope = getSlope(view, y);
  return slope < 0 ? CAMERA_HEIGHT_M / -slope : Infinity;
}

export function getAngularExtent(
  view: CameraView,
  box: Box,
): { bearingDeg: number; widthDeg: number } {
  const [leftDeg, rightDeg] = [box.left, box.right].map((x) => {
    const { right, forward } = getRay(view, x, (box.top + box.bottom) / 2);
    return Math.atan2(right, forward) / RADIANS_PER_DEGREE;
  }) as [number, number];
  return { bearingDeg: (leftDeg + rightDeg) / 2, widthDeg: rightDeg - leftDeg };
}

export function getHeightBand(lowestEdgeM: number): HeightBand {
  if (lowestEdgeM < BODY_BAND_START_M) return 'ground';
  return lowestEdgeM < HEAD_BAND_START_M ? 'body' : 'head';
}

function getArea({ left, top, right, bottom }: Box): number {
  return Math.max(0, right - left) * Math.max(0, bottom - top);
}

export function intersectBoxes(first: Box, second: Box): Box {
  return {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  };
}

/** Returns the fraction of `box` that lies inside `cover`. */
export function getCoveredFraction(box: Box, cover: Box): number {
  return getArea(intersectBoxes(box, cover)) / getArea(box);
}

export function getIntersectionOverUnion(first: Box, second: Box): number {
  const intersection = getArea(intersectBoxes(first, second));
  return intersection / (getArea(first) + getArea(second) - intersection);
}
