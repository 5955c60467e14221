import { execFileSync } from 'node:child_process';

/** node-web-audio-api is a native add-on that Jest's module sandbox cannot load. */
function measureChannels(positions) {
  const script = require.resolve('@test/platform/audio/measureChannels.ts');
  const output = execFileSync(
    process.execPath,
    ['--import', 'tsx', script, JSON.stringify(positions)],
    {
      encoding: 'utf8',
    },
  );
  return JSON.parse(output);
}

const [left, center, halfRight, right, distant] = measureChannels([
  { pan: -1, gain: 1 },
  { pan: 0, gain: 1 },
  { pan: 0.5, gain: 1 },
  { pan: 1, gain: 1 },
  { pan: 0, gain: 0.2 },
]);

test('a sound at either end is in one channel only', () => {
  expect(left).toEqual([expect.closeTo(1, 3), expect.closeTo(0, 3)]);
  expect(right).toEqual([expect.closeTo(0, 3), expect.closeTo(1, 3)]);
});

test('a sound ahead is equal in both channels, at constant power', () => {
  expect(center).toEqual([expect.closeTo(0.707, 3), expect.closeTo(0.707, 3)]);
});

test('a sound 45° to the right is 7.7 dB louder in the right channel', () => {
  expect(20 * Math.log10(halfRight[1] / halfRight[0])).toBeCloseTo(7.7, 1);
});

test('gain 0.2 gives a fifth of the amplitude', () => {
  expect(distant[0] / center[0]).toBeCloseTo(0.2, 3);
});
