import { createStore } from 'zustand/vanilla';

import type { Adapters } from '@/ports/adapters';
import type { Observable } from '@/ports/core';
import { type Permission, PERMISSIONS, type PermissionStatus } from '@/ports/permissions';

export type PermissionStatuses = Record<Permission, PermissionStatus>;

export interface PermissionService {
  store: Observable<PermissionStatuses>;
  /** Shows the system prompt, or opens the system settings when `permission` is blocked. */
  request(permission: Permission): Promise<PermissionStatus>;
  /** Reads every status again. Runs by itself when the app returns to the foreground. */
  refresh(): Promise<void>;
}

export async function createPermissionService({
  permissions,
  isForeground,
}: Adapters): Promise<PermissionService> {
  async function readStatuses(): Promise<PermissionStatuses> {
    const entries = await Promise.all(
      PERMISSIONS.map(async (permission) => [permission, await permissions.getStatus(permission)]),
    );
    return Object.fromEntries(entries);
  }

  const initialStatuses = await readStatuses();
  const store = createStore(() => initialStatuses);

  async function refreshStatuses(): Promise<void> {
    store.setState(await readStatuses());
  }

  async function requestPermission(permission: Permission): Promise<PermissionStatus> {
    if (store.getState()[permission] === 'blocked') {
      await permissions.openSystemSettings();
      return 'blocked';
    }
    const status = await permissions.request(permission);
    store.setState({ [permission]: status });
    return status;
  }

  isForeground.subscribe((isActive) => {
    if (isActive) void refreshStatuses();
  });
  return { store, request: requestPermission, refresh: refreshStatuses };
}
