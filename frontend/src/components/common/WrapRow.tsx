import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/theme';

type Props = { gap?: number; children: ReactNode };

/** A row whose items move to the next line when the text is large or the screen is narrow. */
export default function WrapRow({ gap = spacing.sm, children }: Props): ReactNode {
  return <View style={[styles.row, { gap }]}>{children}</View>;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap' } });
