import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSimulatedDevice } from '@dev/simulation/createSimulatedDevice';
import { renderApp } from '@test/support/renderApp';

async function renderFreeWalk(device = createSimulatedDevice()) {
  const { services } = await renderApp(device);
  await act(async () => services.navigationSession.startFreeWalk());
  return device;
}

it('shows that detection is paused, and tells a screen reader why', async () => {
  const device = await renderFreeWalk();
  expect(await screen.findByLabelText('Detection on')).toBeTruthy();

  await act(async () => {
    device.tilt.setState({ pitchDeg: -80 });
    await device.clock.advance(2000);
  });

  expect(screen.getByLabelText(/^Detection paused\s+Hold the phone upright/)).toBeTruthy();
});

it('offers to allow the camera, and turns detection on once it is allowed', async () => {
  const device = createSimulatedDevice();
  device.permissions.statuses.camera = 'denied';
  await renderFreeWalk(device);

  fireEvent.press(await screen.findByRole('button', { name: 'Allow camera' }));

  expect(await screen.findByLabelText('Detection on')).toBeTruthy();
});
