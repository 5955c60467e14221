import { test } from './fixtures';

async function openSettings(app, options = {}) {
  await app.open(options);
  await app.press('common.tabs.settings', 'tab');
}

test('Settings @main', async ({ app, page, capture }) => {
  await openSettings(app);
  await capture('settings');
  for (const [name, key] of [
    ['obstacles', 'settings.sections.obstacles'],
    ['help', 'settings.sections.account'],
  ]) {
    await page
      .getByRole('heading', { name: await app.translate(key), exact: true })
      .evaluate((heading) => heading.scrollIntoView());
    await capture(`settings-${name}`);
  }
});

for (const topic of [
  'language',
  'sounds',
  'notice',
  'mount',
  'permissions',
  'support',
  'credits',
]) {
  test(`Settings, ${topic} @main`, async ({ app, capture }) => {
    await openSettings(app, { permissions: { camera: 'blocked', microphone: 'undetermined' } });
    await app.press(`settings.${topic}.title`);
    await capture(`settings-${topic}`);
  });
}

test('Settings without a voice', async ({ app, page, capture }) => {
  await app.open();
  await page.evaluate(() => window.preview.standIns.speech.missingVoices.push('en'));
  await app.press('common.tabs.settings', 'tab');
  await app.expectText('settings.missingVoice.title');
  await capture('settings-missing-voice');
});

test('Safety notice offline', async ({ app, capture }) => {
  await openSettings(app);
  await app.setOnline(false);
  await app.press('settings.notice.title');
  await app.press('settings.notice.readFull');
  await capture('settings-notice-offline');
});

test('Support without a mail app', async ({ app, page, capture }) => {
  await openSettings(app);
  await page.evaluate(() => (window.preview.standIns.support.hasMailApp = false));
  await app.press('settings.support.title');
  await app.press('settings.support.compose');
  await capture('settings-support-no-mail-app');
});

test('Support without an address', async ({ app, page, capture }) => {
  await openSettings(app);
  await page.evaluate(() => (window.preview.standIns.support.emailAddress = null));
  await app.press('settings.support.title');
  await capture('settings-support-unavailable');
});
