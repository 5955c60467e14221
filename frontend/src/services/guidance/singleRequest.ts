import type { Clock } from '@/ports/core';

const TIMEOUT_MS = 15_000;
const MIN_INTERVAL_MS = 5000;
const MAX_INTERVAL_MS = 60_000;

type Send<Result> = (signal: AbortSignal) => Promise<Result | null>;

/** One request at a time, with exponential back-off. It is polled, so it needs no timer. */
export interface SingleRequest {
  /** Starts `send` unless a request is pending or the back-off lasts. */
  attempt<Result>(send: Send<Result>, onSettle: (result: Result | null) => void): void;
  isPending(): boolean;
  /** Discards the pending request's reply. */
  abort(): void;
  resetBackOff(): void;
}

/** Every failure resolves to null, because all are handled alike: by a retry after the back-off. */
function sendUntilAborted<Result>(send: Send<Result>, signal: AbortSignal): Promise<Result | null> {
  return new Promise((resolve) => {
    signal.addEventListener('abort', () => resolve(null));
    send(signal).then(resolve, () => resolve(null));
  });
}

export function createSingleRequest(clock: Clock): SingleRequest {
  let pending: { controller: AbortController; startedAtMs: number } | null = null;
  let failureCount = 0;
  let nextAttemptAtMs = -Infinity;

  function abortRequest(): void {
    pending?.controller.abort();
    pending = null;
  }

  function scheduleNextAttempt(hasFailed: boolean): void {
    const delayMs = hasFailed ? MIN_INTERVAL_MS * 2 ** failureCount : MIN_INTERVAL_MS;
    failureCount = hasFailed ? failureCount + 1 : 0;
    nextAttemptAtMs = clock.getNowMs() + Math.min(delayMs, MAX_INTERVAL_MS);
  }

  return {
    attempt: (send, onSettle) => {
      const nowMs = clock.getNowMs();
      if (pending && nowMs - pending.startedAtMs >= TIMEOUT_MS) pending.controller.abort();
      if (pending || nowMs < nextAttemptAtMs) return;

      const request = { controller: new AbortController(), startedAtMs: nowMs };
      pending = request;
      void sendUntilAborted(send, request.controller.signal).then((result) => {
        if (pending !== request) return;
        pending = null;
        scheduleNextAttempt(result === null);
        onSettle(result);
      });
    },
    isPending: () => pending !== null,
    abort: abortRequest,
    resetBackOff: () => {
      failureCount = 0;
      nextAttemptAtMs = -Infinity;
    },
  };
}
