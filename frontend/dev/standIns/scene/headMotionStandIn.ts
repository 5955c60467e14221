import type { HeadGesture } from '@/domain/gestures/recognizeGesture';
import type { HeadSample } from '@/domain/gestures/strokes';
import type { HeadMotionListener, HeadMotionSource } from '@/ports/headMotion';
import { createNodCurve, createShakeCurve, sampleHeadMotion } from '@dev/simulation/headMotion';

const GESTURE = { amplitudeDeg: 20, frequencyHz: 2, cycleCount: 2, startMs: 200 };
const RESTING_SAMPLE = { timestampMs: 0, pitchDeg: 0, yawDeg: 0 };

export type HeadMotionStandIn = HeadMotionSource & {
  setConnected(isConnected: boolean): void;
  emitSamples(samples: HeadSample[]): void;
  /** Emits the raw motion of `gesture`, which the real recogniser then has to find. */
  performGesture(gesture: HeadGesture): void;
  isWatched(): boolean;
};

export function createHeadMotionStandIn(): HeadMotionStandIn {
  let listener: HeadMotionListener | null = null;
  let isConnected = false;

  function emitSamples(samples: HeadSample[]): void {
    if (isConnected) samples.forEach((sample) => listener?.onSample(sample));
  }

  return {
    isSupported: true,
    watchMotion: (nextListener) => {
      listener = nextListener;
      emitSamples([RESTING_SAMPLE]);
      return () => (listener = null);
    },
    setConnected: (nextIsConnected) => {
      isConnected = nextIsConnected;
      if (isConnected) emitSamples([RESTING_SAMPLE]);
      else listener?.onDisconnect();
    },
    emitSamples,
    performGesture: (gesture) => {
      const curves =
        gesture === 'nod'
          ? { pitch: [createNodCurve(GESTURE)] }
          : { yaw: [createShakeCurve(GESTURE)] };
      emitSamples(sampleHeadMotion(curves, 2000));
    },
    isWatched: () => listener !== null,
  };
}
