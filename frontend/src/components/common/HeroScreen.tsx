import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ScreenFrame from '@/components/common/ScreenFrame';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing } from '@/styles/theme';

type Props = Pick<ComponentProps<typeof ScreenFrame>, 'footer' | 'onEscape' | 'children'> & {
  /** The content of the teal block; its text uses the `onHero` colours. */
  hero: ReactNode;
};

/** A screen that opens with a teal block, as Home and Onboarding do. */
export default function HeroScreen({ hero, children, ...frameProps }: Props): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame hasDarkTop {...frameProps}>
      <View style={{ height: insets.top, backgroundColor: colors.hero }} />
      <ScrollView bounces={false} tabIndex={0} contentContainerStyle={styles.content}>
        <View style={[styles.hero, { backgroundColor: colors.hero }]}>{hero}</View>
        <View style={styles.body}>{children}</View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hero: {
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  body: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});
