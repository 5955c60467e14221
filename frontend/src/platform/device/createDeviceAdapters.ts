import { Platform } from 'react-native';

import en from '@/i18n/locales/en.json';
import { loadAudioSystem } from '@/platform/audio/nativeModules';
import { createAndroidWalkNotification } from '@/platform/device/androidWalkNotification';
import { shareHeading, watchAndroidHeading, watchIosHeading } from '@/platform/device/heading';
import { createIosWalkNotification } from '@/platform/device/iosWalkNotification';
import { createPermissionProvider } from '@/platform/device/permissions';
import { createPositionTracker, watchPosition } from '@/platform/device/position';
import { createSupport } from '@/platform/device/support';
import type { DeviceAdapters, SystemTexts } from '@/ports/device';

/** Call this before the entry point's first `await`, because it registers background tasks. */
export function createDeviceAdapters(): DeviceAdapters {
  const isIos = Platform.OS === 'ios';
  let systemTexts: SystemTexts = en.audio.system;
  const getTexts = (): SystemTexts => systemTexts;

  return {
    location: {
      watchPosition,
      trackPosition: createPositionTracker(getTexts),
      watchHeading: shareHeading(isIos ? watchIosHeading : watchAndroidHeading),
    },
    permissions: createPermissionProvider(),
    walkNotification: isIos
      ? createIosWalkNotification(loadAudioSystem())
      : createAndroidWalkNotification(loadAudioSystem(), getTexts),
    support: createSupport(),
    setSystemTexts: (texts) => (systemTexts = texts),
  };
}
