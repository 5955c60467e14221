import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SpatialPosition } from '@/domain/announcements/announcement';
import type { AudioAdapters, SpeechOptions } from '@/ports/audio';
import type { Clock } from '@/ports/core';

const CHARACTERS_PER_SECOND = 15;

export type SpokenLine = { text: string; startedAtMs: number; position?: SpatialPosition };
export type AudioStandIns = AudioAdapters & { transcript: StoreApi<SpokenLine[]> };

/** Silent speech that takes as long as real speech on `clock`, and keeps a transcript. */
export function createAudioStandIns(clock: Clock): AudioStandIns {
  const transcript = createStore<SpokenLine[]>(() => []);

  function speak(text: string, { rate }: SpeechOptions, position?: SpatialPosition): Promise<void> {
    const line = { text, startedAtMs: clock.getNowMs(), position };
    transcript.setState((lines) => [...lines, line], true);
    const durationMs = (text.length / CHARACTERS_PER_SECOND / rate) * 1000;
    return new Promise((resolve) => clock.setTimer(resolve, durationMs));
  }

  return { transcript, speech: { speak, stop: () => {} }, pannedSpeech: { speak, stop: () => {} } };
}
