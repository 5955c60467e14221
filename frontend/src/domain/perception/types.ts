import type { ClassLabel, ObjectLabel } from '@/domain/perception/objectClasses';

/** Where an object's lowest edge is. Anything above `ground` hangs, so a cane passes under it. */
export type HeightBand = 'ground' | 'body' | 'head';

export type Detection = {
  label: ObjectLabel;
  /** -90 to 90, relative to the camera; right is positive. */
  bearingDeg: number;
  distanceM: number;
  heightBand: HeightBand;
  confidence: number;
  ts: number;
};

/** One object in one frame. A single frame gives no distance for an unnamed hanging object. */
export type Sighting = Omit<Detection, 'distanceM' | 'ts'> & {
  distanceM: number | null;
  widthDeg: number;
};

export type LightColor = 'red' | 'green';
export type LightState = { state: LightColor | 'unknown'; distanceM: number };

/** One lit pedestrian figure in one frame. */
export type LightReading = { color: LightColor; confidence: number; distanceM: number };

export type Side = 'left' | 'center' | 'right';
export type Surface = 'sidewalk' | 'road' | 'grass' | 'building' | 'wall' | 'tree';

/** What the on-device models see in one frame, at any distance. */
export type SceneObservation = {
  objects: Detection[];
  surfaces: Record<Side, Surface | null>;
};

/** A rectangle in fractions of the upright frame; the origin is the top left corner. */
export type Box = { left: number; top: number; right: number; bottom: number };

export type LabeledBox = Box & { label: ClassLabel; score: number };

/** Interleaved 8-bit RGB, row by row. */
export type RgbImage = { width: number; height: number; pixels: Uint8Array<ArrayBuffer> };

/** A square model output, row by row. */
export type SquareMap<Values> = { size: number; values: Values };

export type CameraView = {
  /** Width over height of the upright frame. */
  aspectRatio: number;
  /** Elevation of the optical axis above the horizon. */
  pitchDeg: number;
};
