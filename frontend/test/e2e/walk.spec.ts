import { DESTINATION } from './support/destination';
import { expect, test } from './support/fixtures';

test('acceptance check 2: starting a walk speaks the instruction, distance and ETA', async ({
  app,
}) => {
  await app.open();

  await app.startWalk(DESTINATION);
  await app.skipTime(30_000);

  expect(await app.getTranscript()).toMatch(/[Ff]ollow .+\d+ metres in all, arriving at \d+:\d\d/s);
});

test('acceptance check 2: the steps are swiped one by one', async ({ app, page }) => {
  await app.open();
  await app.previewRoute(DESTINATION);
  const pager = page.getByRole('slider');
  const { x, y } = await pager.boundingBox();

  await page.mouse.move(x + 250, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + 50, y + 40, { steps: 8 });
  await page.mouse.up();

  await expect(pager).toHaveAttribute('aria-valuetext', /Step 2 of \d+/);
});

test('acceptance check 9: a wrong turn gives "Off route" and a new route to arrival', async ({
  app,
  page,
}) => {
  await app.open();
  await app.startWalk(DESTINATION);
  await app.setWalker({ isWalking: true });
  await app.skipTime(20_000);

  await page.evaluate(() => window.preview.walker.takeWrongTurn());
  await app.skipTime(60_000);
  await app.walkToArrival();
  await app.skipTime(15_000);

  expect(await app.getTranscript()).toMatch(/Off route.+New route.+[Ff]ollow.+You have arrived/s);
});

test('an unreachable server is explained in plain words', async ({ app, page }) => {
  await app.open();
  await page.route('**/places?*', (route) => route.abort());

  await app.search(DESTINATION);

  await expect(
    page.getByText('Search needs a connection; open a saved route instead'),
  ).toBeVisible();
});

test('a walk is offered again after the app is closed', async ({ app, page }) => {
  await app.open();
  await app.startWalk(DESTINATION);

  await page.reload();
  await page.getByRole('button', { name: 'Resume walk' }).click();

  await expect(page.getByRole('button', { name: 'Repeat instruction' })).toBeVisible();
});
