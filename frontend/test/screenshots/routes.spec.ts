import { DESTINATION } from '../e2e/support/destination';
import {
  completeWalk,
  endWalk,
  openRouteBook,
  openRouteDetail,
  pressNamedButton,
  seedHazard,
  seedRoute,
  walkForDuration,
} from '../e2e/support/routeBook';
import { test } from './fixtures';

const MS_PER_DAY = 86_400_000;
const NOTE = 'Barrier across the left half';

function getDaysAgo(dayCount) {
  return new Date(Date.now() - dayCount * MS_PER_DAY).toISOString();
}

async function seedWalkedRoute(app) {
  const routeId = await seedRoute(app, DESTINATION, {
    name: DESTINATION,
    walkCount: 6,
    lastWalkedAt: getDaysAgo(1),
  });
  await seedHazard(app, routeId, 0.2, { note: NOTE, temporary: true, confirmedAt: getDaysAgo(20) });
  return routeId;
}

/** Makes every call of the storage method `methodName` reject, or else never settle. */
function breakStorage(page, methodName, isRejected = true) {
  return page.evaluate(
    ([name, rejects]) => {
      window.preview.standIns.storage[name] = () =>
        rejects ? Promise.reject(new Error(`${name} failed`)) : new Promise(() => {});
    },
    [methodName, isRejected],
  );
}

test('Empty Route book @main', async ({ app, captureScreen }) => {
  await app.open();
  await openRouteBook(app);
  await captureScreen('route-book-empty');
});

test('Route book @main', async ({ app, page, captureScreen }) => {
  await app.open();
  await seedRoute(app, 'Ateneum', { walkCount: 2, lastWalkedAt: getDaysAgo(30) });
  await seedRoute(app, 'apteekki', {
    name: 'The pharmacy that stays open late, past the station',
    createdAt: getDaysAgo(9),
  });
  await seedWalkedRoute(app);
  await captureScreen('home-walk-again');
  await openRouteBook(app);
  await captureScreen('route-book');
  await pressNamedButton(app, 'routes.actions.renameNamed', DESTINATION);
  await captureScreen('route-rename');
  await page.getByRole('textbox').fill('');
  await app.press('common.save');
  await captureScreen('route-rename-empty');
  await app.press('common.cancel');
  await pressNamedButton(app, 'routes.actions.deleteNamed', DESTINATION);
  await captureScreen('route-delete');
});

test('Route book with an unsynced and an unreadable route', async ({
  app,
  page,
  captureScreen,
}) => {
  await app.open();
  await seedWalkedRoute(app);
  await page.evaluate(async () => {
    const { routeRepository } = window.preview.services;
    localStorage.setItem('routes/record/damaged', '{');
    routeRepository.setOwner('owner');
    await routeRepository.load();
  });
  await openRouteBook(app);
  await captureScreen('route-book-notices');
});

test('Route book without location', async ({ app, page, captureScreen }) => {
  await app.open();
  await seedWalkedRoute(app);
  await page.evaluate(() => {
    window.preview.standIns.permissions.statuses.location = 'denied';
    return window.preview.services.permissions.refresh();
  });
  await openRouteBook(app);
  await captureScreen('route-book-location-denied');
});

test('Route book that cannot be read', async ({ app, page, captureScreen }) => {
  await app.open();
  await openRouteBook(app);
  await breakStorage(page, 'multiGet');
  await page.evaluate(() => window.preview.services.routeRepository.load());
  await captureScreen('route-book-failed');
  await breakStorage(page, 'multiGet', false);
  await app.press('common.tryAgain');
  await captureScreen('route-book-loading');
});

test('Route detail @main', async ({ app, page, captureScreen }) => {
  await app.open();
  const routeId = await seedWalkedRoute(app);
  await seedHazard(app, routeId, 0.25, { type: 'steps', status: 'resolved' });
  await openRouteDetail(app, DESTINATION);
  await captureScreen('route-detail');
  await page.getByText(await app.translate('routes.hazard.reopen')).scrollIntoViewIfNeeded();
  await captureScreen('route-detail-hazards');
  const name = await app.translate('routes.hazard.types.construction');
  await pressNamedButton(app, 'routes.actions.deleteNamed', name);
  await captureScreen('hazard-delete');
  await app.press('common.cancel');
  await pressNamedButton(app, 'routes.hazard.editNamed', name);
  await captureScreen('hazard-edit');
  await app.press('common.close');
  await app.press('routes.hazard.add');
  await app.press('routes.hazard.position.next');
  await captureScreen('hazard-add');
});

test('Route detail that is gone or cannot be read', async ({ app, page, captureScreen }) => {
  await app.open();
  const routeId = await seedWalkedRoute(app);
  await seedRoute(app, 'Ateneum', { name: 'Museum' });
  await openRouteDetail(app, DESTINATION);
  await page.evaluate((id) => window.preview.services.routeBook.deleteRoute(id), routeId);
  await captureScreen('route-detail-missing');
  await app.press('common.back');
  await breakStorage(page, 'getItem');
  await openRouteDetail(app, 'Museum');
  await captureScreen('route-detail-failed');
  await app.press('common.back');
  await breakStorage(page, 'getItem', false);
  await openRouteDetail(app, 'Museum');
  await captureScreen('route-detail-loading');
});

test('Mark hazard and save a walk that ended early @main', async ({ app, page, captureScreen }) => {
  await app.open();
  await app.startWalk(DESTINATION);
  await walkForDuration(app, 80_000);
  await captureScreen('navigate-recording');
  await app.press('routes.hazard.mark');
  await app.press('routes.hazard.types.construction', 'radio');
  await app.press('routes.hazard.temporary', 'switch');
  await page.getByRole('textbox').fill(`${NOTE}. `.repeat(7));
  await captureScreen('hazard-note-too-long');
  await page.getByRole('textbox').fill(NOTE);
  await captureScreen('hazard-mark');
  await app.press('common.close');
  await captureScreen('hazard-discard');
  await app.press('common.discard.cancel');
  await app.press('routes.hazard.save');
  await walkForDuration(app, 40_000);
  await endWalk(app);
  await captureScreen('route-save-ended-early');
  await app.press('common.close');
  await captureScreen('home-unsaved-recording');
});

test('Save route on arrival', async ({ app, page, captureScreen }) => {
  await app.open();
  await app.startWalk(DESTINATION);
  await completeWalk(app);
  await captureScreen('navigate-save-offer');
  await app.press('routes.save.title');
  await captureScreen('route-save');
  await breakStorage(page, 'setItem');
  await app.press('routes.save.title');
  await captureScreen('route-save-failed');
});

test('Question about a temporary hazard @main', async ({ app, captureScreen }) => {
  await app.open({ walker: { isWalking: true } });
  await seedWalkedRoute(app);
  await pressNamedButton(app, 'routes.actions.walkNamed', DESTINATION);
  await app.skipUntil(() => window.preview.services.hazardQuestion.store.getState());
  await app.setWalker({ isWalking: false });
  await captureScreen('hazard-question');
  await app.press('routes.question.resolve');
  await captureScreen('hazard-resolved');
  await app.press('walk.minimize');
  await pressNamedButton(app, 'routes.actions.walkNamed', DESTINATION);
  await captureScreen('route-replace-walk');
});

test('A Free walk with a hazard', async ({ app, page, captureScreen }) => {
  await app.open();
  await app.press('walk.freeWalk');
  for (let index = 0; index < 30; index++) {
    const position = {
      lat: 60.17035 - Math.min(index, 15) * 4e-5,
      lon: 24.9427 + Math.max(index - 15, 0) * 8e-5,
    };
    await page.evaluate((coordinate) => window.preview.walker.moveTo(coordinate), position);
    await app.skipTime(3000);
  }
  await app.press('routes.hazard.mark');
  await app.press('routes.hazard.save');
  await endWalk(app);
  await app.press('common.close');
  await openRouteBook(app);
  await captureScreen('route-book-draft');
  await page.getByRole('button', { name: 'Draft' }).click();
  await captureScreen('route-detail-draft');
  await app.press('common.back');
  await app.press('routes.save.unsaved');
  await page.getByRole('textbox').fill('Round the station');
  await app.press('routes.save.title');
  await openRouteDetail(app, 'Round the station');
  await captureScreen('route-detail-recorded');
});
