import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import IconButton from '@/components/common/IconButton';
import CameraTile from '@/components/perception/CameraTile';
import VoiceCommandButton from '@/components/voice/VoiceCommandButton';
import UtteranceCaption from '@/components/walk/UtteranceCaption';
import WalkMap from '@/components/walk/WalkMap';
import type { Walk } from '@/domain/guidance/walk';
import { useFormatter } from '@/hooks/useFormatter';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing, touchSizes } from '@/styles/theme';

type Props = { walk: Walk };

/** The middle of Navigate: the map with a small camera tile, or on a Free walk the camera alone. */
export default function WalkView({ walk }: Props): ReactNode {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const navigation = useNavigation();
  // Large text pushes this view off the screen, so the sheet takes the voice button and the caption.
  const hasLargeText = useHasLargeText();

  return (
    <View style={[styles.view, { backgroundColor: colors.mapGround }]}>
      <View aria-hidden style={styles.backdrop}>
        {walk.plan ? <WalkMap walk={walk} plan={walk.plan} /> : <CameraTile />}
      </View>
      <View style={styles.top}>
        <View style={styles.buttons}>
          {!hasLargeText && <VoiceCommandButton />}
          <IconButton
            icon="home"
            label={t('walk.minimize')}
            voiceLabel={null}
            onPress={() => navigation.goBack()}
          />
        </View>
        {walk.plan && (
          <View aria-hidden style={styles.camera}>
            <CameraTile />
          </View>
        )}
      </View>
      {!hasLargeText && <UtteranceCaption />}
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    minHeight: 210,
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
    paddingBottom: radii.sheet + spacing.sm,
    overflow: 'hidden',
  },
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  top: { flexDirection: 'row', justifyContent: 'space-between' },
  buttons: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  // It overhangs the row, so that a caption needs no room beneath it.
  camera: { width: 72, height: 96, marginBottom: touchSizes.minimum - 96 },
});
