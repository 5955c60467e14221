import { getCompassPoint } from '@/domain/geo/compass';
import { findAnchor, findStepCrossing } from '@/domain/guidance/guidedRoute';
import type { RoutePlan, RouteStep } from '@/domain/guidance/routePlan';
import type { Formatter } from '@/i18n/formatter';
import { formatFollow, formatNamedAction } from '@/i18n/guidance/formatAction';
import { formatCrossingFeatures } from '@/i18n/guidance/formatCrossing';
import { capitalize, joinSentences } from '@/i18n/guidance/sentences';

/** A step as lists show it, for example "Cross Market Street" and "Lights with sound." */
export type StepText = { instruction: string; detail: string | null };

/** A shorter leg is the width of a pavement, not something to follow. */
const MIN_DESCRIBED_LEG_M = 3;

function formatDeparture({ t }: Formatter, { bearingDeg, streetName: street }: RouteStep): string {
  const head = t(`guidance.head.${getCompassPoint(bearingDeg)}`);
  return street ? t('guidance.step.depart', { head, street }) : head;
}

function formatLegDetail(formatter: Formatter, plan: RoutePlan, stepIndex: number): string {
  const { t } = formatter;
  const step = plan.steps[stepIndex]!;
  // The instruction names the street already.
  const leg = step.streetName ? { ...step, streetName: null, pathType: null } : step;
  const follow = t('guidance.leg.ahead', { follow: formatFollow(formatter, leg, step.distanceM) });
  const street = step.streetName ? null : step.nextStreetName;
  return joinSentences([
    findAnchor(plan, stepIndex) === 'centerLine' && t('guidance.instruction.mayNeedToCross'),
    step.distanceM >= MIN_DESCRIBED_LEG_M && capitalize(formatter, follow),
    street && t('guidance.leg.towards', { street }),
  ]);
}

export function formatStep(formatter: Formatter, plan: RoutePlan, stepIndex: number): StepText {
  const step = plan.steps[stepIndex];
  if (!step) throw new RangeError(`stepIndex ${stepIndex} is outside ${plan.steps.length} steps`);
  if (step.maneuver === 'arrive') {
    return { instruction: formatter.t('guidance.step.arrive'), detail: null };
  }
  const crossing = findStepCrossing(plan, step);
  const action =
    step.maneuver === 'depart'
      ? formatDeparture(formatter, step)
      : formatNamedAction(formatter, { ...step, crossing });
  const detail = crossing
    ? formatCrossingFeatures(formatter, crossing, true)
    : formatLegDetail(formatter, plan, stepIndex);
  return { instruction: capitalize(formatter, action), detail: detail || null };
}
