import { getTurnAngleDeg } from '@/domain/geo/geodesy';
import { getChordBearingDeg, getPointAtOffset, type RouteLine } from '@/domain/geo/routeLine';
import { classifyTurn } from '@/domain/guidance/classifyTurn';
import type { Maneuver, RouteStep } from '@/domain/guidance/routePlan';

/** GPS error bends a straight track by less than this. */
const MIN_TURN_ANGLE_DEG = 50;
/** Directions are measured over this length on each side of a corner. */
const CHORD_LENGTH_M = 25;
/** Drift while standing shifts a track sideways. That bends it sharply, but only up close. */
const WIDE_CHORD_LENGTH_M = 50;
const MIN_WIDE_TURN_ANGLE_DEG = 40;

export function getCornerAngleDeg(
  line: RouteLine,
  offsetM: number,
  chordM = CHORD_LENGTH_M,
): number {
  return getTurnAngleDeg(
    getChordBearingDeg(line, offsetM - chordM, offsetM),
    getChordBearingDeg(line, offsetM, offsetM + chordM),
  );
}

/** Returns the maneuver at `offsetM` of a GPS track, or null when there is no certain turn. */
export function classifyCorner(line: RouteLine, offsetM: number): Maneuver | null {
  const angleDeg = getCornerAngleDeg(line, offsetM);
  const wideAngleDeg = getCornerAngleDeg(line, offsetM, WIDE_CHORD_LENGTH_M);
  const isTurn =
    Math.abs(angleDeg) >= MIN_TURN_ANGLE_DEG && Math.abs(wideAngleDeg) >= MIN_WIDE_TURN_ANGLE_DEG;
  return isTurn ? classifyTurn(angleDeg) : null;
}

/** Tells whether `turn` is a second vertex of the rounded corner that `previous` announces. */
export function isSameCorner(previous: RouteStep, turn: RouteStep): boolean {
  return (
    turn.offsetM - previous.offsetM < CHORD_LENGTH_M &&
    Math.abs(getTurnAngleDeg(previous.bearingDeg, turn.bearingDeg)) < MIN_TURN_ANGLE_DEG
  );
}

/** Creates a step at `offsetM`. `street` is the planned step whose street is followed from there. */
export function createStep(
  line: RouteLine,
  offsetM: number,
  maneuver: Maneuver,
  street?: RouteStep,
): RouteStep {
  return {
    ...getPointAtOffset(line, offsetM),
    index: 0,
    maneuver,
    offsetM,
    distanceM: 0,
    bearingDeg: getChordBearingDeg(line, offsetM, offsetM + CHORD_LENGTH_M),
    streetName: street?.streetName ?? null,
    nextStreetName: street?.nextStreetName ?? null,
    pathType: street?.pathType ?? null,
    followsCenterLine: street?.followsCenterLine ?? false,
    forkBranch: null,
    stairsDirection: null,
  };
}

/** Orders `steps` by offset, keeping the order of equal offsets, and sets index and leg length. */
export function renumberSteps(steps: RouteStep[]): RouteStep[] {
  return [...steps]
    .sort((first, second) => first.offsetM - second.offsetM)
    .map((step, index, sortedSteps) => {
      const distanceM = (sortedSteps[index + 1] ?? step).offsetM - step.offsetM;
      return { ...step, index, distanceM };
    });
}
