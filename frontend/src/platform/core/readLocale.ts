import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/ports/core';

export function readLocale(): DeviceLocale {
  const locales = getLocales();
  return {
    languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
    units: locales[0].measurementSystem === 'us' ? 'feet' : 'meters',
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
  };
}
