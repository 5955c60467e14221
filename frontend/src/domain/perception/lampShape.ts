import { clamp, createRange, getMean } from '@/domain/numeric';
import type { Lamp } from '@/domain/perception/lamps';
import type { LightColor } from '@/domain/perception/types';

/** A smaller green figure cannot be told from an arrow. A wrong red does less harm. */
const MIN_PIXEL_HEIGHTS: Record<LightColor, number> = { red: 10, green: 14 };
/** Any red of this size, relative to a green figure in the same housing, rules green out. */
const MAX_RED_AREA_RATIO = 0.25;

/** A feature scores 0 at the first value and 1 at the second. */
type Ramp = [failingValue: number, passingValue: number];

/** Spans, gaps and offsets are fractions of the lamp's width. */
const WALKING_FIGURE = {
  minAspectRatio: [0.9, 1.1],
  maxAspectRatio: [3.2, 2.6],
  // A disc fills 79% of its bounds.
  fill: [0.72, 0.62],
  headSpan: [0.6, 0.45],
  // The top of a sideways arrow is off centre, and not above its middle.
  headOffset: [0.25, 0.15],
  headToHipOffset: [0.2, 0.1],
  torsoGap: [0.3, 0.15],
  // An arrow has one stem, or a stem between two barbs.
  strideRowFraction: [0, 0.1],
  strideSpan: [0.55, 0.75],
  strideGap: [0.05, 0.2],
} satisfies Record<string, Ramp>;

const STANDING_FIGURE = {
  slimAspectRatio: [1.2, 1.45],
  // The East German figure is as wide as it is high, because its arms are stretched out.
  wideAspectRatio: [0.85, 1],
  wideFill: [0.62, 0.52],
  maxAspectRatio: [5, 4],
  symmetry: [0.65, 0.8],
  headToTorsoSpan: [0.85, 0.65],
  torsoGap: [0.25, 0.1],
} satisfies Record<string, Ramp>;

/** Bands of rows, as fractions of the lamp's height from its top. */
const BANDS = {
  head: [0, 0.15],
  torso: [0.2, 0.45],
  hips: [0.4, 0.6],
  legs: [0.75, 1],
} as const;

export type Figure = { color: LightColor; confidence: number; pixelHeight: number };

/** The middle and extent of a row's lit pixels, and its widest unlit gap. */
type RowProfile = { center: number; span: number; gap: number; runCount: number };

function measureRow({ mask, width }: Lamp, row: number): RowProfile {
  const columns = createRange(0, width).filter((column) => mask[row * width + column]);
  if (columns.length === 0) return { center: 0.5, span: 0, gap: 0, runCount: 0 };
  const [start, end] = [columns[0]!, columns.at(-1)! + 1];
  const gaps = columns.slice(1).map((column, index) => column - columns[index]! - 1);
  return {
    center: (start + end) / 2 / width,
    span: (end - start) / width,
    gap: Math.max(0, ...gaps) / width,
    runCount: 1 + gaps.filter((gap) => gap > 0).length,
  };
}

function measureBand(lamp: Lamp, band: keyof typeof BANDS): RowProfile[] {
  const [start, end] = BANDS[band];
  const rows = createRange(Math.round(start * lamp.height), Math.round(end * lamp.height));
  return rows.map((row) => measureRow(lamp, row));
}

function getBandMean(rows: RowProfile[], measure: keyof RowProfile): number {
  return getMean(rows.map((row) => row[measure]));
}

function scoreFeature(value: number, [failingValue, passingValue]: Ramp): number {
  return clamp((value - failingValue) / (passingValue - failingValue), 0, 1);
}

/** Returns the fraction of lit pixels whose mirror image is lit too. */
function measureSymmetry({ mask, width, litPixelCount }: Lamp): number {
  const mirrored = mask.filter(
    (isLit, cell) => isLit && mask[cell + width - 1 - 2 * (cell % width)],
  );
  return mirrored.length / litPixelCount;
}

/** Scores an upright shape with a small head and two parted legs, by its weakest feature. */
function scoreWalkingFigure(lamp: Lamp): number {
  const ramps = WALKING_FIGURE;
  const head = measureBand(lamp, 'head');
  const headCenter = getBandMean(head, 'center');
  const hipCenter = getBandMean(measureBand(lamp, 'hips'), 'center');
  const strideRows = measureBand(lamp, 'legs').filter(({ runCount }) => runCount === 2);
  return Math.min(
    scoreFeature(lamp.height / lamp.width, ramps.minAspectRatio),
    scoreFeature(lamp.height / lamp.width, ramps.maxAspectRatio),
    scoreFeature(lamp.litPixelCount / lamp.mask.length, ramps.fill),
    scoreFeature(getBandMean(head, 'span'), ramps.headSpan),
    scoreFeature(Math.abs(headCenter - 0.5), ramps.headOffset),
    scoreFeature(Math.abs(headCenter - hipCenter), ramps.headToHipOffset),
    scoreFeature(getBandMean(measureBand(lamp, 'torso'), 'gap'), ramps.torsoGap),
    scoreFeature(strideRows.length / lamp.height, ramps.strideRowFraction),
    scoreFeature(Math.max(0, ...strideRows.map(({ span }) => span)), ramps.strideSpan),
    scoreFeature(Math.max(0, ...strideRows.map(({ gap }) => gap)), ramps.strideGap),
  );
}

/** Scores a symmetric shape whose head is narrower than its shoulders, by its weakest feature. */
function scoreStandingFigure(lamp: Lamp): number {
  const ramps = STANDING_FIGURE;
  const aspectRatio = lamp.height / lamp.width;
  const torso = measureBand(lamp, 'torso');
  const headSpan = getBandMean(measureBand(lamp, 'head'), 'span');
  const wideScore = Math.min(
    scoreFeature(aspectRatio, ramps.wideAspectRatio),
    scoreFeature(lamp.litPixelCount / lamp.mask.length, ramps.wideFill),
  );
  return Math.min(
    Math.max(scoreFeature(aspectRatio, ramps.slimAspectRatio), wideScore),
    scoreFeature(aspectRatio, ramps.maxAspectRatio),
    scoreFeature(measureSymmetry(lamp), ramps.symmetry),
    scoreFeature(headSpan / getBandMean(torso, 'span'), ramps.headToTorsoSpan),
    scoreFeature(getBandMean(torso, 'gap'), ramps.torsoGap),
  );
}

/** Returns the highest-scoring pedestrian figure among one housing's `lamps`, or null without one. */
export function classifyLamps(lamps: Lamp[]): Figure | null {
  const redLamps = lamps.filter(({ color }) => color === 'red');
  const redArea = Math.max(0, ...redLamps.map(({ litPixelCount }) => litPixelCount));
  const [figure] = lamps
    .filter((lamp) => lamp.height >= MIN_PIXEL_HEIGHTS[lamp.color])
    .filter((lamp) => lamp.color === 'red' || redArea < MAX_RED_AREA_RATIO * lamp.litPixelCount)
    .map((lamp) => ({
      color: lamp.color,
      confidence: lamp.color === 'red' ? scoreStandingFigure(lamp) : scoreWalkingFigure(lamp),
      pixelHeight: lamp.height,
    }))
    .sort((first, second) => second.confidence - first.confidence);
  return figure && figure.confidence > 0 ? figure : null;
}
