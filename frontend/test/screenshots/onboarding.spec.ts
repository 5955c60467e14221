import { test } from './fixtures';

const NEW_INSTALL = {
  settings: { isOnboarded: false },
  permissions: {
    location: 'undetermined',
    camera: 'undetermined',
    motion: 'undetermined',
    notifications: 'undetermined',
  },
} as const;

test('Onboarding @main', async ({ app, capture }) => {
  await app.open(NEW_INSTALL);
  await capture('onboarding-welcome');
  await app.press('common.continue');
  await capture('onboarding-notice');
  await app.press('onboarding.notice.accept');
  await capture('onboarding-permissions');
  await app.press('common.continue');
  await capture('onboarding-mount');
  await app.press('common.continue');
  await capture('onboarding-sound');
  await app.press('common.continue');
  await capture('onboarding-account');
});

test('Onboarding with refused permissions @main', async ({ app, capture }) => {
  await app.open({ ...NEW_INSTALL, permissions: { location: 'blocked', camera: 'denied' } });
  await app.press('common.continue');
  await app.press('onboarding.notice.accept');
  await capture('onboarding-permissions-refused');
});
