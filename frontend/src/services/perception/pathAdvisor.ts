import {
  choosePathAdvice,
  isCenterBlocked,
  type Occupancy,
  type PathAdvice,
} from '@/domain/perception/walkableSide';
import type { PerceptionDependencies } from '@/services/perception/perceptionState';

const KEY = 'path';
/** Surfaces take a model run of their own, so a blocked path is judged again only this often. */
const REVIEW_INTERVAL_MS = 3000;
/** Advice rests on a depth frame no older than this when it is spoken. */
const MAX_OCCUPANCY_AGE_MS = 1500;
const MAX_SURFACE_AGE_MS = 4500;
const PANS: Record<PathAdvice, number> = { left: -0.5, right: 0.5, blocked: 0 };

/** Says which side is walkable while the centre is blocked. */
export interface PathAdvisor {
  update(occupancy: Occupancy, hasPathObstacle: boolean): void;
  reset(): void;
}

export function createPathAdvisor({
  adapters: { clock, frameSource },
  announcer,
  navigationSession,
  getFormatter,
}: PerceptionDependencies): PathAdvisor {
  let blockage: { occupancy: Occupancy; seenAtMs: number } | null = null;
  let announcedAdvice: PathAdvice | null = null;
  let reviewedAtMs = -Infinity;

  /** Returns the occupancy while advice is due. A side step on a crossing leads into traffic. */
  function getBlockedOccupancy(): Occupancy | null {
    const isCrossing = navigationSession.store.getState().walk?.crossingMode?.phase === 'crossing';
    if (!blockage || isCrossing) return null;
    return clock.getNowMs() - blockage.seenAtMs <= MAX_OCCUPANCY_AGE_MS ? blockage.occupancy : null;
  }

  async function reviewPath(): Promise<void> {
    const startedAtMs = clock.getNowMs();
    reviewedAtMs = startedAtMs;
    // Without surfaces, no side can be told from the road, and the advice is "blocked".
    const surfaceClasses = await frameSource.readSurfaces().catch(() => null);
    const getAdvice = (): PathAdvice | null => {
      const occupancy = getBlockedOccupancy();
      return occupancy && choosePathAdvice(occupancy, surfaceClasses);
    };
    const advice = getAdvice();
    if (!advice || advice === announcedAdvice) return;
    announcedAdvice = advice;
    announcer.announce({
      key: KEY,
      kind: 'pathAdvice',
      priority: 'pathObstacle',
      position: { pan: PANS[advice], gain: 1 },
      expiresAtMs: startedAtMs + MAX_SURFACE_AGE_MS,
      getText: () =>
        getAdvice() === advice ? getFormatter().t(`perception.path.${advice}`) : null,
      onFinish: (outcome) => {
        if (outcome === 'dropped' && announcedAdvice === advice) announcedAdvice = null;
      },
    });
  }

  function reset(): void {
    blockage = null;
    announcedAdvice = null;
  }

  function update(occupancy: Occupancy, hasPathObstacle: boolean): void {
    if (!hasPathObstacle || !isCenterBlocked(occupancy)) return reset();
    blockage = { occupancy, seenAtMs: clock.getNowMs() };
    const isReviewDue = clock.getNowMs() - reviewedAtMs >= REVIEW_INTERVAL_MS;
    if (isReviewDue && getBlockedOccupancy()) void reviewPath();
  }

  return { update, reset };
}
