import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceAdapters } from '@/ports/device';
import type { Permission, PermissionProvider, PermissionStatus } from '@/ports/permissions';
import type { MailDraft, Support } from '@/ports/support';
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

type SupportStandIn = Support & { hasMailApp: boolean; drafts: MailDraft[]; openedUrls: string[] };

export type DeviceStandIns = DeviceAdapters & {
  location: ManualLocation;
  permissions: PermissionsStandIn;
  walkNotification: NotificationStandIn;
  support: SupportStandIn;
};

function createPermissionsStandIn(): PermissionsStandIn {
  const permissions: PermissionsStandIn = {
    statuses: {},
    promptResult: 'granted',
    isNeeded: () => true,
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

function createSupportStandIn(): SupportStandIn {
  const support: SupportStandIn = {
    emailAddress: 'support@example.com',
    appVersion: '1.0.0',
    systemVersion: 'preview',
    hasMailApp: true,
    drafts: [],
    openedUrls: [],
    composeMail: async (draft) => {
      if (!support.hasMailApp) throw new Error('No mail app is installed');
      support.drafts.push(draft);
    },
    openPage: async (url) => void support.openedUrls.push(url),
  };
  return support;
}

export function createDeviceStandIns(): DeviceStandIns {
  return {
    location: createManualLocation(),
    permissions: createPermissionsStandIn(),
    walkNotification: createNotificationStandIn(),
    support: createSupportStandIn(),
    setSystemTexts: () => undefined,
  };
}
