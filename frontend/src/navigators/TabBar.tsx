import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import Icon from '@/components/common/Icon';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { MAX_TAB_LABEL_SCALE, radii, spacing } from '@/styles/theme';

const TABS = [
  { name: 'Home', icon: 'home', labelKey: 'common.tabs.home' },
  { name: 'RouteBook', icon: 'book-open-page-variant', labelKey: 'common.tabs.routeBook' },
  { name: 'Settings', icon: 'cog', labelKey: 'common.tabs.settings' },
] as const;

/** iOS has no trait for the tab role, so VoiceOver would not say that a tab can be pressed. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export default function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useFormatter();
  const { colors, scheme } = useTheme();
  const backgroundColor = scheme === 'dark' ? colors.sheet : colors.surface;

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor, borderColor: colors.divider, paddingBottom: insets.bottom },
      ]}
    >
      {TABS.map(({ name, icon, labelKey }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'primary' : 'secondaryText';
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            label={t(labelKey)}
            isSelected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && { backgroundColor: colors.primaryTint }]}>
              <Icon name={icon} size={26} color={color} />
            </View>
            <Text
              variant={isSelected ? 'chip' : 'caption'}
              color={color}
              isCentered
              maxFontSizeMultiplier={MAX_TAB_LABEL_SCALE}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '26%',
    alignItems: 'center',
    paddingVertical: spacing.sm,
  },
  indicator: { paddingHorizontal: 20, paddingVertical: spacing.xs, borderRadius: radii.card },
});
