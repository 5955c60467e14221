import type { ReactNode } from 'react';

import Icon from '@/components/common/Icon';
import { useHasLargeText } from '@/hooks/useHasLargeText';

/** Marks a row that opens another screen. With large text it would take a line of its own. */
export default function Chevron(): ReactNode {
  return useHasLargeText() ? null : <Icon name="chevron-right" color="secondaryText" />;
}
