import { DESTINATION } from '../e2e/support/destination';
import { test } from './fixtures';

test('Home @main', async ({ app, captureScreen }) => {
  await app.open();
  await app.skipTime(2000);
  await captureScreen('home');
});

test('Home without location', async ({ app, captureScreen }) => {
  await app.open({ permissions: { location: 'denied' } });
  await captureScreen('home-location-denied');
});

test('Search @main', async ({ app, page, captureScreen }) => {
  await app.open();
  await app.search('');
  await app.expectText('plan.search.suggestions');
  await captureScreen('search-suggestions');
  await page.getByRole('textbox').fill('kirja');
  await page.getByRole('button', { name: 'kirja' }).first().waitFor();
  await captureScreen('search-results');
});

test('Search without results', async ({ app, captureScreen }) => {
  await app.open();
  await app.search('qqqzzz');
  await app.expectText('plan.search.noResults.title');
  await captureScreen('search-empty');
});

test('Search while waiting for GPS', async ({ app, captureScreen }) => {
  await app.open({ walker: { hasGpsSignal: false } });
  await app.search(DESTINATION);
  await captureScreen('search-locating');
});

test('Search offline', async ({ app, captureScreen }) => {
  await app.open();
  await app.setOnline(false);
  await app.search(DESTINATION);
  await app.expectText('plan.errors.offline');
  await captureScreen('search-offline');
});

test('Preview @main', async ({ app, captureScreen }) => {
  await app.open();
  await app.previewRoute(DESTINATION);
  await app.press('plan.preview.next');
  await captureScreen('preview');
});

test('Preview from outside the map', async ({ app, page, captureScreen }) => {
  await app.open();
  await app.search(DESTINATION);
  await page.getByRole('button', { name: DESTINATION }).first().waitFor();
  await page.evaluate(() => window.preview.walker.moveTo({ lat: 60.2, lon: 24.94 }));
  await app.skipTime(2000);
  await page.getByRole('button', { name: DESTINATION }).first().click();
  await app.expectText('plan.errors.goBack');
  await captureScreen('preview-no-route');
});
