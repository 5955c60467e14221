import { getForegroundPermissionsAsync } from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

import { createPermissionProvider } from '@/platform/device/permissions';

jest.mock('expo-location', () => ({ getForegroundPermissionsAsync: jest.fn() }));
jest.mock('expo-sensors', () => ({}));
jest.mock('expo-speech-recognition', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: async () => false },
}));
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AuthorizationStatus: { DENIED: 0, AUTHORIZED: 1 },
  default: { getNotificationSettings: async () => ({ authorizationStatus: 0 }) },
}));

afterEach(() => jest.restoreAllMocks());

function selectAndroid(apiLevel) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

test.each([
  [{ granted: true, ios: { accuracy: 'full' } }, 'granted'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'blocked'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'blocked'],
  [{ granted: false, status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'denied'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'blocked'],
])('the location response %j is %s', async (response, expectedStatus) => {
  getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await createPermissionProvider().getStatus('location')).toBe(expectedStatus);
});

test.each([
  ['not-determined', 'denied'],
  ['denied', 'blocked'],
])('a refused camera that is then %s is %s', async (libraryStatus, expectedStatus) => {
  VisionCamera.cameraPermissionStatus = libraryStatus;

  expect(await createPermissionProvider().request('camera')).toBe(expectedStatus);
});

test('Android needs no motion permission', async () => {
  selectAndroid(34);
  const provider = createPermissionProvider();

  expect([provider.isNeeded('motion'), await provider.getStatus('motion')]).toEqual([
    false,
    'granted',
  ]);
});

test('notifications that Android will not ask for again stay blocked', async () => {
  selectAndroid(34);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('never_ask_again');
  const provider = createPermissionProvider();
  expect(await provider.getStatus('notifications')).toBe('undetermined');

  await provider.request('notifications');
  expect(await provider.getStatus('notifications')).toBe('blocked');
});

test('before Android 13, disabled notifications change only in the system settings', async () => {
  selectAndroid(31);

  expect(await createPermissionProvider().getStatus('notifications')).toBe('blocked');
});
