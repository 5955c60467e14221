import type { ComponentProps, ReactNode } from 'react';

import Chevron from '@/components/common/Chevron';
import ListRow from '@/components/common/ListRow';

type Props = Omit<ComponentProps<typeof ListRow>, 'accessory'> & { onPress: () => void };

/** A row that opens another screen. */
export default function LinkRow(rowProps: Props): ReactNode {
  return <ListRow {...rowProps} accessory={<Chevron />} />;
}
