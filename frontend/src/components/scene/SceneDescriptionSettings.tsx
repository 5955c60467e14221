import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import Card from '@/components/common/Card';
import Section from '@/components/common/Section';
import LocalModelRow from '@/components/scene/LocalModelRow';
import ChoiceRow from '@/components/settings/ChoiceRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';

const SOURCES = ['cloud', 'local'] as const;

export default function SceneDescriptionSettings(): ReactNode {
  const { t } = useFormatter();
  const source = useSetting('describeSource');
  const updateSettings = useUpdateSettings();
  const isModelReady = useStore(useServices().localModel.store, ({ status }) => status === 'ready');
  const isModelMissing = source === 'local' && !isModelReady;

  return (
    <Section title={t('scene.settings.title')}>
      <Card>
        <ChoiceRow
          icon={source === 'cloud' ? 'cloud-outline' : 'cellphone'}
          tone={isModelMissing ? 'warning' : 'primary'}
          title={t('scene.settings.source')}
          hint={t(
            isModelMissing ? 'scene.settings.localMissingDetail' : `scene.settings.${source}Detail`,
          )}
          options={SOURCES.map((value) => ({ value, label: t(`scene.settings.${value}`) }))}
          value={source}
          onChange={(describeSource) => updateSettings({ describeSource })}
        />
        <LocalModelRow />
      </Card>
    </Section>
  );
}
