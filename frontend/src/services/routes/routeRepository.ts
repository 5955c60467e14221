import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { type RouteSummary, selectVisibleRoutes } from '@/domain/routes/routeSummary';
import type { RouteRecord } from '@/domain/routes/savedRoute';
import type { KeyValueStorage, Observable } from '@/ports/core';
import {
  acknowledgeUnreadableRecords,
  countUnacknowledgedRecords,
  readRouteRecord,
  readRouteSummaries,
  removeRouteRecord,
  removeRouteSummary,
  writeRouteRecord,
} from '@/services/routes/routeStorage';

export type RouteRepositoryState = {
  status: 'loading' | 'ready' | 'failed';
  ownerId: string | null;
  /** The routes of all owners, tombstones included. */
  summaries: RouteSummary[];
  /** The undeleted routes of `ownerId` and of no owner, the most recently used first. */
  visibleRoutes: RouteSummary[];
  /** The number of records set aside as unreadable that the user has not acknowledged. */
  unreadableCount: number;
};

export type RecordUpdate = (current: RouteRecord | null) => RouteRecord | null;

/** Routes in local storage. Reads and updates run one at a time, in call order. */
export interface RouteRepository {
  store: Observable<RouteRepositoryState>;
  /** Reads the summaries from storage. A failure sets `status` and does not reject. */
  load(): Promise<void>;
  readRecord(routeId: string): Promise<RouteRecord | null>;
  /**
   * Stores the result of `update`: null removes the record, and `current` itself writes nothing.
   * Rejects, with the stored record unchanged, when `update` throws or the write fails.
   */
  updateRecord(routeId: string, update: RecordUpdate): Promise<void>;
  listSummaries(): RouteSummary[];
  /** Sets whose routes are shown and who owns new routes. */
  setOwner(ownerId: string | null): void;
  /** Resets `unreadableCount`. The records stay set aside. */
  acknowledgeUnreadable(): Promise<void>;
}

export function createRouteRepository(storage: KeyValueStorage): RouteRepository {
  const mutex = new Mutex();
  const store = createStore<RouteRepositoryState>(() => ({
    status: 'loading',
    ownerId: null,
    summaries: [],
    visibleRoutes: [],
    unreadableCount: 0,
  }));

  function publishSummaries(summaries: RouteSummary[], ownerId = store.getState().ownerId): void {
    store.setState({ summaries, ownerId, visibleRoutes: selectVisibleRoutes(summaries, ownerId) });
  }

  function replaceSummary(routeId: string, summary: RouteSummary | null): void {
    const otherSummaries = store.getState().summaries.filter(({ id }) => id !== routeId);
    publishSummaries(summary ? [...otherSummaries, summary] : otherSummaries);
  }

  async function loadSummaries(): Promise<void> {
    store.setState({ status: 'loading' });
    try {
      publishSummaries(await readRouteSummaries(storage));
      store.setState({
        status: 'ready',
        unreadableCount: await countUnacknowledgedRecords(storage),
      });
    } catch {
      store.setState({ status: 'failed' });
    }
  }

  async function readRecord(routeId: string): Promise<RouteRecord | null> {
    const record = await readRouteRecord(storage, routeId);
    const isUnreadable = !record && store.getState().summaries.some(({ id }) => id === routeId);
    if (isUnreadable) {
      await removeRouteSummary(storage, routeId);
      replaceSummary(routeId, null);
      store.setState({ unreadableCount: await countUnacknowledgedRecords(storage) });
    }
    return record;
  }

  async function updateRecord(routeId: string, update: RecordUpdate): Promise<void> {
    const current = await readRecord(routeId);
    const next = update(current);
    if (next === current) return;
    if (next === null) await removeRouteRecord(storage, routeId);
    replaceSummary(routeId, next && (await writeRouteRecord(storage, next)));
  }

  return {
    store,
    load: () => mutex.runExclusive(loadSummaries),
    readRecord: (routeId) => mutex.runExclusive(() => readRecord(routeId)),
    updateRecord: (routeId, update) => mutex.runExclusive(() => updateRecord(routeId, update)),
    listSummaries: () => store.getState().summaries,
    setOwner: (ownerId) => publishSummaries(store.getState().summaries, ownerId),
    acknowledgeUnreadable: async () => {
      await acknowledgeUnreadableRecords(storage);
      store.setState({ unreadableCount: 0 });
    },
  };
}
