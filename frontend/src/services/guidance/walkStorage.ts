import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { Phase } from '@/domain/guidance/guidanceState';
import { destinationSchema, routePlanSchema } from '@/domain/routes/routeSchemas';
import type { CoreAdapters } from '@/ports/core';
import { readStoredValue, writeStoredValue } from '@/services/core/storedValue';

const WALK_KEY = 'activeWalk';
const PROGRESS_KEY = 'activeWalkProgress';
const PROGRESS_INTERVAL_MS = 15_000;
const MAX_RESUME_AGE_MS = 12 * 60 * 60 * 1000;

const walkSchema = z.object({
  id: z.string(),
  startedAtMs: z.number(),
  routeId: z.string().nullable(),
  destination: destinationSchema,
  /** A saved route's own plan, even after a replan; otherwise the plan being followed. */
  plan: routePlanSchema,
});
/** Separate from the walk, because it is written often and the plan is large. */
const progressSchema = z.object({ id: z.string(), remainingM: z.number(), savedAtMs: z.number() });

export type StoredWalk = z.infer<typeof walkSchema>;
export type InterruptedWalk = StoredWalk & { remainingM: number };

/** Keeps the current walk in storage, so that it survives the app being killed. */
export interface WalkStorage {
  read(): Promise<InterruptedWalk | null>;
  save(walk: StoredWalk, phase: Phase): void;
  clear(): void;
}

export function createWalkStorage({ storage, clock }: CoreAdapters): WalkStorage {
  const mutex = new Mutex();
  let savedPlan: StoredWalk['plan'] | null = null;
  let savedAtMs = -Infinity;

  function enqueueWrite(write: () => Promise<void>): void {
    // A full disk costs only the offer to resume, which is no reason to interrupt a walk.
    mutex.runExclusive(write).catch(() => undefined);
  }

  function clearWalk(): void {
    savedPlan = null;
    enqueueWrite(() => storage.removeItem(WALK_KEY));
    enqueueWrite(() => storage.removeItem(PROGRESS_KEY));
  }

  return {
    read: async () => {
      const walk = await readStoredValue(storage, WALK_KEY, walkSchema);
      if (!walk) return null;
      const stored = await readStoredValue(storage, PROGRESS_KEY, progressSchema);
      const progress = stored?.id === walk.id ? stored : null;
      if (clock.getNowMs() - (progress?.savedAtMs ?? walk.startedAtMs) <= MAX_RESUME_AGE_MS) {
        return { ...walk, remainingM: progress?.remainingM ?? Infinity };
      }
      clearWalk();
      return null;
    },
    save: (walk, phase) => {
      if (phase.name === 'arrived') return savedPlan ? clearWalk() : undefined;
      if (walk.plan !== savedPlan) {
        savedPlan = walk.plan;
        savedAtMs = -Infinity;
        enqueueWrite(() => writeStoredValue(storage, WALK_KEY, walk));
      }
      if (phase.name !== 'following' || clock.getNowMs() - savedAtMs < PROGRESS_INTERVAL_MS) return;
      savedAtMs = clock.getNowMs();
      const remainingM = phase.route.line.lengthM - phase.match.offsetM;
      const progress = { id: walk.id, remainingM, savedAtMs };
      enqueueWrite(() => writeStoredValue(storage, PROGRESS_KEY, progress));
    },
    clear: clearWalk,
  };
}
