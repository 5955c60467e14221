import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing } from '@/styles/theme';

type Props<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export default function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.primaryTint }]}
    >
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            isChecked={isChecked}
            onPress={() => onChange(option.value)}
            style={[styles.option, isChecked && { backgroundColor: colors.primary }]}
          >
            <Text variant="label" color={isChecked ? 'onPrimary' : 'primary'} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs, borderRadius: radii.card },
  option: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.tile,
  },
});
