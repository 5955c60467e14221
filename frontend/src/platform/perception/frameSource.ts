import { isImageObscured } from '@/domain/perception/image';
import manifest from '@/domain/perception/modelManifest.json';
import type { CameraView, LabeledBox } from '@/domain/perception/types';
import {
  detectObjects,
  estimateDepth,
  readLights,
  segmentSurfaces,
} from '@/platform/perception/inference';
import {
  type Camera,
  type FormatName,
  type Model,
  type ModelLoader,
  type ModelSpec,
  wrapImage,
} from '@/platform/perception/vision';
import { withTimeout } from '@/platform/perception/withTimeout';
import type { FrameListener, FrameSource } from '@/ports/perception';

/** The shortest time between the starts of two runs. It caps each model's use of the battery. */
const OBJECT_INTERVAL_MS = 140;
const DEPTH_INTERVAL_MS = 250;
const LIGHT_INTERVAL_MS = 200;
/** A result that takes longer describes a position that the walker has already left. */
const STEP_TIMEOUT_MS = 3000;
const START_TIMEOUT_MS = 15_000;
const RETRY_DELAY_MS = 3000;

function waitForDelay(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

async function repeatStep(
  step: () => Promise<void>,
  intervalMs: number,
  isActive: () => boolean,
): Promise<void> {
  while (isActive()) {
    await Promise.all([withTimeout(step(), STEP_TIMEOUT_MS, step.name), waitForDelay(intervalMs)]);
  }
}

/** Runs objects, depth and lights as three loops, so that a slow model delays no other. */
export function createFrameSource(camera: Camera, loadModel: ModelLoader): FrameSource {
  const models = new Map<string, Promise<Model>>();

  /** Each `purpose` has an interpreter of its own, because one runs a single input at a time. */
  function getModel(purpose: string, spec: ModelSpec, path?: string): Promise<Model> {
    const model = models.get(purpose) ?? loadModel(spec, path);
    models.set(purpose, model);
    model.catch(() => models.delete(purpose));
    return model;
  }

  async function runModels(listener: FrameListener, isActive: () => boolean): Promise<void> {
    const [detector, depthModel] = await withTimeout(
      Promise.all([
        getModel('objects', manifest.detector),
        getModel('depth', manifest.depth),
        camera.start(),
      ]),
      START_TIMEOUT_MS,
      'Starting the camera and the models',
    );
    let latestBoxes: LabeledBox[] = [];

    async function captureView<Name extends FormatName>(
      ...formatNames: Name[]
    ): Promise<{ buffers: Record<Name, ArrayBuffer>; view: CameraView }> {
      const { buffers, aspectRatio } = await camera.captureFrame(formatNames);
      return { buffers, view: { aspectRatio, pitchDeg: listener.getPitchDeg() } };
    }

    async function processObjects(): Promise<void> {
      const { buffers, view } = await captureView('detector');
      latestBoxes = await detectObjects(detector, buffers.detector);
      const isObscured = isImageObscured(wrapImage('detector', buffers.detector));
      if (isActive()) listener.onObjects({ view, boxes: latestBoxes, isObscured });
    }

    async function processDepth(): Promise<void> {
      const { buffers, view } = await captureView('depth');
      const boxes = latestBoxes;
      const inverseDepth = await estimateDepth(depthModel, buffers.depth);
      if (isActive()) listener.onDepth({ view, boxes, inverseDepth });
    }

    async function processLights(): Promise<void> {
      const bearingDeg = listener.getLightBearingDeg();
      if (bearingDeg === null) return;
      const lightDetector = await getModel('lights', manifest.detector);
      const { buffers, view } = await captureView('detail', 'overview');
      const images = {
        detail: wrapImage('detail', buffers.detail),
        overview: wrapImage('overview', buffers.overview),
      };
      const readings = await readLights(lightDetector, images, view, bearingDeg);
      if (isActive()) listener.onLights(readings);
    }

    if (!isActive()) return;
    await withTimeout(processObjects().then(processDepth), START_TIMEOUT_MS, 'The first frame');
    if (isActive()) listener.onReady();
    await Promise.all([
      repeatStep(processObjects, OBJECT_INTERVAL_MS, isActive),
      repeatStep(processDepth, DEPTH_INTERVAL_MS, isActive),
      repeatStep(processLights, LIGHT_INTERVAL_MS, isActive),
    ]);
  }

  async function runUntilStopped(listener: FrameListener, isStopped: () => boolean): Promise<void> {
    while (!isStopped()) {
      let hasFailed = false;
      await runModels(listener, () => !hasFailed && !isStopped()).catch(async (error) => {
        hasFailed = true;
        if (isStopped()) return;
        console.warn('Obstacle detection failed', error);
        listener.onFailure();
        await waitForDelay(RETRY_DELAY_MS);
      });
    }
  }

  return {
    start: (listener) => {
      let isStopped = false;
      void runUntilStopped(listener, () => isStopped);
      return () => {
        isStopped = true;
        camera.stop().catch((error) => console.warn('Could not stop the camera', error));
      };
    },
    readSurfaces: async () => {
      const segmenter = await getModel('surfaces', manifest.segmenter);
      const { buffers } = await camera.captureFrame(['segmenter']);
      const classes = await segmentSurfaces(segmenter, buffers.segmenter);
      return { image: wrapImage('segmenter', buffers.segmenter), classes };
    },
    captureScene: async (detectorPath) => {
      const detectorName = detectorPath ? 'sceneDetector' : 'detector';
      const [detector, segmenter, { buffers, aspectRatio }] = await Promise.all([
        getModel(`scene/${detectorPath}`, manifest[detectorName], detectorPath ?? undefined),
        getModel('surfaces', manifest.segmenter),
        camera.captureFrame([detectorName, 'segmenter', 'detail']),
      ]);
      const [boxes, surfaceClasses, jpeg] = await Promise.all([
        detectObjects(detector, buffers[detectorName]),
        segmentSurfaces(segmenter, buffers.segmenter),
        camera.encodeJpeg(wrapImage('detail', buffers.detail)),
      ]);
      return { aspectRatio, boxes, surfaceClasses, jpeg };
    },
  };
}
