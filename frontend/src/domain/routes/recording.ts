import type { Destination, RoutePlan } from '@/domain/guidance/routePlan';
import type { Breadcrumb } from '@/domain/routes/breadcrumb';

/** Each breadcrumb rewrites one chunk, so this bounds the cost of a write. */
const MAX_CHUNK_BREADCRUMB_COUNT = 50;

export type RecordingHeader = {
  /** The id of the walk, and of the route that the recording becomes. */
  id: string;
  ownerId: string | null;
  /** Null for a Free walk. */
  destination: Destination | null;
  startedAtMs: number;
  hasArrived: boolean;
};

/** Consecutive breadcrumbs. `newPlan` is the plan that took effect before the first of them. */
export type RecordingChunk = { newPlan: RoutePlan | null; breadcrumbs: Breadcrumb[] };

export type Recording = RecordingHeader & { chunks: RecordingChunk[] };

/** The breadcrumbs that were walked under one plan, or under none. */
export type RecordingLeg = { plan: RoutePlan | null; breadcrumbs: Breadcrumb[] };

export function appendPlan(recording: Recording, newPlan: RoutePlan): Recording {
  return { ...recording, chunks: [...recording.chunks, { newPlan, breadcrumbs: [] }] };
}

export function appendBreadcrumb(recording: Recording, breadcrumb: Breadcrumb): Recording {
  const { chunks } = recording;
  const lastChunk = chunks.at(-1);
  if (!lastChunk || lastChunk.breadcrumbs.length >= MAX_CHUNK_BREADCRUMB_COUNT) {
    return { ...recording, chunks: [...chunks, { newPlan: null, breadcrumbs: [breadcrumb] }] };
  }
  const grownChunk = { ...lastChunk, breadcrumbs: [...lastChunk.breadcrumbs, breadcrumb] };
  return { ...recording, chunks: [...chunks.slice(0, -1), grownChunk] };
}

export function countBreadcrumbs({ chunks }: Recording): number {
  return chunks.reduce((count, { breadcrumbs }) => count + breadcrumbs.length, 0);
}

export function listBreadcrumbs({ chunks }: Recording): Breadcrumb[] {
  return chunks.flatMap(({ breadcrumbs }) => breadcrumbs);
}

export function listLegs({ chunks }: Recording): RecordingLeg[] {
  const legs: RecordingLeg[] = [];
  for (const { newPlan, breadcrumbs } of chunks) {
    const currentLeg = legs.at(-1);
    if (currentLeg && !newPlan) currentLeg.breadcrumbs.push(...breadcrumbs);
    else legs.push({ plan: newPlan, breadcrumbs: [...breadcrumbs] });
  }
  return legs;
}
