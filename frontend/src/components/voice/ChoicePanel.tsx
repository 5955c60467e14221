import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Chip from '@/components/common/Chip';
import type { IconName } from '@/components/common/Icon';
import ListRow from '@/components/common/ListRow';
import ScrollBody from '@/components/common/ScrollBody';
import Text from '@/components/common/Text';
import WrapRow from '@/components/common/WrapRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import type { Control } from '@/services/core/controlRegistry';
import { spacing } from '@/styles/theme';

const NUMBER_ICONS: IconName[] = [
  'numeric-1-circle',
  'numeric-2-circle',
  'numeric-3-circle',
  'numeric-4-circle',
  'numeric-5-circle',
];

type Props = { options: Control[]; isListening: boolean };

export default function ChoicePanel({ options, isListening }: Props): ReactNode {
  const { t } = useFormatter();
  const { voiceCommands } = useServices();

  return (
    <>
      <ScrollBody contentContainerStyle={styles.body}>
        <WrapRow>
          <Text role="heading" variant="heading" style={styles.title}>
            {t('voice.choice.title')}
          </Text>
          {isListening && <Chip icon="microphone" tone="accent" label={t('voice.listening')} />}
        </WrapRow>
        <Text color="secondaryText">{t('voice.choice.instruction')}</Text>
        <Card>
          {options.map((option, index) => (
            <ListRow
              key={index}
              icon={NUMBER_ICONS[index]}
              title={option.description}
              onPress={() => voiceCommands.pressControl(option)}
            />
          ))}
        </Card>
      </ScrollBody>
      <Button label={t('common.cancel')} tone="neutral" onPress={voiceCommands.dismiss} />
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: 0, paddingBottom: spacing.xs },
  title: { flexGrow: 1 },
});
