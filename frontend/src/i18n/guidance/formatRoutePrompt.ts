import type { FollowingPhase, GuidanceState } from '@/domain/guidance/guidanceState';
import { findLegEnd, getStepPair } from '@/domain/guidance/guidedRoute';
import type { Prompt, StepPrompt } from '@/domain/guidance/prompt';
import type { Intersection } from '@/domain/guidance/routePlan';
import { getNextStepDistanceM, SHORT_LEG_M } from '@/domain/guidance/stepTiming';
import type { Formatter } from '@/i18n/formatter';
import { describeWayBack } from '@/i18n/guidance/formatDirection';
import { formatInstruction } from '@/i18n/guidance/formatInstruction';
import {
  formatLeg,
  formatOrientedLeg,
  formatProgress,
  needsOrientation,
} from '@/i18n/guidance/formatLeg';
import { formatSummary } from '@/i18n/guidance/formatStatus';
import { joinSentences } from '@/i18n/guidance/sentences';

/** A confirmation that waited this far into the leg no longer confirms the turn. */
const MAX_CONFIRM_DISTANCE_M = 50;

type FollowingState = GuidanceState & { phase: FollowingPhase };

function formatConfirmation(formatter: Formatter, { phase }: FollowingState): string | null {
  const { route, passedIndex, match } = phase;
  const step = route.steps[passedIndex]!;
  if (match.offsetM - step.endOffsetM > MAX_CONFIRM_DISTANCE_M) return null;
  const legM = findLegEnd(route, passedIndex).offsetM - step.endOffsetM;
  return legM < SHORT_LEG_M ? '' : formatLeg(formatter, phase);
}

function formatStepPrompt(
  formatter: Formatter,
  state: FollowingState,
  { kind, stepIndexes, isReminder }: StepPrompt,
): string | null {
  if (stepIndexes.length === 0) return formatConfirmation(formatter, state);
  const { phase, preferences } = state;
  const steps = stepIndexes
    .filter((index) => index > phase.passedIndex)
    .map((index) => phase.route.steps[index]!);
  // A reminder that was held during a crossing could send the walker round a second corner.
  if (steps.length < (isReminder ? stepIndexes.length : 1)) return null;
  if (kind === 'prepare' && getNextStepDistanceM(phase) < SHORT_LEG_M) return null;
  const isFull = preferences.verbosity === 'full';
  const crossingDetail = isFull ? 'all' : 'essential';
  return formatInstruction(formatter, phase, steps, {
    isImminent: kind !== 'prepare',
    namesStreet: kind === 'prepare' && isFull,
    crossingDetail: kind === 'crossing' ? crossingDetail : 'none',
  });
}

function formatIntersection(
  formatter: Formatter,
  { phase, preferences }: FollowingState,
  { offsetM, streetName: street }: Intersection,
): string | null {
  if (offsetM <= phase.match.offsetM) return null;
  const distance = formatter.formatSpokenDistance(offsetM - phase.match.offsetM);
  return street && preferences.verbosity === 'full'
    ? formatter.t('guidance.intersection.named', { street, distance })
    : formatter.t('guidance.intersection.unnamed', { distance });
}

function formatWarning(formatter: Formatter, { phase, motion }: FollowingState): string {
  const { t } = formatter;
  if (phase.warning === 'wrongWay') return t('guidance.wrongWay');
  const { distanceM, action } = describeWayBack(formatter, motion, phase);
  return joinSentences([
    t('guidance.missedTurn'),
    t('guidance.finishCrossingFirst'),
    t('guidance.goBack', { distance: formatter.formatSpokenDistance(distanceM), action }),
  ]);
}

function formatCurrentInstruction(formatter: Formatter, state: FollowingState): string {
  const { phase, motion } = state;
  if (phase.warning) return formatWarning(formatter, state);
  const isImminent = getNextStepDistanceM(phase) <= SHORT_LEG_M;
  const steps = getStepPair(phase.route, phase.passedIndex + 1);
  // Close to a step, a walker who faces another way is probably making that turn already.
  const isOriented = (isImminent && motion.lastCourse !== null) || !needsOrientation(phase, motion);
  return joinSentences([
    !isOriented && formatOrientedLeg(formatter, phase, motion),
    formatInstruction(formatter, phase, steps, {
      isImminent,
      namesStreet: true,
      crossingDetail: 'all',
    }),
  ]);
}

/** Returns the text of `prompt` for a walker who follows the route, or null when it is stale. */
export function formatRoutePrompt(
  formatter: Formatter,
  state: FollowingState,
  prompt: Prompt,
): string | null {
  const { t } = formatter;
  const { phase, motion } = state;
  if (prompt.kind === 'repeat') return formatCurrentInstruction(formatter, state);
  if (phase.warning) return phase.warning === prompt.kind ? formatWarning(formatter, state) : null;
  if ('stepIndexes' in prompt) return formatStepPrompt(formatter, state, prompt);
  switch (prompt.kind) {
    case 'depart':
      return joinSentences([
        prompt.isNewRoute && t('guidance.newRoute'),
        formatOrientedLeg(formatter, phase, motion),
        prompt.hasSummary && formatSummary(formatter, state),
      ]);
    case 'backOnRoute':
      return joinSentences([
        t(prompt.isFirstJoin ? 'guidance.onRoute' : 'guidance.backOnRoute'),
        formatOrientedLeg(formatter, phase, motion),
      ]);
    case 'progress':
      return formatProgress(formatter, phase);
    case 'intersection':
      return formatIntersection(formatter, state, prompt.intersection);
    default:
      return null;
  }
}
