import fc from 'fast-check';

import { analyzeDepth } from '@/domain/perception/depthAnalysis';
import { renderBoxes, renderDepth, SCRIPTED_OBJECTS } from '@dev/standIns/perception/scriptedScene';

const VIEW = { aspectRatio: 0.75, pitchDeg: 0 };
const { pole, board, person } = SCRIPTED_OBJECTS;

function analyzeScene(objects, view = VIEW) {
  return analyzeDepth(view, renderDepth(view, objects), renderBoxes(view, objects));
}

it.each([-30, -10, 0, 15, 30])('finds nothing on open ground at a pitch of %d°', (pitchDeg) => {
  expect(analyzeScene([], { ...VIEW, pitchDeg }).sightings).toEqual([]);
});

it('gives a pole its distance and bearing', () => {
  expect(analyzeScene([{ ...pole, rightM: 0.5 }]).sightings).toMatchObject([
    {
      heightBand: 'ground',
      distanceM: expect.closeTo(3.04, 1),
      bearingDeg: expect.closeTo(9.5, 0),
    },
  ]);
});

it('leaves a named object to the detector', () => {
  expect(analyzeScene([person]).sightings).toEqual([]);
});

it.each([
  [1.1, 'body'],
  [1.6, 'head'],
])('puts a board from %d m up in the %s band', (bottomM, heightBand) => {
  expect(analyzeScene([{ ...board, bottomM, topM: bottomM + 0.4 }]).sightings).toMatchObject([
    { heightBand, distanceM: null },
  ]);
});

it('ignores a board above head height', () => {
  expect(analyzeScene([{ ...board, bottomM: 2.2, topM: 2.5 }]).sightings).toEqual([]);
});

it('finds a board that the detector calls a bench', () => {
  expect(analyzeScene([{ ...board, label: 'bench' }]).sightings).toMatchObject([
    { heightBand: 'body' },
  ]);
});

it('finds a board whose face has a faint depth step of its own', () => {
  const halves = [
    { ...board, rightM: -0.15, widthM: 0.3 },
    { ...board, rightM: 0.15, widthM: 0.3, forwardM: 2.25 },
  ];

  expect(analyzeScene(halves).sightings).toMatchObject([{ heightBand: 'body' }]);
});

it('does not call a kiosk at 4.5 m hanging', () => {
  const kiosk = { ...pole, widthM: 1.4, topM: 2, forwardM: 4.5 };

  expect(analyzeScene([kiosk]).sightings).toMatchObject([{ heightBand: 'ground' }]);
});

it('counts a drop as occupied', () => {
  const inverseDepth = renderDepth(VIEW, []);
  const farValue = inverseDepth.values[0];
  inverseDepth.values.forEach(
    (_, cell) => cell % 64 < 10 && (inverseDepth.values[cell] = farValue),
  );

  expect(analyzeDepth(VIEW, inverseDepth, []).occupancy).toEqual({
    left: expect.closeTo(0.48, 1),
    center: 0,
    right: 0,
  });
});

it('calls no side free when the depth map is not a number', () => {
  const inverseDepth = { size: 64, values: new Float32Array(64 * 64).fill(NaN) };

  expect(analyzeDepth(VIEW, inverseDepth, []).occupancy).toEqual({ left: 1, center: 1, right: 1 });
});

it('gives the same distance for any scale and offset of the model output', () => {
  const { size, values } = renderDepth(VIEW, [pole]);
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 50 }),
      fc.integer({ min: -500, max: 500 }),
      (scale, offset) => {
        const inverseDepth = { size, values: values.map((value) => scale * value + offset) };
        expect(analyzeDepth(VIEW, inverseDepth, []).sightings[0].distanceM).toBeCloseTo(3, 1);
      },
    ),
    { seed: 7, numRuns: 20 },
  );
});
