import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ActionButtons, { type Action } from '@/components/common/ActionButtons';
import ListRow from '@/components/common/ListRow';
import { spacing } from '@/styles/theme';

type Props = Omit<ComponentProps<typeof ListRow>, 'actions'> & { actions: Action[] };

/** A list row with `actions` as buttons. A row with `onPress` also has them as screen-reader actions. */
export default function ActionRow({ actions, ...rowProps }: Props): ReactNode {
  return (
    <View>
      <ListRow {...rowProps} actions={actions} />
      <View style={styles.buttons}>
        <ActionButtons actions={actions} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
