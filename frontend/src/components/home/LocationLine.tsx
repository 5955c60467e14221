import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '@/components/common/Icon';
import Text from '@/components/common/Text';
import { useCompassPoint } from '@/hooks/useCompassPoint';
import { useFormatter } from '@/hooks/useFormatter';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { PositionStatus } from '@/hooks/usePositionStatus';
import { spacing } from '@/styles/theme';

type Props = { status: PositionStatus; street: string | null };

export default function LocationLine({ status, street }: Props): ReactNode {
  const { t } = useFormatter();
  const compassPoint = useCompassPoint();
  const separator = useHasLargeText() ? '\n' : ' · ';
  const isOff = status === 'denied' || status === 'unavailable';

  function formatLocation(): string {
    if (isOff) return t('home.locationOff');
    if (status === 'waiting') return t('home.locating');
    const parts = [
      street && t('home.onStreet', { street }),
      compassPoint && t(`common.facing.${compassPoint}`),
    ];
    return parts.filter(Boolean).join(separator) || t('home.located');
  }

  return (
    <View style={styles.line}>
      <Icon name={isOff ? 'crosshairs-off' : 'crosshairs-gps'} size={20} color="onHeroSecondary" />
      <Text color="onHeroSecondary">{formatLocation()}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
