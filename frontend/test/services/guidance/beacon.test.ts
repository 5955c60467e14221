import { buildWalkRequest, ROUTE_L } from '@test/support/buildPlan';
import { startTestWalk } from '@test/support/startTestWalk';
import { createPath, standAt, walkPath } from '@test/support/walkPath';

test('the beacon is silent on a straight leg walked well, whatever the sideways GPS error', async () => {
  const { device } = await startTestWalk();
  await walkPath(device, createPath([9, 0], [9, 75]));
  expect(device.beaconPulses.getState()).toEqual([]);
});

test('before a right turn the beacon pans right and quickens', async () => {
  const { device } = await startTestWalk();
  await walkPath(device, createPath([0, 0], [0, 100]));
  const pulses = device.beaconPulses.getState();
  const intervalsMs = pulses
    .slice(1)
    .map(({ startedAtMs }, i) => startedAtMs - pulses[i]!.startedAtMs);
  expect(pulses.at(-1)!.pan).toBeGreaterThan(0.9);
  expect(intervalsMs.at(-1)).toBeLessThan(intervalsMs[0]!);
});

test('the beacon stops once the turn is made', async () => {
  const { device, getWalkedM } = await startTestWalk();
  await walkPath(device, createPath([0, 0], [0, 100], [60, 100]));
  expect(getWalkedM(device.beaconPulses.getState().at(-1)!.startedAtMs)).toBeLessThan(106);
});

test('a walker who veers right hears the beacon on the left', async () => {
  const { device } = await startTestWalk();
  await walkPath(device, createPath([0, 0], [0, 20], [8, 28]));
  expect(device.beaconPulses.getState().at(-1)!.pan).toBeCloseTo(-0.5, 1);
});

test('the beacon is silent at a kerb, even with a turn just beyond', async () => {
  const { device } = await startTestWalk(
    buildWalkRequest(ROUTE_L, { crossings: [{ offsetM: 90 }] }),
  );
  await walkPath(device, createPath([0, 0], [0, 90]));
  await standAt(device, [0, 90], 10);
  expect(device.beaconPulses.getState()).toEqual([]);
});

test('the beacon follows the spatial audio setting', async () => {
  const { device } = await startTestWalk(undefined, { settings: { spatialAudio: false } });
  await walkPath(device, ROUTE_L);
  expect(device.beaconPulses.getState()).toEqual([]);
});
