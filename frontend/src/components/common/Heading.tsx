import type { ComponentProps, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import Text from '@/components/common/Text';
import { useEntryFocus } from '@/hooks/useEntryFocus';

type Props = Pick<ComponentProps<typeof Text>, 'variant' | 'color'> & {
  children: string;
  style?: StyleProp<ViewStyle>;
};

/** The heading of a screen or dialog. It takes screen-reader focus on entry. */
export default function Heading({ variant = 'title', style, ...textProps }: Props): ReactNode {
  const viewRef = useEntryFocus();
  return (
    <View ref={viewRef} accessible role="heading" style={[styles.heading, style]}>
      <Text variant={variant} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({ heading: { flexShrink: 1 } });
