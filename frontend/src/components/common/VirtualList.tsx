import type { ReactNode } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

/** In screen heights. A screen reader and voice commands reach only the rows that are rendered. */
const WINDOW_SIZE = 11;

/** A list that renders the rows near the visible ones, set up for screen readers and dialogs. */
export default function VirtualList<Item>(listProps: FlatListProps<Item>): ReactNode {
  return (
    <FlatList
      windowSize={WINDOW_SIZE}
      // Android detaches clipped rows by default, which also takes them from TalkBack.
      removeClippedSubviews={false}
      // Otherwise the first tap in a dialog that the list contains only closes the keyboard.
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
