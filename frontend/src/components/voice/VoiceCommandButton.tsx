import type { ReactNode } from 'react';

import IconButton from '@/components/common/IconButton';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

type Props = { size?: number };

export default function VoiceCommandButton({ size }: Props): ReactNode {
  const { t } = useFormatter();
  const { voiceCommands } = useServices();
  return (
    <IconButton
      icon="account-voice"
      tone="accent"
      size={size}
      label={t('voice.button')}
      voiceLabel={null}
      onPress={voiceCommands.listen}
    />
  );
}
