import { test } from './fixtures';

const DESTINATION = 'Stockmann';

test('Home @main', async ({ app, capture }) => {
  await app.open();
  await app.skipTime(2000);
  await capture('home');
});

test('Home without location', async ({ app, capture }) => {
  await app.open({ permissions: { location: 'denied' } });
  await capture('home-location-denied');
});

test('Search @main', async ({ app, page, capture }) => {
  await app.open();
  await app.search('');
  await app.expectText('plan.search.suggestions');
  await capture('search-suggestions');
  await page.getByRole('textbox').fill('kirja');
  await page.getByRole('button', { name: 'kirja' }).first().waitFor();
  await capture('search-results');
});

test('Search without results', async ({ app, capture }) => {
  await app.open();
  await app.search('qqqzzz');
  await app.expectText('plan.search.noResults.title');
  await capture('search-empty');
});

test('Search while waiting for GPS', async ({ app, capture }) => {
  await app.open({ walker: { hasGpsSignal: false } });
  await app.search(DESTINATION);
  await capture('search-locating');
});

test('Search offline', async ({ app, capture }) => {
  await app.open();
  await app.setOnline(false);
  await app.search(DESTINATION);
  await app.expectText('plan.errors.offline');
  await capture('search-offline');
});

test('Preview @main', async ({ app, capture }) => {
  await app.open();
  await app.previewRoute(DESTINATION);
  await app.press('plan.preview.next');
  await capture('preview');
});

test('Preview from outside the map', async ({ app, page, capture }) => {
  await app.open();
  await app.search(DESTINATION);
  await page.getByRole('button', { name: DESTINATION }).first().waitFor();
  await page.evaluate(() => window.preview.walker.moveTo({ lat: 60.2, lon: 24.94 }));
  await app.skipTime(2000);
  await page.getByRole('button', { name: DESTINATION }).first().click();
  await app.expectText('plan.errors.goBack');
  await capture('preview-no-route');
});
