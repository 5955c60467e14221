import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import Icon, { type IconName } from '@/components/common/Icon';
import Touchable from '@/components/common/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { DISABLED_OPACITY, radii, type Tone, tones, touchSizes } from '@/styles/theme';

const VARIANTS = {
  ...tones,
  hero: { foreground: 'onHero', background: 'heroControl' },
  plain: { foreground: 'text', background: null },
} as const;

type Props = {
  icon: IconName;
  label: string;
  voiceLabel?: string | null;
  onPress: () => void;
  tone?: Tone | 'hero' | 'plain';
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function IconButton({
  icon,
  tone = 'neutral',
  size = touchSizes.minimum,
  style,
  ...touchableProps
}: Props): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[tone];
  return (
    <Touchable
      {...touchableProps}
      style={[
        styles.button,
        { width: size, height: size },
        background && { backgroundColor: colors[background] },
        touchableProps.isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={26} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  disabled: { opacity: DISABLED_OPACITY },
});
