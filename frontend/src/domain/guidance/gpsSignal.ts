import type { LocationFix } from '@/domain/geo/types';
import type { Prompt } from '@/domain/guidance/prompt';
import type { GpsStatus } from '@/domain/guidance/walk';

const WEAK_ACCURACY_M = 25;
const WEAK_AFTER_MS = 5000;
/** Longer than `WEAK_AFTER_MS`, so that a signal at the threshold does not alternate notices. */
const RECOVERED_AFTER_MS = 15_000;
/** Checked once a second, so a loss is announced within 10 s of the last fix. */
const LOST_AFTER_MS = 9000;
const WAITING_NOTICE_AFTER_MS = 3000;

export type GpsSignal = {
  status: GpsStatus;
  /** When the latest fix arrived or, before the first, when waiting began. */
  updatedAtMs: number;
  /** Since when the fixes' accuracy has contradicted `status`. */
  contradictedSinceMs: number | null;
  isWaitAnnounced: boolean;
};

export type SignalUpdate = { signal: GpsSignal; prompts: Prompt[] };

export function createGpsSignal(status: GpsStatus, nowMs: number): GpsSignal {
  return { status, updatedAtMs: nowMs, contradictedSinceMs: null, isWaitAnnounced: false };
}

export function isWeakFix({ accuracyM }: LocationFix): boolean {
  return accuracyM > WEAK_ACCURACY_M;
}

/** Returns true while fixes arrive, however inaccurate. */
export function hasPosition({ status }: GpsSignal): boolean {
  return status === 'good' || status === 'weak';
}

export function applyFix(signal: GpsSignal, fix: LocationFix, nowMs: number): SignalUpdate {
  const isWeak = isWeakFix(fix);
  const changedSignal = createGpsSignal(isWeak ? 'weak' : 'good', nowMs);
  const change: SignalUpdate = {
    signal: changedSignal,
    prompts: [{ kind: isWeak ? 'gpsWeak' : 'gpsRestored' }],
  };
  // The first fixes of a cold receiver are often weak for a moment only.
  if (signal.status === 'waiting') return { signal: createGpsSignal('good', nowMs), prompts: [] };
  if (!hasPosition(signal)) return change;
  if (signal.status === changedSignal.status) return { signal: changedSignal, prompts: [] };

  const contradictedSinceMs = signal.contradictedSinceMs ?? nowMs;
  if (nowMs - contradictedSinceMs >= (isWeak ? WEAK_AFTER_MS : RECOVERED_AFTER_MS)) return change;
  return { signal: { ...signal, updatedAtMs: nowMs, contradictedSinceMs }, prompts: [] };
}

export function checkFixTimeout(signal: GpsSignal, nowMs: number): SignalUpdate {
  const silenceMs = nowMs - signal.updatedAtMs;
  if (hasPosition(signal) && silenceMs >= LOST_AFTER_MS) {
    return { signal: { ...signal, status: 'lost' }, prompts: [{ kind: 'gpsLost' }] };
  }
  const isWaitingSilently = signal.status === 'waiting' && !signal.isWaitAnnounced;
  if (isWaitingSilently && silenceMs >= WAITING_NOTICE_AFTER_MS) {
    return { signal: { ...signal, isWaitAnnounced: true }, prompts: [{ kind: 'gpsWaiting' }] };
  }
  return { signal, prompts: [] };
}

export function revokeSignal(signal: GpsSignal): SignalUpdate {
  const prompts: Prompt[] = signal.status === 'revoked' ? [] : [{ kind: 'gpsRevoked' }];
  return { signal: { ...signal, status: 'revoked' }, prompts };
}
