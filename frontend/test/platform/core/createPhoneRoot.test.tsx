import { renderAsync, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { Alert } from 'react-native';

import { createPhoneRoot } from '@/platform/core/createPhoneRoot';
import { createServices } from '@/services/createServices';
import { createSimulatedDevice } from '@dev/simulation/createSimulatedDevice';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'de' }],
  getCalendars: () => [{}],
}));

async function launchApp(device) {
  const PhoneRoot = createPhoneRoot(createServices(device));
  await renderAsync(<PhoneRoot />);
}

beforeEach(() => jest.clearAllMocks());

test('the app replaces the splash screen once its services are ready', async () => {
  await launchApp(createSimulatedDevice());

  expect(await screen.findByLabelText('Step 1 of 6')).toBeOnTheScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

describe('when the storage cannot be read at launch', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(Alert, 'alert').mockImplementation(() => {});
    const device = createSimulatedDevice();
    jest.spyOn(device.storage, 'getItem').mockRejectedValue(new Error('Disk I/O error'));
    await launchApp(device);
  });

  test('the splash screen is hidden', () => {
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test("an alert says so in the device's language", () => {
    const [title] = Alert.alert.mock.lastCall;

    expect(title).toBe('Waychime konnte nicht starten');
  });

  test("the alert's button reloads the app", () => {
    const [, , [button]] = Alert.alert.mock.lastCall;

    button.onPress();

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });
});
