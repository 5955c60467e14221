import { type AccountApi, isRefusal, type RemoteRoute } from '@/api/accountApi';
import { getErrorCode } from '@/api/httpClient';
import type { RouteSummary } from '@/domain/routes/routeSummary';
import { formatTimestamp, type Timestamp } from '@/domain/routes/savedRoute';
import { applyRemoteRoute, clampTimestamps } from '@/domain/sync/mergeRoute';
import type { CoreAdapters } from '@/ports/core';
import type { Credentials } from '@/services/account/credentialStore';
import { markRoutesUnsynced } from '@/services/account/routeOwnership';
import { runConcurrently } from '@/services/account/runConcurrently';
import {
  readCheckpoint,
  type SyncCheckpoint,
  writeCheckpoint,
} from '@/services/account/syncCheckpoint';
import type { Refusal } from '@/services/account/syncState';
import type { RouteRepository } from '@/services/routes/routeRepository';
import { countUnreadableRecords } from '@/services/routes/routeStorage';

/** Overlaps the round trips, and leaves one of Android's 5 connections per host for a replan. */
const MAX_CONCURRENT_UPLOADS = 4;

export type SyncDependencies = {
  adapters: CoreAdapters;
  api: AccountApi;
  routeRepository: RouteRepository;
};

type PullStart = Omit<SyncCheckpoint, 'cursor'> & { cursor: string | null };
type PullResult = { checkpoint: SyncCheckpoint; serverTimeMs: number };

/** Moves the routes of one account between the repository and the server. */
export interface RouteExchange {
  /** Pulls every change, then uploads the pending routes. Rejects at the first outage. */
  exchangeRoutes(): Promise<void>;
  hasPendingUploads(): boolean;
  listRefusals(): Refusal[];
  clearRefusals(): void;
}

export function createRouteExchange(
  { adapters: { clock, storage }, api, routeRepository }: SyncDependencies,
  { userId, token }: Credentials,
  signal: AbortSignal,
): RouteExchange {
  // Every write replaces a route's summary, so an edit ends its refusal.
  const refusalCodes = new Map<RouteSummary, string | null>();
  const attemptCounts = new Map<string, number>();

  function listUnsyncedRoutes(): RouteSummary[] {
    return routeRepository
      .listSummaries()
      .filter(({ ownerId, isSynced }) => ownerId === userId && !isSynced);
  }

  function listPendingUploads(): RouteSummary[] {
    return listUnsyncedRoutes().filter((summary) => !refusalCodes.has(summary));
  }

  /** A response that arrives after sign-out must not change the route book or the cursor. */
  function assertSessionIsActive(): void {
    if (signal.aborted) throw new Error(`The session of user ${userId} ended during the sync.`);
  }

  function storeRemoteRoute(remote: RemoteRoute): Promise<void> {
    return routeRepository.updateRecord(remote.id, (current) => {
      assertSessionIsActive();
      if (remote.ownerId !== userId) throw new Error(`Route ${remote.id} has another ownerId.`);
      return applyRemoteRoute(current, remote);
    });
  }

  function storeCheckpoint(checkpoint: SyncCheckpoint): Promise<void> {
    assertSessionIsActive();
    return writeCheckpoint(storage, userId, checkpoint);
  }

  /** Stores every page after `start.cursor`, or every route if that is null. */
  async function pullPages(start: PullStart): Promise<PullResult> {
    const page = await api.getChanges(token, start.cursor, signal);
    assertSessionIsActive();
    // The server may lack any route. The pages mark those that it has as synced again.
    if (start.cursor === null || page.isReset) await markRoutesUnsynced(routeRepository, userId);
    for (const remote of page.routes) await storeRemoteRoute(remote);

    const pulledIds = new Set(page.routes.map(({ id }) => id));
    const uploadedRouteIds = start.uploadedRouteIds.filter((id) => !pulledIds.has(id));
    const checkpoint = { ...start, cursor: page.cursor, uploadedRouteIds };
    await storeCheckpoint(checkpoint);
    if (page.hasMore) return pullPages(checkpoint);
    return { checkpoint, serverTimeMs: Date.parse(page.serverTime) };
  }

  async function pullChanges(): Promise<PullResult> {
    const unreadableCount = await countUnreadableRecords(storage);
    const previous = await readCheckpoint(storage, userId);
    // Pulling everything again restores a record that has become unreadable.
    if (previous?.unreadableCount === unreadableCount) {
      const result = await pullPages(previous);
      // An acknowledged upload that no page returns was lost in a restore from a backup.
      const unsyncedIds = new Set(listUnsyncedRoutes().map(({ id }) => id));
      if (result.checkpoint.uploadedRouteIds.every((id) => unsyncedIds.has(id))) return result;
    }
    const syncedAtMs = previous?.syncedAtMs ?? null;
    return pullPages({ cursor: null, unreadableCount, uploadedRouteIds: [], syncedAtMs });
  }

  async function uploadRoute(routeId: string, serverTime: Timestamp): Promise<void> {
    const summary = routeRepository.listSummaries().find(({ id }) => id === routeId);
    const record = await routeRepository.readRecord(routeId);
    if (!summary || record?.route.ownerId !== userId) return;
    // Left to the server, a future timestamp would be clamped anew at each retry, and a retry after
    // a lost response would overwrite what another device wrote in between.
    if (clampTimestamps(record.route, serverTime) !== record.route) {
      await routeRepository.updateRecord(
        routeId,
        (current) => current && { ...current, route: clampTimestamps(current.route, serverTime) },
      );
      return uploadRoute(routeId, serverTime);
    }
    try {
      await storeRemoteRoute(await api.putRoute(token, record.route, signal));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      refusalCodes.set(summary, getErrorCode(error));
    }
  }

  async function exchangeRoutes(): Promise<void> {
    const { checkpoint, serverTimeMs } = await pullChanges();
    const pulledAtMs = clock.getNowMs();
    // A route that timed out or crashed the server goes last, so that it cannot block the others.
    const getAttemptCount = (routeId: string): number => attemptCounts.get(routeId) ?? 0;
    const routeIds = listPendingUploads()
      .map(({ id }) => id)
      .sort((first, second) => getAttemptCount(first) - getAttemptCount(second));
    const uploadCheckpoint = { ...checkpoint, uploadedRouteIds: routeIds };
    await storeCheckpoint(uploadCheckpoint);
    await runConcurrently(routeIds, MAX_CONCURRENT_UPLOADS, async (routeId) => {
      attemptCounts.set(routeId, getAttemptCount(routeId) + 1);
      const elapsedMs = Math.max(0, clock.getNowMs() - pulledAtMs);
      await uploadRoute(routeId, formatTimestamp(serverTimeMs + elapsedMs));
      attemptCounts.delete(routeId);
    });
    await storeCheckpoint({ ...uploadCheckpoint, syncedAtMs: clock.getNowMs() });
  }

  return {
    exchangeRoutes,
    hasPendingUploads: () => listPendingUploads().length > 0,
    listRefusals: () =>
      listUnsyncedRoutes()
        .filter((summary) => refusalCodes.has(summary))
        .map((summary) => ({ summary, code: refusalCodes.get(summary) ?? null })),
    clearRefusals: () => refusalCodes.clear(),
  };
}
