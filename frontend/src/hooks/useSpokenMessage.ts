import { useEffect } from 'react';

import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { useServices } from '@/hooks/useServices';

/** Says `text` when it appears or changes on the focused screen, and stops when it goes away. */
export function useSpokenMessage(text: string | null | undefined): void {
  const { messages } = useServices();
  const isFocused = useIsScreenFocused();
  useEffect(() => {
    if (text && isFocused) return messages.speak(text);
  }, [messages, text, isFocused]);
}
