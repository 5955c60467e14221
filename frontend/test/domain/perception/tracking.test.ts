import { INITIAL_TRACKER, updateTracker } from '@/domain/perception/tracking';
import { PERSON } from '@test/fixtures/perception/sightings';

const BOARD = { ...PERSON, label: 'obstacle', heightBand: 'body', distanceM: null };

/** Feeds one list of sightings every 500 ms to a walker at `speedMps`. */
function trackFrames(frames, speedMps = 1) {
  return frames.reduce(
    (tracker, sightings, index) =>
      updateTracker(tracker, sightings, {
        timeMs: 500 * index,
        odometerM: 0.5 * index * speedMps,
        speedMps,
      }),
    INITIAL_TRACKER,
  ).tracks;
}

it('keeps two people apart by bearing, in whichever order they are listed', () => {
  const [left, right] = [-10, 10].map((bearingDeg) => ({ ...PERSON, bearingDeg }));

  expect(
    trackFrames([
      [left, right],
      [right, left],
    ]).map(({ id }) => id),
  ).toEqual([2, 1]);
});

it('starts a new track after 1.5 s without a sighting', () => {
  expect(trackFrames([[PERSON], [], [], [PERSON]])[0].id).toBe(1);
  expect(trackFrames([[PERSON], [], [], [], [PERSON]])[0].id).toBe(2);
});

it('takes a distance from growth: 20% wider after 0.5 m is 2.5 m away', () => {
  expect(
    trackFrames([[{ ...BOARD, widthDeg: 15 }], [{ ...BOARD, widthDeg: 18 }]])[0].distanceM,
  ).toBeCloseTo(2.5);
});

it('is not misled by one frame that merged the board with its background', () => {
  const frames = [30, 15, 18].map((widthDeg) => [{ ...BOARD, widthDeg }]);

  expect(trackFrames(frames)[0].distanceM).toBeCloseTo(2.5);
});

it('takes a region that does not grow as far away', () => {
  expect(trackFrames([[BOARD], [BOARD]])[0].distanceM).toBe(Infinity);
});

it('does not take an object for a companion while the walker stands', () => {
  expect(trackFrames(Array(10).fill([PERSON]), 0)[0].isCompanion).toBe(false);
});

it('stops treating a person as a companion once the gap closes', () => {
  const frames = Array(6).fill([PERSON]);
  const closingFrames = [2.6, 2.2].map((distanceM) => [{ ...PERSON, distanceM }]);

  expect(trackFrames(frames)[0].isCompanion).toBe(true);
  expect(trackFrames([...frames, ...closingFrames])[0].isCompanion).toBe(false);
});
