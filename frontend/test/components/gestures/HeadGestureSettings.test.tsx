import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSimulatedDevice } from '@dev/simulation/createSimulatedDevice';
import { openSettingsTab } from '@test/support/openSettingsTab';

const getSwitch = () => screen.getByRole('switch', { name: /^Head gestures/ });

test('on a phone without earbud motion the switch is disabled and says why', async () => {
  const device = createSimulatedDevice();
  device.headMotion.isSupported = false;

  await openSettingsTab(device);

  expect(getSwitch()).toBeDisabled();
  expect(getSwitch()).toHaveTextContent(/need an iPhone with motion-sensing earbuds/);
});

test('connecting earbuds enables the switch', async () => {
  const { services, device } = await openSettingsTab();
  expect(getSwitch()).toBeDisabled();

  act(() => device.headMotion.setConnected(true));
  fireEvent.press(getSwitch());

  expect(services.settings.store.getState().headGestures).toBe(true);
});

test('granting the motion permission finds the earbuds', async () => {
  const device = createSimulatedDevice();
  device.permissions.statuses.motion = 'undetermined';
  device.headMotion.setConnected(true);
  await openSettingsTab(device);

  fireEvent.press(screen.getByRole('button', { name: 'Allow motion access' }));

  expect(await screen.findByText('Test head gestures')).toBeVisible();
});

test('the test screen goes from the nod to the shake to its result', async () => {
  const { device } = await openSettingsTab();
  act(() => device.headMotion.setConnected(true));
  fireEvent.press(screen.getByRole('button', { name: 'Test head gestures' }));
  await screen.findByText('Nod twice');

  act(() => device.headMotion.performGesture('nod'));
  expect(screen.getByText('Shake your head')).toBeVisible();
  act(() => device.headMotion.performGesture('shake'));

  expect(screen.getByText('Both gestures work')).toBeVisible();
});
