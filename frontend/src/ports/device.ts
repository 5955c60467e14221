import type { LocationProvider } from '@/ports/location';
import type { PermissionProvider } from '@/ports/permissions';
import type { Support } from '@/ports/support';
import type { WalkNotification } from '@/ports/walkNotification';

/** Texts that Android shows for the app's background services. */
export type SystemTexts = { appName: string; locationInUse: string; notificationChannel: string };

export type DeviceAdapters = {
  location: LocationProvider;
  permissions: PermissionProvider;
  walkNotification: WalkNotification;
  support: Support;
  setSystemTexts(texts: SystemTexts): void;
};
