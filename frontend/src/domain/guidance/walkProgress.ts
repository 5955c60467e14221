import { getDistanceM } from '@/domain/geo/geodesy';
import { getCrossingMode } from '@/domain/guidance/crossingMode';
import { hasPosition } from '@/domain/guidance/gpsSignal';
import type { GuidanceState, Phase } from '@/domain/guidance/guidanceState';
import { findLegStep } from '@/domain/guidance/guidedRoute';
import { getCourseDeg, getHeadingDeg, getLatestFix } from '@/domain/guidance/motion';
import type { Walk, WalkStatus } from '@/domain/guidance/walk';

export type WalkProgress = Omit<Walk, 'id' | 'routeId' | 'startedAtMs' | 'isReplanning'>;

/** Returns the distance still to walk, or null on a Free walk. */
export function getRemainingM({ phase, motion }: GuidanceState): number | null {
  switch (phase.name) {
    case 'waiting':
      return phase.route.line.lengthM - phase.start.expectedOffsetM;
    case 'following':
      return phase.route.line.lengthM - phase.match.offsetM;
    case 'away':
      return phase.target.distanceM + phase.route.line.lengthM - phase.target.offsetM;
    case 'pathEnd':
      return getDistanceM(getLatestFix(motion)!, phase.route.destination);
    case 'arrived':
      return 0;
    case 'freeWalk':
      return null;
  }
}

export function getEtaAtMs({ nowMs, motion }: GuidanceState, remainingM: number): number {
  return nowMs + (remainingM / motion.paceMps) * 1000;
}

function getStatus({ phase, signal }: GuidanceState): WalkStatus {
  if (phase.name === 'arrived') return 'arrived';
  if (phase.route && signal.status === 'revoked') return 'paused';
  return phase.name === 'away' && phase.isOffRoute ? 'offRoute' : 'guiding';
}

function getOffsetM(phase: Phase): number | null {
  if (phase.name === 'following') return phase.match.offsetM;
  return phase.name === 'pathEnd' || phase.name === 'arrived' ? phase.route.line.lengthM : null;
}

function getStreetName(phase: Phase): string | null {
  if (phase.name === 'following') return findLegStep(phase.route, phase.passedIndex).streetName;
  return phase.name === 'freeWalk' ? phase.streetName : null;
}

/** Returns the fields of the observable walk that the engine determines. */
export function getWalkProgress(state: GuidanceState): WalkProgress {
  const { phase, motion, signal } = state;
  const remainingM = getRemainingM(state);
  const isWalking = motion.isWalking && hasPosition(signal);
  return {
    destination: phase.route?.destination ?? null,
    plan: phase.route?.plan ?? null,
    status: getStatus(state),
    etaAtMs: remainingM === null ? null : getEtaAtMs(state, remainingM),
    remainingM,
    offsetM: getOffsetM(phase),
    fix: getLatestFix(motion),
    headingDeg: getHeadingDeg(motion),
    travelHeadingDeg: isWalking ? getCourseDeg(motion) : null,
    speedMps: isWalking ? motion.paceMps : 0,
    streetName: getStreetName(phase),
    gpsStatus: signal.status,
    crossingMode: getCrossingMode(state),
  };
}
