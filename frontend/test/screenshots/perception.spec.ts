import { DESTINATION } from '../e2e/support/destination';
import { SCRIPTED_OBJECTS } from '@dev/standIns/perception/scriptedScene';

import { setScene, setTilt } from '../e2e/support/scriptedCamera';
import { test } from './fixtures';

const { bicycle, board } = SCRIPTED_OBJECTS;

test('Free walk with each state of detection @main', async ({ app, page, captureScreen }) => {
  await app.open();
  await page.evaluate(() => window.preview.services.navigationSession.startFreeWalk());
  await app.skipTime(15_000);

  await setScene(app, { objects: [bicycle, board] });
  await app.skipTime(2000);
  await captureScreen('detection-obstacles');

  await setScene(app, { objects: [] });
  await setTilt(app, { rollDeg: 90 });
  await app.skipTime(8000);
  await captureScreen('detection-turned-away');

  await setTilt(app, { rollDeg: 0 });
  await setScene(app, { isCovered: true });
  await app.skipTime(8000);
  await captureScreen('detection-covered');

  await setScene(app, { isCovered: false, hasFailed: true });
  await app.skipTime(8000);
  await captureScreen('detection-unavailable');
});

test('Navigate without the camera permission @main', async ({ app, captureScreen }) => {
  await app.open({ permissions: { camera: 'denied' } });
  await app.startWalk(DESTINATION);
  await app.skipTime(20_000);
  await captureScreen('detection-no-permission');
});

test('Navigate at a pedestrian light', async ({ app, captureScreen }) => {
  await app.open();
  await app.startWalk(DESTINATION);
  await app.setWalker({ isWalking: true });
  await app.skipUntil(
    () => window.preview.standIns.frameSource.getListener().getLightBearingDeg() !== null,
  );
  await app.setWalker({ isWalking: false });

  for (const light of ['red', 'green'] as const) {
    await setScene(app, { light });
    await app.skipTime(12_000);
    await captureScreen(`light-${light}`);
  }
});
