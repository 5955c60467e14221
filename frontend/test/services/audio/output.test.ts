import { createTestAnnouncer } from '@test/services/audio/createTestAnnouncer';

const RIGHT = { pan: 0.5, gain: 0.6 };

test("an object's earcon and words come from its position", async () => {
  const { announce, advance, getLines, device } = await createTestAnnouncer();
  announce('pathObstacle', 'Pole.', { earcon: 'obstacle', position: RIGHT });
  await advance(1000);

  expect(device.earcons.getState()).toMatchObject([{ position: RIGHT }]);
  expect(getLines()).toMatchObject([{ position: RIGHT }]);
});

test('without panned speech the earcon is panned and the words are still spoken', async () => {
  const { announce, advance, getLines, device } = await createTestAnnouncer();
  device.pannedSpeech.isAvailable = false;
  announce('pathObstacle', 'Pole.', { earcon: 'obstacle', position: RIGHT });
  await advance(1000);

  expect(device.earcons.getState()).toMatchObject([{ position: RIGHT }]);
  expect(getLines()).toMatchObject([{ text: 'Pole.', position: undefined }]);
});

test('with spatial audio off nothing is panned or attenuated', async () => {
  const { announce, advance, getLines, settings, device } = await createTestAnnouncer();
  await settings.update({ spatialAudio: false });
  announce('pathObstacle', 'Pole.', { earcon: 'obstacle', position: RIGHT });
  await advance(1000);

  expect(device.earcons.getState()).toMatchObject([{ position: { pan: 0, gain: 1 } }]);
  expect(getLines()).toMatchObject([{ position: undefined }]);
});

test('turn earcons come from their side and vibrate', async () => {
  const { announce, advance, device } = await createTestAnnouncer();
  announce('turnPrompt', 'Turn left.', { earcon: 'turnLeft' });
  announce('turnPrompt', 'Turn right.', { earcon: 'turnRight' });
  await advance(5000);

  expect(device.earcons.getState().map(({ position }) => position.pan)).toEqual([-0.8, 0.8]);
  expect(device.haptics.vibrations).toEqual(['turnLeft', 'turnRight']);
});

test('an empty text plays the earcon alone', async () => {
  const { announce, advance, getEarcons, getTexts, outcomes } = await createTestAnnouncer();
  announce('turnPrompt', '', { earcon: 'confirm' });
  await advance(1000);

  expect([getEarcons(), getTexts(), outcomes['']]).toEqual([['confirm'], [], 'spoken']);
});

test('on a closed output an earcon leads and the words wait 500 ms', async () => {
  const { announce, advance, getEarcons, getLines, releaseOutput, device } =
    await createTestAnnouncer();
  releaseOutput();
  await advance(10_000);
  const announcedAtMs = device.clock.getNowMs();
  announce('information', 'Route saved.');
  await advance(1000);

  expect(getEarcons()).toEqual(['notice']);
  expect(getLines()[0].startedAtMs - announcedAtMs).toBe(500);
});

test('the output closes after its last use', async () => {
  const { announce, advance, releaseOutput, device } = await createTestAnnouncer();
  announce('information', 'The walk has ended and the route is saved in the route book.');
  releaseOutput();
  await advance(4000);
  expect(device.audioOutput.isOpen).toBe(true);

  await advance(4000);
  expect(device.audioOutput.isOpen).toBe(false);
});

test('other apps duck only while an announcement plays', async () => {
  const { announce, advance, device } = await createTestAnnouncer();
  announce('turnPrompt', 'Turn left.');
  expect(device.audioOutput.isDucking).toBe(true);

  await advance(2000);
  expect(device.audioOutput.isDucking).toBe(false);
});

test('a new speech rate applies from the next sentence', async () => {
  const { announce, advance, settings, device } = await createTestAnnouncer();
  const speak = jest.spyOn(device.speech, 'speak');
  announce('turnPrompt', 'Off route. Turn around.');
  await advance(300);
  await settings.update({ speechRate: 2 });
  await advance(2000);

  expect(speak.mock.calls.map(([, { rate }]) => rate)).toEqual([1, 2]);
});

test('the beacon keeps its rhythm while its direction changes', async () => {
  const { announcer, advance, device } = await createTestAnnouncer();
  const startMs = device.clock.getNowMs();
  announcer.setBeacon({ pan: -0.5, intervalMs: 800 });
  await advance(1000);
  announcer.setBeacon({ pan: 0.25, intervalMs: 800 });
  await advance(1000);
  announcer.setBeacon(null);
  await advance(5000);

  const pulses = device.beaconPulses.getState();
  expect(pulses.map(({ pan, startedAtMs }) => [pan, startedAtMs - startMs])).toEqual([
    [-0.5, 0],
    [-0.5, 800],
    [0.25, 1600],
  ]);
});

test.each([
  ['while crossing', ({ announcer }) => announcer.setCrossing(true)],
  ['during dictation', ({ announcer }) => announcer.holdSpeech()],
  ['during a call', ({ device }) => device.audioOutput.emitEvent('interruptionBegan')],
  [
    'during speech',
    ({ announce }) => announce('turnPrompt', 'In 50 metres, turn right onto Abbey Lane.'),
  ],
  ['with spatial audio off', ({ settings }) => settings.update({ spatialAudio: false })],
])('the beacon is silent %s', async (_name, arrange) => {
  const context = await createTestAnnouncer();
  await arrange(context);
  context.announcer.setBeacon({ pan: 1, intervalMs: 500 });
  await context.advance(2000);

  expect(context.device.beaconPulses.getState()).toEqual([]);
});

test('the output stays open during dictation, also outside a walk', async () => {
  const { announcer, advance, releaseOutput, device } = await createTestAnnouncer();
  releaseOutput();
  announcer.holdSpeech();
  await advance(10_000);

  expect(device.audioOutput.isOpen).toBe(true);
});
