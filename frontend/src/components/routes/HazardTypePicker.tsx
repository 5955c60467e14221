import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '@/components/common/Icon';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import { HAZARD_ICONS } from '@/components/routes/hazardIcons';
import { HAZARD_TYPES, type HazardType } from '@/domain/routes/savedRoute';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { halfWidthItem, radii, spacing, touchSizes } from '@/styles/theme';

type Props = { value: HazardType; onChange: (type: HazardType) => void };

export default function HazardTypePicker({ value, onChange }: Props): ReactNode {
  const { t } = useFormatter();
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label={t('routes.hazard.typeLabel')} style={styles.group}>
      {HAZARD_TYPES.map((type) => {
        const isChecked = type === value;
        const label = t(`routes.hazard.types.${type}`);
        const color = isChecked ? 'warning' : 'text';
        const backgroundColor = isChecked ? colors.warningTint : colors.control;
        const borderColor = isChecked ? colors.warning : backgroundColor;
        return (
          <Touchable
            key={type}
            role="radio"
            label={label}
            isChecked={isChecked}
            onPress={() => onChange(type)}
            style={[
              styles.tile,
              type === 'other' && styles.wideTile,
              { backgroundColor, borderColor },
            ]}
          >
            <Icon name={HAZARD_ICONS[type]} size={32} color={color} />
            <Text variant="button" color={color} isCentered>
              {label}
            </Text>
            {isChecked && (
              <View style={styles.checkMark}>
                <Icon name="check-circle" color="warning" />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    ...halfWidthItem,
    minHeight: touchSizes.walkControl,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    gap: spacing.xs,
    borderWidth: 3,
    borderRadius: radii.card,
    justifyContent: 'center',
    alignItems: 'center',
  },
  wideTile: {
    flexDirection: 'row',
    gap: spacing.sm,
    minWidth: '100%',
    minHeight: touchSizes.primary,
  },
  checkMark: { position: 'absolute', top: spacing.xs, end: spacing.xs },
});
