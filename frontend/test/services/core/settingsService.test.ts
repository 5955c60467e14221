import { createSettingsService } from '@/services/core/settingsService';
import { createSimulatedDevice } from '@dev/simulation/createSimulatedDevice';
import { createTestServices } from '@test/support/createTestServices';

test('a new install takes the first supported language of the device', async () => {
  const device = createSimulatedDevice();
  device.locale.languageCodes = ['fi', 'de', 'en'];

  const settings = await createSettingsService(device);

  expect(settings.store.getState().language).toBe('de');
});

test('a changed setting survives a restart', async () => {
  const { services, device } = await createTestServices();
  await services.settings.update({ speechRate: 1.4 });

  const restartedSettings = await createSettingsService(device);

  expect(restartedSettings.store.getState().speechRate).toBe(1.4);
});

test('unreadable settings are set aside and not overwritten', async () => {
  const device = createSimulatedDevice();
  await device.storage.setItem('settings', '{"schemaVersion":1,"val');

  const settings = await createSettingsService(device);
  await settings.update({ verbosity: 'brief' });

  expect(device.storage.items.get('unreadable/settings/0')).toBe('{"schemaVersion":1,"val');
});
