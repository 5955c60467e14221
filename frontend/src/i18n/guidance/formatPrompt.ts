import { hasPosition } from '@/domain/guidance/gpsSignal';
import type {
  AwayPhase,
  FreeWalkPhase,
  GuidanceState,
  PathEndPhase,
} from '@/domain/guidance/guidanceState';
import type { NearbyCrossing, Prompt } from '@/domain/guidance/prompt';
import type { GpsStatus } from '@/domain/guidance/walk';
import type { Formatter } from '@/i18n/formatter';
import { getCrossingKey } from '@/i18n/guidance/formatAction';
import { formatCrossingFeatures } from '@/i18n/guidance/formatCrossing';
import { describeTarget } from '@/i18n/guidance/formatDirection';
import { formatRoutePrompt } from '@/i18n/guidance/formatRoutePrompt';
import { formatArrival, formatSummary } from '@/i18n/guidance/formatStatus';
import { joinSentences } from '@/i18n/guidance/sentences';

const GPS_PROMPT_KINDS = {
  waiting: 'gpsWaiting',
  good: 'gpsRestored',
  weak: 'gpsWeak',
  lost: 'gpsLost',
  revoked: 'gpsRevoked',
} as const satisfies Record<GpsStatus, Prompt['kind']>;

export function formatGpsStatus({ t }: Formatter, { phase, signal }: GuidanceState): string {
  const isFreeWalk = phase.name === 'freeWalk';
  if (isFreeWalk && signal.status === 'revoked') return t('guidance.freeWalk.withoutLocation');
  if (isFreeWalk && signal.status === 'lost') return t('guidance.freeWalk.withoutGps');
  return t(`guidance.gps.${GPS_PROMPT_KINDS[signal.status]}`);
}

function formatAwayPrompt(
  formatter: Formatter,
  { motion }: GuidanceState,
  phase: AwayPhase,
  prompt: Prompt,
): string | null {
  const { t } = formatter;
  const { distanceM, direction, isBehind } = describeTarget(formatter, motion, phase.target.point);
  const distance = formatter.formatSpokenDistance(distanceM);
  if (prompt.kind === 'findingRoute') return t('guidance.findingRoute', { distance });
  if (prompt.kind !== 'guideBack' && prompt.kind !== 'repeat') return null;
  return joinSentences([
    prompt.kind === 'guideBack' && prompt.isNewRoute === true && t('guidance.newRoute'),
    isBehind && t('guidance.finishCrossingFirst'),
    t('guidance.routeDirection', { distance, direction }),
    (prompt.kind === 'repeat' || prompt.isFirst) && t('guidance.straightLine'),
  ]);
}

function formatPathEndPrompt(
  formatter: Formatter,
  { motion }: GuidanceState,
  { route: { destination } }: PathEndPhase,
  prompt: Prompt,
): string | null {
  const { t } = formatter;
  const { distanceM, direction } = describeTarget(formatter, motion, destination);
  const distance = formatter.formatSpokenDistance(distanceM);
  const location = t('guidance.pathEnd.direction', { name: destination.name, distance, direction });
  if (prompt.kind === 'repeat') return location;
  if (prompt.kind !== 'pathEnd') return null;
  return joinSentences([
    prompt.mayBeInRoad && t('guidance.finishCrossingFirst'),
    t('guidance.pathEnd.notice'),
    location,
    t('guidance.straightLine'),
    t('guidance.pathEnd.offer'),
  ]);
}

function formatNearbyCrossing(
  formatter: Formatter,
  { motion, preferences }: GuidanceState,
  crossing: NearbyCrossing,
): string | null {
  const { distanceM, direction, isBehind } = describeTarget(formatter, motion, crossing);
  if (isBehind) return null;
  return joinSentences([
    formatter.t(`guidance.crossingNearby.${getCrossingKey(crossing)}`, {
      street: crossing.streetName,
      distance: formatter.formatSpokenDistance(distanceM),
      direction,
    }),
    formatCrossingFeatures(formatter, crossing, preferences.verbosity === 'full'),
  ]);
}

function formatFreeWalkPrompt(
  formatter: Formatter,
  state: GuidanceState,
  { streetName: street, current, hasMap }: FreeWalkPhase,
  prompt: Prompt,
): string | null {
  const { t } = formatter;
  if (prompt.kind === 'nearbyCrossing') {
    return formatNearbyCrossing(formatter, state, prompt.crossing);
  }
  const mapNotice = hasMap ? null : t('guidance.freeWalk.withoutMap');
  if (prompt.kind === 'mapUnavailable') return mapNotice;
  if (prompt.kind !== 'repeat') return null;
  return joinSentences([
    street ? t('guidance.freeWalk.street', { street }) : t('guidance.freeWalk.started'),
    (current && formatNearbyCrossing(formatter, state, current.crossing)) ?? mapNotice,
  ]);
}

/** Returns the text of `prompt` for the current `state`, or null when it is no longer true. */
export function formatPrompt(
  formatter: Formatter,
  state: GuidanceState,
  prompt: Prompt,
): string | null {
  const { phase, signal } = state;
  if (phase.name === 'arrived') {
    const isCurrent = prompt.kind === 'arrival' || (prompt.kind === 'repeat' && prompt.isRequested);
    if (!isCurrent) return null;
    const mayBeInRoad = prompt.kind === 'arrival' && prompt.mayBeInRoad;
    return joinSentences([
      mayBeInRoad && formatter.t('guidance.finishCrossingFirst'),
      formatArrival(formatter, phase.route),
    ]);
  }
  if (prompt.kind === 'freeWalk') return formatter.t('guidance.freeWalk.started');
  // It explains the new route, also when that arrives before this is spoken.
  if (prompt.kind === 'offRoute') return formatter.t('guidance.offRoute');
  if (prompt.kind === 'summary') return formatSummary(formatter, state);
  if (prompt.kind === GPS_PROMPT_KINDS[signal.status]) return formatGpsStatus(formatter, state);
  // Without fixes, any distance would be out of date.
  if (!hasPosition(signal)) {
    return prompt.kind === 'repeat' ? formatGpsStatus(formatter, state) : null;
  }

  switch (phase.name) {
    case 'following':
      return formatRoutePrompt(formatter, { ...state, phase }, prompt);
    case 'away':
      return formatAwayPrompt(formatter, state, phase, prompt);
    case 'pathEnd':
      return formatPathEndPrompt(formatter, state, phase, prompt);
    case 'freeWalk':
      return formatFreeWalkPrompt(formatter, state, phase, prompt);
    case 'waiting':
      return null;
  }
}
