import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/common/Icon';
import ListRow from '@/components/common/ListRow';
import { useTheme } from '@/hooks/useTheme';
import { DISABLED_OPACITY, radii, spacing } from '@/styles/theme';

type Props = {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch, so it is one large target and one screen-reader element. */
export default function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View
          style={[
            styles.track,
            { backgroundColor: isOn ? colors.primary : colors.outline },
            isOn && styles.trackOn,
            rowProps.isDisabled && styles.disabled,
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: colors.onPrimary }]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 56, padding: spacing.xs, borderRadius: radii.pill, alignItems: 'flex-start' },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 26, height: 26, borderRadius: radii.pill },
  disabled: { opacity: DISABLED_OPACITY },
});
