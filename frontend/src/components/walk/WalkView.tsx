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
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing } from '@/styles/theme';

type Props = { walk: Walk };

/** The middle of Navigate: the map with a small camera tile, or on a Free walk the camera alone. */
export default function WalkView({ walk }: Props): ReactNode {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const navigation = useNavigation();

  return (
    <View style={[styles.view, { backgroundColor: colors.mapGround }]}>
      <View aria-hidden style={styles.backdrop}>
        {walk.plan ? <WalkMap walk={walk} plan={walk.plan} /> : <CameraTile />}
      </View>
      <View style={styles.top}>
        <View style={styles.buttons}>
          <VoiceCommandButton />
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
      <View style={styles.caption}>
        <UtteranceCaption />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    minHeight: 210,
    padding: spacing.md,
    overflow: 'hidden',
  },
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  top: { flexDirection: 'row', justifyContent: 'space-between' },
  buttons: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  camera: { width: 72, height: 96 },
  caption: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: radii.sheet + spacing.sm,
  },
});
