import { createStore, type StoreApi } from 'zustand/vanilla';

import { getBearingDeg, getDistanceM, moveCoordinate } from '@/domain/geo/geodesy';
import type { Coordinate } from '@/domain/geo/types';
import type { RoutePlan } from '@/domain/guidance/routePlan';
import type { Services } from '@/services/createServices';
import { createGaussMarkovReceiver, readExactFix } from '@dev/simulation/gpsError';
import type { StandIns } from '@dev/standIns/createStandIns';

/** Beside Helsinki's central station, inside the seeded map. */
const START: Coordinate = { lat: 60.17035, lon: 24.9427 };
const FIX_INTERVAL_MS = 1000;
const WRONG_TURN_DISTANCE_M = 45;
const GPS_ERROR_SEED = 1;

export type WalkerSettings = {
  isWalking: boolean;
  hasGpsSignal: boolean;
  speedMps: number;
  gpsNoiseM: number;
};

/** Follows the current walk's plan and reports one fix a second. */
export interface PreviewWalker {
  settings: StoreApi<WalkerSettings>;
  /** Turns right, away from the route, and walks on until the plan changes. */
  takeWrongTurn(): void;
  moveTo(coordinate: Coordinate): void;
}

export function createPreviewWalker(
  { clock, location }: StandIns,
  { navigationSession }: Services,
): PreviewWalker {
  const settings = createStore<WalkerSettings>(() => ({
    isWalking: true,
    hasGpsSignal: true,
    speedMps: 1.3,
    gpsNoiseM: 0,
  }));
  let readFix = readExactFix;
  let position = START;
  let headingDeg = 0;
  let plan: RoutePlan | null = null;
  let waypoints: Coordinate[] = [];

  function walkDistance(distanceM: number): void {
    const target = waypoints[0];
    if (!target) return;
    const targetDistanceM = getDistanceM(position, target);
    if (targetDistanceM > distanceM) {
      headingDeg = getBearingDeg(position, target);
      position = moveCoordinate(position, distanceM, headingDeg);
      return;
    }
    position = target;
    waypoints = waypoints.slice(1);
    walkDistance(distanceM - targetDistanceM);
  }

  function emitNextFix(): void {
    clock.setTimer(emitNextFix, FIX_INTERVAL_MS);
    const { isWalking, hasGpsSignal, speedMps } = settings.getState();
    const isMoving = isWalking && waypoints.length > 0;
    if (isMoving) walkDistance(speedMps);
    location.emitHeading(headingDeg);
    if (!hasGpsSignal) return;
    const pose = { ...position, headingDeg, speedMps: isMoving ? speedMps : 0 };
    location.emitFix(readFix(pose, clock.getNowMs()));
  }

  settings.subscribe(({ gpsNoiseM }) => {
    readFix = gpsNoiseM > 0 ? createGaussMarkovReceiver(GPS_ERROR_SEED, gpsNoiseM) : readExactFix;
  });
  navigationSession.store.subscribe(({ walk }) => {
    if ((walk?.plan ?? null) === plan) return;
    plan = walk?.plan ?? null;
    waypoints = plan?.points ?? [];
  });
  emitNextFix();

  return {
    settings,
    takeWrongTurn: () => {
      waypoints = [moveCoordinate(position, WRONG_TURN_DISTANCE_M, headingDeg + 90)];
    },
    moveTo: ({ lat, lon }) => {
      position = { lat, lon };
    },
  };
}
