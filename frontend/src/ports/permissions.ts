export const PERMISSIONS = ['location', 'camera', 'motion', 'notifications', 'microphone'] as const;

export type Permission = (typeof PERMISSIONS)[number];

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionProvider {
  getStatus(permission: Permission): Promise<PermissionStatus>;
  request(permission: Permission): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
