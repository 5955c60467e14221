import type { LocationFix } from '@/domain/geo/types';
import type { RoutePlan } from '@/domain/guidance/routePlan';
import type { Walk } from '@/domain/guidance/walk';
import type { NavigationSession } from '@/services/guidance/navigationSession';

/** Receives the events of one walk, each once and in this order. */
export type WalkObserver = {
  /** The first plan and each replan. */
  onPlan?(plan: RoutePlan): void;
  onFix?(fix: LocationFix, walk: Walk): void;
  onArrival?(walk: Walk): void;
  onEnd?(): void;
};

/** Calls `createObserver` at the start of every walk, and turns its state changes into events. */
export function observeWalks(
  session: NavigationSession,
  createObserver: (walk: Walk) => WalkObserver,
): void {
  let observer: WalkObserver = {};
  let latestWalk: Walk | null = null;
  session.store.subscribe((state) => {
    const walk = state.walk?.status === 'ended' ? null : state.walk;
    const previous = latestWalk?.id === walk?.id ? latestWalk : null;
    const hasEnded = latestWalk !== null && previous === null;
    latestWalk = walk;

    if (hasEnded) observer.onEnd?.();
    if (!walk) return;
    if (!previous) observer = createObserver(walk);
    if (walk.plan && walk.plan !== previous?.plan) observer.onPlan?.(walk.plan);
    if (walk.fix && walk.fix !== previous?.fix) observer.onFix?.(walk.fix, walk);
    if (walk.status === 'arrived' && previous?.status !== 'arrived') observer.onArrival?.(walk);
  });
}
