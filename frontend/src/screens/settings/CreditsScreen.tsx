import type { ReactNode } from 'react';

import Card from '@/components/common/Card';
import ListRow from '@/components/common/ListRow';
import Screen from '@/components/common/Screen';
import Section from '@/components/common/Section';
import modelManifest from '@/domain/perception/modelManifest.json';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigators/stack';

const MODEL_AUTHORS: Record<keyof typeof modelManifest, string> = {
  detector: 'Google',
  depth: 'Intel',
  segmenter: 'MLCommons',
  sceneDetector: 'Google',
};

const DESIGN_ASSETS = [
  { name: 'Atkinson Hyperlegible Next', author: 'Braille Institute', license: 'OFL-1.1' },
  { name: 'Material Design Icons', author: 'Pictogrammers', license: 'Apache-2.0' },
];

const MODELS = Object.entries(modelManifest).map(([key, { name, license }]) => ({
  name,
  license,
  author: MODEL_AUTHORS[key as keyof typeof modelManifest],
}));

export default function CreditsScreen({ navigation }: ScreenProps<'Credits'>): ReactNode {
  const { t } = useFormatter();

  function renderWork({ name, author, license }: (typeof MODELS)[number]): ReactNode {
    return (
      <ListRow
        key={name}
        title={name}
        subtitle={t('settings.credits.byline', { author, license })}
      />
    );
  }

  return (
    <Screen
      title={t('settings.credits.title')}
      subtitle={t('settings.credits.subtitle')}
      onBack={navigation.goBack}
    >
      <Section title={t('settings.credits.maps')}>
        <Card>
          <ListRow
            title="© OpenStreetMap contributors"
            subtitle={t('settings.credits.openStreetMap')}
          />
          <ListRow title="© Mapbox" subtitle={t('settings.credits.mapbox')} />
        </Card>
      </Section>
      <Section title={t('settings.credits.models')}>
        <Card>{MODELS.map(renderWork)}</Card>
      </Section>
      <Section title={t('settings.credits.design')}>
        <Card>{DESIGN_ASSETS.map(renderWork)}</Card>
      </Section>
    </Screen>
  );
}
