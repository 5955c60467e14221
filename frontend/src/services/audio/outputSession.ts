import type { AudioOutput } from '@/ports/audio';
import type { Clock, Unsubscribe } from '@/ports/core';

/** Bluetooth headphones lose this much of a stream that has just started. */
const WARM_UP_MS = 500;
/** Lets the last sound finish, and spares the next one the warm-up. */
const CLOSE_DELAY_MS = 3000;

/** Keeps the audio output open while anything uses it. */
export interface OutputSession {
  acquire(): Unsubscribe;
  /** Starts the output, or restarts it. Resolves false during a call. */
  open(): Promise<boolean>;
  /** Makes the next `acquire` open the output again, and so detect a call that continues. */
  markInterrupted(): void;
  /** Returns how long a sound that starts now could still be lost. */
  getRemainingWarmUpMs(): number;
}

/** `onRefused` is called when `acquire` opens the output during a call. */
export function createOutputSession(
  audioOutput: AudioOutput,
  audioClock: Clock,
  onRefused: () => void,
): OutputSession {
  const leases = new Set<object>();
  let openedAtMs: number | null = null;
  let cancelClose: Unsubscribe | undefined;

  async function openSession(): Promise<boolean> {
    openedAtMs = audioClock.getNowMs();
    const isOpen = await audioOutput.open();
    if (!isOpen) openedAtMs = null;
    return isOpen;
  }

  function closeSession(): void {
    openedAtMs = null;
    audioOutput.close();
  }

  return {
    acquire: () => {
      const lease = {};
      leases.add(lease);
      cancelClose?.();
      if (openedAtMs === null) void openSession().then((isOpen) => isOpen || onRefused());
      return () => {
        if (leases.delete(lease) && leases.size === 0) {
          cancelClose = audioClock.setTimer(closeSession, CLOSE_DELAY_MS);
        }
      };
    },
    open: openSession,
    markInterrupted: () => (openedAtMs = null),
    getRemainingWarmUpMs: () =>
      openedAtMs === null
        ? WARM_UP_MS
        : Math.min(WARM_UP_MS, Math.max(0, openedAtMs + WARM_UP_MS - audioClock.getNowMs())),
  };
}
