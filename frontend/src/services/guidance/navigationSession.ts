import type { InstructionBanner } from '@/domain/guidance/banner';
import type { Destination, RoutePlan } from '@/domain/guidance/routePlan';
import type { Walk } from '@/domain/guidance/walk';
import type { Observable } from '@/ports/core';

export type { InstructionBanner };

export type WalkRequest = { destination: Destination; plan: RoutePlan; routeId: string | null };

export type NavigationState = {
  /** Null between walks. `endWalk` publishes the walk with status `ended` and then null. */
  walk: Walk | null;
  banner: InstructionBanner | null;
  /** A walk that the app was closed during. Resuming it keeps its id. */
  interruptedWalk: (WalkRequest & { id: string }) | null;
};

export interface NavigationSession {
  store: Observable<NavigationState>;
  /** Ends any current walk first. */
  startWalk(request: WalkRequest): void;
  startFreeWalk(): void;
  resumeInterruptedWalk(): void;
  discardInterruptedWalk(): void;
  repeatInstruction(): void;
  /** Declares arrival where the path ends short of the destination. */
  finishWalk(): void;
  endWalk(): void;
}
