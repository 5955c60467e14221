import { z } from 'zod';

import type { KeyValueStorage } from '@/ports/core';
import { readStoredValue, writeStoredValue } from '@/services/core/storedValue';

const KEY_PREFIX = 'sync/';

const checkpointSchema = z.object({
  cursor: z.string(),
  /** The number of records ever found unreadable when `cursor` was stored. */
  unreadableCount: z.number(),
  /** Routes sent since `cursor` that no pull has returned yet. */
  uploadedRouteIds: z.array(z.string()).default([]),
  /** The end of the last pass that both pulled and uploaded. */
  syncedAtMs: z.number().nullable(),
});

/** How far this device has pulled the changes of one account. */
export type SyncCheckpoint = z.infer<typeof checkpointSchema>;

export function readCheckpoint(
  storage: KeyValueStorage,
  userId: string,
): Promise<SyncCheckpoint | null> {
  return readStoredValue(storage, KEY_PREFIX + userId, checkpointSchema);
}

export function writeCheckpoint(
  storage: KeyValueStorage,
  userId: string,
  checkpoint: SyncCheckpoint,
): Promise<void> {
  return writeStoredValue(storage, KEY_PREFIX + userId, checkpoint);
}

export function removeCheckpoint(storage: KeyValueStorage, userId: string): Promise<void> {
  return storage.removeItem(KEY_PREFIX + userId);
}
