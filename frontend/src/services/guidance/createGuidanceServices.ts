import { createStore } from 'zustand/vanilla';

import type { BaseServices } from '@/services/createBaseServices';
import type { NavigationSession, NavigationState } from '@/services/guidance/navigationSession';

export type GuidanceServices = { navigationSession: NavigationSession };

export async function createGuidanceServices(_services: BaseServices): Promise<GuidanceServices> {
  const navigationSession: NavigationSession = {
    store: createStore<NavigationState>(() => ({
      walk: null,
      banner: null,
      interruptedWalk: null,
    })),
    startWalk: () => {},
    startFreeWalk: () => {},
    resumeInterruptedWalk: () => {},
    discardInterruptedWalk: () => {},
    repeatInstruction: () => {},
    finishWalk: () => {},
    endWalk: () => {},
  };
  return { navigationSession };
}
