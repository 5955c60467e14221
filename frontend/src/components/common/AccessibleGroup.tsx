import type { ReactNode, Ref } from 'react';
import { View, type ViewProps } from 'react-native';

import { useAccessibilityLanguage } from '@/hooks/useAccessibilityLanguage';

type Props = ViewProps & {
  /** The accessible name; the text of `children` by default. */
  label?: string;
  ref?: Ref<View>;
};

/** Content that the screen reader reads as one element. */
export default function AccessibleGroup({ label, ...viewProps }: Props): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={label}
      accessibilityLanguage={useAccessibilityLanguage()}
      {...viewProps}
    />
  );
}
