import { useMemo } from 'react';

import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSettings';
import { createFormatter, type Formatter } from '@/i18n/formatter';

export function useFormatter(): Formatter {
  const { i18n, adapters } = useServices();
  const language = useSetting('language');
  const units = useSetting('units');
  return useMemo(
    () => createFormatter(i18n, language, units, adapters.locale.uses24HourClock),
    [i18n, language, units, adapters],
  );
}
