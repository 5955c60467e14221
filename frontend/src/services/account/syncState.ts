import type { RouteSummary } from '@/domain/routes/routeSummary';

export type Refusal = { summary: RouteSummary; code: string | null };
export type SyncOutcome = 'success' | 'offline' | 'serverFailure' | 'storageFailure';

export type SyncState = {
  /** The result of the last pass; null before the first. */
  outcome: SyncOutcome | null;
  hasPendingUploads: boolean;
  lastSyncedAtMs: number | null;
  refusals: Refusal[];
};

export const INITIAL_SYNC_STATE: SyncState = {
  outcome: null,
  hasPendingUploads: false,
  lastSyncedAtMs: null,
  refusals: [],
};

export type SyncStatus = Exclude<SyncOutcome, 'success'> | 'syncing' | 'synced' | 'refused';

/** Polls and retries do not count as syncing, so the text does not change under a screen reader. */
export function getSyncStatus({ outcome, hasPendingUploads, refusals }: SyncState): SyncStatus {
  if (outcome !== 'success') return outcome ?? 'syncing';
  if (hasPendingUploads) return 'syncing';
  return refusals.length > 0 ? 'refused' : 'synced';
}
