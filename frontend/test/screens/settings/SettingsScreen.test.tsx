import { act, fireEvent, screen } from '@testing-library/react-native';

import { createServices } from '@/services/createServices';
import { createSimulatedDevice } from '@dev/simulation/createSimulatedDevice';
import { renderApp } from '@test/support/renderApp';

async function press(name, role = 'button') {
  const [control] = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function renderSettings(device = createSimulatedDevice()) {
  const context = await renderApp(device);
  await press('Settings');
  return context;
}

test.each([
  ['Brief', 'radio', { verbosity: 'brief' }],
  ['Feet', 'radio', { units: 'feet' }],
  ['High', 'radio', { sensitivity: 'high' }],
  [/^Spatial audio/, 'switch', { spatialAudio: false }],
  [/^Hanging-obstacle alerts/, 'switch', { hangingAlerts: false }],
  ['Speak faster', 'button', { speechRate: 1.1 }],
])('%s survives a restart', async (name, role, expectedSettings) => {
  const { device } = await renderSettings();
  await press(name, role);

  const restarted = await createServices(createSimulatedDevice({ storage: device.storage }));
  expect(restarted.settings.store.getState()).toMatchObject(expectedSettings);
});

test('the speech rate stops at exactly 0.5', async () => {
  const { services } = await renderSettings();
  for (let pressCount = 0; pressCount < 7; pressCount++) await press('Speak slower');

  expect(services.settings.store.getState().speechRate).toBe(0.5);
});

test('quick changes of the rate play one sample, at the last rate', async () => {
  const { device } = await renderSettings();
  const speak = jest.spyOn(device.speech, 'speak');
  await press('Speak faster');
  await press('Speak faster');
  await act(() => device.clock.advance(10_000));

  expect(speak.mock.calls).toMatchObject([
    ['This is how I will sound on your walks.', { rate: 1.2 }],
  ]);
});

test('a setting that cannot be stored is reported', async () => {
  const { device } = await renderSettings();
  device.storage.isFull = true;
  await press('Feet', 'radio');

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
});

test('choosing a language without a voice explains how to get one', async () => {
  const { device, services } = await renderSettings();
  device.speech.missingVoices.push('hi');
  await press(/^Language/);
  await press(/Hindi/, 'radio');

  const title = services.getFormatter().t('settings.missingVoice.title');
  expect(services.settings.store.getState().language).toBe('hi');
  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('a sound plays with its vibration', async () => {
  const { device } = await renderSettings();
  await press(/^Sounds/);
  await press(/^Turn left/);

  expect(device.earcons.getState()).toMatchObject([{ earcon: 'turnLeft' }]);
  expect(device.haptics.vibrations).toEqual(['turnLeft']);
});

test("the beacon's sample moves from left to right and then releases the output", async () => {
  const { device } = await renderSettings();
  await press(/^Sounds/);
  await press(/^Direction pulse/);
  await act(() => device.clock.advance(10_000));

  expect(device.beaconPulses.getState().map(({ pan }) => pan)).toEqual([
    -1, -1, -0.5, 0, 0.5, 1, 1,
  ]);
  expect(device.audioOutput.isOpen).toBe(false);
});

test("the full safety notice opens on the app's server", async () => {
  const { device } = await renderSettings();
  await press('Safety notice');
  await press('Read the full notice');

  expect(device.support.openedUrls).toEqual(['http://localhost/safety-notice?language=en']);
});

test('a support email has no diagnostics by default', async () => {
  const { device } = await renderSettings();
  await press('Contact support');
  await press('Write an email');

  expect(device.support.drafts).toEqual([
    { recipient: 'support@example.com', subject: 'Waychime support', diagnostics: null },
  ]);
});

test('diagnostics hold only what the switch says', async () => {
  const { device } = await renderSettings();
  await press('Contact support');
  await press(/^Attach diagnostics/, 'switch');
  await press('Write an email');

  expect(Object.keys(JSON.parse(device.support.drafts[0].diagnostics))).toEqual([
    'appVersion',
    'systemVersion',
    'isOnline',
    'isScreenReaderEnabled',
    'permissions',
    'settings',
  ]);
});

test('without a mail app the address is given', async () => {
  const { device } = await renderSettings();
  device.support.hasMailApp = false;
  await press('Contact support');
  await press('Write an email');

  expect(await screen.findByText(/write to support@example.com/)).toBeOnTheScreen();
});
