import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/common/Button';
import Icon from '@/components/common/Icon';
import ScrollBody from '@/components/common/ScrollBody';
import Text from '@/components/common/Text';
import WrapRow from '@/components/common/WrapRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { Listening } from '@/services/voice/voiceInput';
import { radii, spacing } from '@/styles/theme';

type Props = { listening: Listening };

export default function ListeningPanel({ listening: { purpose, partialText } }: Props): ReactNode {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const { voiceCommands, voiceInput } = useServices();

  return (
    <>
      <ScrollBody contentContainerStyle={styles.body}>
        <View style={[styles.halo, { backgroundColor: colors.warningTint }]}>
          <View style={[styles.circle, { backgroundColor: colors.accent }]}>
            <Icon name="microphone" size={44} color="onAccent" />
          </View>
        </View>
        <Text role="heading" variant="heading" isCentered>
          {t('voice.listening')}
        </Text>
        <Text
          variant="lead"
          color={partialText ? 'text' : 'secondaryText'}
          isCentered
          style={styles.speech}
        >
          {partialText
            ? t('voice.heard', { speech: partialText })
            : t(`voice.instruction.${purpose}`)}
        </Text>
      </ScrollBody>
      <WrapRow>
        <Button
          label={t('common.cancel')}
          tone="neutral"
          onPress={voiceCommands.dismiss}
          style={styles.button}
        />
        {purpose === 'command' ? (
          <Button
            label={t('voice.help.button')}
            onPress={voiceCommands.showHelp}
            style={styles.button}
          />
        ) : (
          <Button label={t('common.done')} onPress={voiceInput.finish} style={styles.button} />
        )}
      </WrapRow>
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm, padding: spacing.sm },
  halo: {
    alignSelf: 'center',
    padding: spacing.lg,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
  circle: { padding: spacing.xl, borderRadius: radii.pill },
  // Two lines, so that the sheet does not jump as words arrive.
  speech: { minHeight: 56 },
  button: { flexGrow: 1, minWidth: '36%' },
});
