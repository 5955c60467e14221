import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Button from '@/components/common/Button';
import WrapRow from '@/components/common/WrapRow';
import { spacing } from '@/styles/theme';

export type Action = Omit<ComponentProps<typeof Button>, 'size' | 'style'>;

type Props = { actions: Action[] };

/** Small buttons that share the width, and wrap when their labels do not fit. */
export default function ActionButtons({ actions }: Props): ReactNode {
  return (
    <WrapRow>
      {actions.map((action, index) => (
        // Keyed by index, so that screen-reader focus stays when Pause becomes Resume.
        <Button key={index} tone="primary" {...action} size="small" style={styles.button} />
      ))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: spacing.md } });
