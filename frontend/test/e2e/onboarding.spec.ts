import { expect, test } from './support/fixtures';

async function finishOnboarding(app, { refusesPermissions }) {
  await app.open({ settings: { isOnboarded: false }, permissions: { location: 'undetermined' } });
  await app.press('common.continue');
  await app.press('onboarding.notice.accept');
  if (refusesPermissions) {
    await app.page.evaluate(() => (window.preview.standIns.permissions.promptResult = 'denied'));
    await app.press('common.continue');
    await app.expectText('settings.permissions.location.refused');
  }
  await app.press('common.continue');
  await app.expectText('settings.mount.title');
  await app.press('common.continue');
  await app.press('onboarding.sound.play');
  await app.press('common.continue');
  await app.press('onboarding.account.skip');
  await app.expectText('home.title');
}

test('a new user hears the hanging-obstacle warning and reaches Home without an account', async ({
  app,
  page,
}) => {
  await finishOnboarding(app, { refusesPermissions: false });

  const earcons = await page.evaluate(() => window.preview.standIns.earcons.getState());
  expect(earcons).toMatchObject([{ earcon: 'hangingObstacle' }]);
  await expect(
    page.getByRole('button', { name: await app.translate('home.searchLabel') }),
  ).toBeVisible();
});

test('with location refused, Home offers Free walk and no search', async ({ app, page }) => {
  await finishOnboarding(app, { refusesPermissions: true });

  await expect(page.getByRole('button', { name: /^Free walk/ })).toBeVisible();
  await expect(
    page.getByRole('button', { name: await app.translate('home.searchLabel') }),
  ).toHaveCount(0);
});
