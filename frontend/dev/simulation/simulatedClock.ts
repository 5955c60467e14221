import type { Clock } from '@/ports/core';

type Timer = { dueAtMs: number; callback: () => void };

/** A clock that moves only when told to. */
export interface SimulatedClock extends Clock {
  /** Moves time on by `durationMs`, firing timers in order and settling promises between them. */
  advance(durationMs: number): Promise<void>;
}

/** Resolves after every promise callback that is already queued has run. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

export function createSimulatedClock(startMs: number): SimulatedClock {
  const timers = new Set<Timer>();
  let nowMs = startMs;

  function findDueTimer(endMs: number): Timer | undefined {
    return [...timers]
      .filter(({ dueAtMs }) => dueAtMs <= endMs)
      .sort((first, second) => first.dueAtMs - second.dueAtMs)[0];
  }

  return {
    getNowMs: () => nowMs,
    setTimer: (callback, delayMs) => {
      const timer = { dueAtMs: nowMs + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance: async (durationMs) => {
      const endMs = nowMs + durationMs;
      await flushPromises();
      for (let timer = findDueTimer(endMs); timer; timer = findDueTimer(endMs)) {
        timers.delete(timer);
        nowMs = timer.dueAtMs;
        timer.callback();
        await flushPromises();
      }
      nowMs = endMs;
    },
  };
}
