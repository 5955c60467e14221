import type { LocationProvider } from '@/ports/location';
import type { PermissionProvider } from '@/ports/permissions';
import type { WalkNotification } from '@/ports/walkNotification';

export type DeviceAdapters = {
  location: LocationProvider;
  permissions: PermissionProvider;
  walkNotification: WalkNotification;
};
