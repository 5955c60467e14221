import type { LineProjection } from '@/domain/geo/routeLine';
import type { LocationFix } from '@/domain/geo/types';
import type { GpsSignal } from '@/domain/guidance/gpsSignal';
import type { GuidedRoute } from '@/domain/guidance/guidedRoute';
import type { Motion } from '@/domain/guidance/motion';
import type { NearbyCrossing, Prompt } from '@/domain/guidance/prompt';
import type { Settings } from '@/domain/settings/settings';

export type Preferences = Pick<Settings, 'speechRate' | 'verbosity'>;

/** The highest step index that each kind of prompt has covered. */
export type PromptHistory = {
  preparedIndex: number;
  describedCrossingIndex: number;
  instructedIndex: number;
  confirmedIndex: number;
};

/** A run of fixes whose course opposes the route. */
export type Reversal = { startOffsetM: number; walkedM: number };

export type RouteStart = {
  expectedOffsetM: number;
  /** A `stored` plan, a saved route or a resumed walk, was not made from the current position. */
  origin: 'planned' | 'stored' | 'replanned';
};

/** Before the first fix. */
export type WaitingPhase = { name: 'waiting'; route: GuidedRoute; start: RouteStart };

export type FollowingPhase = {
  name: 'following';
  route: GuidedRoute;
  /** The walker's position on the route. */
  match: LineProjection;
  /** The index of the last step completed. */
  passedIndex: number;
  history: PromptHistory;
  startedAtMs: number;
  promptedAtMs: number;
  isProgressQueued: boolean;
  /** Intersections up to this offset have had their notice. */
  intersectionOffsetM: number;
  warning: 'missedTurn' | 'wrongWay' | null;
  reversal: Reversal | null;
  /** The fix timestamp since which the walker has been too far from `match`. */
  deviatingSinceMs: number | null;
  standingSinceMs: number | null;
  /** When the latest crossing was completed. */
  crossedAtMs: number | null;
};

/** Not on the route: not yet, or no longer (`isOffRoute`). */
export type AwayPhase = {
  name: 'away';
  route: GuidedRoute;
  isOffRoute: boolean;
  needsReplan: boolean;
  lastOffsetM: number;
  /** The point of the route to head for. */
  target: LineProjection;
  minDistanceM: number;
  startedAtMs: number;
  /** When the direction to `target` was last given; null while a new route is expected. */
  guidedAtMs: number | null;
};

/** At the end of a path that stops short of the destination. */
export type PathEndPhase = { name: 'pathEnd'; route: GuidedRoute; guidedAtMs: number };

export type ArrivedPhase = { name: 'arrived'; route: GuidedRoute };

export type FreeWalkPhase = {
  name: 'freeWalk';
  route: null;
  streetName: string | null;
  crossings: NearbyCrossing[];
  /** False while the surroundings cannot be loaded, offline or outside the map. */
  hasMap: boolean;
  /** Crossings that have been announced and are still close. */
  announcedCrossings: NearbyCrossing[];
  current: { crossing: NearbyCrossing; isReached: boolean } | null;
};

export type Phase =
  WaitingPhase | FollowingPhase | AwayPhase | PathEndPhase | ArrivedPhase | FreeWalkPhase;

export type GuidanceState = {
  nowMs: number;
  preferences: Preferences;
  motion: Motion;
  signal: GpsSignal;
  phase: Phase;
};

/** What a phase reads when it handles a fix. */
export type FixContext = Omit<GuidanceState, 'phase'> & { fix: LocationFix };

export type PhaseUpdate<Next extends Phase = Phase> = { phase: Next; prompts: Prompt[] };
