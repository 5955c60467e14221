import fc from 'fast-check';

import { getTurnAngleDeg } from '@/domain/geo/geodesy';
import { IDLE_RECOGNIZER, recognizeGesture } from '@/domain/gestures/recognizeGesture';
import {
  createGaitCurve,
  createLookCurve,
  createNodCurve,
  createShakeCurve,
  sampleHeadMotion,
} from '@dev/simulation/headMotion';

const PROPERTY_OPTIONS = { seed: 8, numRuns: 300 };
const TWO_CYCLES = { amplitudeDeg: 20, frequencyHz: 2, cycleCount: 2, startMs: 500 };

const createDecimalArbitrary = (min, max) =>
  fc
    .integer({ min: Math.round(min * 100), max: Math.round(max * 100) })
    .map((value) => value / 100);

function recognizeGestures(samples) {
  let state = IDLE_RECOGNIZER;
  return samples.flatMap((sample) => {
    const result = recognizeGesture(state, sample);
    state = result.state;
    return result.gesture ?? [];
  });
}

function createGestureArbitrary(minAmplitudeDeg, maxAmplitudeDeg) {
  return fc.record({
    amplitudeDeg: createDecimalArbitrary(minAmplitudeDeg, maxAmplitudeDeg),
    frequencyHz: createDecimalArbitrary(1.5, 3),
    cycleCount: fc.integer({ min: 2, max: 4 }),
    startMs: createDecimalArbitrary(500, 1500),
  });
}

function createGaitArbitrary(maxAmplitudeDeg) {
  return fc
    .record({
      amplitudeDeg: createDecimalArbitrary(0, maxAmplitudeDeg),
      frequencyHz: createDecimalArbitrary(1.25, 2.5),
    })
    .map(createGaitCurve);
}

test('nods of 18 to 35 degrees are recognised once, also while walking', () => {
  fc.assert(
    fc.property(createGestureArbitrary(18, 35), createGaitArbitrary(2.5), (nod, gait) => {
      const samples = sampleHeadMotion({ pitch: [createNodCurve(nod), gait] }, 6000);
      expect(recognizeGestures(samples)).toEqual(['nod']);
    }),
    PROPERTY_OPTIONS,
  );
});

test('shakes of 12 to 30 degrees to each side are recognised once, also while walking', () => {
  fc.assert(
    fc.property(createGestureArbitrary(12, 30), createGaitArbitrary(2.5), (shake, gait) => {
      const samples = sampleHeadMotion({ yaw: [createShakeCurve(shake)], pitch: [gait] }, 6000);
      expect(recognizeGestures(samples)).toEqual(['shake']);
    }),
    PROPERTY_OPTIONS,
  );
});

test('walking bounce of up to 9 degrees from peak to peak is ignored', () => {
  fc.assert(
    fc.property(createGaitArbitrary(4.5), createGaitArbitrary(4.5), (bounce, sway) => {
      expect(recognizeGestures(sampleHeadMotion({ pitch: [bounce], yaw: [sway] }, 10_000))).toEqual(
        [],
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('a heavy gait that swells and fades around the stroke threshold is ignored', () => {
  fc.assert(
    fc.property(
      createDecimalArbitrary(4, 8),
      createDecimalArbitrary(1.5, 2.2),
      createDecimalArbitrary(0.1, 0.3),
      (amplitudeDeg, frequencyHz, swellHz) => {
        const gait = createGaitCurve({ amplitudeDeg, frequencyHz });
        const swell = createGaitCurve({ amplitudeDeg: 0.25, frequencyHz: swellHz });
        const getAngleDeg = (timeMs) =>
          gait(timeMs) * (1 + swell(timeMs)) * Math.min(timeMs / 2000, 1);
        expect(recognizeGestures(sampleHeadMotion({ pitch: [getAngleDeg] }, 20_000))).toEqual([]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('looking both ways for traffic is ignored, however hurried', () => {
  const looks = [
    createDecimalArbitrary(40, 90),
    createDecimalArbitrary(250, 900),
    createDecimalArbitrary(0, 1000),
  ];
  fc.assert(
    fc.property(...looks, (angleDeg, turnMs, dwellMs) => {
      const curve = createLookCurve([-angleDeg, angleDeg, -angleDeg, angleDeg, 0], turnMs, dwellMs);
      expect(recognizeGestures(sampleHeadMotion({ yaw: [curve] }, 11_000))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('small glances to each side are ignored because they dwell', () => {
  const curve = createLookCurve([-25, 25, -25, 25, 0], 300, 300);

  expect(recognizeGestures(sampleHeadMotion({ yaw: [curve] }, 5000))).toEqual([]);
});

test('one dip of the head, as off a kerb, is not a nod', () => {
  const curve = createNodCurve({ ...TWO_CYCLES, cycleCount: 1 });

  expect(recognizeGestures(sampleHeadMotion({ pitch: [curve] }, 3000))).toEqual([]);
});

test('the long rhythm of a flight of stairs is not a nod', () => {
  const curve = createNodCurve({ ...TWO_CYCLES, amplitudeDeg: 14, cycleCount: 12 });

  expect(recognizeGestures(sampleHeadMotion({ pitch: [curve] }, 9000))).toEqual([]);
});

test('a diagonal motion is neither gesture', () => {
  const curve = createShakeCurve(TWO_CYCLES);

  expect(recognizeGestures(sampleHeadMotion({ pitch: [curve], yaw: [curve] }, 3000))).toEqual([]);
});

test('a shake is recognised where the yaw wraps at 180 degrees', () => {
  const samples = sampleHeadMotion({ yaw: [createShakeCurve(TWO_CYCLES)] }, 3000).map((sample) => ({
    ...sample,
    yawDeg: getTurnAngleDeg(0, sample.yawDeg + 180),
  }));

  expect(recognizeGestures(samples)).toEqual(['shake']);
});

test('motion on both sides of a gap in the samples is not joined', () => {
  const samples = sampleHeadMotion({ pitch: [createNodCurve(TWO_CYCLES)] }, 3000).filter(
    ({ timestampMs }) => timestampMs < 850 || timestampMs > 1150,
  );

  expect(recognizeGestures(samples)).toEqual([]);
});
