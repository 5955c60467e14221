import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SpatialPosition, Utterance } from '@/domain/announcements/announcement';
import { estimateSpeechDurationMs } from '@/domain/announcements/speechDuration';
import type { Language } from '@/domain/settings/settings';
import type { PannedSpeechOutput, SpeechOptions, SpeechOutput } from '@/ports/audio';
import type { Clock } from '@/ports/core';

/** One utterance. When the next one begins, `text` shrinks to the sentences that were started. */
export type SpokenLine = Utterance & {
  sentences: string[];
  /** When the latest sentence ended, or will end. */
  endedAtMs: number;
  /** The latest sentence was stopped before its end. */
  wasCut: boolean;
  position?: SpatialPosition;
};

export type SpeechStandIns = {
  speech: SpeechOutput & {
    behavior: 'normal' | 'rejects' | 'neverCallsBack';
    missingVoices: Language[];
  };
  pannedSpeech: PannedSpeechOutput & { isAvailable: boolean };
  transcript: StoreApi<SpokenLine[]>;
  currentSentence: StoreApi<{ sentence: string; options: SpeechOptions } | null>;
};

/** Silent speech that takes as long as real speech on `clock`, and keeps a transcript. */
export function createSpeechStandIns(clock: Clock): SpeechStandIns {
  const transcript = createStore<SpokenLine[]>(() => []);
  const currentSentence: SpeechStandIns['currentSentence'] = createStore(() => null);
  let latestUtterance: Utterance | null = null;
  let endSentence: (() => void) | null = null;

  function updateLastLine(getChanges: (line: SpokenLine) => Partial<SpokenLine>): void {
    const lines = transcript.getState();
    const line = lines.at(-1);
    if (line) transcript.setState([...lines.slice(0, -1), { ...line, ...getChanges(line) }], true);
  }

  function speakText(
    sentence: string,
    options: SpeechOptions,
    position?: SpatialPosition,
  ): Promise<void> {
    if (speech.behavior === 'rejects') return Promise.reject(new Error('Speech engine failed'));
    const durationMs = estimateSpeechDurationMs(sentence, options.rate);
    const endedAtMs = clock.getNowMs() + durationMs;
    if (options.utterance === latestUtterance) {
      updateLastLine(({ sentences }) => ({ sentences: [...sentences, sentence], endedAtMs }));
    } else {
      latestUtterance = options.utterance;
      updateLastLine(({ sentences }) => ({ text: sentences.join('').trim() }));
      const line = {
        ...latestUtterance,
        sentences: [sentence],
        endedAtMs,
        wasCut: false,
        position,
      };
      transcript.setState((lines) => [...lines, line], true);
    }
    currentSentence.setState({ sentence, options }, true);

    return new Promise((resolve) => {
      const cancelTimer = clock.setTimer(() => endSentence?.(), durationMs);
      endSentence = () => {
        cancelTimer();
        endSentence = null;
        if (speech.behavior !== 'neverCallsBack') resolve();
      };
    });
  }

  function stopSpeech(): void {
    if (!endSentence) return;
    endSentence();
    currentSentence.setState(null, true);
    updateLastLine(() => ({ endedAtMs: clock.getNowMs(), wasCut: true }));
  }

  const speech: SpeechStandIns['speech'] = {
    behavior: 'normal',
    missingVoices: [],
    speak: speakText,
    stop: stopSpeech,
    hasVoice: async (language) => !speech.missingVoices.includes(language),
  };
  const pannedSpeech: SpeechStandIns['pannedSpeech'] = {
    isAvailable: true,
    speak: (sentence, options, position) =>
      pannedSpeech.isAvailable
        ? speakText(sentence, options, position)
        : Promise.reject(new Error('Panned speech is unavailable')),
    stop: stopSpeech,
  };
  return { speech, pannedSpeech, transcript, currentSentence };
}
