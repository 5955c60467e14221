import { getBearingDeg, getTurnAngleDeg } from '@/domain/geo/geodesy';
import { getChordBearingDeg } from '@/domain/geo/routeLine';
import type { GuidanceState } from '@/domain/guidance/guidanceState';
import type { GuidedRoute } from '@/domain/guidance/guidedRoute';
import { getEtaAtMs, getRemainingM } from '@/domain/guidance/walkProgress';
import type { Formatter } from '@/i18n/formatter';

/** A destination this close to the path has no side. */
const MIN_SIDE_DISTANCE_M = 2;
const MAX_AHEAD_DEG = 30;
const FINAL_CHORD_M = 5;

/** Returns "640 metres in all, arriving at 9:52." */
export function formatSummary(formatter: Formatter, state: GuidanceState): string {
  const remainingM = getRemainingM(state) ?? 0;
  return formatter.t('guidance.summary', {
    distance: formatter.formatSpokenDistance(remainingM),
    time: formatter.formatClockTime(getEtaAtMs(state, remainingM)),
  });
}

/** Returns where the destination lies as seen from the end of the path, or null when unknown. */
export function formatDestinationSide({ t }: Formatter, route: GuidedRoute): string | null {
  const { line, destination, destinationGapM, reachesDestination } = route;
  if (!reachesDestination || destinationGapM < MIN_SIDE_DISTANCE_M) return null;
  const finalDeg = getChordBearingDeg(line, line.lengthM - FINAL_CHORD_M, line.lengthM);
  const angleDeg = getTurnAngleDeg(finalDeg, getBearingDeg(line.points.at(-1)!, destination));
  const { name } = destination;
  if (Math.abs(angleDeg) <= MAX_AHEAD_DEG) return t('guidance.arrival.ahead', { name });
  return t(`guidance.arrival.${angleDeg > 0 ? 'right' : 'left'}`, { name });
}

export function formatArrival(formatter: Formatter, route: GuidedRoute): string {
  const side = formatDestinationSide(formatter, route);
  if (side) return `${formatter.t('guidance.arrival.notice')} ${side}`;
  return formatter.t('guidance.arrival.at', { name: route.destination.name });
}
