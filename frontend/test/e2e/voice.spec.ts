import { DESTINATION } from './support/destination';
import { expect, test } from './support/fixtures';
import { sayCommand, speakText } from './support/voice';

test('a walk is searched, started and ended by voice, and ending asks first', async ({
  app,
  page,
}) => {
  await app.open();
  const getWalk = () =>
    page.evaluate(() => window.preview.services.navigationSession.store.getState().walk);

  await sayCommand(app, 'Take me to hotel');
  await page.getByRole('button', { name: 'Sokos' }).first().waitFor();
  await sayCommand(app, 'Sokos');
  await app.expectText('voice.choice.title');
  await speakText(app, 'the first one');
  await page.getByRole('slider').waitFor();
  await sayCommand(app, 'start');
  await app.expectText('walk.end.label');

  await sayCommand(app, 'stop navigation');
  await app.expectText('walk.end.title');
  expect(await getWalk()).not.toBeNull();
  await sayCommand(app, 'end walk');

  await expect.poll(getWalk).toBeNull();
});

test('dictation fills the search field', async ({ app, page }) => {
  await app.open();

  await app.press('voice.dictate');
  await speakText(app, DESTINATION);

  await expect(page.getByRole('textbox')).toHaveValue(DESTINATION);
  await expect(page.getByRole('button', { name: DESTINATION }).first()).toBeVisible();
});

test('screens are opened and a switch is flipped by voice', async ({ app, page }) => {
  await app.open();

  await sayCommand(app, 'my routes');
  await expect(page.getByText('No saved routes yet').last()).toBeVisible();
  await sayCommand(app, 'go to settings');
  await sayCommand(app, 'spatial audio');

  await expect(page.getByRole('switch', { name: 'Spatial audio' })).not.toBeChecked();
});
