import type { ReactNode } from 'react';

import Card from '@/components/common/Card';
import Section from '@/components/common/Section';
import SwitchRow from '@/components/common/SwitchRow';
import ChoiceRow from '@/components/settings/ChoiceRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';

const SENSITIVITIES = ['low', 'normal', 'high'] as const;

export default function ObstacleSettings(): ReactNode {
  const { t } = useFormatter();
  const updateSettings = useUpdateSettings();
  const sensitivity = useSetting('sensitivity');

  return (
    <Section title={t('settings.sections.obstacles')}>
      <Card>
        <ChoiceRow
          icon="radar"
          title={t('settings.sensitivity.title')}
          hint={t(`settings.sensitivity.${sensitivity}Hint`)}
          options={SENSITIVITIES.map((value) => ({
            value,
            label: t(`settings.sensitivity.${value}`),
          }))}
          value={sensitivity}
          onChange={(value) => updateSettings({ sensitivity: value })}
        />
        <SwitchRow
          icon="sign-real-estate"
          title={t('settings.hangingAlerts.title')}
          subtitle={t('settings.hangingAlerts.text')}
          isOn={useSetting('hangingAlerts')}
          onChange={(hangingAlerts) => updateSettings({ hangingAlerts })}
        />
      </Card>
    </Section>
  );
}
