import { getAngleBetweenDeg } from '@/domain/geo/geodesy';
import type { LineProjection } from '@/domain/geo/routeLine';
import type { GuidedRoute, GuidedStep } from '@/domain/guidance/guidedRoute';
import { hasSteadyCourse, isWalkingSteadily, type Motion } from '@/domain/guidance/motion';

/** The GPS course cannot show a smaller change of direction, because of its noise. */
export const MIN_DETECTABLE_TURN_DEG = 40;
const MAX_COURSE_ERROR_DEG = 45;
/** The match stops at a corner, and rounding may leave it just short of the step. */
const OFFSET_TOLERANCE_M = 0.5;
const PASSED_KERB_M = 2;
const PASSED_BEND_M = 4;
const PASSED_CORNER_M = 12;
const PASSED_ANY_STEP_M = 25;
const MIN_FIRST_LEG_M = 4;

function isHeadingAlong(motion: Motion, step: GuidedStep, bearingDeg: number): boolean {
  const toleranceDeg = Math.min(step.turnAngleDeg / 2, MAX_COURSE_ERROR_DEG);
  return hasSteadyCourse(
    motion,
    (courseDeg) => getAngleBetweenDeg(courseDeg, bearingDeg) <= toleranceDeg,
  );
}

/** Returns true when the walker's course is still that of the leg before `step`. */
export function isKeepingStraight(motion: Motion, step: GuidedStep): boolean {
  return isHeadingAlong(motion, step, step.incomingDeg);
}

function isStepPassed(
  step: GuidedStep,
  next: GuidedStep,
  match: LineProjection,
  motion: Motion,
): boolean {
  const beyondM = match.offsetM - step.endOffsetM;
  if (beyondM >= PASSED_ANY_STEP_M) return true;
  if (!motion.isWalking || beyondM < -OFFSET_TOLERANCE_M) return false;
  if (step.maneuver === 'cross') {
    const marginM = Math.min(PASSED_KERB_M, next.approachM - OFFSET_TOLERANCE_M);
    // Position drifts by a road's width while the walker waits at the kerb.
    return beyondM >= marginM && isWalkingSteadily(motion);
  }
  if (step.turnAngleDeg < MIN_DETECTABLE_TURN_DEG) return beyondM >= PASSED_BEND_M;
  // Position alone cannot tell a turn from walking past it with a sideways error.
  if (isHeadingAlong(motion, step, step.outgoingDeg)) return true;
  // Where the route resumes its earlier direction, a straight course is no sign of a missed turn.
  const isRouteStraight =
    getAngleBetweenDeg(match.bearingDeg, step.incomingDeg) < MIN_DETECTABLE_TURN_DEG;
  return beyondM >= PASSED_CORNER_M && (isRouteStraight || !isKeepingStraight(motion, step));
}

/** Returns the index of the last step completed. It never is the arrival. */
export function advancePassedIndex(
  { steps }: GuidedRoute,
  passedIndex: number,
  match: LineProjection,
  motion: Motion,
): number {
  const { offsetM } = match;
  let result = passedIndex;
  for (let index = passedIndex + 1; index < steps.length - 1; index += 1) {
    const step = steps[index]!;
    if (step.offsetM > offsetM + OFFSET_TOLERANCE_M) break;
    // After a left and a right the course is as it was, so it cannot show that both were made.
    const pending = steps[result + 1]!;
    const isAmbiguous =
      pending !== step &&
      pending.turnAngleDeg >= MIN_DETECTABLE_TURN_DEG &&
      isKeepingStraight(motion, pending) &&
      offsetM < step.endOffsetM + PASSED_CORNER_M;
    if (!isAmbiguous && isStepPassed(step, steps[index + 1]!, match, motion)) result = index;
  }
  return result;
}

/** Returns the index of the last step behind a walker who joins the route at `offsetM`. */
export function findPassedIndex({ steps }: GuidedRoute, offsetM: number): number {
  const aheadIndex = steps.findIndex((step) => step.index > 0 && step.endOffsetM >= offsetM);
  return Math.max(0, (aheadIndex === -1 ? steps.length - 1 : aheadIndex) - 1);
}

/**
 * As `findPassedIndex`, but a turn just ahead counts as made: the walker cannot follow a leg that
 * short, and is told to face along the next one.
 */
export function findJoinIndex(route: GuidedRoute, offsetM: number): number {
  const passedIndex = findPassedIndex(route, offsetM);
  const { maneuver, forkBranch, offsetM: stepOffsetM } = route.steps[passedIndex + 1]!;
  const isPlainTurn = !['cross', 'stairs', 'arrive'].includes(maneuver) && forkBranch === null;
  return isPlainTurn && stepOffsetM - offsetM < MIN_FIRST_LEG_M ? passedIndex + 1 : passedIndex;
}
