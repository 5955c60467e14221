import { expect, test } from './support/fixtures';
import {
  connectEarbuds,
  performGesture,
  skipToEndOfDescription,
  startSceneWalk,
} from './support/scene';

const OFFLINE_MESSAGE = 'Scene description offline; download the local model in Settings';

const getModal = (page) => page.getByRole('dialog', { name: 'Around you' });
const getWalkStatus = (page) =>
  page.evaluate(() => window.preview.services.navigationSession.store.getState().walk.status);

test('acceptance check 5: Describe speaks street, heading, landmarks and the frame, then guides on', async ({
  app,
  page,
}) => {
  await app.open();
  await startSceneWalk(app);
  const describeResponse = page.waitForResponse(
    (response) => response.url().includes('/describe') && response.request().method() === 'POST',
  );

  await app.press('scene.describe');
  await expect(getModal(page)).toBeVisible();
  expect((await describeResponse).status()).toBe(200);
  await skipToEndOfDescription(app);

  expect(await app.getTranscript()).toMatch(
    /You are on .+\. Facing [a-z-]+\. .+, \d+ metres.+\nA bench on the left\. 2 people ahead\. .+Pharmacy/,
  );
  await expect(getModal(page)).toBeHidden();
  await expect(page.getByRole('button', { name: 'Repeat instruction' })).toBeVisible();
  expect(await getWalkStatus(page)).toBe('guiding');
});

test('acceptance check 6: offline, Describe asks for the local model, and describes once it is downloaded', async ({
  app,
  page,
}) => {
  await app.open();
  await startSceneWalk(app);
  await app.setOnline(false);
  await app.press('scene.describe');
  await expect(getModal(page).getByText(OFFLINE_MESSAGE)).toBeVisible();
  await skipToEndOfDescription(app);
  expect(await app.getTranscript()).toContain(OFFLINE_MESSAGE);
  expect(await app.getTranscript()).not.toContain('2 people ahead.');

  await app.setOnline(true);
  await app.press('walk.minimize');
  await app.press('common.tabs.settings', 'tab');
  await app.press('scene.model.actionName.download');
  await expect(page.getByText('Ready · 7.6 MB', { exact: true })).toBeVisible();
  await app.setOnline(false);
  await app.press('common.tabs.home', 'tab');
  await app.press('home.currentWalk.title');
  await app.press('scene.describe');
  await skipToEndOfDescription(app);

  expect(await app.getTranscript()).toContain('A bench on the left. 2 people ahead.');
});

test('a tap anywhere closes the description', async ({ app, page }) => {
  await app.open();
  await startSceneWalk(app);
  await app.press('scene.describe');

  await getModal(page).getByText('In front of you').click();

  await expect(getModal(page)).toBeHidden({ timeout: 2000 });
  expect(await getWalkStatus(page)).toBe('guiding');
});

test('on a Free walk a nod describes and a shake dismisses', async ({ app, page }) => {
  await app.open({ settings: { headGestures: true } });
  await connectEarbuds(app);
  await app.press('walk.freeWalk');
  await app.expectText('scene.describe');

  await performGesture(app, 'nod');
  await expect(getModal(page)).toBeVisible();
  await performGesture(app, 'shake');

  await expect(getModal(page)).toBeHidden({ timeout: 2000 });
});
