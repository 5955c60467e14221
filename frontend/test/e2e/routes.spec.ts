import { getDistanceM } from '@/domain/geo/geodesy';

import { DESTINATION } from './support/destination';
import { expect, test } from './support/fixtures';
import {
  completeWalk,
  endWalk,
  openRouteBook,
  openRouteDetail,
  pressNamedButton,
  seedHazard,
  seedRoute,
  walkForDuration,
} from './support/routeBook';

function readVisibleRoutes(page) {
  return page.evaluate(
    () => window.preview.services.routeRepository.store.getState().visibleRoutes,
  );
}

function readFix(page) {
  return page.evaluate(() => window.preview.services.navigationSession.store.getState().walk.fix);
}

test('acceptance check 1: the Route book of a fresh install is empty', async ({ app, page }) => {
  await app.open();

  await openRouteBook(app);

  await expect(page.getByText('No saved routes yet')).toBeVisible();
});

test('acceptance check 7: a walk to a new destination is saved with walkCount 1', async ({
  app,
  page,
}) => {
  await app.open({ walker: { gpsNoiseM: 3 } });
  await app.startWalk(DESTINATION);
  await walkForDuration(app, 30_000);
  await expect(page.getByText(/^Recording · [1-9]/)).toBeVisible();

  await completeWalk(app);
  await app.skipTime(20_000);
  expect(await app.getTranscript()).toMatch(/You have arrived[^]*You can save this route/);
  await page.getByRole('button', { name: 'Save route' }).click();
  await page.getByRole('textbox', { name: 'Route name' }).fill('Department store');
  await page.getByRole('button', { name: 'Save route' }).click();
  await app.press('common.done');
  await page.reload();

  await openRouteBook(app);
  await openRouteDetail(app, 'Department store');
  await expect(page.getByText('Walked 1 time')).toBeVisible();
  expect(await readVisibleRoutes(page)).toMatchObject([{ walkCount: 1, source: 'recorded' }]);
});

test('acceptance check 8: a marked hazard is announced once within 15 m on the next walk', async ({
  app,
  page,
}) => {
  await app.open();
  await app.startWalk(DESTINATION);
  await app.skipTime(2000);
  const start = await readFix(page);
  await walkForDuration(app, 60_000);
  await app.press('routes.hazard.mark');
  await app.press('routes.hazard.types.construction', 'radio');
  await page.getByRole('textbox').fill('Barrier across the left half');
  await app.press('routes.hazard.save');
  await walkForDuration(app, 40_000);
  await endWalk(app);
  await page.getByRole('textbox', { name: 'Route name' }).fill('Errand');
  await app.press('routes.save.title');

  await page.evaluate((fix) => window.preview.walker.moveTo(fix), start);
  await pressNamedButton(app, 'routes.actions.walkNamed', 'Errand');
  await app.expectText('walk.end.label');
  await app.setWalker({ isWalking: true });
  await app.skipUntil(() =>
    window.preview.standIns.transcript
      .getState()
      .some(({ text }) => text.startsWith('Construction')),
  );
  const [{ activeHazards }] = await readVisibleRoutes(page);
  expect(getDistanceM(await readFix(page), activeHazards[0])).toBeLessThanOrEqual(15);
  await completeWalk(app);

  expect(
    (await app.getTranscript()).match(/Construction within .*\sBarrier across the left half/g),
  ).toHaveLength(1);
});

test('acceptance check 12, on the device: a deleted route and its hazards are gone', async ({
  app,
  page,
}) => {
  await app.open();
  const routeId = await seedRoute(app, DESTINATION, { name: 'Errand' });
  await seedHazard(app, routeId, 0.5, { note: 'Open trench' });
  await openRouteBook(app);

  await pressNamedButton(app, 'routes.actions.deleteNamed', 'Errand');
  await app.press('routes.delete.confirm');
  await app.expectText('routes.delete.done');
  await page.reload();

  await openRouteBook(app);
  await expect(page.getByText('No saved routes yet')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Errand|Open trench/);
});

test('a route saved from the preview guides offline', async ({ app, page }) => {
  await app.open();
  await app.previewRoute(DESTINATION);
  await app.press('routes.save.asRoute');
  await app.press('routes.save.openSaved');
  await app.expectText('routes.lastWalked.never');

  await app.setOnline(false);
  await app.press('routes.actions.walkThisRoute');
  await app.expectText('walk.end.label');
  await completeWalk(app);

  await expect
    .poll(() => readVisibleRoutes(page))
    .toMatchObject([{ walkCount: 1, source: 'planned' }]);
});

test('a recording is offered after the app was killed', async ({ app, page }) => {
  await app.open();
  await app.startWalk(DESTINATION);
  await walkForDuration(app, 60_000);

  await page.goto('/');
  await page.getByRole('button', { name: 'Do not resume' }).click();
  await app.press('routes.save.unsaved');
  await app.press('routes.save.title');

  await expect.poll(() => readVisibleRoutes(page)).toMatchObject([{ walkCount: 1 }]);
});
