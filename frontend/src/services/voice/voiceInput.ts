import { createStore } from 'zustand/vanilla';

import type { Observable } from '@/ports/core';
import type { RecognitionFailure } from '@/ports/speechRecognizer';
import type { BaseServices } from '@/services/createBaseServices';

const KEY_PREFIX = 'voice/';

export type ListeningPurpose = 'command' | 'dictation';

/** Guidance is held while the microphone is open, so noise must not keep it open. */
const LISTENING_TIMEOUT_MS: Record<ListeningPurpose, number> = { command: 8000, dictation: 20_000 };

export type Listening = { purpose: ListeningPurpose; partialText: string };

/** The one owner of the microphone, for commands and dictation. */
export interface VoiceInput {
  store: Observable<Listening | null>;
  /** Resolves to what was said, or to null when cancelled or after a failure that it has reported. */
  listen(purpose: ListeningPurpose, hints?: string[]): Promise<string | null>;
  /** Stops listening and keeps what has been heard. */
  finish(): void;
  cancel(): void;
}

type Session = { microphone: AbortController; isCancelled: boolean };

export function createVoiceInput(services: BaseServices): VoiceInput {
  const { adapters, announcer, messages, permissions, settings, getFormatter } = services;
  const store = createStore<Listening | null>(() => null);
  let activeSession: Session | null = null;

  function reportFailure(failure: RecognitionFailure): void {
    const { t } = getFormatter();
    const action = {
      label: t('common.openSystemSettings'),
      onPress: () => void adapters.permissions.openSystemSettings(),
    };
    messages.showToast({
      text: t(`voice.failure.${failure}`),
      tone: 'error',
      action: failure === 'permission' ? action : undefined,
    });
  }

  async function ensurePermission(): Promise<boolean> {
    const status = permissions.store.getState().microphone;
    if (status === 'granted' || status === 'blocked') return status === 'granted';
    return (await permissions.request('microphone')) === 'granted';
  }

  /** The cue waits for a turn prompt to end, and interrupts anything less urgent. */
  function playCue(): Promise<unknown> {
    return new Promise((onFinish) =>
      announcer.announce({
        key: `${KEY_PREFIX}cue`,
        kind: 'listening',
        priority: 'turnPrompt',
        earcon: 'notice',
        getText: () => '',
        isAudibleWhileCrossing: true,
        onFinish,
      }),
    );
  }

  async function recordUtterance(
    session: Session,
    purpose: ListeningPurpose,
    hints: string[],
  ): Promise<string | null> {
    const releaseSpeech = announcer.holdSpeech();
    const stopListening = (): void => session.microphone.abort();
    const cancelTimer = adapters.clock.setTimer(stopListening, LISTENING_TIMEOUT_MS[purpose]);
    const result = await adapters.speechRecognizer.recognize({
      language: settings.store.getState().language,
      hints,
      signal: session.microphone.signal,
      onPartialText: (partialText) => store.setState({ purpose, partialText }, true),
    });
    cancelTimer();
    releaseSpeech();

    if (session.isCancelled) return null;
    if ('text' in result) return result.text;
    reportFailure(result.failure);
    return null;
  }

  async function startListening(
    purpose: ListeningPurpose,
    hints: string[] = [],
  ): Promise<string | null> {
    if (activeSession) return null;
    const session = { microphone: new AbortController(), isCancelled: false };
    activeSession = session;
    try {
      if (!(await ensurePermission())) {
        reportFailure('permission');
        return null;
      }
      messages.hideToast();
      store.setState({ purpose, partialText: '' }, true);
      await playCue();
      return session.microphone.signal.aborted
        ? null
        : await recordUtterance(session, purpose, hints);
    } finally {
      activeSession = null;
      store.setState(null, true);
    }
  }

  function finishListening(): void {
    activeSession?.microphone.abort();
    announcer.cancel(`${KEY_PREFIX}cue`);
  }

  function cancelListening(): void {
    if (activeSession) activeSession.isCancelled = true;
    finishListening();
  }

  // Timers may stop in the background, and guidance would stay held.
  adapters.isForeground.subscribe((isForeground) => {
    if (!isForeground && store.getState()) cancelListening();
  });

  return { store, listen: startListening, finish: finishListening, cancel: cancelListening };
}
