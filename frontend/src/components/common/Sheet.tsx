import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { radii, spacing } from '@/styles/theme';

type Props = { style?: StyleProp<ViewStyle>; children: ReactNode };

/** The look of a bottom sheet as a plain view, so that nothing needs a drag. */
export default function Sheet({ style, children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.sheet, { backgroundColor: colors.sheet }, style]}>
      <View style={[styles.handle, { backgroundColor: colors.outline }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: { alignSelf: 'center', width: 44, height: 5, borderRadius: radii.pill, opacity: 0.4 },
});
