import type { Walk } from '@/domain/guidance/walk';
import { addHazard, type PositionedHazardInput } from '@/domain/routes/hazardEdits';
import { buildRecordedGeometry } from '@/domain/routes/recordedGeometry';
import { listBreadcrumbs, listLegs, type Recording } from '@/domain/routes/recording';
import { applyFirstWalk, createDraftRoute, type Draft } from '@/domain/routes/routeEdits';
import {
  formatTimestamp,
  getLiveRoute,
  getNextUpdatedAt,
  type SavedRoute,
} from '@/domain/routes/savedRoute';
import { formatDraftName } from '@/i18n/routes/formatRoute';
import type { BaseServices } from '@/services/createBaseServices';
import type { RouteRepository } from '@/services/routes/routeRepository';

/** Writes to the route of an unsaved walk. That route has the walk's id and is made on demand. */
export interface DraftRoutes {
  /** Adds a hazard to the saved route that `walk` follows, or else to the walk's draft. */
  markHazard(walk: Walk, hazardId: string, input: PositionedHazardInput): Promise<void>;
  saveRecording(recording: Recording, name: string): Promise<void>;
}

export function createDraftRoutes(
  { adapters: { clock }, getFormatter }: BaseServices,
  repository: RouteRepository,
): DraftRoutes {
  function editDraft(
    draft: Omit<Draft, 'ownerId'>,
    edit: (route: SavedRoute, nowMs: number) => SavedRoute,
  ): Promise<void> {
    return repository.updateRecord(draft.id, (record) => {
      const nowMs = clock.getNowMs();
      const { ownerId } = repository.store.getState();
      // A draft that was deleted meanwhile comes back only if it is newer than its tombstone.
      const createdAtMs = record
        ? Date.parse(getNextUpdatedAt(record.route.updatedAt, nowMs))
        : nowMs;
      const route = getLiveRoute(record) ?? createDraftRoute({ ...draft, ownerId }, createdAtMs);
      return { route: edit(route, nowMs), isSynced: false };
    });
  }

  async function markHazard(
    walk: Walk,
    hazardId: string,
    input: PositionedHazardInput,
  ): Promise<void> {
    const { destination, plan, startedAtMs } = walk;
    const { visibleRoutes } = repository.store.getState();
    const id = visibleRoutes.find((route) => route.id === walk.routeId)?.id ?? walk.id;
    const name = formatDraftName(getFormatter(), destination, startedAtMs);
    await editDraft({ id, name, destination, plan }, (route, nowMs) =>
      addHazard(route, hazardId, input, nowMs),
    );
  }

  function saveRecording(recording: Recording, name: string): Promise<void> {
    const { id, destination, hasArrived, startedAtMs } = recording;
    const plan = listLegs(recording).at(-1)?.plan ?? null;
    return editDraft({ id, name, destination, plan }, (draft, nowMs) => {
      const geometry = buildRecordedGeometry(recording, formatTimestamp(nowMs));
      const walk = {
        name,
        // A walk of a few metres has no shape of its own, so the plan stands for it.
        geometry: geometry ?? draft,
        destination: hasArrived || !geometry ? destination : null,
        walkedAtMs: listBreadcrumbs(recording).at(-1)?.timestampMs ?? startedAtMs,
      };
      return applyFirstWalk(draft, walk, nowMs);
    });
  }

  return { markHazard, saveRecording };
}
