import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import CardSegment from '@/components/common/CardSegment';
import IconButton from '@/components/common/IconButton';
import ScreenFrame from '@/components/common/ScreenFrame';
import Section from '@/components/common/Section';
import Sheet from '@/components/common/Sheet';
import VirtualList from '@/components/common/VirtualList';
import VoiceCommandButton from '@/components/voice/VoiceCommandButton';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { MapViewProps } from '@/ports/core';
import { radii, shadows, spacing } from '@/styles/theme';

const MAP_HEIGHT = 250;

type ItemList<Item> = {
  title: string;
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
};

type Props<Item> = {
  map: MapViewProps;
  onBack: () => void;
  footer?: ReactNode;
  /** Follows `children`. It is virtualized, because a route can have hundreds of items. */
  list?: ItemList<Item>;
  children: ReactNode;
};

/** A screen with a map at the top and its content on a sheet. */
export default function MapScreen<Item>({
  map,
  onBack,
  footer,
  list,
  children,
}: Props<Item>): ReactNode {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const { MapView } = useServices().adapters;
  const insets = useSafeAreaInsets();
  const itemCount = list?.items.length ?? 0;

  const header = (
    <>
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
      <Sheet style={[styles.sheet, itemCount > 0 && styles.sheetAboveList]}>
        {children}
        {list && itemCount > 0 && <Section title={list.title} />}
      </Sheet>
    </>
  );

  return (
    <ScreenFrame background="sheet" footer={footer} onEscape={onBack}>
      <VirtualList
        data={list?.items}
        keyExtractor={list?.getKey}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === itemCount - 1}>
            {list?.renderItem(item)}
          </CardSegment>
        )}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={itemCount === 0 && styles.content}
        bounces={false}
        contentContainerStyle={styles.content}
      />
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
  sheetAboveList: { paddingBottom: spacing.sm },
});
