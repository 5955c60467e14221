import { act, screen } from '@testing-library/react-native';

import { createSimulatedDevice } from '@dev/simulation/createSimulatedDevice';
import { pressLabel } from '@test/support/pressLabel';
import { renderApp } from '@test/support/renderApp';
import { createTestBackend, EMAIL } from '@test/support/syncPhone';

async function renderOnboarding(statuses = {}, device = createSimulatedDevice()) {
  Object.assign(device.permissions.statuses, statuses);
  const context = await renderApp(device);
  await act(() => context.services.settings.update({ isOnboarded: false }));
  return context;
}

async function openPermissionsStep(statuses) {
  const context = await renderOnboarding(statuses);
  await pressLabel('Continue');
  await pressLabel('I understand');
  return context;
}

test('the safety notice can be passed only by confirming it, which is recorded', async () => {
  const { services, device } = await renderOnboarding();
  await pressLabel('Continue');
  expect(screen.queryByLabelText('Continue')).toBeNull();
  expect(services.settings.store.getState().noticeAcceptedAt).toBeNull();

  await pressLabel('I understand');
  const acceptedAt = new Date(device.clock.getNowMs()).toISOString();
  expect(services.settings.store.getState().noticeAcceptedAt).toBe(acceptedAt);
});

test('each unasked permission is requested, except the microphone', async () => {
  const statuses = { location: 'undetermined', motion: 'undetermined', microphone: 'undetermined' };
  const { device } = await openPermissionsStep(statuses);
  const request = jest.spyOn(device.permissions, 'request');
  await pressLabel('Continue');

  expect(await screen.findByText('Wearing your phone')).toBeOnTheScreen();
  expect(request.mock.calls).toEqual([['location'], ['motion']]);
});

test('a refusal is explained aloud, and onboarding can go on', async () => {
  const { device, getSpokenTexts } = await openPermissionsStep({ location: 'undetermined' });
  device.permissions.promptResult = 'denied';
  await pressLabel('Continue');
  await screen.findByLabelText('Allow location');
  await act(() => device.clock.advance(1000));
  expect(getSpokenTexts()).toEqual(['Without precise location, only Free walk is available.']);

  await pressLabel('Continue');
  expect(await screen.findByText('Wearing your phone')).toBeOnTheScreen();
});

test('a blocked permission leads to the system settings', async () => {
  const { device } = await openPermissionsStep({ camera: 'blocked' });
  const openSystemSettings = jest.spyOn(device.permissions, 'openSystemSettings');
  await pressLabel('Open system settings for the camera');

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test('after signing in, the last step names the account and leads to Home', async () => {
  const backend = createTestBackend();
  const device = { ...createSimulatedDevice(backend), changeFeed: backend.changeFeed };
  const { services } = await renderOnboarding({}, device);
  for (const label of ['Continue', 'I understand', 'Continue', 'Continue', 'Continue']) {
    await pressLabel(label);
  }
  await act(async () => {
    await services.account.requestCode(EMAIL);
    await services.account.signIn(EMAIL, await backend.receiveCode(EMAIL));
  });
  expect(screen.getByText(`Your routes are backed up to ${EMAIL}.`)).toBeOnTheScreen();

  await pressLabel('Start using Waychime');
  expect(await screen.findByText('Where to?')).toBeOnTheScreen();
});
