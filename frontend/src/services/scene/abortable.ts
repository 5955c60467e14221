import type { Clock } from '@/ports/core';

/** Settles like `promise`, but rejects as soon as `signal` is aborted. */
export function raceAbort<Result>(promise: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAborted = (): void => reject(new Error('The operation was aborted or timed out'));
    if (signal.aborted) rejectAborted();
    signal.addEventListener('abort', rejectAborted);
    promise.then(resolve, reject).finally(() => signal.removeEventListener('abort', rejectAborted));
  });
}

/** Runs `task`, aborting it and rejecting after `timeoutMs` or when `signal` is aborted. */
export async function runWithTimeout<Result>(
  { clock, timeoutMs, signal }: { clock: Clock; timeoutMs: number; signal: AbortSignal },
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const timeout = new AbortController();
  const cancelTimer = clock.setTimer(() => timeout.abort(), timeoutMs);
  const taskSignal = AbortSignal.any([signal, timeout.signal]);
  try {
    return await raceAbort(task(taskSignal), taskSignal);
  } finally {
    cancelTimer();
  }
}

export function waitForDelay(clock: Clock, delayMs: number, signal: AbortSignal): Promise<void> {
  return raceAbort(new Promise<void>((resolve) => clock.setTimer(resolve, delayMs)), signal);
}
