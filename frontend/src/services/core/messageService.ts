import { createStore } from 'zustand/vanilla';

import type { CoreAdapters, Observable, Unsubscribe } from '@/ports/core';
import type { Announcer } from '@/services/audio/announcer';

const TOAST_DURATION_MS = 7000;
const SPEECH_EXPIRY_MS = 10_000;

export type Toast = {
  text: string;
  tone: 'success' | 'error';
  action?: { label: string; onPress: () => void };
};

/** Results and errors of what the user did on a screen. */
export interface MessageService {
  toast: Observable<Toast | null>;
  /**
   * Says `text` once: through the screen reader when it is on, else in the app's voice, where it
   * replaces the previous message. The result withdraws it.
   */
  speak(text: string): Unsubscribe;
  /** Shows and speaks `toast`. */
  showToast(toast: Toast): void;
  hideToast(): void;
}

export function createMessageService(
  { clock, screenReader, isForeground }: CoreAdapters,
  announcer: Announcer,
): MessageService {
  const toastStore = createStore<Toast | null>(() => null);
  let messageCount = 0;
  let cancelTimer: Unsubscribe | undefined;

  function deliverText(text: string, key: string, isError = false): void {
    // A screen reader ignores announcements from an app in the background.
    if (screenReader.isEnabled.getState() && isForeground.getState()) {
      screenReader.announce(text);
      return;
    }
    announcer.announce({
      key,
      kind: 'message',
      priority: 'information',
      getText: () => text,
      expiresAtMs: isError ? undefined : clock.getNowMs() + SPEECH_EXPIRY_MS,
    });
  }

  function speakMessage(text: string): Unsubscribe {
    messageCount += 1;
    const key = `message/${messageCount}/`;
    announcer.cancel('message/');
    deliverText(text, key);
    return () => announcer.cancel(key);
  }

  function hideToast(): void {
    cancelTimer?.();
    toastStore.setState(null, true);
  }

  function showToast(toast: Toast): void {
    cancelTimer?.();
    toastStore.setState(toast, true);
    cancelTimer = clock.setTimer(hideToast, TOAST_DURATION_MS);
    deliverText(toast.text, `toast/${toast.tone}`, toast.tone === 'error');
  }

  return { toast: toastStore, speak: speakMessage, showToast, hideToast };
}
