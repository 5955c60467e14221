import type { RouteRecord } from '@/domain/routes/savedRoute';
import type { RouteRepository } from '@/services/routes/routeRepository';

async function updateOwnedRecords(
  repository: RouteRepository,
  ownerIds: (string | null)[],
  update: (record: RouteRecord) => RouteRecord | null,
): Promise<void> {
  for (const { id, ownerId } of repository.listSummaries()) {
    if (!ownerIds.includes(ownerId)) continue;
    await repository.updateRecord(id, (record) =>
      record?.route.ownerId === ownerId ? update(record) : record,
    );
  }
}

export function transferRoutes(
  repository: RouteRepository,
  previousOwnerIds: (string | null)[],
  ownerId: string | null,
): Promise<void> {
  return updateOwnedRecords(repository, previousOwnerIds, ({ route }) => ({
    route: { ...route, ownerId },
    isSynced: false,
  }));
}

export function markRoutesUnsynced(repository: RouteRepository, ownerId: string): Promise<void> {
  return updateOwnedRecords(repository, [ownerId], (record) =>
    record.isSynced ? { ...record, isSynced: false } : record,
  );
}

/** Keeps unsynced records, because this device holds their only copy. */
export function removeSyncedRoutes(repository: RouteRepository, ownerId: string): Promise<void> {
  return updateOwnedRecords(repository, [ownerId], (record) => (record.isSynced ? null : record));
}
