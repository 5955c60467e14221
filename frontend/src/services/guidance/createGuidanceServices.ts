import { createStore } from 'zustand/vanilla';

import { INITIAL_FREE_WALK } from '@/domain/guidance/freeWalk';
import type { Phase, RouteStart } from '@/domain/guidance/guidanceState';
import { prepareRoute } from '@/domain/guidance/guidedRoute';
import type { BaseServices } from '@/services/createBaseServices';
import {
  type ActiveWalk,
  startActiveWalk,
  type WalkIdentity,
} from '@/services/guidance/activeWalk';
import type { NavigationSession, NavigationState } from '@/services/guidance/navigationSession';
import { createWalkStorage, type InterruptedWalk } from '@/services/guidance/walkStorage';

export type GuidanceServices = { navigationSession: NavigationSession };

export async function createGuidanceServices(services: BaseServices): Promise<GuidanceServices> {
  const { clock, createUuid } = services.adapters;
  const walkStorage = createWalkStorage(services.adapters);
  const storedWalk = await walkStorage.read();
  const store = createStore<NavigationState>(() => ({
    walk: null,
    banner: null,
    interruptedWalk: storedWalk,
  }));
  let activeWalk: ActiveWalk | null = null;

  function discardInterruptedWalk(): void {
    if (!store.getState().interruptedWalk) return;
    walkStorage.clear();
    store.setState({ interruptedWalk: null });
  }

  function endWalk(): void {
    const { walk } = store.getState();
    if (!activeWalk || !walk) return;
    activeWalk.stop();
    activeWalk = null;
    walkStorage.clear();
    store.setState({ walk: { ...walk, status: 'ended' } });
    store.setState({ walk: null, banner: null });
  }

  function beginWalk(identity: WalkIdentity, firstPhase: Phase): void {
    endWalk();
    activeWalk = startActiveWalk(services, identity, firstPhase, {
      onChange: (walk, banner, phase) => {
        const route = identity.routeId ? firstPhase.route : phase.route;
        if (route) {
          const { destination, plan } = route;
          walkStorage.save({ ...identity, destination, plan }, phase);
        }
        store.setState({ walk, banner, interruptedWalk: null });
      },
      onEndRequest: endWalk,
    });
  }

  function createIdentity(routeId: string | null): WalkIdentity {
    return { id: createUuid(), routeId, startedAtMs: clock.getNowMs() };
  }

  function resumeWalk({ destination, plan, remainingM, ...identity }: InterruptedWalk): void {
    const route = prepareRoute(plan, destination);
    const expectedOffsetM = Math.max(0, route.line.lengthM - remainingM);
    beginWalk(identity, { name: 'waiting', route, start: { expectedOffsetM, origin: 'stored' } });
  }

  const navigationSession: NavigationSession = {
    store,
    startWalk: ({ destination, plan, routeId }) => {
      const route = prepareRoute(plan, destination);
      const start: RouteStart = { expectedOffsetM: 0, origin: routeId ? 'stored' : 'planned' };
      discardInterruptedWalk();
      beginWalk(createIdentity(routeId), { name: 'waiting', route, start });
    },
    startFreeWalk: () => {
      discardInterruptedWalk();
      beginWalk(createIdentity(null), INITIAL_FREE_WALK);
    },
    resumeInterruptedWalk: () => {
      if (storedWalk && store.getState().interruptedWalk) resumeWalk(storedWalk);
    },
    discardInterruptedWalk,
    repeatInstruction: () => activeWalk?.dispatch({ type: 'repeat', isRequested: true }),
    finishWalk: () => activeWalk?.dispatch({ type: 'finish' }),
    endWalk,
  };
  return { navigationSession };
}
