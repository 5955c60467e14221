import type { HeadSample } from '@/domain/gestures/strokes';
import type { Unsubscribe } from '@/ports/core';

export type HeadMotionListener = {
  onSample(sample: HeadSample): void;
  onDisconnect(): void;
};

/** The motion sensors of the earbuds. */
export interface HeadMotionSource {
  isSupported: boolean;
  /** Delivers samples whenever supported earbuds are worn. Needs the motion permission. */
  watchMotion(listener: HeadMotionListener): Unsubscribe;
}
