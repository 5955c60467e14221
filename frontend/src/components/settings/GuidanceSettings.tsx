import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import Card from '@/components/common/Card';
import LinkRow from '@/components/common/LinkRow';
import Section from '@/components/common/Section';
import SwitchRow from '@/components/common/SwitchRow';
import ChoiceRow from '@/components/settings/ChoiceRow';
import UnitsRow from '@/components/settings/UnitsRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';

const VERBOSITIES = ['brief', 'full'] as const;

export default function GuidanceSettings(): ReactNode {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  const verbosity = useSetting('verbosity');

  return (
    <Section title={t('settings.sections.guidance')}>
      <Card>
        <ChoiceRow
          icon="message-text-outline"
          title={t('settings.verbosity.title')}
          hint={t(`settings.verbosity.${verbosity}Hint`)}
          options={VERBOSITIES.map((value) => ({ value, label: t(`settings.verbosity.${value}`) }))}
          value={verbosity}
          onChange={(value) => updateSettings({ verbosity: value })}
        />
        <UnitsRow />
        <SwitchRow
          icon="surround-sound"
          title={t('settings.spatialAudio.title')}
          subtitle={t('settings.spatialAudio.text')}
          isOn={useSetting('spatialAudio')}
          onChange={(spatialAudio) => updateSettings({ spatialAudio })}
        />
        <LinkRow
          icon="music-note"
          title={t('settings.sounds.title')}
          subtitle={t('settings.sounds.rowText')}
          onPress={() => navigation.navigate('Sounds')}
        />
      </Card>
    </Section>
  );
}
