import type { AudioOutput } from '@/ports/audio';
import type { Clock } from '@/ports/core';

/** A clock whose timers need no JavaScript timer, which Android stops with the screen. */
export interface AudioClock extends Clock {
  /** Fires the timers that the audio stream has missed, as it does when it stalls. */
  fireOverdueTimers(): void;
}

type Timer = { dueAtMs: number; fire: () => void };

export function createAudioClock(clock: Clock, audioOutput: AudioOutput): AudioClock {
  const timers = new Set<Timer>();

  return {
    getNowMs: () => clock.getNowMs(),
    setTimer: (callback, delayMs) => {
      function cancel(): void {
        if (timers.delete(timer)) cancelStreamTimer();
      }
      function fire(): void {
        if (!timers.has(timer)) return;
        cancel();
        callback();
      }
      const timer = { dueAtMs: clock.getNowMs() + delayMs, fire };
      const cancelStreamTimer = audioOutput.setTimer(fire, delayMs);
      timers.add(timer);
      return cancel;
    },
    fireOverdueTimers: () => {
      const nowMs = clock.getNowMs();
      [...timers].filter(({ dueAtMs }) => dueAtMs <= nowMs).forEach(({ fire }) => fire());
    },
  };
}
