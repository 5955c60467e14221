import { createStore } from 'zustand/vanilla';

import type { Walk } from '@/domain/guidance/walk';
import { createBreadcrumb } from '@/domain/routes/breadcrumb';
import { buildRecordedGeometry } from '@/domain/routes/recordedGeometry';
import {
  appendBreadcrumb,
  appendPlan,
  countBreadcrumbs,
  type Recording,
} from '@/domain/routes/recording';
import { formatTimestamp, MAX_POINT_COUNT } from '@/domain/routes/savedRoute';
import type { Observable } from '@/ports/core';
import type { BaseServices } from '@/services/createBaseServices';
import type { GuidanceServices } from '@/services/guidance/createGuidanceServices';
import type { DraftRoutes } from '@/services/routes/draftRoutes';
import { createRecordingStorage } from '@/services/routes/recordingStorage';
import { reportWalkError } from '@/services/routes/reportWalkError';
import type { RouteRepository } from '@/services/routes/routeRepository';
import { observeWalks, type WalkObserver } from '@/services/routes/walkEvents';

export type RecorderState = {
  /** Every recording that is neither saved nor discarded, that of the current walk included. */
  recordings: Recording[];
  /** The recording of a walk that just ended early, until the user is asked about it. */
  promptedId: string | null;
};

/** Records every walk that does not follow a saved route. */
export interface WalkRecorder {
  store: Observable<RecorderState>;
  save(recording: Recording, name: string): Promise<void>;
  /** Hazards marked on the walk stay in its draft route, and the user is told so. */
  discard(recordingId: string): Promise<void>;
  clearPrompt(): void;
}

export async function createWalkRecorder(
  services: BaseServices & GuidanceServices,
  repository: RouteRepository,
  draftRoutes: DraftRoutes,
): Promise<WalkRecorder> {
  const { adapters, announcer, messages, navigationSession, getFormatter } = services;
  const storage = createRecordingStorage(adapters.storage);
  // Guidance must start even when recordings cannot be read; they stay for the next start.
  const storedRecordings = await storage.readAll().catch(() => []);
  const store = createStore<RecorderState>(() => ({
    recordings: storedRecordings,
    promptedId: null,
  }));

  const findRecording = (recordingId: string): Recording | undefined =>
    store.getState().recordings.find(({ id }) => id === recordingId);
  const listOtherRecordings = (recordingId: string): Recording[] =>
    store.getState().recordings.filter(({ id }) => id !== recordingId);
  const countHazards = (recordingId: string): number =>
    repository.listSummaries().find(({ id }) => id === recordingId)?.activeHazards.length ?? 0;

  /** A Free walk becomes a route only when a hazard was marked on it. */
  function isSaveable(recording: Recording): boolean {
    const isFreeWalk = recording.chunks.every(({ newPlan }) => newPlan === null);
    if (isFreeWalk && !recording.destination && countHazards(recording.id) === 0) return false;
    return buildRecordedGeometry(recording, formatTimestamp(recording.startedAtMs)) !== null;
  }

  async function removeRecording(recordingId: string): Promise<void> {
    store.setState({ recordings: listOtherRecordings(recordingId) });
    // A recording that stays in storage is offered again at the next start.
    await storage.remove(recordingId).catch(() => {});
  }

  async function discardRecording(recordingId: string): Promise<void> {
    const count = countHazards(recordingId);
    if (count > 0) {
      const text = getFormatter().t('routes.recording.hazardsKept', { count });
      messages.showToast({ text, tone: 'success' });
    }
    await removeRecording(recordingId);
  }

  function recordWalk({ id, routeId, destination, startedAtMs }: Walk): WalkObserver {
    if (routeId !== null) return {};
    const reportedProblems = new Set<string>();

    function reportProblemOnce(problem: 'writeFailed' | 'limitReached'): void {
      if (reportedProblems.has(problem)) return;
      reportedProblems.add(problem);
      reportWalkError(services, getFormatter().t(`routes.recording.${problem}`));
    }

    function publishRecording(recording: Recording): void {
      store.setState({ recordings: [...listOtherRecordings(id), recording] });
      storage.write(recording).catch(() => reportProblemOnce('writeFailed'));
    }

    function updateRecording(change: (recording: Recording) => Recording | null): void {
      const recording = findRecording(id);
      const changedRecording = recording && !recording.hasArrived && change(recording);
      if (changedRecording) publishRecording(changedRecording);
    }

    const { ownerId } = repository.store.getState();
    publishRecording(
      findRecording(id) ?? { id, ownerId, destination, startedAtMs, hasArrived: false, chunks: [] },
    );
    return {
      onPlan: (plan) => updateRecording((recording) => appendPlan(recording, plan)),
      onFix: (fix) =>
        updateRecording((recording) => {
          const breadcrumb = createBreadcrumb(fix, recording.chunks.at(-1)?.breadcrumbs.at(-1));
          const isFull = countBreadcrumbs(recording) >= MAX_POINT_COUNT;
          if (isFull && destination) reportProblemOnce('limitReached');
          return breadcrumb && !isFull ? appendBreadcrumb(recording, breadcrumb) : null;
        }),
      onArrival: () => {
        updateRecording((recording) => ({ ...recording, hasArrived: true }));
        announcer.announce({
          key: 'saveOffer',
          kind: 'saveOffer',
          priority: 'information',
          getText: () => (findRecording(id) ? getFormatter().t('routes.save.offer') : null),
        });
      },
      onEnd: () => {
        const recording = findRecording(id);
        if (!recording) return;
        // The arrival sheet has offered to save already, and leaving it declines.
        if (!recording.hasArrived && isSaveable(recording)) store.setState({ promptedId: id });
        else void discardRecording(id);
      },
    };
  }

  /** Removes what killed walks left behind, unless it can be resumed or saved. */
  function pruneRecordings(): void {
    const { walk, interruptedWalk } = navigationSession.store.getState();
    for (const recording of store.getState().recordings) {
      const isInUse = recording.id === walk?.id || recording.id === interruptedWalk?.id;
      if (!isInUse && !isSaveable(recording)) void removeRecording(recording.id);
    }
  }

  // Without the route book, a Free walk's hazards are unknown and it would seem not to be saveable.
  if (repository.store.getState().status === 'ready') pruneRecordings();
  observeWalks(navigationSession, recordWalk);
  navigationSession.store.subscribe(({ interruptedWalk }, previous) => {
    if (previous.interruptedWalk && !interruptedWalk) pruneRecordings();
  });

  return {
    store,
    discard: discardRecording,
    save: async (recording, name) => {
      await draftRoutes.saveRecording(recording, name);
      await removeRecording(recording.id);
    },
    clearPrompt: () => store.setState({ promptedId: null }),
  };
}
