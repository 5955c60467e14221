import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '@/components/common/Icon';
import type { HeadGesture } from '@/domain/gestures/recognizeGesture';
import { useTheme } from '@/hooks/useTheme';
import { leftToRight, radii, spacing } from '@/styles/theme';

const ARROWS = {
  nod: ['arrow-up-bold', 'arrow-down-bold'],
  shake: ['arrow-left-bold', 'arrow-right-bold'],
} as const;

type Props = { gesture: HeadGesture };

/** A face between two arrows that show the way to move it. */
export default function GestureIllustration({ gesture }: Props): ReactNode {
  const { colors } = useTheme();
  const [firstArrow, secondArrow] = ARROWS[gesture];
  const flexDirection = gesture === 'nod' ? 'column' : 'row';
  return (
    <View
      style={[styles.circle, leftToRight, { backgroundColor: colors.primaryTint, flexDirection }]}
    >
      <Icon name={firstArrow} size={32} color="primary" />
      <View style={[styles.face, { backgroundColor: colors.accent }]}>
        <Icon name="face-man-outline" size={64} color="onAccent" />
      </View>
      <Icon name={secondArrow} size={32} color="primary" />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 176,
    height: 176,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.pill,
  },
  face: { padding: spacing.sm, borderRadius: radii.pill },
});
