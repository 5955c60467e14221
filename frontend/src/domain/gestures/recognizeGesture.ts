import {
  addRotation,
  type Axis,
  type AxisState,
  type HeadSample,
  IDLE_AXIS,
  isBurstComplete,
  measureRotation,
  type Stroke,
} from '@/domain/gestures/strokes';

/** Two full cycles. A stumble or a step off a kerb makes one. */
const MIN_STROKE_COUNT = 4;
/** A longer rhythm comes from running or stairs. */
const MAX_STROKE_COUNT = 10;
const MAX_STROKE_MS = 450;
/** A look from one side of a street to the other sweeps further. */
const MAX_STROKE_DEG = 70;
const MAX_CROSS_AXIS_RATIO = 0.6;
/** A heavy gait swells past the stroke threshold gradually; a gesture stands out from it. */
const MIN_BACKGROUND_RATIO = 1.6;
/** Earbuds deliver 25 samples a second; motion across a longer gap is unknown. */
const MAX_SAMPLE_GAP_MS = 250;

export type HeadGesture = 'nod' | 'shake';

export type RecognizerState = { lastSample: HeadSample | null; pitch: AxisState; yaw: AxisState };
export type RecognizerResult = { state: RecognizerState; gesture: HeadGesture | null };

export const IDLE_RECOGNIZER: RecognizerState = {
  lastSample: null,
  pitch: IDLE_AXIS,
  yaw: IDLE_AXIS,
};

function sumMagnitudes(values: number[]): number {
  return values.reduce((sum, value) => sum + Math.abs(value), 0);
}

function isFastReversal(stroke: Stroke, previousStroke: Stroke | undefined): boolean {
  return (
    stroke.endMs - stroke.startMs <= MAX_STROKE_MS &&
    Math.abs(stroke.angleDeg) <= MAX_STROKE_DEG &&
    (!previousStroke || stroke.angleDeg * previousStroke.angleDeg < 0)
  );
}

function isGestureBurst({ burst, background }: AxisState): boolean {
  const travelDeg = sumMagnitudes(burst.map(({ angleDeg }) => angleDeg));
  const crossTravelDeg = sumMagnitudes(burst.map(({ crossAngleDeg }) => crossAngleDeg));
  const backgroundDeg = Math.max(0, ...background.map(({ angleDeg }) => Math.abs(angleDeg)));
  return (
    burst.length >= MIN_STROKE_COUNT &&
    burst.length <= MAX_STROKE_COUNT &&
    travelDeg / burst.length >= backgroundDeg * MIN_BACKGROUND_RATIO &&
    crossTravelDeg <= travelDeg * MAX_CROSS_AXIS_RATIO &&
    burst.every((stroke, index) => isFastReversal(stroke, burst[index - 1]))
  );
}

function updateAxis(
  axis: Axis,
  previousState: AxisState,
  from: HeadSample,
  to: HeadSample,
): { state: AxisState; hasGesture: boolean } {
  const state = addRotation(previousState, measureRotation(axis, from, to));
  if (!isBurstComplete(state, to.timestampMs)) return { state, hasGesture: false };
  const hasGesture = isGestureBurst(state);
  return { state: { ...state, burst: [], background: hasGesture ? [] : state.burst }, hasGesture };
}

/** Consumes one sample. A gesture is reported once, shortly after the head comes to rest. */
export function recognizeGesture(state: RecognizerState, sample: HeadSample): RecognizerResult {
  const { lastSample } = state;
  const gapMs = sample.timestampMs - (lastSample?.timestampMs ?? -Infinity);
  if (gapMs === 0) return { state, gesture: null };
  if (!lastSample || gapMs < 0 || gapMs > MAX_SAMPLE_GAP_MS) {
    return { state: { ...IDLE_RECOGNIZER, lastSample: sample }, gesture: null };
  }

  const pitch = updateAxis('pitchDeg', state.pitch, lastSample, sample);
  const yaw = updateAxis('yawDeg', state.yaw, lastSample, sample);
  const nextState = { lastSample: sample, pitch: pitch.state, yaw: yaw.state };
  if (pitch.hasGesture) return { state: nextState, gesture: 'nod' };
  return { state: nextState, gesture: yaw.hasGesture ? 'shake' : null };
}
