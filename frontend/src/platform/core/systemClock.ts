import type { Clock } from '@/ports/core';

export const systemClock: Clock = {
  getNowMs: Date.now,
  setTimer: (callback, delayMs) => {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
