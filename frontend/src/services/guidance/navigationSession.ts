import type { Destination, Maneuver, RoutePlan } from '@/domain/guidance/routePlan';
import type { Walk } from '@/domain/guidance/walk';
import type { Observable } from '@/ports/core';

export type WalkRequest = { destination: Destination; plan: RoutePlan; routeId: string | null };

/** The current instruction as the Navigate header and the notification show it. */
export type InstructionBanner = {
  icon: Maneuver | 'offRoute' | 'gps';
  /** A distance such as "40 m", or a state such as "Off route". */
  headline: string;
  instruction: string;
  detail: string | null;
  /** The destination is beyond the end of the path, so the walker may finish here. */
  canFinish: boolean;
};

export type NavigationState = {
  /** Null between walks. `endWalk` publishes the walk with status `ended` and then null. */
  walk: Walk | null;
  banner: InstructionBanner | null;
  /** A walk that the app was closed during. Resuming it keeps its id. */
  interruptedWalk: (WalkRequest & { id: string }) | null;
};

export interface NavigationSession {
  store: Observable<NavigationState>;
  startWalk(request: WalkRequest): void;
  startFreeWalk(): void;
  resumeInterruptedWalk(): void;
  discardInterruptedWalk(): void;
  repeatInstruction(): void;
  /** Declares arrival where the path ends short of the destination. */
  finishWalk(): void;
  endWalk(): void;
}
