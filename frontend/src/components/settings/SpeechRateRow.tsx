import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import IconButton from '@/components/common/IconButton';
import ListRow from '@/components/common/ListRow';
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '@/domain/settings/settings';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import { spacing } from '@/styles/theme';

const RATE_STEP = 0.1;

export default function SpeechRateRow(): ReactNode {
  const { t } = useFormatter();
  const { soundSamples } = useServices();
  const rate = useSetting('speechRate');
  const updateSettings = useUpdateSettings();

  function changeRate(difference: number): void {
    // Rounding keeps repeated steps from drifting past the limits of the stored schema.
    updateSettings({ speechRate: Number((rate + difference).toFixed(1)) });
    soundSamples.playSpeech();
  }

  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <ListRow
          icon="speedometer"
          title={t('settings.speechRate.title')}
          subtitle={t('settings.speechRate.value', { rate })}
          label={t('settings.speechRate.spoken', { percent: Math.round(rate * 100) })}
          onPress={soundSamples.playSpeech}
        />
      </View>
      <View style={styles.buttons}>
        <IconButton
          icon="minus"
          tone="primary"
          label={t('settings.speechRate.slower')}
          isDisabled={rate <= MIN_SPEECH_RATE}
          onPress={() => changeRate(-RATE_STEP)}
        />
        <IconButton
          icon="plus"
          tone="primary"
          label={t('settings.speechRate.faster')}
          isDisabled={rate >= MAX_SPEECH_RATE}
          onPress={() => changeRate(RATE_STEP)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  title: { flexGrow: 1, maxWidth: '100%' },
  buttons: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
