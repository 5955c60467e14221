import type { Clock, Unsubscribe } from '@/ports/core';

/** A flag that takes a new value only after its input has held that value for a while. */
export interface DelayedFlag {
  getValue(): boolean;
  setInput(input: boolean, delayMs: number): void;
  dispose(): void;
}

export function createDelayedFlag(clock: Clock, onChange: () => void): DelayedFlag {
  let value = false;
  let pending: { dueAtMs: number; cancel: Unsubscribe } | null = null;

  function cancelPending(): void {
    pending?.cancel();
    pending = null;
  }

  function flipValue(): void {
    pending = null;
    value = !value;
    onChange();
  }

  function setInput(input: boolean, delayMs: number): void {
    if (input === value) return cancelPending();
    const dueAtMs = clock.getNowMs() + delayMs;
    if (pending && pending.dueAtMs <= dueAtMs) return;
    cancelPending();
    pending = { dueAtMs, cancel: clock.setTimer(flipValue, delayMs) };
  }

  return { getValue: () => value, setInput, dispose: cancelPending };
}
