import { getCompassPoint } from '@/domain/geo/compass';
import { getAngleBetweenDeg, getBearingDeg, getTurnAngleDeg } from '@/domain/geo/geodesy';
import { getChordBearingDeg } from '@/domain/geo/routeLine';
import { MAX_SLIGHT_DEG, MAX_TURN_DEG } from '@/domain/guidance/classifyTurn';
import type { FollowingPhase } from '@/domain/guidance/guidanceState';
import { findLegEnd, findLegStep } from '@/domain/guidance/guidedRoute';
import { getCourseDeg, getHeadingDeg, getLatestFix, type Motion } from '@/domain/guidance/motion';
import type { Formatter } from '@/i18n/formatter';
import { formatFollow } from '@/i18n/guidance/formatAction';
import { capitalize, joinSentences } from '@/i18n/guidance/sentences';

const ORIENTATION_CHORD_M = 10;
/** From further away, the walker must reach the path before turning onto it. */
const MIN_APPROACH_M = 8;
const MAX_FACING_ERROR_DEG = 70;

function getLegRemainingM({ route, passedIndex, match }: FollowingPhase): number {
  return findLegEnd(route, passedIndex).offsetM - match.offsetM;
}

function formatFollowClause(formatter: Formatter, phase: FollowingPhase): string {
  const step = findLegStep(phase.route, phase.passedIndex);
  return formatFollow(formatter, step, getLegRemainingM(phase));
}

/** Returns "Follow Abbey Lane for 210 metres." */
export function formatLeg(formatter: Formatter, phase: FollowingPhase): string {
  const follow = formatFollowClause(formatter, phase);
  return capitalize(formatter, formatter.t('guidance.leg.ahead', { follow }));
}

export function formatProgress(formatter: Formatter, phase: FollowingPhase): string {
  const { maneuver } = findLegEnd(phase.route, phase.passedIndex);
  const distance = formatter.formatSpokenDistance(getLegRemainingM(phase));
  const key = maneuver === 'arrive' || maneuver === 'stairs' ? maneuver : 'turn';
  return formatter.t(`guidance.progress.${key}`, { distance });
}

function isApproachingLine({ match }: FollowingPhase, motion: Motion): boolean {
  const fix = getLatestFix(motion);
  const courseDeg = getCourseDeg(motion);
  if (!fix || courseDeg === null || match.distanceM < MIN_APPROACH_M) return false;
  return getAngleBetweenDeg(courseDeg, getBearingDeg(fix, match.point)) <= MAX_SLIGHT_DEG;
}

function getLegBearingDeg({ route, match, passedIndex }: FollowingPhase): number {
  const fromM = Math.max(match.offsetM, route.steps[passedIndex]!.offsetM);
  const toM = Math.min(fromM + ORIENTATION_CHORD_M, findLegEnd(route, passedIndex).offsetM);
  return getChordBearingDeg(route.line, Math.min(fromM, toM - 1), toM);
}

/** Returns true when the walker faces away from the leg, or has not yet set off along it. */
export function needsOrientation(phase: FollowingPhase, motion: Motion): boolean {
  const headingDeg = getHeadingDeg(motion);
  if (headingDeg === null) return motion.lastCourse === null;
  return getAngleBetweenDeg(headingDeg, getLegBearingDeg(phase)) > MAX_FACING_ERROR_DEG;
}

/** Returns the leg, led by the turn that faces the walker along it. */
export function formatOrientedLeg(
  formatter: Formatter,
  phase: FollowingPhase,
  motion: Motion,
): string {
  const { t } = formatter;
  const bearingDeg = getLegBearingDeg(phase);
  const headingDeg = getHeadingDeg(motion);
  const follow = formatFollowClause(formatter, phase);
  const formatAfter = (action: string): string =>
    capitalize(formatter, t('guidance.leg.afterTurn', { action, follow }));
  if (headingDeg === null) {
    const head = t(`guidance.head.${getCompassPoint(bearingDeg)}`);
    return capitalize(formatter, t('guidance.leg.byCompass', { head, follow }));
  }

  const angleDeg = getTurnAngleDeg(headingDeg, bearingDeg);
  if (Math.abs(angleDeg) <= MAX_SLIGHT_DEG) return formatLeg(formatter, phase);
  if (Math.abs(angleDeg) > MAX_TURN_DEG) {
    // A walker who has not moved since the start is not in a road.
    const caution = motion.lastCourse !== null && t('guidance.finishCrossingFirst');
    return joinSentences([caution, formatAfter(t('guidance.action.uTurn'))]);
  }
  const action = t(`guidance.action.${angleDeg > 0 ? 'right' : 'left'}`);
  if (!isApproachingLine(phase, motion)) return formatAfter(action);
  const distance = formatter.formatSpokenDistance(phase.match.distanceM);
  return t('guidance.leg.afterApproach', { distance, action, follow });
}
