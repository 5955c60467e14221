import type { AudioOutput } from '@/ports/audio';
import type { Clock } from '@/ports/core';

/** How long after its due time an ordinary timer stands in for a stream that has stalled. */
const BACKUP_DELAY_MS = 250;

/** A clock whose timers need no JavaScript timer, which Android stops with the screen. */
export interface AudioClock extends Clock {
  /** Fires the timers that both the audio stream and JavaScript have missed. */
  fireOverdueTimers(): void;
}

type Timer = { dueAtMs: number; fire: () => void };

export function createAudioClock(clock: Clock, audioOutput: AudioOutput): AudioClock {
  const timers = new Set<Timer>();

  return {
    getNowMs: () => clock.getNowMs(),
    setTimer: (callback, delayMs) => {
      function cancelTimer(): void {
        if (!timers.delete(timer)) return;
        cancelStreamTimer();
        cancelBackupTimer();
      }
      function fireTimer(): void {
        if (!timers.has(timer)) return;
        cancelTimer();
        callback();
      }
      const timer = { dueAtMs: clock.getNowMs() + delayMs, fire: fireTimer };
      const cancelStreamTimer = audioOutput.setTimer(fireTimer, delayMs);
      const cancelBackupTimer = clock.setTimer(fireTimer, delayMs + BACKUP_DELAY_MS);
      timers.add(timer);
      return cancelTimer;
    },
    fireOverdueTimers: () => {
      const nowMs = clock.getNowMs();
      [...timers].filter(({ dueAtMs }) => dueAtMs <= nowMs).forEach(({ fire }) => fire());
    },
  };
}
