import type { Clock, Unsubscribe } from '@/ports/core';

/** A flag that takes a new value only after its input has held that value for `delayMs`. */
export interface DelayedFlag {
  getValue(): boolean;
  setInput(input: boolean, delayMs: number): void;
  dispose(): void;
}

export function createDelayedFlag(clock: Clock, onChange: () => void): DelayedFlag {
  let value = false;
  let cancelTimer: Unsubscribe | null = null;

  function cancelPending(): void {
    cancelTimer?.();
    cancelTimer = null;
  }

  function flipValue(): void {
    cancelTimer = null;
    value = !value;
    onChange();
  }

  function setInput(input: boolean, delayMs: number): void {
    if (input === value) cancelPending();
    else cancelTimer ??= clock.setTimer(flipValue, delayMs);
  }

  return { getValue: () => value, setInput, dispose: cancelPending };
}
