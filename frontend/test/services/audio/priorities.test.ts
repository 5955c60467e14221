import { createTestAnnouncer } from '@test/services/audio/createTestAnnouncer';

const TWO_SENTENCE_PROMPT = 'Crossing Market Street in 25 metres. Lights with sound.';

test('waiting announcements are spoken from most to least urgent', async () => {
  const { announcer, announce, advance, getTexts } = await createTestAnnouncer();
  const releaseHold = announcer.holdSpeech();
  announce('information', 'Progress.');
  announce('object', 'Bench.');
  announce('turnPrompt', 'Turn left.');
  announce('pathObstacle', 'Pole.');
  announce('hangingObstacle', 'Sign.');
  releaseHold();
  await advance(10_000);

  expect(getTexts()).toEqual(['Sign.', 'Pole.', 'Turn left.', 'Bench.', 'Progress.']);
});

test("an obstacle's earcon sounds at once over a turn prompt", async () => {
  const { announce, advance, getEarcons } = await createTestAnnouncer();
  announce('turnPrompt', TWO_SENTENCE_PROMPT, { earcon: 'crossing' });
  await advance(1000);
  announce('hangingObstacle', 'Sign.', { earcon: 'hangingObstacle' });

  expect(getEarcons()).toEqual(['crossing', 'hangingObstacle']);
});

test("an obstacle's words come between the sentences of a turn prompt", async () => {
  const { announce, advance, getTexts, getLines, outcomes } = await createTestAnnouncer();
  announce('turnPrompt', TWO_SENTENCE_PROMPT);
  await advance(1000);
  announce('pathObstacle', 'Pole.', { earcon: 'obstacle' });
  await advance(10_000);

  expect(getTexts()).toEqual([
    'Crossing Market Street in 25 metres.',
    'Pole.',
    'Lights with sound.',
  ]);
  expect(getLines().some(({ wasCut }) => wasCut)).toBe(false);
  expect(outcomes[TWO_SENTENCE_PROMPT]).toBe('spoken');
});

test('a hanging obstacle cuts the words of an obstacle in the path', async () => {
  const { announce, advance, getLines } = await createTestAnnouncer();
  announce('pathObstacle', 'Bicycle ahead, clear on the left.');
  await advance(500);
  announce('hangingObstacle', 'Sign.');
  await advance(500);

  expect(getLines()).toMatchObject([{ wasCut: true }, { text: 'Sign.' }]);
});

test('a turn prompt that waits for an obstacle is led by a short earcon', async () => {
  const { announce, advance, getEarcons } = await createTestAnnouncer();
  announce('pathObstacle', 'Pole ahead.', { earcon: 'obstacle' });
  announce('turnPrompt', 'Turn left.');
  await advance(5000);

  expect(getEarcons()).toEqual(['obstacle', 'notice']);
});

test('an endless series of obstacles delays a turn prompt by less than 3 s', async () => {
  const { announce, advance, getLines, device } = await createTestAnnouncer();
  announce('hangingObstacle', 'Hanging sign.');
  const queuedAtMs = device.clock.getNowMs();
  announce('turnPrompt', 'Turn left.');
  for (let index = 0; index < 50; index++) {
    announce('hangingObstacle', `Hanging sign ${index}`, { earcon: 'hangingObstacle' });
    await advance(200);
  }

  const prompt = getLines().find(({ kind }) => kind === 'turnPrompt');
  expect(prompt.startedAtMs - queuedAtMs).toBeLessThan(3000);
});

test('a description continues from the sentence that a turn prompt cut', async () => {
  const { announce, advance, getLines } = await createTestAnnouncer();
  announce('information', 'Mill Street. Two people ahead. A bench.', { isResumable: true });
  await advance(1500);
  announce('turnPrompt', 'Turn left.');
  await advance(10_000);

  expect(getLines()).toMatchObject([
    { text: 'Mill Street. Two people ahead.', wasCut: true },
    { text: 'Turn left.' },
    { text: 'Two people ahead. A bench.' },
  ]);
});

test('the text is computed when the announcement leaves the queue', async () => {
  const { announce, advance, getTexts } = await createTestAnnouncer();
  let distanceM = 30;
  announce('pathObstacle', 'Pole ahead.');
  announce('turnPrompt', 'turn', { getText: () => `Turn in ${distanceM} metres.` });
  distanceM = 15;
  await advance(5000);

  expect(getTexts()).toEqual(['Pole ahead.', 'Turn in 15 metres.']);
});

test.each([
  ['stale', () => ({ getText: () => null })],
  ['expired', (nowMs) => ({ expiresAtMs: nowMs + 1000 })],
])('a waiting announcement that is %s is dropped', async (_name, getFields) => {
  const { announce, advance, getTexts, outcomes, device } = await createTestAnnouncer();
  announce('turnPrompt', TWO_SENTENCE_PROMPT);
  announce('object', 'Bench.', getFields(device.clock.getNowMs()));
  await advance(10_000);

  expect(getTexts()).toEqual([TWO_SENTENCE_PROMPT]);
  expect(outcomes['Bench.']).toBe('dropped');
});

test('an announcement replaces a waiting one with the same key', async () => {
  const { announce, advance, getTexts, outcomes } = await createTestAnnouncer();
  announce('turnPrompt', 'Turn left.');
  announce('turnPrompt', 'Red light.', { key: 'light' });
  announce('turnPrompt', 'Green light.', { key: 'light' });
  await advance(5000);

  expect(getTexts()).toEqual(['Turn left.', 'Green light.']);
  expect(outcomes['Red light.']).toBe('dropped');
});

test('a canceled turn prompt ends its sentence and no more', async () => {
  const { announcer, announce, advance, getLines } = await createTestAnnouncer();
  announce('turnPrompt', TWO_SENTENCE_PROMPT, { key: 'guidance/crossing' });
  await advance(1000);
  announcer.cancel('guidance/');
  await advance(10_000);

  expect(getLines()).toMatchObject([
    { sentences: ['Crossing Market Street in 25 metres. '], wasCut: false },
  ]);
});

test('a canceled description stops at once', async () => {
  const { announcer, announce, advance } = await createTestAnnouncer();
  announce('information', 'Two people and a bicycle ahead.', { key: 'scene', isResumable: true });
  await advance(1000);
  announcer.cancel('scene');

  expect(announcer.store.getState().isSpeaking).toBe(false);
});

test('while crossing, other announcements wait for the far kerb', async () => {
  const { announcer, announce, advance, getTexts } = await createTestAnnouncer();
  announcer.setCrossing(true);
  announce('turnPrompt', 'Follow Abbey Lane.');
  announce('pathObstacle', 'Car.', { isAudibleWhileCrossing: true });
  await advance(10_000);
  expect(getTexts()).toEqual(['Car.']);

  announcer.setCrossing(false);
  await advance(1000);
  expect(getTexts()).toEqual(['Car.', 'Follow Abbey Lane.']);
});

test('during dictation only the earcon of an obstacle sounds', async () => {
  const { announcer, announce, advance, getTexts, getEarcons } = await createTestAnnouncer();
  announcer.holdSpeech();
  announce('turnPrompt', 'Turn left.', { earcon: 'turnLeft' });
  announce('pathObstacle', 'Pole.', { earcon: 'obstacle' });
  await advance(5000);

  expect(getTexts()).toEqual([]);
  expect(getEarcons()).toEqual(['obstacle']);
});

test('a completion callback may announce again', async () => {
  const { announce, advance, getTexts } = await createTestAnnouncer();
  announce('information', 'First.', { onFinish: () => announce('information', 'Second.') });
  await advance(5000);

  expect(getTexts()).toEqual(['First.', 'Second.']);
});

test("an obstacle in the path does not sound over a hanging obstacle's warning", async () => {
  const { announce, advance, getEarcons } = await createTestAnnouncer();
  announce('hangingObstacle', 'Hanging sign.', { earcon: 'hangingObstacle' });
  announce('pathObstacle', 'Pole.', { earcon: 'obstacle' });
  expect(getEarcons()).toEqual(['hangingObstacle']);

  await advance(2000);
  expect(getEarcons()).toEqual(['hangingObstacle', 'obstacle']);
});

test("an obstacle's earcon sounds at once over urgent words that have no earcon", async () => {
  const { announce, advance, getEarcons } = await createTestAnnouncer();
  announce('pathObstacle', 'The light looks red.');
  await advance(500);
  announce('pathObstacle', 'Pole.', { earcon: 'obstacle' });

  expect(getEarcons()).toEqual(['notice', 'obstacle']);
});
