import { getTurnAngleDeg } from '@/domain/geo/geodesy';

/** Slower rotation is drift or a held pose. */
const MIN_SPEED_DEG_PER_S = 25;
/** Above the pitch that a footfall causes, and below the smallest deliberate gesture. */
const MIN_STROKE_DEG = 10;
/** A gesture reverses at once; a look at traffic dwells for longer than this. */
const MAX_REVERSAL_MS = 200;
/** About two footfalls. */
const BACKGROUND_WINDOW_MS = 1000;

/** The head's orientation. Only differences are used, so zero and sign are arbitrary. */
export type HeadSample = { timestampMs: number; pitchDeg: number; yawDeg: number };

export type Axis = 'pitchDeg' | 'yawDeg';

/** A rotation in one direction about one axis. */
export type Stroke = { angleDeg: number; crossAngleDeg: number; startMs: number; endMs: number };

export type AxisState = {
  openStroke: Stroke | null;
  /** A series of large strokes with no pause between them. */
  burst: Stroke[];
  /** The other strokes around the burst, which show how much the head moves anyway. */
  background: Stroke[];
};

export const IDLE_AXIS: AxisState = { openStroke: null, burst: [], background: [] };

/** Returns the rotation about `axis` between two samples, or null when it is too slow to count. */
export function measureRotation(axis: Axis, from: HeadSample, to: HeadSample): Stroke | null {
  const crossAxis = axis === 'pitchDeg' ? 'yawDeg' : 'pitchDeg';
  const angleDeg = getTurnAngleDeg(from[axis], to[axis]);
  const durationS = (to.timestampMs - from.timestampMs) / 1000;
  if (Math.abs(angleDeg) / durationS < MIN_SPEED_DEG_PER_S) return null;
  return {
    angleDeg,
    crossAngleDeg: getTurnAngleDeg(from[crossAxis], to[crossAxis]),
    startMs: from.timestampMs,
    endMs: to.timestampMs,
  };
}

function closeStroke(state: AxisState, stroke: Stroke): AxisState {
  const { burst } = state;
  const sinceMs = (burst[0] ?? stroke).startMs - BACKGROUND_WINDOW_MS;
  const background = state.background.filter(({ endMs }) => endMs >= sinceMs);
  return Math.abs(stroke.angleDeg) >= MIN_STROKE_DEG
    ? { ...state, background, burst: [...burst, stroke] }
    : { ...state, background: [...background, stroke] };
}

/** Extends the open stroke with `rotation`, or closes it when the head stops or reverses. */
export function addRotation(state: AxisState, rotation: Stroke | null): AxisState {
  const { openStroke } = state;
  if (openStroke && rotation && openStroke.angleDeg * rotation.angleDeg > 0) {
    return {
      ...state,
      openStroke: {
        angleDeg: openStroke.angleDeg + rotation.angleDeg,
        crossAngleDeg: openStroke.crossAngleDeg + rotation.crossAngleDeg,
        startMs: openStroke.startMs,
        endMs: rotation.endMs,
      },
    };
  }
  return { ...(openStroke ? closeStroke(state, openStroke) : state), openStroke: rotation };
}

/** True when no stroke can join the burst any more at `nowMs`. */
export function isBurstComplete({ openStroke, burst }: AxisState, nowMs: number): boolean {
  const lastStroke = burst.at(-1);
  if (!lastStroke) return false;
  return (openStroke?.startMs ?? nowMs) - lastStroke.endMs > MAX_REVERSAL_MS;
}
