import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import ScreenFrame from '@/components/common/ScreenFrame';
import InstructionHeader from '@/components/walk/InstructionHeader';
import WalkChips from '@/components/walk/WalkChips';
import WalkProgress from '@/components/walk/WalkProgress';
import WalkSheet from '@/components/walk/WalkSheet';
import WalkView from '@/components/walk/WalkView';
import { useFormatter } from '@/hooks/useFormatter';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing } from '@/styles/theme';

const MIN_MAP_SCREEN_HEIGHT = 740;

export default function NavigateScreen(): ReactNode {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  // With large text or on a short screen, the map is mostly behind the sheet.
  const isMapHidden = useWindowDimensions().height < MIN_MAP_SCREEN_HEIGHT || hasLargeText;
  const insets = useSafeAreaInsets();
  const { walk, banner } = useStore(useServices().navigationSession.store);
  if (!walk) return <ScreenFrame>{null}</ScreenFrame>;

  return (
    <ScreenFrame background="sheet" hasToast={false}>
      <View style={{ height: insets.top, backgroundColor: colors.background }} />
      <ScrollView bounces={false} style={styles.top} contentContainerStyle={styles.content}>
        <View style={[styles.header, { backgroundColor: colors.background }]}>
          {walk.plan && banner ? (
            <InstructionHeader {...banner} />
          ) : (
            <InstructionHeader
              icon="freeWalk"
              headline={t('walk.freeWalk')}
              instruction={walk.streetName ?? t('home.freeWalkDetail')}
              detail={null}
            />
          )}
          <WalkChips walk={walk} />
          {hasLargeText && <WalkProgress walk={walk} />}
        </View>
        <WalkView walk={walk} hasCaption={!isMapHidden} />
      </ScrollView>
      <ScrollView bounces={false} style={styles.controls}>
        <WalkSheet walk={walk} canFinish={banner?.canFinish ?? false} hasCaption={isMapHidden} />
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  top: { flex: 1, marginBottom: -radii.sheet },
  // The instruction keeps the rest of the screen; a taller sheet scrolls by itself.
  controls: { flexGrow: 0, flexShrink: 0, maxHeight: '70%' },
  content: { flexGrow: 1 },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
