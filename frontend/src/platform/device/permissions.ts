import notifee, { AuthorizationStatus } from '@notifee/react-native';
import * as Location from 'expo-location';
import { DeviceMotion } from 'expo-sensors';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

import type { Permission, PermissionProvider, PermissionStatus } from '@/ports/permissions';

type Source = { getStatus(): Promise<PermissionStatus>; request(): Promise<PermissionStatus> };
type ExpoResponse = { granted: boolean; status: string; canAskAgain: boolean };

const FIRST_API_LEVEL_WITH_NOTIFICATION_PROMPT = 33;

function toStatus({ granted, status, canAskAgain }: ExpoResponse): PermissionStatus {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

/** An approximate location is kilometres wide, so it counts as none. */
function toLocationStatus(response: Location.LocationPermissionResponse): PermissionStatus {
  const isApproximate =
    response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced';
  return response.granted && isApproximate ? 'blocked' : toStatus(response);
}

const location: Source = {
  getStatus: () => Location.getForegroundPermissionsAsync().then(toLocationStatus),
  request: () => Location.requestForegroundPermissionsAsync().then(toLocationStatus),
};

function createCameraSource(): Source {
  // After a first refusal Android can ask again, which VisionCamera calls not determined.
  let wasRequested = false;

  async function getStatus(): Promise<PermissionStatus> {
    const status = VisionCamera.cameraPermissionStatus;
    if (status === 'authorized') return 'granted';
    if (status !== 'not-determined') return 'blocked';
    return wasRequested ? 'denied' : 'undetermined';
  }

  return {
    getStatus,
    request: async () => {
      await VisionCamera.requestCameraPermission();
      wasRequested = true;
      return getStatus();
    },
  };
}

const motion: Source = {
  getStatus: () => DeviceMotion.getPermissionsAsync().then(toStatus),
  request: () => DeviceMotion.requestPermissionsAsync().then(toStatus),
};

/** On iOS this covers speech recognition too. */
const microphone: Source = {
  getStatus: () => ExpoSpeechRecognitionModule.getPermissionsAsync().then(toStatus),
  request: () => ExpoSpeechRecognitionModule.requestPermissionsAsync().then(toStatus),
};

function createAndroidNotificationSource(): Source {
  // Android tells a refusal from an unasked permission only in its answer to a request.
  let refusedStatus: PermissionStatus =
    Number(Platform.Version) >= FIRST_API_LEVEL_WITH_NOTIFICATION_PROMPT
      ? 'undetermined'
      : 'blocked';

  async function getStatus(): Promise<PermissionStatus> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return authorizationStatus === AuthorizationStatus.AUTHORIZED ? 'granted' : refusedStatus;
  }

  return {
    getStatus,
    request: async () => {
      const result = await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
      refusedStatus = result === 'denied' ? 'denied' : 'blocked';
      return getStatus();
    },
  };
}

export function createPermissionProvider(): PermissionProvider {
  const camera = createCameraSource();
  // Android's orientation sensors need no permission, and on iOS the app posts no notification.
  const sources: Partial<Record<Permission, Source>> =
    Platform.OS === 'ios'
      ? { location, camera, microphone, motion }
      : { location, camera, microphone, notifications: createAndroidNotificationSource() };

  return {
    isNeeded: (permission) => permission in sources,
    getStatus: async (permission) => sources[permission]?.getStatus() ?? 'granted',
    request: async (permission) => sources[permission]?.request() ?? 'granted',
    openSystemSettings: () => Linking.openSettings(),
  };
}
