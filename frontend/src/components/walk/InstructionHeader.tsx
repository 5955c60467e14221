import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AccessibleGroup from '@/components/common/AccessibleGroup';
import Icon, { type IconName } from '@/components/common/Icon';
import { MANEUVER_ICONS } from '@/components/common/maneuverIcons';
import Text from '@/components/common/Text';
import VoiceCommandButton from '@/components/voice/VoiceCommandButton';
import { useEntryFocus } from '@/hooks/useEntryFocus';
import type { InstructionBanner } from '@/services/guidance/navigationSession';
import { spacing, touchSizes } from '@/styles/theme';

const ICONS = {
  ...MANEUVER_ICONS,
  offRoute: 'map-marker-alert',
  gps: 'crosshairs-question',
  freeWalk: 'radar',
} satisfies Record<string, IconName>;

type Props = Omit<InstructionBanner, 'icon' | 'canFinish'> & { icon: keyof typeof ICONS };

/** The next instruction, and the voice button in the corner where every screen has it. */
export default function InstructionHeader({
  icon,
  headline,
  instruction,
  detail,
}: Props): ReactNode {
  const viewRef = useEntryFocus();
  const isDistance = /\p{Nd}/u.test(headline);
  const isOffRoute = icon === 'offRoute';
  return (
    <View>
      <AccessibleGroup ref={viewRef} role="heading" style={styles.header}>
        <View style={styles.row}>
          <Icon name={ICONS[icon]} size={64} color={isOffRoute ? 'danger' : 'accent'} />

          <Text variant={isDistance ? 'distance' : 'title'} color={isOffRoute ? 'danger' : 'text'}>
            {headline}
          </Text>
        </View>
        <Text variant="heading">{instruction}</Text>
        {!!detail && <Text color="secondaryText">{detail}</Text>}
      </AccessibleGroup>
      <View style={styles.voiceButton}>
        <VoiceCommandButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingEnd: touchSizes.minimum + spacing.sm,
  },
  voiceButton: { position: 'absolute', top: spacing.sm, end: 0 },
});
