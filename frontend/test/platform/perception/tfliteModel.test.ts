import { Platform } from 'react-native';
import { loadTensorflowModel } from 'react-native-fast-tflite';

import manifest from '@/domain/perception/modelManifest.json';
import { loadTfliteModel } from '@/platform/perception/tfliteModel';

const mockSizes = new Map();
const mockCopy = jest.fn();

jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { bundle: 'file:///App.app', cache: 'file:///cache' },
  File: jest.fn((...parts) => {
    const uri = parts.join('/');
    return {
      uri,
      exists: mockSizes.has(uri),
      size: mockSizes.get(uri),
      copy: (target) => mockCopy(uri, target.uri),
    };
  }),
}));

const spec = manifest.detector;
const CACHE_URI = `file:///cache/${spec.sha256}.tflite`;
const INPUT = new ArrayBuffer(320 * 320 * 3);

/** As the library does, the interpreter writes every result into the same buffer. */
function mockInterpreter(shape = [1, 320, 320, 3]) {
  const output = new Uint8Array(1);
  let isRunning = false;
  const runModel = async () => {
    if (isRunning) throw new Error('Concurrent run');
    isRunning = true;
    await Promise.resolve();
    isRunning = false;
    output[0]++;
    return [output.buffer];
  };
  loadTensorflowModel.mockResolvedValue({ inputs: [{ dataType: 'uint8', shape }], run: runModel });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockSizes.clear();
  mockInterpreter();
  Platform.OS = 'ios';
});

it('loads from the bundle on iOS', async () => {
  await loadTfliteModel(spec);

  expect(loadTensorflowModel).toHaveBeenCalledWith(
    { url: 'file:///App.app/efficientdet_lite0.tflite' },
    [],
  );
});

it.each([
  ['missing', undefined, 1],
  ['cut short', 1000, 1],
  ['complete', spec.sizeBytes, 0],
])('loads a file on Android when its copy is %s', async (_name, size, copyCount) => {
  Platform.OS = 'android';
  if (size) mockSizes.set(CACHE_URI, size);

  await loadTfliteModel(spec);

  expect(mockCopy.mock.calls).toEqual(
    Array(copyCount).fill(['asset:///efficientdet_lite0.tflite', CACHE_URI]),
  );
  expect(loadTensorflowModel).toHaveBeenCalledWith({ url: CACHE_URI }, []);
});

it('rejects a file whose input differs from the manifest', async () => {
  mockInterpreter([1, 448, 448, 3]);

  await expect(loadTfliteModel(spec)).rejects.toThrow(
    'takes uint8[1,448,448,3]; expected uint8[1,320,320,3]',
  );
});

it('rejects an input of another length', async () => {
  const model = await loadTfliteModel(spec);

  await expect(model.run(new ArrayBuffer(3))).rejects.toThrow('got 3 bytes; expected 307200');
});

it('runs one input at a time, and keeps each result', async () => {
  const model = await loadTfliteModel(spec);

  const results = await Promise.all([model.run(INPUT), model.run(INPUT)]);

  expect(results.map(([buffer]) => new Uint8Array(buffer)[0])).toEqual([1, 2]);
});
