import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import Button from '@/components/common/Button';
import Heading from '@/components/common/Heading';
import ScrollBody from '@/components/common/ScrollBody';
import Section from '@/components/common/Section';
import WindowOverlay from '@/components/common/WindowOverlay';
import FrameText from '@/components/scene/FrameText';
import SurroundingsCard from '@/components/scene/SurroundingsCard';
import VoiceCommandButton from '@/components/voice/VoiceCommandButton';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { ControlLayerContext } from '@/hooks/useVoiceControl';
import type { Description } from '@/services/scene/sceneDescription';
import { spacing } from '@/styles/theme';

/** A nod can open the description above a dialog, which is on layer 1. */
const MODAL_LAYER = 2;

type Props = { description: Description };

export default function DescribeModal({ description: { surroundings, frame } }: Props): ReactNode {
  const { t } = useFormatter();
  const { navigationSession, sceneDescription } = useServices();
  const hasRoute = useStore(navigationSession.store, ({ walk }) => !!walk?.plan);

  return (
    <ControlLayerContext value={MODAL_LAYER}>
      <WindowOverlay label={t('scene.title')} minHeight="77%" onDismiss={sceneDescription.close}>
        <ScrollBody contentContainerStyle={styles.body}>
          {/* A tap anywhere closes; the screen reader has the button and the escape gesture. */}
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={sceneDescription.close}
            style={styles.content}
          >
            <View style={styles.header}>
              <Heading variant="heading">{t('scene.title')}</Heading>
              <VoiceCommandButton />
            </View>
            <SurroundingsCard report={surroundings} />
            <Section title={t('scene.frameTitle')}>
              <FrameText frame={frame} />
            </Section>
          </Pressable>
        </ScrollBody>
        <Button
          label={t(hasRoute ? 'scene.backToGuidance' : 'scene.backToFreeWalk')}
          onPress={sceneDescription.close}
        />
      </WindowOverlay>
    </ControlLayerContext>
  );
}

const styles = StyleSheet.create({
  body: { padding: 0 },
  content: { flexGrow: 1, gap: spacing.lg },
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'center',
    marginBottom: -spacing.xs,
  },
});
