import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import IconButton from '@/components/common/IconButton';
import CameraTile from '@/components/perception/CameraTile';
import UtteranceCaption from '@/components/walk/UtteranceCaption';
import WalkMap from '@/components/walk/WalkMap';
import type { Walk } from '@/domain/guidance/walk';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing, touchSizes } from '@/styles/theme';

const CAMERA_HEIGHT = 96;

type Props = { walk: Walk; hasCaption: boolean };

/** The middle of Navigate: the map with a small camera tile, or on a Free walk the camera alone. */
export default function WalkView({ walk, hasCaption }: Props): ReactNode {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const navigation = useNavigation();

  return (
    <View style={[styles.view, { backgroundColor: colors.mapGround }]}>
      <View aria-hidden style={styles.backdrop}>
        {walk.plan ? <WalkMap walk={walk} plan={walk.plan} /> : <CameraTile />}
      </View>
      <View style={styles.top}>
        <IconButton
          icon="home"
          label={t('walk.minimize')}
          voiceLabel={null}
          onPress={() => navigation.goBack()}
        />
        {walk.plan && (
          <View aria-hidden style={styles.camera}>
            <CameraTile />
          </View>
        )}
      </View>
      {hasCaption && <UtteranceCaption />}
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
    // Keeps the caption clear of the sheet and of the map's credit.
    paddingBottom: radii.sheet + spacing.xl,
    overflow: 'hidden',
  },
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  top: { flexDirection: 'row', justifyContent: 'space-between' },
  // It overhangs the row, so that a caption needs no room beneath it.
  camera: { width: 72, height: CAMERA_HEIGHT, marginBottom: touchSizes.minimum - CAMERA_HEIGHT },
});
