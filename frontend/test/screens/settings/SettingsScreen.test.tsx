import { openSettingsTab } from '@test/support/openSettingsTab';
import { act, screen } from '@testing-library/react-native';

import { createServices } from '@/services/createServices';
import { createSimulatedDevice } from '@dev/simulation/createSimulatedDevice';
import { pressLabel } from '@test/support/pressLabel';

test.each([
  ['Brief', { verbosity: 'brief' }],
  ['Feet', { units: 'feet' }],
  ['High', { sensitivity: 'high' }],
  [/^Spatial audio/, { spatialAudio: false }],
  [/^Hanging-obstacle alerts/, { hangingAlerts: false }],
  ['Speak faster', { speechRate: 1.1 }],
])('%s survives a restart', async (name, expectedSettings) => {
  const { device } = await openSettingsTab();
  await pressLabel(name);

  const restarted = await createServices(createSimulatedDevice({ storage: device.storage }));
  expect(restarted.settings.store.getState()).toMatchObject(expectedSettings);
});

test('the speech rate stops at exactly 0.5', async () => {
  const { services } = await openSettingsTab();
  for (let pressCount = 0; pressCount < 7; pressCount++) await pressLabel('Speak slower');

  expect(services.settings.store.getState().speechRate).toBe(0.5);
});

test('quick changes of the rate play one sample, at the last rate', async () => {
  const { device } = await openSettingsTab();
  const speak = jest.spyOn(device.speech, 'speak');
  await pressLabel('Speak faster');
  await pressLabel('Speak faster');
  await act(() => device.clock.advance(10_000));

  expect(speak.mock.calls).toMatchObject([
    ['This is how I will sound on your walks.', { rate: 1.2 }],
  ]);
});

test('a setting that cannot be stored is reported', async () => {
  const { device } = await openSettingsTab();
  device.storage.isFull = true;
  await pressLabel('Feet');

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
});

test('choosing a language without a voice explains how to get one', async () => {
  const { device, services } = await openSettingsTab();
  device.speech.missingVoices.push('hi');
  await pressLabel(/^Language/);
  await pressLabel(/Hindi/);

  const title = services.getFormatter().t('settings.missingVoice.title');
  expect(services.settings.store.getState().language).toBe('hi');
  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('a sound plays with its vibration', async () => {
  const { device } = await openSettingsTab();
  await pressLabel(/^Sounds/);
  await pressLabel(/^Turn left/);

  expect(device.earcons.getState()).toMatchObject([{ earcon: 'turnLeft' }]);
  expect(device.haptics.vibrations).toEqual(['turnLeft']);
});

test("the beacon's sample moves from left to right and then releases the output", async () => {
  const { device } = await openSettingsTab();
  await pressLabel(/^Sounds/);
  await pressLabel(/^Direction pulse/);
  await act(() => device.clock.advance(10_000));

  expect(device.beaconPulses.getState().map(({ pan }) => pan)).toEqual([
    -1, -1, -0.5, 0, 0.5, 1, 1,
  ]);
  expect(device.audioOutput.isOpen).toBe(false);
});

test("the full safety notice opens on the app's server", async () => {
  const { device } = await openSettingsTab();
  await pressLabel('Safety notice');
  await pressLabel('Read the full notice');

  expect(device.support.openedUrls).toEqual(['http://localhost/safety-notice?language=en']);
});

test('a support email has no diagnostics by default', async () => {
  const { device } = await openSettingsTab();
  await pressLabel('Contact support');
  await pressLabel('Write an email');

  expect(device.support.drafts).toEqual([
    { recipient: 'support@example.com', subject: 'Waychime support', diagnostics: null },
  ]);
});

test('diagnostics contain only the listed fields', async () => {
  const { device } = await openSettingsTab();
  await pressLabel('Contact support');
  await pressLabel(/^Attach diagnostics/);
  await pressLabel('Write an email');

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
  const { device } = await openSettingsTab();
  device.support.hasMailApp = false;
  await pressLabel('Contact support');
  await pressLabel('Write an email');

  expect(await screen.findByText(/write to support@example.com/)).toBeOnTheScreen();
});
