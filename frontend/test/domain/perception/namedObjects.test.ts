import { locateNamedObjects } from '@/domain/perception/namedObjects';
import { renderBoxes, SCRIPTED_OBJECTS } from '@dev/standIns/perception/scriptedScene';

const LEVEL_VIEW = { aspectRatio: 0.75, pitchDeg: 0 };
const { person } = SCRIPTED_OBJECTS;

function locateObject(object, view = LEVEL_VIEW) {
  return locateNamedObjects(view, renderBoxes(view, [object]))[0];
}

it('gives a foot on the lower edge of a level frame the distance 1.4 m / tan(33.5°)', () => {
  const box = { label: 'bicycle', score: 0.9, left: 0.4, right: 0.6, top: 0.7, bottom: 1 };

  expect(locateNamedObjects(LEVEL_VIEW, [box])[0].distanceM).toBeCloseTo(2.115, 2);
});

it.each([-15, 0, 10])('finds a person at 4 m with the camera pitched by %d°', (pitchDeg) => {
  expect(
    locateObject({ ...person, forwardM: 4 }, { ...LEVEL_VIEW, pitchDeg }).distanceM,
  ).toBeCloseTo(4, 1);
});

it('gives a negative bearing to the left', () => {
  expect(locateObject({ ...person, forwardM: 4, rightM: -1 }).bearingDeg).toBeCloseTo(-14, 0);
});

it('takes an object that the frame cuts off as near', () => {
  expect(locateObject({ ...person, forwardM: 1 }).distanceM).toBeLessThan(2);
});

it("measures a child's distance by the feet, not by the height of an adult", () => {
  expect(locateObject({ ...person, forwardM: 3, topM: 1.1 }).distanceM).toBeCloseTo(3, 1);
});

it('tells a stop sign at head height from one overhead', () => {
  const sign = { ...person, label: 'stopSign', widthM: 0.75, forwardM: 3 };

  expect(locateObject({ ...sign, bottomM: 1.6, topM: 2.35 })).toMatchObject({
    heightBand: 'head',
    isOverhead: false,
  });
  expect(locateObject({ ...sign, bottomM: 2.3, topM: 3.05 }).isOverhead).toBe(true);
});

it('ignores a box below a confidence of 0.5', () => {
  const [box] = renderBoxes(LEVEL_VIEW, [person]);

  expect(
    locateNamedObjects(LEVEL_VIEW, [
      { ...box, score: 0.49 },
      { ...box, score: 0.5 },
    ]),
  ).toHaveLength(1);
});

it('ignores a bench as wide as the frame, which is a zebra crossing', () => {
  const box = { label: 'bench', score: 0.6, left: 0, right: 0.99, top: 0.5, bottom: 1 };

  expect(locateNamedObjects(LEVEL_VIEW, [box])).toEqual([]);
});
