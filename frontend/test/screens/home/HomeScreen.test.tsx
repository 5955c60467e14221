import { act, screen } from '@testing-library/react-native';

import { createSimulatedDevice } from '@dev/simulation/createSimulatedDevice';
import { renderApp } from '@test/support/renderApp';

test('with location denied, Home offers Free walk and no search', async () => {
  const device = createSimulatedDevice();
  device.permissions.statuses.location = 'blocked';
  await renderApp(device);
  expect(screen.getByRole('button', { name: /^Free walk/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Search for a place or address' })).toBeNull();
});

test.each([
  ['de', 'de'],
  ['en', undefined],
])('on an English phone, the app in %s asks VoiceOver for %s', async (language, expected) => {
  const { services } = await renderApp();
  await act(() => services.settings.update({ language }));
  const control = screen.getByLabelText(services.getFormatter().t('home.searchLabel'));
  expect(control.props.accessibilityLanguage).toBe(expected);
});
