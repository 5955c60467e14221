import { DESTINATION } from './support/destination';
import { SCRIPTED_OBJECTS } from '@dev/standIns/perception/scriptedScene';

import { expect, test } from './support/fixtures';
import { setScene, setTilt } from './support/scriptedCamera';

const { bicycle, board } = SCRIPTED_OBJECTS;

async function startWalkAndSkipPrompts(app) {
  await app.open();
  await app.startWalk(DESTINATION);
  await app.skipTime(20_000);
}

test('acceptance check 3: an object on the right is panned right, and the next turn prompt plays', async ({
  app,
  page,
}) => {
  await startWalkAndSkipPrompts(app);

  await setScene(app, { objects: [bicycle] });
  await expect(page.getByRole('group', { name: 'Bicycle, 2 metres, on the right.' })).toBeVisible();
  await setScene(app, { objects: [] });
  await app.setWalker({ isWalking: true });
  await app.skipUntil(
    () => window.preview.standIns.transcript.getState().at(-1).kind === 'execute',
  );

  const lines = await page.evaluate(() => window.preview.standIns.transcript.getState());
  expect(lines.find(({ text }) => text.startsWith('Bicycle')).position.pan).toBeGreaterThan(0.15);
});

test('acceptance check 4: a hanging board is announced first, and not once the alert is off', async ({
  app,
  page,
}) => {
  await startWalkAndSkipPrompts(app);

  await setScene(app, { objects: [board, bicycle] });
  await app.skipTime(10_000);
  const lines = await page.evaluate(() => window.preview.standIns.transcript.getState());
  const [firstAlert] = lines.filter(({ position, wasCut }) => position && !wasCut);
  expect(firstAlert.text).toBe('Hanging obstacle at chest height, ahead.');

  await setScene(app, { objects: [] });
  await app.press('walk.minimize');
  await app.press('common.tabs.settings', 'tab');
  await page.getByRole('switch', { name: /hanging/i }).click();
  await app.skipTime(10_000);
  const transcript = await app.getTranscript();
  await setScene(app, { objects: [board] });
  await app.skipTime(10_000);
  expect(await app.getTranscript()).toBe(transcript);
});

test('acceptance check 10: a rotated phone pauses detection, and facing forward resumes it', async ({
  app,
}) => {
  await startWalkAndSkipPrompts(app);

  await setTilt(app, { rollDeg: 90 });
  await app.skipTime(2000);
  await app.expectText('perception.detectionChip.paused');
  expect(await app.getTranscript()).toContain('Camera turned away.');

  await setTilt(app, { rollDeg: 0 });
  await app.skipTime(1000);
  expect(
    await app.page.evaluate(() => window.preview.services.perception.store.getState().status),
  ).toBe('on');
  await app.expectText('perception.detectionChip.on');
});
