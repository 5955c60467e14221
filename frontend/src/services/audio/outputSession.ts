import type { AudioOutput } from '@/ports/audio';
import type { Clock, Unsubscribe } from '@/ports/core';

/** Bluetooth headphones lose this much of a stream that has just started. */
const WARM_UP_MS = 500;
/** Lets the last sound finish, and spares the next one the warm-up. */
const CLOSE_DELAY_MS = 3000;

/** Keeps the audio output open while anything uses it. */
export interface OutputSession {
  acquire(): Unsubscribe;
  isOpen(): boolean;
  /** Returns how long a sound that starts now could still be lost. */
  getRemainingWarmUpMs(): number;
}

/** `onRefused` is called when the output is opened during a call. */
export function createOutputSession(
  audioOutput: AudioOutput,
  audioClock: Clock,
  onRefused: () => void,
): OutputSession {
  const leases = new Set<object>();
  let openedAtMs: number | null = null;
  let cancelClose: Unsubscribe | undefined;

  function close(): void {
    openedAtMs = null;
    audioOutput.close();
  }

  return {
    acquire: () => {
      const lease = {};
      leases.add(lease);
      cancelClose?.();
      if (openedAtMs === null) {
        openedAtMs = audioClock.getNowMs();
        void audioOutput.open().then((isOpen) => isOpen || onRefused());
      }
      return () => {
        if (leases.delete(lease) && leases.size === 0) {
          cancelClose = audioClock.setTimer(close, CLOSE_DELAY_MS);
        }
      };
    },
    isOpen: () => openedAtMs !== null,
    getRemainingWarmUpMs: () =>
      openedAtMs === null
        ? WARM_UP_MS
        : Math.min(WARM_UP_MS, Math.max(0, openedAtMs + WARM_UP_MS - audioClock.getNowMs())),
  };
}
