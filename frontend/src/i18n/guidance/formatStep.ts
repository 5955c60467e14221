import type { RoutePlan } from '@/domain/guidance/routePlan';
import type { Formatter } from '@/i18n/formatter';

/** A step as lists show it, for example "Cross Market Street" and "Lights with sound." */
export type StepText = { instruction: string; detail: string | null };

export function formatStep(_formatter: Formatter, plan: RoutePlan, stepIndex: number): StepText {
  return { instruction: plan.steps[stepIndex]?.maneuver ?? '', detail: null };
}
