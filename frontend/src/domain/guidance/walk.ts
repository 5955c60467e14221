import type { LocationFix } from '@/domain/geo/types';
import type { CrossingFeatures, Destination, RoutePlan } from '@/domain/guidance/routePlan';

export type WalkStatus = 'planning' | 'guiding' | 'paused' | 'offRoute' | 'arrived' | 'ended';
export type GpsStatus = 'waiting' | 'good' | 'weak' | 'lost' | 'revoked';

/** Crossing mode lasts from 25 m before the near kerb to 10 m past the far kerb. */
export type CrossingMode = {
  phase: 'approaching' | 'crossing' | 'leaving';
  crossing: CrossingFeatures;
  bearingDeg: number | null;
};

/** The observable state of the current walk. A Free walk has no destination and no plan. */
export type Walk = {
  id: string;
  /** The saved route being walked, or null for a new destination and for a Free walk. */
  routeId: string | null;
  destination: Destination | null;
  /** The plan being followed; a replan replaces it. */
  plan: RoutePlan | null;
  status: WalkStatus;
  startedAtMs: number;
  etaAtMs: number | null;
  remainingM: number | null;
  /** Distance along `plan`, or null while the walker is not on it. */
  offsetM: number | null;
  fix: LocationFix | null;
  /** Where the walker faces: the course while walking, else the compass when it is trusted. */
  headingDeg: number | null;
  /** The course while walking, or null while standing or unknown. */
  travelHeadingDeg: number | null;
  /** Average speed while moving; 0 while standing. */
  speedMps: number;
  streetName: string | null;
  gpsStatus: GpsStatus;
  crossingMode: CrossingMode | null;
  isReplanning: boolean;
};

export function isWalkInProgress(walk: Walk | null): boolean {
  return walk !== null && walk.status !== 'arrived';
}
