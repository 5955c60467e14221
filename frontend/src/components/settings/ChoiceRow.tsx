import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/common/Icon';
import ListRow from '@/components/common/ListRow';
import SegmentedControl from '@/components/common/SegmentedControl';
import { spacing, type Tone } from '@/styles/theme';

type Props<Value> = {
  title: string;
  hint?: string;
  icon: IconName;
  tone?: Tone;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export default function ChoiceRow<Value extends string>({
  title,
  hint,
  icon,
  tone,
  ...controlProps
}: Props<Value>): ReactNode {
  return (
    <View>
      <ListRow title={title} subtitle={hint} icon={icon} tone={tone} />
      <View style={styles.control}>
        <SegmentedControl label={title} {...controlProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
