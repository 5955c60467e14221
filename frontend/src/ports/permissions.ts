export const PERMISSIONS = ['location', 'camera', 'motion', 'notifications', 'microphone'] as const;

export type Permission = (typeof PERMISSIONS)[number];

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionProvider {
  /** False when this platform needs no such permission; its status is then `granted`. */
  isNeeded(permission: Permission): boolean;
  getStatus(permission: Permission): Promise<PermissionStatus>;
  request(permission: Permission): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
