import { getCompassPoint } from '@/domain/geo/compass';
import { getBearingDeg, getDistanceM, getTurnAngleDeg } from '@/domain/geo/geodesy';
import type { Coordinate } from '@/domain/geo/types';
import { classifyTurn, MAX_TURN_DEG } from '@/domain/guidance/classifyTurn';
import type { FollowingPhase } from '@/domain/guidance/guidanceState';
import { getHeadingDeg, getLatestFix, type Motion } from '@/domain/guidance/motion';
import { getNextStep } from '@/domain/guidance/stepTiming';
import type { Formatter } from '@/i18n/formatter';
import { getTurnKey } from '@/i18n/guidance/formatAction';

const DEGREES_PER_HOUR = 30;

export type TargetText = { distanceM: number; direction: string; isBehind: boolean };

/** Describes the straight line to `target`: by the clock face, or by compass without a heading. */
export function describeTarget({ t }: Formatter, motion: Motion, target: Coordinate): TargetText {
  const position = getLatestFix(motion) ?? target;
  const distanceM = getDistanceM(position, target);
  const bearingDeg = getBearingDeg(position, target);
  const headingDeg = getHeadingDeg(motion);
  if (headingDeg === null) {
    const direction = t(`guidance.direction.${getCompassPoint(bearingDeg)}`);
    return { distanceM, direction, isBehind: false };
  }
  const angleDeg = getTurnAngleDeg(headingDeg, bearingDeg);
  const hour = (Math.round(angleDeg / DEGREES_PER_HOUR) + 12) % 12 || 12;
  const direction = t('guidance.direction.clock', { hour });
  return { distanceM, direction, isBehind: Math.abs(angleDeg) >= MAX_TURN_DEG };
}

/** Describes the way back to the missed corner, where the turn is the mirror of the planned one. */
export function describeWayBack(
  formatter: Formatter,
  motion: Motion,
  phase: FollowingPhase,
): { distanceM: number; action: string } {
  const step = getNextStep(phase);
  const maneuver = classifyTurn(getTurnAngleDeg(step.incomingDeg + 180, step.outgoingDeg));
  return {
    distanceM: describeTarget(formatter, motion, step).distanceM,
    action: formatter.t(`guidance.action.${getTurnKey({ maneuver, forkBranch: null })}`),
  };
}
