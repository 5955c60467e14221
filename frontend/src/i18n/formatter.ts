import { format } from 'date-fns/format';
import type { i18n as I18n, TFunction } from 'i18next';

import { roundDistance } from '@/domain/geo/roundDistance';
import type { Language, Units } from '@/domain/settings/settings';
import { DATE_LOCALES } from '@/i18n/dateLocales';

/** Text in one language and one system of units. Short forms are shown, spoken forms are heard. */
export type Formatter = {
  language: Language;
  t: TFunction;
  formatShortDistance(distanceM: number): string;
  formatSpokenDistance(distanceM: number): string;
  formatShortDuration(durationMs: number): string;
  formatSpokenDuration(durationMs: number): string;
  formatClockTime(timeMs: number): string;
};

function roundToMinutes(durationMs: number): number {
  return Math.max(1, Math.round(durationMs / 60_000));
}

export function createFormatter(
  i18n: I18n,
  language: Language,
  units: Units,
  uses24HourClock: boolean,
): Formatter {
  const t = i18n.getFixedT(language);
  return {
    language,
    t,
    formatShortDistance: (distanceM) => {
      const { count, unit } = roundDistance(distanceM, units);
      return t(`common.shortDistance.${unit}`, { value: count });
    },
    formatSpokenDistance: (distanceM) => {
      const { count, unit } = roundDistance(distanceM, units);
      return t(`common.spokenDistance.${unit}`, { count });
    },
    formatShortDuration: (durationMs) =>
      t('common.shortDuration', { minutes: roundToMinutes(durationMs) }),
    formatSpokenDuration: (durationMs) =>
      t('common.spokenDuration', { count: roundToMinutes(durationMs) }),
    formatClockTime: (timeMs) =>
      format(timeMs, uses24HourClock ? 'H:mm' : 'h:mm a', { locale: DATE_LOCALES[language] }),
  };
}
