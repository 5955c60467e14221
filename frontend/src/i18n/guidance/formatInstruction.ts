import type { FollowingPhase } from '@/domain/guidance/guidanceState';
import type { GuidedStep } from '@/domain/guidance/guidedRoute';
import type { Crossing } from '@/domain/guidance/routePlan';
import { findNextCrossing, getDistanceToM } from '@/domain/guidance/stepTiming';
import type { Formatter } from '@/i18n/formatter';
import {
  formatAction,
  formatNamedAction,
  getActionKey,
  getCrossingKey,
  getStepCrossing,
} from '@/i18n/guidance/formatAction';
import { formatCrossingFeatures, formatCrossingSide } from '@/i18n/guidance/formatCrossing';
import { capitalize, joinSentences } from '@/i18n/guidance/sentences';

/** GPS cannot resolve a shorter distance, so none is spoken. */
const MIN_SPOKEN_DISTANCE_M = 3;
/** "Then" alone suggests at once, which would be wrong by this much. */
const MIN_SPOKEN_GAP_M = 8;
const MIN_ROUNDED_GAP_M = 10;
const AT_CROSSING_DISTANCE_M = 21;

export type InstructionStyle = {
  /** The last prompt before the step: short, and anchored to the kerb. */
  isImminent: boolean;
  namesStreet: boolean;
  crossingDetail: 'none' | 'essential' | 'all';
};

type Context = { formatter: Formatter; phase: FollowingPhase; style: InstructionStyle };

function formatGap(formatter: Formatter, { approachM }: GuidedStep): string {
  return formatter.formatSpokenDistance(Math.max(approachM, MIN_ROUNDED_GAP_M));
}

function formatClause({ formatter, phase, style }: Context, step: GuidedStep): string {
  if (step.maneuver === 'arrive' && !phase.route.reachesDestination) {
    return formatter.t('guidance.action.pathEnds');
  }
  return (style.namesStreet ? formatNamedAction : formatAction)(formatter, step);
}

/** Returns the clause for a step that is described from the end of the previous one. */
function formatLaterClause(context: Context, step: GuidedStep): string {
  const action = formatClause(context, step);
  if (step.approachM < MIN_SPOKEN_GAP_M) return action;
  const distance = formatGap(context.formatter, step);
  return context.formatter.t('guidance.action.afterDistance', { distance, action });
}

/** Shortens "turn left, then turn right" to "turn left, then right". */
function formatSecondClause(context: Context, step: GuidedStep, next: GuidedStep): string {
  const [key, nextKey] = [getActionKey(step), getActionKey(next)];
  const isShortened =
    (key === 'left' || key === 'right') &&
    next.approachM < MIN_SPOKEN_GAP_M &&
    !context.style.namesStreet;
  return isShortened && (nextKey === 'left' || nextKey === 'right')
    ? context.formatter.t(`guidance.secondTurn.${nextKey}`)
    : formatLaterClause(context, next);
}

function formatWithDistance(context: Context, step: GuidedStep, next?: GuidedStep): string {
  const { formatter, phase, style } = context;
  const { t } = formatter;
  const distanceM = getDistanceToM(phase, step);
  const distance = formatter.formatSpokenDistance(distanceM);
  const isAtStep = distanceM < MIN_SPOKEN_DISTANCE_M;
  // The crossing has been described, so the turn into it needs no second description.
  const isTurnToCross = next?.maneuver === 'cross' && next.approachM < MIN_SPOKEN_GAP_M;
  if (isTurnToCross && style.isImminent && style.crossingDetail === 'none' && !isAtStep) {
    return t('guidance.instruction.toCross', { distance, action: formatAction(formatter, step) });
  }
  if (next) {
    return t(`guidance.instruction.${isAtStep ? 'justAheadThen' : 'inDistanceThen'}`, {
      distance,
      action: formatAction(formatter, step),
      nextAction: formatSecondClause(context, step, next),
    });
  }
  const action = formatClause(context, step);
  if (style.isImminent && step.anchor === 'kerb') {
    return t(`guidance.instruction.${isAtStep ? 'atKerbJustAhead' : 'atKerb'}`, {
      distance,
      action,
    });
  }
  if (isAtStep) return t('guidance.instruction.justAhead', { action });
  const isShort = style.isImminent && !style.namesStreet && step.maneuver !== 'arrive';
  return isShort
    ? t(`guidance.execute.${getActionKey(step)}`, { distance })
    : t('guidance.instruction.inDistance', { distance, action });
}

/** Describes `step` from the far kerb: whatever GPS says, the walker may still be in the road. */
function formatAfterCrossing(context: Context, step: GuidedStep, next?: GuidedStep): string {
  const { formatter } = context;
  const key = step.approachM < MIN_SPOKEN_GAP_M ? 'afterCrossing' : 'beyondCrossing';
  const distance = formatGap(formatter, step);
  const action = formatClause(context, step);
  const isAfterSecond = step.index - 1 > (findNextCrossing(context.phase)?.index ?? Infinity);
  if (isAfterSecond) {
    return formatter.t('guidance.instruction.afterSecondCrossing', {
      action: formatLaterClause(context, step),
    });
  }
  if (!next) return formatter.t(`guidance.instruction.${key}`, { distance, action });
  const nextAction = formatLaterClause(context, next);
  return formatter.t(`guidance.instruction.${key}Then`, { distance, action, nextAction });
}

/** Describes `step` from the one that the previous prompt ended with. */
function formatFollowUp(context: Context, step: GuidedStep): string {
  const { formatter } = context;
  const key = step.approachM < MIN_SPOKEN_GAP_M ? 'afterThat' : 'beyondThat';
  const distance = formatGap(formatter, step);
  return formatter.t(`guidance.instruction.${key}`, {
    distance,
    action: formatClause(context, step),
  });
}

function formatCrossingFirst(context: Context, step: GuidedStep, next?: GuidedStep): string {
  const { formatter, phase } = context;
  const { t } = formatter;
  const distanceM = getDistanceToM(phase, step);
  if (next) {
    if (step.index > phase.passedIndex + 1) return formatAfterCrossing(context, next);
    if (distanceM > AT_CROSSING_DISTANCE_M) return formatWithDistance(context, step, next);
    const action = formatAction(formatter, step);
    const nextAction = formatLaterClause(context, next);
    return capitalize(formatter, t('guidance.instruction.then', { action, nextAction }));
  }
  if (step.index > phase.passedIndex + 1) return formatFollowUp(context, step);
  const crossing = getStepCrossing(step);
  const group = distanceM < MIN_SPOKEN_DISTANCE_M ? 'crossingHere' : 'crossingIn';
  return t(`guidance.${group}.${getCrossingKey(crossing)}`, {
    street: crossing.streetName,
    distance: formatter.formatSpokenDistance(distanceM),
  });
}

function formatTurnFirst(context: Context, step: GuidedStep, next?: GuidedStep): string {
  const { route, passedIndex } = context.phase;
  if (step.isChained && route.steps[step.index - 1]!.maneuver === 'cross') {
    return formatAfterCrossing(context, step, next);
  }
  if (step.index > passedIndex + 1 && !next) return formatFollowUp(context, step);
  return formatWithDistance(context, step, next);
}

function formatCrossingDetail({ formatter, style }: Context, crossing: Crossing): string | null {
  if (style.crossingDetail === 'none') return formatCrossingSide(formatter, crossing);
  return formatCrossingFeatures(formatter, crossing, style.crossingDetail === 'all');
}

/** Returns the instruction for one or two `steps`, from the walker's current position. */
export function formatInstruction(
  formatter: Formatter,
  phase: FollowingPhase,
  steps: GuidedStep[],
  style: InstructionStyle,
): string {
  const context = { formatter, phase, style };
  const [step, next] = steps as [GuidedStep, GuidedStep?];
  const format = step.maneuver === 'cross' ? formatCrossingFirst : formatTurnFirst;
  const crossing = next?.crossing ?? step.crossing;
  const hasUnknownSide =
    style.isImminent &&
    steps.some(({ anchor }) => anchor === 'centerLine') &&
    steps.every(({ maneuver }) => maneuver !== 'cross');
  return joinSentences([
    format(context, step, next),
    crossing && formatCrossingDetail(context, crossing),
    hasUnknownSide && formatter.t('guidance.instruction.mayNeedToCross'),
  ]);
}
