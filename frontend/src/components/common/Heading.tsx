import type { ComponentProps, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import AccessibleGroup from '@/components/common/AccessibleGroup';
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
    <AccessibleGroup ref={viewRef} role="heading" style={[styles.heading, style]}>
      <Text variant={variant} {...textProps} />
    </AccessibleGroup>
  );
}

const styles = StyleSheet.create({ heading: { flexShrink: 1 } });
