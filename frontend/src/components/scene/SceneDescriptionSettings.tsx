import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import Card from '@/components/common/Card';
import ListRow from '@/components/common/ListRow';
import Section from '@/components/common/Section';
import SegmentedControl from '@/components/common/SegmentedControl';
import LocalModelRow from '@/components/scene/LocalModelRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import { spacing } from '@/styles/theme';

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
        <View>
          <ListRow
            icon={source === 'cloud' ? 'cloud-outline' : 'cellphone'}
            tone={isModelMissing ? 'warning' : 'primary'}
            title={t('scene.settings.source')}
            subtitle={t(
              isModelMissing
                ? 'scene.settings.localMissingDetail'
                : `scene.settings.${source}Detail`,
            )}
          />
          <View style={styles.options}>
            <SegmentedControl
              label={t('scene.settings.source')}
              options={SOURCES.map((value) => ({ value, label: t(`scene.settings.${value}`) }))}
              value={source}
              onChange={(describeSource) => updateSettings({ describeSource })}
            />
          </View>
        </View>
        <LocalModelRow />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
