import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AccessibleGroup from '@/components/common/AccessibleGroup';
import type { IconName } from '@/components/common/Icon';
import IconTile from '@/components/common/IconTile';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import { spacing, type Tone } from '@/styles/theme';

type Props = Pick<
  ComponentProps<typeof Touchable>,
  'role' | 'isChecked' | 'isDisabled' | 'actions'
> & {
  title: string;
  subtitle?: string | null;
  /** Text at the end of the row, such as a distance or the current value of a setting. */
  value?: string;
  icon?: IconName;
  tone?: Tone;
  /** The sentence that the screen reader reads; the visible text by default. */
  label?: string;
  onPress?: () => void;
  /** Decoration at the end of the row, such as a chevron. */
  accessory?: ReactNode;
  /** Controls at the end of the row, which are screen-reader elements of their own. */
  controls?: ReactNode;
};

export default function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  label = [title, subtitle, value].filter(Boolean).join(', '),
  onPress,
  accessory,
  controls,
  ...touchableProps
}: Props): ReactNode {
  const content = (
    <>
      {icon && <IconTile name={icon} tone={tone} />}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text variant="label">{title}</Text>
          {!!subtitle && (
            <Text variant="caption" color="secondaryText">
              {subtitle}
            </Text>
          )}
        </View>
        {!!value && (
          <Text variant="label" color="primary">
            {value}
          </Text>
        )}
      </View>
      {accessory}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          {...touchableProps}
          label={label}
          voiceLabel={title}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <AccessibleGroup label={label} style={styles.content}>
          {content}
        </AccessibleGroup>
      )}
      {controls}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: '58%' },
});
