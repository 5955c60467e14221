import { FULL_FRAME } from '@/domain/perception/cameraGeometry';
import { cropImage } from '@/domain/perception/image';
import manifest from '@/domain/perception/modelManifest.json';
import { estimateDepth, readLights } from '@/platform/perception/inference';
import { drawLamp, WALKING_FIGURE } from '@test/support/drawLamp';

const VIEW = { aspectRatio: 0.75, pitchDeg: 0 };
const TRAFFIC_LIGHT_CLASS_INDEX = 9;
const SKY_LEVEL = 200;

/** Draws a housing with a green figure 22 pixels high, at `left` in a bright 1440 × 1920 frame. */
function drawFrame(left) {
  const frame = {
    width: 1440,
    height: 1920,
    pixels: new Uint8Array(1440 * 1920 * 3).fill(SKY_LEVEL),
  };
  const { width, height, pixels } = drawLamp(WALKING_FIGURE);
  for (let row = 0; row < height; row++) {
    frame.pixels.set(
      pixels.subarray(row * width * 3, (row + 1) * width * 3),
      ((760 + row) * 1440 + left) * 3,
    );
  }
  return { detail: frame, overview: cropImage(frame, FULL_FRAME, 648, 864) };
}

/** A detector that boxes whatever is not sky, as `classIndex`. */
function createDetector(classIndex) {
  const runModel = async (input) => {
    const cells = [...Array(320 * 320).keys()].filter(
      (cell) => new DataView(input).getUint8(cell * 3) !== SKY_LEVEL,
    );
    const [first, last] = [cells[0], cells.at(-1)];
    const corners = [
      Math.floor(first / 320),
      first % 320,
      Math.floor(last / 320) + 1,
      (last % 320) + 1,
    ];
    const tensors = [
      [0.6],
      corners.map((value) => value / 320),
      [Math.min(1, cells.length)],
      [classIndex],
    ];
    return tensors.map((values) => Float32Array.from(values).buffer);
  };
  return { spec: manifest.detector, run: runModel };
}

it('finds a light on the tiles once, and gives a 20 cm figure of 22 pixels 13 m', async () => {
  const readings = await readLights(
    createDetector(TRAFFIC_LIGHT_CLASS_INDEX),
    drawFrame(760),
    VIEW,
    0,
  );

  expect(readings).toEqual([{ color: 'green', confidence: 1, distanceM: expect.closeTo(13, 0) }]);
});

it('ignores a light more than 20° from the crossing', async () => {
  expect(
    await readLights(createDetector(TRAFFIC_LIGHT_CLASS_INDEX), drawFrame(1270), VIEW, 0),
  ).toEqual([]);
});

it('ignores a green figure that is not in a signal housing', async () => {
  expect(await readLights(createDetector(0), drawFrame(760), VIEW, 0)).toEqual([]);
});

it('rejects a depth map of another size', async () => {
  const model = { spec: manifest.depth, run: async () => [new ArrayBuffer(16)] };

  await expect(estimateDepth(model, new ArrayBuffer(0))).rejects.toThrow(
    'returned 16 bytes; expected 262144',
  );
});
