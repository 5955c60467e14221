import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { shadows, spacing } from '@/styles/theme';

type Props = { isActive?: boolean; style?: StyleProp<ViewStyle>; children: ReactNode };

export default function SearchPill({ isActive = false, style, children }: Props): ReactNode {
  const { colors } = useTheme();
  const borderColor = isActive ? colors.primary : colors.surface;
  return (
    <View style={[styles.pill, { backgroundColor: colors.surface, borderColor }, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs + 1,
    borderWidth: 3,
    borderRadius: 32,
    boxShadow: shadows.raised,
  },
});
