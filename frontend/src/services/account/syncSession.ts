import { Mutex } from 'async-mutex';
import { isAxiosError } from 'axios';

import { isUnauthorized } from '@/api/accountApi';
import type { Adapters } from '@/ports/adapters';
import type { Unsubscribe } from '@/ports/core';
import type { Credentials } from '@/services/account/credentialStore';
import { createRouteExchange, type SyncDependencies } from '@/services/account/routeExchange';
import { transferRoutes } from '@/services/account/routeOwnership';
import { readCheckpoint } from '@/services/account/syncCheckpoint';
import type { SyncOutcome, SyncState } from '@/services/account/syncState';

/** Polling is the fallback when a proxy blocks the socket. */
export const POLL_INTERVAL_MS = 120_000;
export const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

type Options = {
  credentials: Credentials;
  /** Deleted accounts with the same address, whose routes are adopted like ownerless ones. */
  formerUserIds: string[];
  onStateChange(changes: Partial<SyncState>): void;
  onUnauthorized(): void;
};

/** Decides when one signed-in account syncs. The queue is the set of unsynced records. */
export interface SyncSession {
  /** Retries refused routes too. Resolves after a whole pass, whatever its outcome. */
  syncNow(): Promise<void>;
  stop(): void;
}

export function startSyncSession(
  dependencies: SyncDependencies & { adapters: Adapters },
  { credentials, formerUserIds, onStateChange, onUnauthorized }: Options,
): SyncSession {
  const { adapters, routeRepository } = dependencies;
  const { clock, isOnline } = adapters;
  const abortController = new AbortController();
  const { signal } = abortController;
  const exchange = createRouteExchange(dependencies, credentials, signal);
  const mutex = new Mutex();
  let queuedPass: Promise<void> | null = null;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let cancelTimer: Unsubscribe | undefined;
  let closeFeed: Unsubscribe | undefined;

  function publishState(changes: Partial<SyncState>): void {
    if (!signal.aborted)
      onStateChange({ ...changes, hasPendingUploads: exchange.hasPendingUploads() });
  }

  async function attemptSync(): Promise<SyncOutcome> {
    try {
      await transferRoutes(routeRepository, [null, ...formerUserIds], credentials.userId);
      const checkpoint = await readCheckpoint(adapters.storage, credentials.userId);
      publishState({ lastSyncedAtMs: checkpoint?.syncedAtMs ?? null });
      if (!isOnline.getState()) return 'offline';
      await exchange.exchangeRoutes();
      publishState({ lastSyncedAtMs: clock.getNowMs() });
      return 'success';
    } catch (error) {
      if (isUnauthorized(error) && !signal.aborted) onUnauthorized();
      if (!isAxiosError(error)) return 'storageFailure';
      return isOnline.getState() ? 'serverFailure' : 'offline';
    }
  }

  function scheduleNextPass(isSuccess: boolean): void {
    if (isSuccess) retryDelayMs = FIRST_RETRY_DELAY_MS;
    const isSettled = isSuccess && !exchange.hasPendingUploads();
    cancelTimer = clock.setTimer(requestPass, isSettled ? POLL_INTERVAL_MS : retryDelayMs);
    if (!isSuccess) retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  async function runPass(): Promise<void> {
    queuedPass = null;
    if (signal.aborted) return;
    cancelTimer?.();
    const outcome = await attemptSync();
    publishState({ outcome, refusals: exchange.listRefusals() });
    if (!signal.aborted) scheduleNextPass(outcome === 'success');
  }

  /** All requests that arrive during a pass share the next one. */
  function requestPass(): Promise<void> {
    queuedPass ??= mutex.runExclusive(runPass);
    return queuedPass;
  }

  function handleConnectivityChange(): void {
    // Failures while offline do not count towards the back-off.
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    closeFeed?.();
    closeFeed = isOnline.getState()
      ? adapters.changeFeed.watchChanges(adapters.apiUrl, credentials.token, requestPass)
      : undefined;
    void requestPass();
  }

  const subscriptions = [
    isOnline.subscribe(handleConnectivityChange),
    adapters.isForeground.subscribe((isForeground) => {
      if (isForeground) void requestPass();
    }),
    // A pass writes records itself. An edit during a pass is found by scheduleNextPass.
    routeRepository.store.subscribe(() => {
      if (!mutex.isLocked() && exchange.hasPendingUploads()) void requestPass();
    }),
  ];
  handleConnectivityChange();

  return {
    syncNow: () => {
      exchange.clearRefusals();
      return requestPass();
    },
    stop: () => {
      abortController.abort();
      [...subscriptions, closeFeed, cancelTimer].forEach((unsubscribe) => unsubscribe?.());
    },
  };
}
