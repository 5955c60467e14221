import type { Coordinate } from '@/domain/geo/types';
import type { CrossingFeatures, Intersection } from '@/domain/guidance/routePlan';

export type NearbyCrossing = Coordinate & CrossingFeatures;

/** A prompt about one step, or about two that follow each other closely. */
export type StepPrompt = {
  kind: 'prepare' | 'execute' | 'crossing' | 'confirm';
  stepIndexes: number[];
  /** The walker has heard these steps before, so the prompt can wait while they cross. */
  isReminder?: boolean;
};

/** What to say, as data. Its text and distances are computed when it is spoken. */
export type Prompt =
  | StepPrompt
  | { kind: 'depart'; isNewRoute: boolean; hasSummary: boolean; stepIndex: number }
  | { kind: 'summary'; startsAtKerb: boolean }
  | { kind: 'progress'; isOverdue: boolean }
  | { kind: 'intersection'; intersection: Intersection }
  | { kind: 'nearbyCrossing'; crossing: NearbyCrossing }
  | { kind: 'guideBack'; isFirst: boolean; isNewRoute?: boolean }
  | { kind: 'backOnRoute'; isFirstJoin: boolean }
  | { kind: 'arrival' | 'pathEnd'; mayBeInRoad: boolean }
  | { kind: 'repeat'; isRequested: boolean }
  | {
      kind:
        | 'missedTurn'
        | 'wrongWay'
        | 'offRoute'
        | 'findingRoute'
        | 'gpsWaiting'
        | 'gpsWeak'
        | 'gpsLost'
        | 'gpsRestored'
        | 'gpsRevoked'
        | 'freeWalk'
        | 'mapUnavailable';
    };
