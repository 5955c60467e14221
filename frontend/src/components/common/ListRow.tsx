import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AccessibleGroup from '@/components/common/AccessibleGroup';
import type { IconName } from '@/components/common/Icon';
import IconTile from '@/components/common/IconTile';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import { useHasLargeText } from '@/hooks/useHasLargeText';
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

/** With large text the words get the whole width: no icon, and the rest goes beneath them. */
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
  const hasLargeText = useHasLargeText();
  const contentStyle = hasLargeText ? styles.stackedContent : styles.content;
  const content = (
    <>
      {icon && !hasLargeText && <IconTile name={icon} tone={tone} />}
      <View style={hasLargeText ? styles.stackedTexts : styles.texts}>
        <View style={!hasLargeText && styles.titles}>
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
    <View style={hasLargeText ? styles.stackedRow : styles.row}>
      {onPress ? (
        <Touchable
          {...touchableProps}
          label={label}
          voiceLabel={title}
          onPress={onPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <AccessibleGroup label={label} style={contentStyle}>
          {content}
        </AccessibleGroup>
      )}
      {controls && <View style={hasLargeText && styles.stackedControls}>{controls}</View>}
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
  stackedRow: { paddingHorizontal: spacing.lg },
  stackedContent: { alignItems: 'flex-start', gap: spacing.sm, paddingVertical: spacing.md },
  stackedTexts: { alignSelf: 'stretch' },
  stackedControls: { alignItems: 'flex-start', paddingBottom: spacing.md },
});
