import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSimulatedDevice } from '@dev/simulation/createSimulatedDevice';
import { renderApp } from '@test/support/renderApp';

async function renderFreeWalk(device = createSimulatedDevice()) {
  const { services } = await renderApp(device);
  await act(async () => services.navigationSession.startFreeWalk());
  return device;
}

test('the paused chip tells the screen reader its cause', async () => {
  const device = await renderFreeWalk();
  expect(await screen.findByLabelText('Detection on')).toBeOnTheScreen();

  await act(async () => {
    device.tilt.setState({ pitchDeg: -80 });
    await device.clock.advance(2000);
  });

  expect(screen.getByLabelText(/^Detection paused\s+Hold the phone upright/)).toBeOnTheScreen();
});

test('"Allow camera" turns detection on', async () => {
  const device = createSimulatedDevice();
  device.permissions.statuses.camera = 'denied';
  await renderFreeWalk(device);

  fireEvent.press(await screen.findByRole('button', { name: 'Allow camera' }));

  expect(await screen.findByLabelText('Detection on')).toBeOnTheScreen();
});
