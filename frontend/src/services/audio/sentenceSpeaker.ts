import type { SpatialPosition } from '@/domain/announcements/announcement';
import { estimateSpeechDurationMs } from '@/domain/announcements/speechDuration';
import type { AudioAdapters, SpeechOptions } from '@/ports/audio';
import type { Clock, Unsubscribe } from '@/ports/core';

const TIMEOUT_FACTOR = 2;
const TIMEOUT_MARGIN_MS = 2000;

export type SentenceResult = 'spoken' | 'failed' | 'timedOut';

export type SentenceRequest = {
  sentence: string;
  options: SpeechOptions;
  /** Null speaks through the plain engine. */
  position: SpatialPosition | null;
  onEnd: (result: SentenceResult) => void;
};

/** Speaks one sentence and calls `onEnd` once, whatever the engine does. The result stops it. */
export function speakSentence(
  { speech, pannedSpeech }: AudioAdapters,
  audioClock: Clock,
  { sentence, options, position, onEnd }: SentenceRequest,
): Unsubscribe {
  let isActive = true;

  function stopSentence(): void {
    if (!isActive) return;
    isActive = false;
    cancelTimeout();
    speech.stop();
    pannedSpeech.stop();
  }

  function finishSentence(result: SentenceResult): void {
    if (!isActive) return;
    isActive = false;
    cancelTimeout();
    onEnd(result);
  }

  const timeoutMs =
    estimateSpeechDurationMs(sentence, options.rate) * TIMEOUT_FACTOR + TIMEOUT_MARGIN_MS;
  const cancelTimeout = audioClock.setTimer(() => {
    stopSentence();
    onEnd('timedOut');
  }, timeoutMs);

  const firstAttempt = position
    ? pannedSpeech.speak(sentence, options, position)
    : speech.speak(sentence, options);
  firstAttempt
    .catch(() => (isActive ? speech.speak(sentence, options) : undefined))
    .then(
      () => finishSentence('spoken'),
      () => finishSentence('failed'),
    );
  return stopSentence;
}
