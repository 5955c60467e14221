import type { ReactNode } from 'react';

import ChoiceRow from '@/components/settings/ChoiceRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';

const UNITS = ['meters', 'feet'] as const;

export default function UnitsRow(): ReactNode {
  const { t } = useFormatter();
  const updateSettings = useUpdateSettings();
  return (
    <ChoiceRow
      icon="ruler"
      title={t('settings.units.title')}
      options={UNITS.map((value) => ({ value, label: t(`settings.units.${value}`) }))}
      value={useSetting('units')}
      onChange={(units) => updateSettings({ units })}
    />
  );
}
