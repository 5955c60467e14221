import type { ComponentType } from 'react';

import type { Tilt } from '@/domain/perception/cameraAim';
import type { SurfaceFrame } from '@/domain/perception/surfaces';
import type { CameraView, LabeledBox, LightReading, SquareMap } from '@/domain/perception/types';
import type { Unsubscribe } from '@/ports/core';

export type ObjectFrame = { view: CameraView; boxes: LabeledBox[]; isObscured: boolean };

/** `boxes` are the detector's latest when the depth frame was captured. */
export type DepthFrame = {
  view: CameraView;
  boxes: LabeledBox[];
  inverseDepth: SquareMap<Float32Array>;
};

export type SceneFrame = {
  aspectRatio: number;
  boxes: LabeledBox[];
  surfaceClasses: SquareMap<Int32Array>;
  jpeg: Uint8Array;
};

export type FrameListener = {
  /** Read as each frame is captured. */
  getPitchDeg(): number;
  /** Where to search for pedestrian lights, relative to the camera; null searches nowhere. */
  getLightBearingDeg(): number | null;
  /** The detector and the depth model have both produced a result, at first or after a failure. */
  onReady(): void;
  /** The camera or a model has failed or stalled. The source retries until it is stopped. */
  onFailure(): void;
  onObjects(frame: ObjectFrame): void;
  onDepth(frame: DepthFrame): void;
  onLights(readings: LightReading[]): void;
};

/** The camera and the models behind it. A model takes a new frame only when it is idle. */
export interface FrameSource {
  start(listener: FrameListener): Unsubscribe;
  /** Runs the surface model on the next frame. Rejects unless started. */
  readSurfaces(): Promise<SurfaceFrame>;
  /** A null `detectorPath` selects the bundled detector. Rejects unless started. */
  captureScene(detectorPath: string | null): Promise<SceneFrame>;
}

export type PerceptionAdapters = {
  frameSource: FrameSource;
  /** Shows the running camera, filling its parent. */
  CameraPreview: ComponentType;
  watchTilt(listener: (tilt: Tilt) => void): Unsubscribe;
  /** Stops the screen from locking by itself, which would stop the camera. */
  keepScreenAwake(): Unsubscribe;
};
