import { Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import { isResizerAvailable } from 'react-native-vision-camera-resizer';

import { createVisionCamera } from '@/platform/perception/visionCamera';

const mockResize = jest.fn();

jest.mock('react-native-nitro-image', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  CommonResolutions: {},
  VisionCamera: { createFrameOutput: jest.fn(), createCameraSession: jest.fn() },
}));
jest.mock('react-native-vision-camera-resizer', () => ({
  isResizerAvailable: jest.fn(),
  createResizer: async (options) => ({ resize: () => mockResize(options) }),
}));
jest.mock('react-native-vision-camera-worklets', () => ({
  createWorkletRuntimeForThread: () => ({ name: 'camera' }),
}));
jest.mock('react-native-worklets', () => ({
  createSynchronizable: (value) => ({
    getBlocking: () => value,
    setBlocking: (next) => (value = next),
  }),
  scheduleOnRuntime: (_runtime, worklet) => worklet(),
  // The library copies the arguments before it returns, and calls back later.
  scheduleOnRN: (callback, reply) => {
    const copy = jest
      .requireActual('node:v8')
      .deserialize(jest.requireActual('node:v8').serialize(reply));
    void Promise.resolve().then(() => callback(copy));
  },
}));

/** As on the GPU, the pixels are gone once the image is disposed. */
function createGpuImage({ width }) {
  const pixels = Uint16Array.of(width);
  return { getPixelBuffer: () => pixels.buffer, dispose: jest.fn(() => pixels.fill(0)) };
}

async function startCamera() {
  const output = { setOnFrameCallback: jest.fn() };
  const session = { configure: jest.fn(), start: jest.fn(), stop: jest.fn() };
  VisionCamera.createFrameOutput.mockReturnValue(output);
  VisionCamera.createCameraSession.mockResolvedValue(session);
  const camera = createVisionCamera({});
  await camera.start();

  async function deliverFrame() {
    await jest.advanceTimersByTimeAsync(0);
    const frame = { width: 1920, height: 1440, orientation: 'right', dispose: jest.fn() };
    output.setOnFrameCallback.mock.lastCall[0](frame);
    return frame;
  }
  return { camera, session, deliverFrame };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  isResizerAvailable.mockReturnValue(true);
  mockResize.mockImplementation(createGpuImage);
});

it.each([
  ['ios', 'yuv'],
  ['android', 'native'],
])('on %s requests the %s pixel format', async (os, pixelFormat) => {
  Platform.OS = os;

  await startCamera();

  expect(VisionCamera.createFrameOutput).toHaveBeenCalledWith(
    expect.objectContaining({ pixelFormat }),
  );
});

it('disposes an unrequested frame without resizing it', async () => {
  const { deliverFrame } = await startCamera();

  const frame = await deliverFrame();

  expect(frame.dispose).toHaveBeenCalledTimes(1);
  expect(mockResize).not.toHaveBeenCalled();
});

it('copies each requested format before it releases the GPU memory', async () => {
  const { camera, deliverFrame } = await startCamera();

  const capture = camera.captureFrame(['detector', 'depth']);
  await deliverFrame();

  const { buffers } = await capture;
  expect([buffers.detector, buffers.depth].map((buffer) => new Uint16Array(buffer)[0])).toEqual([
    320, 256,
  ]);
  expect(mockResize.mock.results.map(({ value }) => value.dispose.mock.calls.length)).toEqual([
    1, 1,
  ]);
});

it('gives the upright aspect ratio of a sideways sensor', async () => {
  const { camera, deliverFrame } = await startCamera();

  const capture = camera.captureFrame(['detector']);
  await deliverFrame();

  expect((await capture).aspectRatio).toBe(0.75);
});

it('serves two callers from consecutive frames', async () => {
  const { camera, deliverFrame } = await startCamera();

  const captures = [camera.captureFrame(['detector']), camera.captureFrame(['depth'])];
  await deliverFrame();
  await deliverFrame();

  expect((await Promise.all(captures)).map(({ buffers }) => Object.keys(buffers))).toEqual([
    ['detector'],
    ['depth'],
  ]);
});

it('rejects when resizing fails, and still disposes the frame', async () => {
  const { camera, deliverFrame } = await startCamera();
  mockResize.mockImplementation(() => {
    throw new Error('Device lost');
  });

  const assertion = expect(camera.captureFrame(['detector'])).rejects.toThrow('Device lost');
  const frame = await deliverFrame();

  await assertion;
  expect(frame.dispose).toHaveBeenCalledTimes(1);
});

it('rejects when no frame arrives in 4 s', async () => {
  const { camera } = await startCamera();

  const assertion = expect(camera.captureFrame(['detector'])).rejects.toThrow('took over 4000 ms');
  await jest.advanceTimersByTimeAsync(4000);

  await assertion;
});

it('completes a pending start before a stop', async () => {
  const { camera, session } = await startCamera();

  await Promise.all([camera.start(), camera.stop()]);

  expect(session.stop.mock.invocationCallOrder[0]).toBeGreaterThan(
    session.start.mock.invocationCallOrder[1],
  );
});

it('fails to start on a device without the GPU resizer', async () => {
  isResizerAvailable.mockReturnValue(false);

  await expect(startCamera()).rejects.toThrow('no GPU support');
});
