import { test } from './fixtures';

async function openSettings(app, options = {}) {
  await app.open(options);
  await app.press('common.tabs.settings', 'tab');
}

test('Settings @main', async ({ app, page, captureScreen }) => {
  await openSettings(app);
  await captureScreen('settings');
  for (const [name, key] of [
    ['obstacles', 'settings.sections.obstacles'],
    ['help', 'settings.sections.account'],
  ]) {
    await page
      .getByRole('heading', { name: await app.translate(key), exact: true })
      .evaluate((heading) => heading.scrollIntoView());
    await captureScreen(`settings-${name}`);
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
  test(`Settings, ${topic} @main`, async ({ app, captureScreen }) => {
    await openSettings(app, { permissions: { camera: 'blocked', microphone: 'undetermined' } });
    await app.press(`settings.${topic}.title`);
    await captureScreen(`settings-${topic}`);
  });
}

test('Settings without a voice', async ({ app, page, captureScreen }) => {
  await app.open();
  await page.evaluate(() => window.preview.standIns.speech.missingVoices.push('en'));
  await app.press('common.tabs.settings', 'tab');
  await app.expectText('settings.missingVoice.title');
  await captureScreen('settings-missing-voice');
});

test('Safety notice offline', async ({ app, captureScreen }) => {
  await openSettings(app);
  await app.setOnline(false);
  await app.press('settings.notice.title');
  await app.press('settings.notice.readFull');
  await captureScreen('settings-notice-offline');
});

test('Support without a mail app', async ({ app, page, captureScreen }) => {
  await openSettings(app);
  await page.evaluate(() => (window.preview.standIns.support.hasMailApp = false));
  await app.press('settings.support.title');
  await app.press('settings.support.compose');
  await captureScreen('settings-support-no-mail-app');
});

test('Support without an address', async ({ app, page, captureScreen }) => {
  await openSettings(app);
  await page.evaluate(() => (window.preview.standIns.support.emailAddress = null));
  await app.press('settings.support.title');
  await captureScreen('settings-support-unavailable');
});
