import type { ObjectLabel } from '@/domain/perception/objectClasses';

export type Detection = {
  label: ObjectLabel;
  /** -90 to 90, relative to the camera; right is positive. */
  bearingDeg: number;
  distanceM: number;
  heightBand: 'ground' | 'body' | 'head';
  confidence: number;
  ts: number;
};

export type LightState = { state: 'red' | 'green' | 'unknown'; distanceM: number };

export type Surface = 'sidewalk' | 'road' | 'grass' | 'building' | 'wall' | 'tree';

/** What the on-device models see in one frame, at any distance. */
export type SceneObservation = {
  objects: Detection[];
  surfaces: Record<'left' | 'center' | 'right', Surface | null>;
};
