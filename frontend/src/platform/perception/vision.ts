import manifest from '@/domain/perception/modelManifest.json';
import type { RgbImage } from '@/domain/perception/types';

export type ModelSpec = (typeof manifest)[keyof typeof manifest];

export interface Model {
  spec: ModelSpec;
  /** Runs off the JavaScript thread, and resolves with one buffer for each output tensor. */
  run(input: ArrayBuffer): Promise<ArrayBuffer[]>;
}

/** The whole upright frame as interleaved RGB, stretched. `float32` channels run from 0 to 1. */
export type ImageFormat = { width: number; height: number; dataType: 'uint8' | 'float32' };

function getInputFormat({ input }: ModelSpec): ImageFormat {
  return {
    width: input.size,
    height: input.size,
    dataType: input.dataType as ImageFormat['dataType'],
  };
}

export const IMAGE_FORMATS = {
  detector: getInputFormat(manifest.detector),
  depth: getInputFormat(manifest.depth),
  segmenter: getInputFormat(manifest.segmenter),
  sceneDetector: getInputFormat(manifest.sceneDetector),
  /** For reading lights and signs. A 20 cm figure at 20 m is 14 pixels high. */
  detail: { width: 1440, height: 1920, dataType: 'uint8' } as ImageFormat,
  /** For finding lights. A search tile is 320 pixels here, so it needs no resampling. */
  overview: { width: 648, height: 864, dataType: 'uint8' } as ImageFormat,
};

export type FormatName = keyof typeof IMAGE_FORMATS;

export type CameraFrame<Name extends FormatName = FormatName> = {
  buffers: Record<Name, ArrayBuffer>;
  /** Width over height of the upright frame. */
  aspectRatio: number;
};

export interface Camera {
  start(): Promise<void>;
  stop(): Promise<void>;
  /** Resolves with the next frame, and rejects when the camera delivers none in time. */
  captureFrame<Name extends FormatName>(formatNames: Name[]): Promise<CameraFrame<Name>>;
  encodeJpeg(image: RgbImage): Promise<Uint8Array>;
}

/** Loads the file at `path`, or the bundled file of `spec` without one. */
export type ModelLoader = (spec: ModelSpec, path?: string) => Promise<Model>;

export function wrapImage(formatName: FormatName, buffer: ArrayBuffer): RgbImage {
  const { width, height } = IMAGE_FORMATS[formatName];
  return { width, height, pixels: new Uint8Array(buffer) };
}
