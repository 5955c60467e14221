import { decodeDetectorOutput } from '@/domain/perception/detectorOutput';
import manifest from '@/domain/perception/modelManifest.json';

const TOASTER_CLASS_INDEX = 79;
const TENSORS = {
  scores: [0.75, 0.625, 0.5],
  boxes: [0.25, 0.5, 1.25, 0.75, 0, 0, 1, 1, 0, 0, 1, 1],
  classes: [1, TOASTER_CLASS_INDEX, 0],
  count: [2],
};

const encodeTensors = (names) => names.map((name) => Float32Array.from(TENSORS[name]).buffer);

it.each(['detector', 'sceneDetector'])('decodes the counted street objects of the %s', (key) => {
  const { outputs } = manifest[key];

  expect(decodeDetectorOutput(encodeTensors(outputs), outputs)).toEqual([
    { label: 'bicycle', score: 0.75, top: 0.25, left: 0.5, bottom: 1, right: 0.75 },
  ]);
});

it('maps the boxes of a crop back to the frame', () => {
  const { outputs } = manifest.detector;
  const region = { left: 0.5, top: 0, right: 1, bottom: 0.5 };

  expect(decodeDetectorOutput(encodeTensors(outputs), outputs, region)).toMatchObject([
    { top: 0.125, left: 0.75, bottom: 0.5, right: 0.875 },
  ]);
});

it('rejects outputs whose scores and classes are swapped', () => {
  const buffers = encodeTensors(['classes', 'boxes', 'count', 'scores']);

  expect(() => decodeDetectorOutput(buffers, manifest.detector.outputs)).toThrow(
    'not in the order',
  );
});
