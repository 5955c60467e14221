import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { fontFamilies, radii, spacing } from '@/styles/theme';

type Props = { children: string };

/** The attribution that the map's licences require. Settings has the credits at reading size. */
export default function MapCredit({ children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      allowFontScaling={false}
      style={[styles.credit, { color: colors.secondaryText, backgroundColor: colors.mapGround }]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    right: spacing.sm,
    // The sheet below a map overlaps it by its corner radius.
    bottom: radii.sheet + spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    fontFamily: fontFamilies.regular,
    fontSize: 11,
  },
});
