import { AudioManager } from 'react-native-audio-api';

import type { AudioSession } from '@/platform/audio/audioSession';
import type { AndroidAudioSystem } from '@/platform/audio/nativeModules';
import type { AudioEvent, AudioOutput } from '@/ports/audio';
import type { Unsubscribe } from '@/ports/core';

const CALL_POLL_INTERVAL_MS = 500;

/**
 * Audio focus is held only while speaking, so its loss cannot reveal a call. The audio mode can,
 * but has no listener before Android 12, so it is polled on the stream's clock.
 */
export function createAndroidAudioSession(
  audioSystem: AndroidAudioSystem,
  setTimer: AudioOutput['setTimer'],
): AudioSession {
  const listeners = new Set<(event: AudioEvent) => void>();
  let cancelPoll: Unsubscribe | undefined;
  let wasInCall = false;
  let hasFocus = false;

  function emitEvent(event: AudioEvent): void {
    listeners.forEach((listener) => listener(event));
  }

  function pollCallState(): void {
    cancelPoll?.();
    cancelPoll = setTimer(pollCallState, CALL_POLL_INTERVAL_MS);
    if (audioSystem.isInCall() === wasInCall) return;
    wasInCall = !wasInCall;
    emitEvent(wasInCall ? 'interruptionBegan' : 'interruptionEnded');
  }

  audioSystem.addListener('onHeadphonesDisconnected', () => emitEvent('headphonesDisconnected'));

  return {
    activate: async () => {
      pollCallState();
      return !wasInCall;
    },
    deactivate: async () => cancelPoll?.(),
    // Android records and plays independently.
    allowRecording: () => undefined,
    setDucking: (isDucking) => {
      // Each call makes a new focus request, and the library abandons only the latest.
      if (isDucking === hasFocus) return;
      hasFocus = isDucking;
      AudioManager.observeAudioInterruptions(isDucking && 'gainTransientMayDuck');
    },
    watchEvents: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
