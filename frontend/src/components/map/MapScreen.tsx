import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '@/components/common/IconButton';
import ScreenFrame from '@/components/common/ScreenFrame';
import Sheet from '@/components/common/Sheet';
import VoiceCommandButton from '@/components/voice/VoiceCommandButton';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { MapViewProps } from '@/ports/core';
import { radii, shadows, spacing } from '@/styles/theme';

const MAP_HEIGHT = 250;

type Props = {
  map: MapViewProps;
  onBack: () => void;
  footer?: ReactNode;
  children: ReactNode;
};

/** A screen with a map at the top and its content on a sheet. */
export default function MapScreen({ map, onBack, footer, children }: Props): ReactNode {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const { MapView } = useServices().adapters;
  const insets = useSafeAreaInsets();

  return (
    <ScreenFrame background="sheet" footer={footer} onEscape={onBack}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View aria-hidden style={[styles.map, { height: MAP_HEIGHT + insets.top }]}>
          <MapView {...map} />
        </View>
        <View style={[styles.toolbar, { marginTop: insets.top }]}>
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={onBack}
            style={styles.back}
          />
          <VoiceCommandButton />
        </View>
        <Sheet style={styles.sheet}>{children}</Sheet>
      </ScrollView>
      <View
        style={[styles.statusBarScrim, { height: insets.top, backgroundColor: colors.mapGround }]}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  map: { pointerEvents: 'none' },
  toolbar: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  statusBarScrim: { position: 'absolute', top: 0, width: '100%', opacity: 0.75 },
  back: { boxShadow: shadows.raised },
  sheet: { flexGrow: 1, marginTop: -radii.sheet },
});
