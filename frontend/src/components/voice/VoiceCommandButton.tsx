import type { ReactNode } from 'react';

import IconButton from '@/components/common/IconButton';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

export default function VoiceCommandButton(): ReactNode {
  const { t } = useFormatter();
  const { voiceCommands } = useServices();
  return (
    <IconButton
      icon="account-voice"
      tone="accent"
      label={t('voice.button')}
      voiceLabel={null}
      onPress={voiceCommands.listen}
    />
  );
}
