import fc from 'fast-check';

import { PRIORITIES } from '@/domain/announcements/announcement';
import { createSimulatedDevice } from '@dev/simulation/createSimulatedDevice';
import { createTestAnnouncer } from '@test/services/audio/createTestAnnouncer';

test('an engine that never calls back does not block the queue', async () => {
  const { announce, advance, getTexts, outcomes, device } = await createTestAnnouncer();
  device.speech.behavior = 'neverCallsBack';
  announce('turnPrompt', 'Turn left.');
  announce('turnPrompt', 'Follow Mill Street.');
  await advance(4000);

  expect(getTexts()).toEqual(['Turn left.', 'Follow Mill Street.']);
  expect(outcomes['Turn left.']).toBe('failed');
});

test('a sentence that the engine rejects once is tried again', async () => {
  const { announce, advance, getTexts, device } = await createTestAnnouncer();
  jest.spyOn(device.speech, 'speak').mockRejectedValueOnce(new Error('Engine is starting'));
  announce('turnPrompt', 'Turn left.');
  await advance(2000);

  expect(getTexts()).toEqual(['Turn left.']);
});

test('a failed engine is signaled by an earcon', async () => {
  const { announce, advance, getEarcons, device } = await createTestAnnouncer();
  device.speech.behavior = 'rejects';
  announce('turnPrompt', 'Turn left.', { earcon: 'turnLeft' });
  await advance(2000);

  expect(getEarcons()).toEqual(['turnLeft', 'speechFailure']);
});

test('the screen reader says only what the engine failed to say', async () => {
  const { announce, advance, device } = await createTestAnnouncer();
  device.screenReader.isEnabled.setState(true);
  announce('turnPrompt', 'Turn left.');
  await advance(2000);
  device.speech.behavior = 'rejects';
  announce('turnPrompt', 'Turn right.');
  await advance(2000);

  expect(device.screenReader.announcements).toEqual(['Turn right.']);
});

test('nothing from before or during a call is spoken after it', async () => {
  const { announce, advance, getLines, outcomes, device } = await createTestAnnouncer();
  announce('turnPrompt', 'In 50 metres, turn left.');
  announce('information', 'Progress.');
  await advance(500);
  device.audioOutput.emitEvent('interruptionBegan');
  announce('turnPrompt', 'Turn left.');
  await advance(30_000);
  device.audioOutput.emitEvent('interruptionEnded');
  await advance(5000);

  expect(getLines()).toMatchObject([{ text: 'In 50 metres, turn left.', wasCut: true }]);
  expect(Object.values(outcomes)).toEqual(['dropped', 'dropped', 'dropped']);
});

test('a turn vibrates during a call', async () => {
  const { announce, getEarcons, device } = await createTestAnnouncer();
  device.audioOutput.emitEvent('interruptionBegan');
  announce('turnPrompt', 'Turn left.', { earcon: 'turnLeft' });

  expect(device.haptics.vibrations).toEqual(['turnLeft']);
  expect(getEarcons()).toEqual([]);
});

test('a hazard that is announced on every fix of a call vibrates once in 10 s', async () => {
  const { announce, advance, device } = await createTestAnnouncer();
  device.audioOutput.emitEvent('interruptionBegan');
  for (let fixCount = 0; fixCount < 15; fixCount++) {
    announce('turnPrompt', 'Construction.', { earcon: 'hazard' });
    await advance(1000);
  }

  expect(device.haptics.vibrations).toEqual(['hazard', 'hazard']);
});

test.each([
  ['is reported', (output) => output.emitEvent('interruptionEnded')],
  ['is never reported', (output) => (output.isInCall = false)],
])('guidance resumes once when the end of a call %s', async (_name, endCall) => {
  const { announcer, advance, device } = await createTestAnnouncer();
  const onResume = jest.fn();
  announcer.watchResume(onResume);
  device.audioOutput.emitEvent('interruptionBegan');
  await advance(10_000);
  expect(onResume).not.toHaveBeenCalled();

  endCall(device.audioOutput);
  await advance(5000);
  expect(onResume).toHaveBeenCalledTimes(1);
});

test('a walk that starts during a call stays silent', async () => {
  const device = createSimulatedDevice();
  device.audioOutput.isInCall = true;
  const { announce, advance, getTexts } = await createTestAnnouncer(device);
  announce('turnPrompt', 'Head north.');
  await advance(5000);

  expect(getTexts()).toEqual([]);
});

test('a walk that starts just after a call refused a message stays silent', async () => {
  const { announcer, announce, advance, getTexts, releaseOutput, device } =
    await createTestAnnouncer();
  releaseOutput();
  await advance(10_000);
  device.audioOutput.isInCall = true;
  announce('information', 'Route saved.');
  await advance(1000);
  announcer.keepOutputOpen();
  announce('turnPrompt', 'Head north.');
  await advance(5000);

  expect(getTexts()).toEqual([]);
});

test('outside a walk, a message is not spoken over a call that has just begun', async () => {
  const { announce, advance, getTexts, releaseOutput, device } = await createTestAnnouncer();
  releaseOutput();
  device.audioOutput.emitEvent('interruptionBegan');
  announce('information', 'Route saved.');
  await advance(5000);

  expect(getTexts()).toEqual([]);
});

test('outside a walk, a call whose end is never reported does not silence the app', async () => {
  const { announce, advance, getTexts, releaseOutput, device } = await createTestAnnouncer();
  releaseOutput();
  device.audioOutput.emitEvent('interruptionBegan');
  await advance(60_000);
  device.audioOutput.isInCall = false;
  announce('information', 'Route saved.');
  await advance(2000);

  expect(getTexts()).toEqual(['Route saved.']);
});

test('when headphones disconnect, the instruction is repeated and the speaker named', async () => {
  const { announcer, announce, advance, getTexts, device } = await createTestAnnouncer();
  announcer.watchResume(() => announce('turnPrompt', 'Turn left.'));
  device.audioOutput.emitEvent('headphonesDisconnected');
  await advance(10_000);

  expect(getTexts()).toEqual(['Turn left.', 'Headphones disconnected. Using the phone speaker.']);
});

test('the queue and the heartbeat run when no JavaScript timer fires', async () => {
  const device = createSimulatedDevice();
  const lockedClock = { ...device.clock, setTimer: () => () => {} };
  const { announcer, announce, advance, getTexts } = await createTestAnnouncer({
    ...device,
    clock: lockedClock,
  });
  const onHeartbeat = jest.fn();
  announcer.watchHeartbeat(onHeartbeat);
  announce('turnPrompt', 'Turn left.');
  announce('information', 'Progress.');
  await advance(5000);

  expect(getTexts()).toEqual(['Turn left.', 'Progress.']);
  expect(onHeartbeat).toHaveBeenCalledTimes(5);
});

test('location fixes alone move the queue when the audio stream has stalled too', async () => {
  const device = createSimulatedDevice();
  device.audioOutput.setTimer = () => () => {};
  const lockedClock = { ...device.clock, setTimer: () => () => {} };
  const { announcer, announce, advance, getTexts } = await createTestAnnouncer({
    ...device,
    clock: lockedClock,
  });
  announce('turnPrompt', 'Turn left.');
  await advance(1000);
  announcer.tick();

  expect(getTexts()).toEqual(['Turn left.']);
});

test('in any sequence, speech never overlaps and every turn prompt is spoken uncut', async () => {
  const events = fc.array(
    fc.record({ priority: fc.constantFrom(...PRIORITIES), delayMs: fc.nat(2500) }),
    { maxLength: 20, size: 'max' },
  );
  const property = fc.asyncProperty(events, async (sequence) => {
    const { announce, advance, getLines, outcomes } = await createTestAnnouncer();
    for (const [index, { priority, delayMs }] of sequence.entries()) {
      announce(priority, `The ${index} ${priority} begins. Now it ends.`, { earcon: 'notice' });
      await advance(delayMs);
    }
    await advance(90_000);

    const lines = getLines();
    const promptOutcomes = Object.entries(outcomes).filter(([text]) => text.includes('turnPrompt'));
    expect(Object.keys(outcomes)).toHaveLength(sequence.length);
    expect(promptOutcomes.filter(([, outcome]) => outcome !== 'spoken')).toEqual([]);
    expect(lines.filter(({ kind, wasCut }) => kind === 'turnPrompt' && wasCut)).toEqual([]);
    expect(
      lines.slice(1).filter((line, index) => line.startedAtMs < lines[index].endedAtMs),
    ).toEqual([]);
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});
