import { DESTINATION } from '../e2e/support/destination';
import { test } from './fixtures';

test('Navigate through a whole walk @main', async ({ app, captureScreen }) => {
  await app.open();
  await app.startWalk(DESTINATION);
  await app.setWalker({ isWalking: true });
  await app.skipTime(110_000);
  await captureScreen('navigate-guiding');

  await app.skipUntil(
    () => window.preview.services.navigationSession.store.getState().walk.crossingMode,
  );
  await app.setWalker({ isWalking: false });
  await captureScreen('navigate-crossing');

  await app.press('walk.end.label');
  await captureScreen('navigate-end-dialog');
  await app.press('walk.end.cancel');

  await app.walkToArrival();
  await captureScreen('navigate-arrived');
});

test('Navigate off route, replanning and offline', async ({ app, page, captureScreen }) => {
  await app.open();
  await app.startWalk(DESTINATION);
  await app.setWalker({ isWalking: true });
  await app.skipTime(20_000);
  await app.setOnline(false);
  await page.evaluate(() => window.preview.walker.takeWrongTurn());
  await app.skipTime(60_000);
  await captureScreen('navigate-off-route-offline');

  await page.route('**/directions?*', () => {});
  await app.setOnline(true);
  await app.expectText('walk.chips.replanning');
  await captureScreen('navigate-replanning');
});

test('Navigate with failing GPS', async ({ app, page, captureScreen }) => {
  await app.open();
  await app.previewRoute(DESTINATION);
  await app.setWalker({ hasGpsSignal: false });
  await app.press('plan.preview.start');
  await captureScreen('navigate-waiting');

  await app.setWalker({ hasGpsSignal: true, gpsNoiseM: 20 });
  await app.skipTime(30_000);
  await captureScreen('navigate-weak-gps');

  await app.setWalker({ hasGpsSignal: false });
  await app.skipTime(20_000);
  await captureScreen('navigate-gps-lost');

  await page.evaluate(() => window.preview.standIns.location.emitUnavailable());
  await captureScreen('navigate-location-revoked');
});

test('Free walk @main', async ({ app, captureScreen }) => {
  await app.open();
  await app.press('walk.freeWalk');
  await app.skipTime(15_000);
  await captureScreen('free-walk');
});

test('Home during a walk and after an interrupted one', async ({ app, page, captureScreen }) => {
  await app.open();
  await app.startWalk(DESTINATION);
  await app.press('walk.minimize');
  await captureScreen('home-during-walk');

  await page.reload();
  await app.expectText('home.interruptedWalk.resume');
  await captureScreen('home-interrupted-walk');
});
