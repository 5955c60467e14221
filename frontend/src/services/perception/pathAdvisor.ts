import type { CameraView } from '@/domain/perception/types';
import {
  choosePathAdvice,
  findSidewalkSides,
  isCenterBlocked,
  type Occupancy,
  type OuterSide,
  type PathAdvice,
} from '@/domain/perception/walkableSide';
import type { PerceptionDependencies } from '@/services/perception/perceptionState';

const KEY = 'path';
/** Surfaces take a model run of their own, so they are read often only while advice is queued. */
const SURFACE_INTERVAL_MS = 3000;
const QUEUED_SURFACE_INTERVAL_MS = 1000;
/** When advice is spoken, its frames are no older than this: the walker may have turned since. */
const MAX_OCCUPANCY_AGE_MS = 1500;
const MAX_SURFACE_AGE_MS = 2000;
const PANS: Record<PathAdvice, number> = { left: -0.5, right: 0.5, blocked: 0 };

/** Says which side is walkable while the centre is blocked. */
export interface PathAdvisor {
  /** Takes each depth frame's `occupancy` while an obstacle is in the path. */
  addOccupancy(view: CameraView, occupancy: Occupancy): void;
  reset(): void;
}

export function createPathAdvisor({
  adapters: { clock, frameSource },
  announcer,
  navigationSession,
  getFormatter,
}: PerceptionDependencies): PathAdvisor {
  let blockage: { occupancy: Occupancy; seenAtMs: number } | null = null;
  let sidewalk: { sides: OuterSide[]; seenAtMs: number } = { sides: [], seenAtMs: -Infinity };
  let requestedAtMs = -Infinity;
  let announced: { advice: PathAdvice; isQueued: boolean } | null = null;

  /** Returns the occupancy while advice is due. A side step on a crossing leads into traffic. */
  function getBlockedOccupancy(): Occupancy | null {
    const isCrossing = navigationSession.store.getState().walk?.crossingMode?.phase === 'crossing';
    if (!blockage || isCrossing) return null;
    return clock.getNowMs() - blockage.seenAtMs <= MAX_OCCUPANCY_AGE_MS ? blockage.occupancy : null;
  }

  function getAdvice(): PathAdvice | null {
    const occupancy = getBlockedOccupancy();
    const isSidewalkCurrent = clock.getNowMs() - sidewalk.seenAtMs <= MAX_SURFACE_AGE_MS;
    return occupancy && choosePathAdvice(occupancy, isSidewalkCurrent ? sidewalk.sides : []);
  }

  function announceAdvice(advice: PathAdvice): void {
    const entry = { advice, isQueued: true };
    announced = entry;
    announcer.announce({
      key: KEY,
      kind: 'pathAdvice',
      priority: 'pathObstacle',
      position: { pan: PANS[advice], gain: 1 },
      getText: () =>
        getAdvice() === advice ? getFormatter().t(`perception.path.${advice}`) : null,
      onFinish: (outcome) => {
        entry.isQueued = false;
        if (outcome === 'dropped' && announced === entry) announced = null;
      },
    });
  }

  async function reviewPath(view: CameraView): Promise<void> {
    const seenAtMs = clock.getNowMs();
    requestedAtMs = seenAtMs;
    // Without surfaces, no side can be told from the road, and the advice is "blocked".
    const frame = await frameSource.readSurfaces().catch(() => null);
    sidewalk = { sides: frame ? findSidewalkSides(view, frame) : [], seenAtMs };
    const advice = getAdvice();
    if (advice && advice !== announced?.advice) announceAdvice(advice);
  }

  function resetAdvice(): void {
    blockage = null;
    announced = null;
  }

  function addOccupancy(view: CameraView, occupancy: Occupancy): void {
    if (!isCenterBlocked(occupancy)) return resetAdvice();
    const nowMs = clock.getNowMs();
    blockage = { occupancy, seenAtMs: nowMs };
    const intervalMs = announced?.isQueued ? QUEUED_SURFACE_INTERVAL_MS : SURFACE_INTERVAL_MS;
    if (nowMs - requestedAtMs >= intervalMs && getBlockedOccupancy()) void reviewPath(view);
  }

  return { addOccupancy, reset: resetAdvice };
}
