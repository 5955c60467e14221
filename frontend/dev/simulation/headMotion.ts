import type { HeadSample } from '@/domain/gestures/strokes';

const SAMPLE_INTERVAL_MS = 40;

/** An angle in degrees as a function of time. */
export type Curve = (timeMs: number) => number;

type Oscillation = { amplitudeDeg: number; frequencyHz: number };
type Gesture = Oscillation & { cycleCount: number; startMs: number };

function getPhase({ frequencyHz, cycleCount, startMs }: Gesture, timeMs: number): number {
  const cycles = ((timeMs - startMs) / 1000) * frequencyHz;
  return 2 * Math.PI * Math.min(Math.max(cycles, 0), cycleCount);
}

/** The chin drops by `amplitudeDeg` and comes back, once a cycle. */
export function createNodCurve(gesture: Gesture): Curve {
  return (timeMs) => (gesture.amplitudeDeg * (Math.cos(getPhase(gesture, timeMs)) - 1)) / 2;
}

/** The head turns `amplitudeDeg` to each side, once a cycle. */
export function createShakeCurve(gesture: Gesture): Curve {
  return (timeMs) => gesture.amplitudeDeg * Math.sin(getPhase(gesture, timeMs));
}

/** Endless motion of `amplitudeDeg` to each side, as from footfalls. */
export function createGaitCurve({ amplitudeDeg, frequencyHz }: Oscillation): Curve {
  return (timeMs) => amplitudeDeg * Math.sin((2 * Math.PI * frequencyHz * timeMs) / 1000);
}

/** The head turns to each of `anglesDeg` in `turnMs`, and stays there for `dwellMs`. */
export function createLookCurve(anglesDeg: number[], turnMs: number, dwellMs: number): Curve {
  return (timeMs) =>
    anglesDeg.reduce((sumDeg, angleDeg, index) => {
      const progress = Math.min(Math.max((timeMs - index * (turnMs + dwellMs)) / turnMs, 0), 1);
      const turnDeg = angleDeg - (anglesDeg[index - 1] ?? 0);
      return sumDeg + (turnDeg * (1 - Math.cos(Math.PI * progress))) / 2;
    }, 0);
}

/** Samples the sum of each axis's curves at the rate of the earbuds. */
export function sampleHeadMotion(
  { pitch = [], yaw = [] }: { pitch?: Curve[]; yaw?: Curve[] },
  durationMs: number,
): HeadSample[] {
  return Array.from({ length: Math.ceil(durationMs / SAMPLE_INTERVAL_MS) }, (_, index) => {
    const timestampMs = index * SAMPLE_INTERVAL_MS;
    const sumCurves = (curves: Curve[]): number =>
      curves.reduce((sumDeg, curve) => sumDeg + curve(timestampMs), 0);
    return { timestampMs, pitchDeg: sumCurves(pitch), yawDeg: sumCurves(yaw) };
  });
}
