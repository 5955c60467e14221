import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

type Props = ViewProps & { label: string };

/** Content that the screen reader reads as one element named `label`. */
export default function AccessibleGroup({ label, ...viewProps }: Props): ReactNode {
  return <View accessible role="group" aria-label={label} {...viewProps} />;
}
