import type { Crossing, CrossingFeatures } from '@/domain/guidance/routePlan';
import type { Formatter } from '@/i18n/formatter';
import { joinSentences } from '@/i18n/guidance/sentences';

type DescribedCrossing = CrossingFeatures & Partial<Crossing>;

function formatControl({ t }: Formatter, crossing: CrossingFeatures): string | null {
  const { controlType, hasAcousticSignal } = crossing;
  if (controlType === null) return null;
  if (controlType !== 'signals' || hasAcousticSignal === null) {
    return t(`guidance.feature.${controlType}`);
  }
  return t(`guidance.feature.${hasAcousticSignal ? 'signalsWithSound' : 'signalsWithoutSound'}`);
}

function formatIsland({ t }: Formatter, crossing: DescribedCrossing): string | null {
  if (crossing.secondStageDirection === 'left') return t('guidance.feature.islandLeft');
  if (crossing.secondStageDirection === 'right') return t('guidance.feature.islandRight');
  return crossing.hasIsland ? t('guidance.feature.island') : null;
}

/** Without this, a walker on the other side is told to cross a street that is not there. */
export function formatCrossingSide(
  { t }: Formatter,
  { onlyOnSide }: DescribedCrossing,
): string | null {
  return onlyOnSide ? t(`guidance.feature.onlyOnSide.${onlyOnSide}`) : null;
}

/**
 * Returns what is mapped at `crossing`, or "" when nothing is. The control and the island decide
 * how to cross, so only the paving depends on `isDetailed`.
 */
export function formatCrossingFeatures(
  formatter: Formatter,
  crossing: DescribedCrossing,
  isDetailed: boolean,
): string {
  return joinSentences([
    formatCrossingSide(formatter, crossing),
    formatControl(formatter, crossing),
    !!crossing.hasTracks && crossing.kind === 'road' && formatter.t('guidance.feature.tracks'),
    isDetailed && crossing.hasTactilePaving && formatter.t('guidance.feature.tactilePaving'),
    formatIsland(formatter, crossing),
  ]);
}
