import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import Icon from '@/components/common/Icon';
import IconTile from '@/components/common/IconTile';
import Text from '@/components/common/Text';
import ObstacleMarkers from '@/components/perception/ObstacleMarkers';
import { STATUS_APPEARANCES } from '@/components/perception/statusAppearance';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing, tones } from '@/styles/theme';

/** A narrower tile is the thumbnail on the map. */
const MIN_LARGE_WIDTH = 240;
/** A shorter tile has no room for words or markers under the buttons and the caption. */
const MIN_OVERLAY_HEIGHT = 300;

/** The camera picture and the state of detection. It fills its parent. */
export default function CameraTile(): ReactNode {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const { perception, adapters } = useServices();
  const status = useStore(perception.store, (state) => state.status);
  const [size, setSize] = useState({ width: 0, height: 0 });
  if (status === 'idle') return null;

  const { icon, tone } = STATUS_APPEARANCES[status];
  const foreground = tones[tone].foreground;
  const isLarge = size.width >= MIN_LARGE_WIDTH;
  const hasOverlay = isLarge && size.height >= MIN_OVERLAY_HEIGHT;
  return (
    <View
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[
        styles.tile,
        { backgroundColor: colors.sheet },
        !isLarge && [styles.small, { borderColor: colors[foreground] }],
      ]}
    >
      {status !== 'noPermission' && <adapters.CameraPreview />}
      {status === 'on' && hasOverlay && <ObstacleMarkers />}
      {status !== 'on' && (
        <View style={[styles.status, { backgroundColor: colors.scrim }]}>
          {isLarge ? (
            <IconTile name={icon} tone={tone} />
          ) : (
            <Icon name={icon} size={30} color={foreground} />
          )}
          {hasOverlay && (
            <Text isCentered style={styles.explanation}>
              {t(`perception.explanation.${status}`)}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, overflow: 'hidden' },
  small: { borderRadius: radii.tile, borderWidth: 2 },
  status: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  explanation: { paddingHorizontal: spacing.xl },
});
