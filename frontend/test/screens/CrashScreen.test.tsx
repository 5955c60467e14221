import { act, screen } from '@testing-library/react-native';

import { createSimulatedDevice } from '@dev/simulation/createSimulatedDevice';
import { buildPlan, ORIGIN, ROUTE_L } from '@test/support/buildPlan';
import { renderApp } from '@test/support/renderApp';

async function crashDuringWalk() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = createSimulatedDevice();
  device.MapView = () => {
    throw new Error('The map failed to render');
  };
  const context = await renderApp(device);
  const request = {
    destination: { name: 'Central Library', ...ORIGIN },
    plan: buildPlan(ROUTE_L),
    routeId: null,
  };
  await act(async () => context.services.navigationSession.startWalk(request));
  await screen.findByText('This screen could not be shown');
  return context;
}

test('a screen that fails to render does not end the walk', async () => {
  const { services } = await crashDuringWalk();

  expect(services.navigationSession.store.getState().walk).not.toBeNull();
});

test('a screen that fails to render is announced', async () => {
  const { device, getSpokenTexts } = await crashDuringWalk();

  await act(() => device.clock.advance(20_000));

  expect(getSpokenTexts().join(' ')).toContain('Voice guidance goes on.');
});
