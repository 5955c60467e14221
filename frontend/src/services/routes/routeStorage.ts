import { z } from 'zod';

import { routeRecordSchema } from '@/domain/routes/routeSchemas';
import {
  type RouteSummary,
  routeSummarySchema,
  summarizeRecord,
} from '@/domain/routes/routeSummary';
import type { RouteRecord } from '@/domain/routes/savedRoute';
import type { KeyValueStorage } from '@/ports/core';
import {
  countUnreadableValues,
  listKeys,
  parseStoredValue,
  readStoredValue,
  writeStoredValue,
} from '@/services/core/storedValue';

const RECORD_KEY_PREFIX = 'routes/record/';
/** A summary is a cache of its record: it is either current or absent. */
const SUMMARY_KEY_PREFIX = 'routes/summary/';
const ACKNOWLEDGED_COUNT_KEY = 'routes/acknowledgedUnreadableCount';

export async function readRouteRecord(
  storage: KeyValueStorage,
  routeId: string,
): Promise<RouteRecord | null> {
  return readStoredValue(storage, RECORD_KEY_PREFIX + routeId, routeRecordSchema);
}

async function cacheSummary(storage: KeyValueStorage, record: RouteRecord): Promise<RouteSummary> {
  const summary = summarizeRecord(record);
  // The record is already stored, and the next start rebuilds a missing summary from it.
  await writeStoredValue(storage, SUMMARY_KEY_PREFIX + summary.id, summary).catch(() => {});
  return summary;
}

export function removeRouteSummary(storage: KeyValueStorage, routeId: string): Promise<void> {
  return storage.removeItem(SUMMARY_KEY_PREFIX + routeId);
}

export async function writeRouteRecord(
  storage: KeyValueStorage,
  record: RouteRecord,
): Promise<RouteSummary> {
  // Validating first keeps a readable record from being replaced by an unreadable one.
  const validRecord = routeRecordSchema.parse(record);
  await removeRouteSummary(storage, record.route.id);
  await writeStoredValue(storage, RECORD_KEY_PREFIX + record.route.id, validRecord);
  return cacheSummary(storage, validRecord);
}

export async function removeRouteRecord(storage: KeyValueStorage, routeId: string): Promise<void> {
  await removeRouteSummary(storage, routeId);
  await storage.removeItem(RECORD_KEY_PREFIX + routeId);
}

/** Returns the summary of every record. Reads a record only when its summary is missing. */
export async function readRouteSummaries(storage: KeyValueStorage): Promise<RouteSummary[]> {
  const summaryKeys = (await listKeys(storage, RECORD_KEY_PREFIX)).map((key) =>
    key.replace(RECORD_KEY_PREFIX, SUMMARY_KEY_PREFIX),
  );

  const summaries: RouteSummary[] = [];
  for (const [key, text] of await storage.multiGet(summaryKeys)) {
    const summary = text === null ? null : parseStoredValue(text, routeSummarySchema);
    if (summary) {
      summaries.push(summary);
      continue;
    }
    const record = await readRouteRecord(storage, key.slice(SUMMARY_KEY_PREFIX.length));
    if (record) summaries.push(await cacheSummary(storage, record));
  }
  return summaries;
}

/** Includes the acknowledged records, so the count only grows. */
export function countUnreadableRecords(storage: KeyValueStorage): Promise<number> {
  return countUnreadableValues(storage, RECORD_KEY_PREFIX);
}

export async function countUnacknowledgedRecords(storage: KeyValueStorage): Promise<number> {
  const acknowledgedCount = await readStoredValue(storage, ACKNOWLEDGED_COUNT_KEY, z.number());
  return (await countUnreadableRecords(storage)) - (acknowledgedCount ?? 0);
}

export async function acknowledgeUnreadableRecords(storage: KeyValueStorage): Promise<void> {
  await writeStoredValue(storage, ACKNOWLEDGED_COUNT_KEY, await countUnreadableRecords(storage));
}
