import { Mutex } from 'async-mutex';
import type { CameraFrameOutput, Frame } from 'react-native-vision-camera';
import { createResizer, type GPUFrame, type Resizer } from 'react-native-vision-camera-resizer';
import { createWorkletRuntimeForThread } from 'react-native-vision-camera-worklets';
import { createSynchronizable, scheduleOnRN, scheduleOnRuntime } from 'react-native-worklets';

import {
  type Camera,
  type CameraFrame,
  type FormatName,
  IMAGE_FORMATS,
} from '@/platform/perception/vision';
import { withTimeout } from '@/platform/perception/withTimeout';

/** Covers opening the camera, which `start` does not wait for on Android. */
const FRAME_TIMEOUT_MS = 4000;

type Resizers = Record<FormatName, Resizer>;
type FrameRequest = { id: number; formatNames: FormatName[] };
type FrameReply = { id: number } & ({ frame: CameraFrame } | { errorMessage: string });

async function createResizers(): Promise<Resizers> {
  const entries = Object.entries(IMAGE_FORMATS).map(async ([name, format]) => [
    name,
    await createResizer({
      ...format,
      channelOrder: 'rgb',
      pixelLayout: 'interleaved',
      scaleMode: 'stretch',
    }),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

/** Runs on the camera's thread. The resizers also rotate the frame upright. */
function serveRequest(
  frame: Frame,
  { id, formatNames }: FrameRequest,
  resizers: Resizers,
  receiveReply: (reply: FrameReply) => void,
): void {
  'worklet';
  const images: GPUFrame[] = [];
  try {
    const buffers = {} as CameraFrame['buffers'];
    for (const name of formatNames) {
      const image = resizers[name].resize(frame);
      images.push(image);
      buffers[name] = image.getPixelBuffer();
    }
    const isSideways = frame.orientation === 'left' || frame.orientation === 'right';
    const aspectRatio = isSideways ? frame.height / frame.width : frame.width / frame.height;
    // The buffers are views of GPU memory. scheduleOnRN copies them before it returns.
    scheduleOnRN(receiveReply, { id, frame: { buffers, aspectRatio } });
  } catch (error) {
    scheduleOnRN(receiveReply, { id, errorMessage: String(error) });
  } finally {
    for (const image of images) image.dispose();
  }
}

/** Returns a function that takes the next frame from `output`. All other frames are dropped. */
export async function createFrameGrabber(
  output: CameraFrameOutput,
): Promise<Camera['captureFrame']> {
  const resizers = await createResizers();
  const request = createSynchronizable<FrameRequest | null>(null);
  const mutex = new Mutex();
  let pending: { id: number; resolve: (reply: FrameReply) => void } | null = null;
  let nextId = 0;

  const receiveReply = (reply: FrameReply): void => {
    if (reply.id === pending?.id) pending.resolve(reply);
  };

  // VisionCamera accepts the frame callback only on the output's own thread.
  const runtime = createWorkletRuntimeForThread(output.thread);
  scheduleOnRuntime(runtime, () => {
    'worklet';
    output.setOnFrameCallback((frame) => {
      const currentRequest = request.getBlocking();
      if (currentRequest) {
        request.setBlocking(null);
        serveRequest(frame, currentRequest, resizers, receiveReply);
      }
      // The camera stalls when its few buffers are not returned.
      frame.dispose();
      return true;
    });
  });

  async function requestFrame(formatNames: FormatName[]): Promise<CameraFrame> {
    const id = nextId++;
    const nextReply = new Promise<FrameReply>((resolve) => (pending = { id, resolve }));
    request.setBlocking({ id, formatNames });
    const reply = await withTimeout(
      nextReply,
      FRAME_TIMEOUT_MS,
      `A frame from runtime ${runtime.name}`,
    );
    if ('errorMessage' in reply) throw new Error(`Could not resize a frame: ${reply.errorMessage}`);
    return reply.frame;
  }

  return (formatNames) => mutex.runExclusive(() => requestFrame(formatNames));
}
