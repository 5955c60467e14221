import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import type { Destination } from '@/domain/guidance/routePlan';
import type { Recording } from '@/domain/routes/recording';
import type { RouteSummary } from '@/domain/routes/routeSummary';
import type { Timestamp } from '@/domain/routes/savedRoute';
import { truncateRouteName } from '@/domain/routes/userText';
import { DATE_LOCALES } from '@/i18n/dateLocales';
import type { Formatter } from '@/i18n/formatter';

const DAYS_PER_WEEK = 7;

function formatDate({ language }: Formatter, timeMs: number): string {
  return format(timeMs, 'PP', { locale: DATE_LOCALES[language] });
}

export function formatDraftName(
  formatter: Formatter,
  destination: Destination | null,
  startedAtMs: number,
): string {
  const date = formatDate(formatter, startedAtMs);
  return destination?.name ?? formatter.t('routes.recording.freeWalkName', { date });
}

/** Returns the suggested name. A walk that ended early does not reach its destination. */
export function formatRecordingName(formatter: Formatter, recording: Recording): string {
  const { destination, hasArrived, startedAtMs } = recording;
  const name = formatDraftName(formatter, destination, startedAtMs);
  const isPartial = destination !== null && !hasArrived;
  return truncateRouteName(
    isPartial ? formatter.t('routes.recording.partialName', { name }) : name,
  );
}

function formatLastWalked(
  formatter: Formatter,
  lastWalkedAt: Timestamp | null,
  nowMs: number,
): string {
  const { t } = formatter;
  if (lastWalkedAt === null) return t('routes.lastWalked.never');
  const walkedAtMs = Date.parse(lastWalkedAt);
  const dayCount = differenceInCalendarDays(nowMs, walkedAtMs);
  if (dayCount <= 0) return t('routes.lastWalked.today');
  if (dayCount === 1) return t('routes.lastWalked.yesterday');
  if (dayCount < DAYS_PER_WEEK) return t('routes.lastWalked.daysAgo', { count: dayCount });
  return t('routes.lastWalked.onDate', { date: formatDate(formatter, walkedAtMs) });
}

export type RouteDescription = {
  /** Length and hazard count, as shown. */
  facts: string;
  lastWalked: string;
  /** Both of them, for the screen reader. */
  spoken: string;
};

export function describeRoute(
  formatter: Formatter,
  route: RouteSummary,
  nowMs: number,
): RouteDescription {
  const { t, formatShortDistance, formatSpokenDistance } = formatter;
  const count = route.activeHazards.length;
  const hazards =
    count === 0 ? t('routes.facts.noHazards') : t('routes.facts.hazardCount', { count });
  const lastWalked = formatLastWalked(formatter, route.lastWalkedAt, nowMs);
  const formatLength = (formatDistance: (distanceM: number) => string): string =>
    route.isWalkable ? formatDistance(route.lengthM) : t('routes.facts.hazardsOnly');
  return {
    facts: [formatLength(formatShortDistance), hazards].join(' · '),
    lastWalked,
    spoken: [formatLength(formatSpokenDistance), hazards, lastWalked].join(', '),
  };
}
