import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import IconButton from '@/components/common/IconButton';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

type Props = { onText: (text: string) => void; variant?: 'accent' | 'plain' };

export default function DictationButton({ onText, variant = 'plain' }: Props): ReactNode {
  const { t } = useFormatter();
  const { messages, voiceInput } = useServices();
  const isDictatingRef = useRef(false);

  useEffect(
    () => () => {
      if (isDictatingRef.current) voiceInput.cancel();
    },
    [voiceInput],
  );

  async function dictateText(): Promise<void> {
    Keyboard.dismiss();
    isDictatingRef.current = true;
    const text = await voiceInput.listen('dictation');
    isDictatingRef.current = false;
    if (text === null) return;
    // Read back, because the user cannot see whether it was understood.
    messages.speak(text);
    onText(text);
  }

  return (
    <IconButton icon="microphone" tone={variant} label={t('voice.dictate')} onPress={dictateText} />
  );
}
