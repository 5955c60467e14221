import { DESTINATION } from './support/destination';
import { expect, test } from './support/fixtures';
import { setScene } from './support/scriptedCamera';
import { findBrokenWords, findClippedTexts } from './support/textLayout';

test.use({ textScale: 2 });

test('the steps of a route break no street name', async ({ app, page }) => {
  await app.open();
  await app.previewRoute(DESTINATION);
  await expect(page.getByText('Cross Aleksanterinkatu')).toBeVisible();
  expect(await findBrokenWords(page)).toEqual([]);
});

test('the controls of a walk are on screen without scrolling', async ({ app, page }) => {
  await app.open();
  await app.startWalk(DESTINATION);
  for (const name of ['Describe', 'Mark hazard', 'Repeat instruction', 'End', 'Voice command']) {
    await expect(page.getByRole('button', { name, exact: true })).toBeInViewport({ ratio: 1 });
  }
});

test('a long announcement is shown whole', async ({ app, page }) => {
  await app.open();
  await app.press('walk.freeWalk');
  await app.skipTime(15_000);
  await setScene(app, { isCovered: true });
  await app.skipUntil(() =>
    window.preview.services.announcer.store.getState().latestUtterance.text.includes('covered'),
  );

  await expect(page.getByText(/^The camera is covered or/)).toBeInViewport({ ratio: 1 });
  expect(await findClippedTexts(page)).toEqual([]);
});
