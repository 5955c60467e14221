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

test('Onboarding @main', async ({ app, captureScreen }) => {
  await app.open(NEW_INSTALL);
  await captureScreen('onboarding-welcome');
  await app.press('common.continue');
  await captureScreen('onboarding-notice');
  await app.press('onboarding.notice.accept');
  await captureScreen('onboarding-permissions');
  await app.press('common.continue');
  await captureScreen('onboarding-mount');
  await app.press('common.continue');
  await captureScreen('onboarding-sound');
  await app.press('common.continue');
  await captureScreen('onboarding-account');
});

test('Onboarding with refused permissions @main', async ({ app, captureScreen }) => {
  await app.open({ ...NEW_INSTALL, permissions: { location: 'blocked', camera: 'denied' } });
  await app.press('common.continue');
  await app.press('onboarding.notice.accept');
  await captureScreen('onboarding-permissions-refused');
});
