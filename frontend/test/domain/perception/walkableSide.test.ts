import { choosePathAdvice, findSidewalkSides } from '@/domain/perception/walkableSide';

const LEVEL_VIEW = { aspectRatio: 0.75, pitchDeg: 0 };
const [SKY, FLOOR, ROAD, SIDEWALK] = [3, 4, 7, 12];
const SIZE = 60;

/** Builds a frame of one `luminance`. `getClassIndex` takes fractions of the frame. */
function buildFrame(getClassIndex, luminance = 128) {
  const values = new Int32Array(SIZE * SIZE).map((_, cell) =>
    getClassIndex((cell % SIZE) / SIZE, Math.floor(cell / SIZE) / SIZE),
  );
  return {
    image: { width: 1, height: 1, pixels: new Uint8Array(3).fill(luminance) },
    classes: { size: SIZE, values },
  };
}

it('finds both sides of a plain sidewalk', () => {
  const frame = buildFrame(() => SIDEWALK);

  expect(findSidewalkSides(LEVEL_VIEW, frame)).toEqual(['left', 'right']);
});

it('rules out a side with road along its outer edge', () => {
  const frame = buildFrame((x) => (x < 0.07 ? ROAD : SIDEWALK));

  expect(findSidewalkSides(LEVEL_VIEW, frame)).toEqual(['right']);
});

it.each([
  ['floor', FLOOR],
  ['sky', SKY],
])('does not take ground that is labelled %s for sidewalk', (_name, classIndex) => {
  const frame = buildFrame(() => classIndex);

  expect(findSidewalkSides(LEVEL_VIEW, frame)).toEqual([]);
});

it('does not trust the sidewalk label in deep shade', () => {
  const frame = buildFrame(() => SIDEWALK, 40);

  expect(findSidewalkSides(LEVEL_VIEW, frame)).toEqual([]);
});

it('finds road 3 m ahead in the upper rows of a camera that is pitched 30° down', () => {
  const frame = buildFrame((x, y) => (x < 0.3 && y < 0.5 ? ROAD : SIDEWALK));

  expect(findSidewalkSides({ ...LEVEL_VIEW, pitchDeg: -30 }, frame)).toEqual(['right']);
});

it('advises the less occupied of two free sides', () => {
  expect(choosePathAdvice({ left: 0.06, center: 1, right: 0.02 }, ['left', 'right'])).toBe('right');
});
