import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import Divider from '@/components/common/Divider';
import { useTheme } from '@/hooks/useTheme';
import { radii, shadows, spacing } from '@/styles/theme';

type Props = {
  /** `list` draws a divider between its children; `padded` holds free content. */
  variant?: 'list' | 'padded';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export default function Card({ variant = 'list', style, children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        variant === 'padded' && styles.padded,
        { backgroundColor: colors.surface },
        style,
      ]}
    >
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {variant === 'list' && index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden', boxShadow: shadows.card },
  padded: { padding: spacing.lg, gap: spacing.md },
});
