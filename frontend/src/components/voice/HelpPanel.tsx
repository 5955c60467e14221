import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/common/Button';
import Heading from '@/components/common/Heading';
import IconButton from '@/components/common/IconButton';
import ScrollBody from '@/components/common/ScrollBody';
import PhraseList from '@/components/voice/PhraseList';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { listCommandPhrases, listControlPhrases } from '@/i18n/voice/formatVoicePrompts';
import type { Control } from '@/services/core/controlRegistry';
import { spacing } from '@/styles/theme';

type Props = { controls: Control[] };

export default function HelpPanel({ controls }: Props): ReactNode {
  const { t } = useFormatter();
  const { voiceCommands } = useServices();

  return (
    <>
      <View style={styles.header}>
        <Heading variant="heading" style={styles.title}>
          {t('voice.help.title')}
        </Heading>
        <IconButton icon="close" label={t('common.close')} onPress={voiceCommands.dismiss} />
      </View>
      <ScrollBody contentContainerStyle={styles.body}>
        {controls.length > 0 && (
          <PhraseList title={t('voice.help.here')} phrases={listControlPhrases(controls)} />
        )}
        <PhraseList title={t('voice.help.anywhere')} phrases={listCommandPhrases(t)} />
      </ScrollBody>
      <Button
        label={t('voice.help.speak')}
        icon="account-voice"
        tone="accent"
        onPress={voiceCommands.listen}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  body: { padding: 0, paddingBottom: spacing.sm },
});
