import { createFrameSource } from '@/platform/perception/frameSource';
import { IMAGE_FORMATS } from '@/platform/perception/vision';

const DETECTOR = 'EfficientDet-Lite0';
const DEPTH = 'MiDaS v2.1 small';
const TENSORS = { scores: [0.9], boxes: [0.2, 0.4, 0.9, 0.6], classes: [0], count: [1] };

const waitForDelay = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

function createOutputs({ outputs, input }) {
  if (outputs.length === 1) return [new ArrayBuffer(4 * input.size ** 2)];
  return outputs.map((name) => Float32Array.from(TENSORS[name]).buffer);
}

/** Creates a source on a 30 Hz camera, with models that take the times in `runTimesMs`. */
function createSource(runTimesMs = {}) {
  const camera = {
    start: jest.fn(async () => {}),
    stop: jest.fn(async () => {}),
    encodeJpeg: async () => Uint8Array.of(0xff, 0xd8),
    captureFrame: jest.fn(async (names) => {
      await waitForDelay(33);
      const entries = names.map((name) => [
        name,
        new ArrayBuffer(3 * IMAGE_FORMATS[name].width * IMAGE_FORMATS[name].height),
      ]);
      return { buffers: Object.fromEntries(entries), aspectRatio: 0.75 };
    }),
  };
  const loadModel = jest.fn(async (spec) => ({
    spec,
    run: () => waitForDelay(runTimesMs[spec.name] ?? 60).then(() => createOutputs(spec)),
  }));
  const listener = {
    getPitchDeg: () => -5,
    getLightBearingDeg: jest.fn(() => null),
    ...Object.fromEntries(
      ['onReady', 'onFailure', 'onObjects', 'onDepth', 'onLights'].map((name) => [name, jest.fn()]),
    ),
  };
  const source = createFrameSource(camera, loadModel);
  return { camera, loadModel, listener, source, start: () => source.start(listener) };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});
afterEach(() => jest.clearAllTimers());

it('delivers 5 object frames a second or more while depth takes a second a frame', async () => {
  const { listener, start } = createSource({ [DETECTOR]: 150, [DEPTH]: 1000 });
  start();
  await jest.advanceTimersByTimeAsync(2000);
  listener.onObjects.mockClear();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(listener.onObjects.mock.calls.length).toBeGreaterThanOrEqual(50);
  expect(listener.onObjects.mock.lastCall[0]).toMatchObject({
    view: { aspectRatio: 0.75, pitchDeg: -5 },
    boxes: [{ label: 'person' }],
  });
});

it('is ready only once the depth model has returned a result too', async () => {
  const { listener, start } = createSource({ [DEPTH]: 1000 });
  start();

  await jest.advanceTimersByTimeAsync(1000);
  expect(listener.onReady).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(500);
  expect(listener.onReady).toHaveBeenCalledTimes(1);
});

it('captures detailed frames only while a light is searched for', async () => {
  const { camera, listener, start } = createSource();
  start();
  await jest.advanceTimersByTimeAsync(2000);
  expect(camera.captureFrame).not.toHaveBeenCalledWith(expect.arrayContaining(['detail']));

  listener.getLightBearingDeg.mockReturnValue(0);
  await jest.advanceTimersByTimeAsync(500);

  expect(listener.onLights).toHaveBeenCalledWith([]);
});

it('reports a model that does not load, and recovers when it does', async () => {
  const { loadModel, listener, start } = createSource();
  loadModel.mockRejectedValueOnce(new Error('No such file'));
  start();

  await jest.advanceTimersByTimeAsync(100);
  expect(listener.onFailure).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(4000);
  expect(listener.onReady).toHaveBeenCalledTimes(1);
});

it('reports a model that stalls within about 3 s, and drops its late result', async () => {
  const runTimesMs = {};
  const { listener, start } = createSource(runTimesMs);
  start();
  await jest.advanceTimersByTimeAsync(1000);

  runTimesMs[DEPTH] = 4000;
  await jest.advanceTimersByTimeAsync(3400);
  expect(listener.onFailure).toHaveBeenCalledTimes(1);

  listener.onDepth.mockClear();
  await jest.advanceTimersByTimeAsync(2000);
  expect(listener.onDepth).not.toHaveBeenCalled();
});

it('stops the camera and delivers nothing after it is stopped', async () => {
  const { camera, listener, start } = createSource();
  const stop = start();
  await jest.advanceTimersByTimeAsync(1000);

  stop();
  listener.onObjects.mockClear();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(camera.stop).toHaveBeenCalledTimes(1);
  expect(listener.onObjects).not.toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

it('describes a scene with the downloaded detector, from one frame', async () => {
  const { camera, loadModel, source } = createSource();

  const capture = source.captureScene('file:///lite2.tflite');
  await jest.advanceTimersByTimeAsync(200);

  expect((await capture).boxes).toMatchObject([{ label: 'person' }]);
  expect(loadModel).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'EfficientDet-Lite2' }),
    'file:///lite2.tflite',
  );
  expect(camera.captureFrame.mock.calls).toEqual([[['sceneDetector', 'segmenter', 'detail']]]);
});
