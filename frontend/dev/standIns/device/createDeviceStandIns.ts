import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceAdapters } from '@/ports/device';
import type { Permission, PermissionProvider, PermissionStatus } from '@/ports/permissions';
import type {
  RemoteAction,
  WalkNotification,
  WalkNotificationContent,
} from '@/ports/walkNotification';
import { createManualLocation, type ManualLocation } from '@dev/simulation/manualLocation';

type PermissionsStandIn = PermissionProvider & {
  statuses: Partial<Record<Permission, PermissionStatus>>;
  /** What the next system prompt answers. */
  promptResult: PermissionStatus;
};

type NotificationStandIn = WalkNotification & {
  content: StoreApi<WalkNotificationContent | null>;
  pressAction(action: RemoteAction): void;
};

export type DeviceStandIns = DeviceAdapters & {
  location: ManualLocation;
  permissions: PermissionsStandIn;
  walkNotification: NotificationStandIn;
};

function createPermissionsStandIn(): PermissionsStandIn {
  const permissions: PermissionsStandIn = {
    statuses: {},
    promptResult: 'granted',
    getStatus: async (permission) => permissions.statuses[permission] ?? 'granted',
    request: async (permission) => (permissions.statuses[permission] = permissions.promptResult),
    openSystemSettings: async () => {},
  };
  return permissions;
}

function createNotificationStandIn(): NotificationStandIn {
  const content = createStore<WalkNotificationContent | null>(() => null);
  const listeners = new Set<(action: RemoteAction) => void>();
  return {
    content,
    show: (nextContent) => content.setState(nextContent, true),
    hide: () => content.setState(null, true),
    watchActions: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    pressAction: (action) => listeners.forEach((listener) => listener(action)),
  };
}

export function createDeviceStandIns(): DeviceStandIns {
  return {
    location: createManualLocation(),
    permissions: createPermissionsStandIn(),
    walkNotification: createNotificationStandIn(),
  };
}
