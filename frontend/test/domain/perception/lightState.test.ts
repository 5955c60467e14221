import fc from 'fast-check';

import {
  getCurrentLight,
  getLightBearingDeg,
  INITIAL_LIGHT_TRACKER,
  updateLightTracker,
} from '@/domain/perception/lightState';

const FRAME_MS = 250;
const green = { color: 'green', confidence: 0.9, distanceM: 12 };
const red = { ...green, color: 'red' };

function readFrames(frames, frameMs = FRAME_MS) {
  const tracker = frames.reduce(
    (previous, readings, index) =>
      updateLightTracker(previous, { readings, directionDeg: 0 }, index * frameMs),
    INITIAL_LIGHT_TRACKER,
  );
  return getCurrentLight(tracker, (frames.length - 1) * frameMs);
}

const repeatFrame = (readings, count) => Array(count).fill(readings);

it('confirms green on the third consecutive frame', () => {
  expect(readFrames(repeatFrame([green], 2))).toBeNull();
  expect(readFrames(repeatFrame([green], 3))).toMatchObject({ state: 'green', distanceM: 12 });
});

it('starts the count again after a frame without the light', () => {
  expect(readFrames([[green], [green], [], [green], [green]])).toBeNull();
});

it('does not join frames that are a second apart', () => {
  expect(readFrames(repeatFrame([green], 5), 1000)).toBeNull();
});

it('needs a confidence of 0.7', () => {
  expect(readFrames(repeatFrame([{ ...green, confidence: 0.69 }], 9))).toBeNull();
  expect(readFrames(repeatFrame([{ ...green, confidence: 0.7 }], 3))?.state).toBe('green');
});

it('confirms nothing while two housings disagree', () => {
  expect(readFrames(repeatFrame([green, red], 9))).toBeNull();
});

it('keeps green through a short occlusion, and loses it after a second', () => {
  expect(readFrames([...repeatFrame([green], 3), ...repeatFrame([], 3)])?.state).toBe('green');
  expect(readFrames([...repeatFrame([green], 3), ...repeatFrame([], 4)])).toBeNull();
});

it('ends green on the first red figure, at any confidence', () => {
  expect(readFrames([...repeatFrame([green], 3), [{ ...red, confidence: 0.2 }]])).toBeNull();
});

it('does not call green fresh when red was last seen long before', () => {
  const frames = [...repeatFrame([red], 3), ...repeatFrame([], 12), ...repeatFrame([green], 3)];

  expect(readFrames(frames)).toMatchObject({ state: 'green', isSeenToChange: false });
});

it('is never green without three green frames since the last red figure', () => {
  const frame = fc.constantFrom([], [green], [green], [red], [green, red]);
  fc.assert(
    fc.property(fc.array(frame, { minLength: 1, maxLength: 30 }), (frames) => {
      const lastRedIndex = frames.findLastIndex((readings) => readings.includes(red));
      const pattern = frames
        .slice(lastRedIndex + 1)
        .map(({ length }) => length)
        .join('');
      return readFrames(frames)?.state !== 'green' || pattern.includes('111');
    }),
    { seed: 7, numRuns: 500 },
  );
});

describe('getLightBearingDeg', () => {
  const mode = { phase: 'approaching', bearingDeg: 10, crossing: { controlType: 'signals' } };

  it('gives the crossing relative to the camera, across north', () => {
    expect(getLightBearingDeg(mode, 355)).toBe(15);
  });

  it('gives nothing while the heading is unknown', () => {
    expect(getLightBearingDeg(mode, null)).toBeNull();
  });

  it('looks straight ahead on a Free walk, where the crossing has no bearing', () => {
    expect(getLightBearingDeg({ ...mode, bearingDeg: null }, null)).toBe(0);
  });
});
