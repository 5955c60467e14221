import { File, Paths } from 'expo-file-system';
import type { AudioBuffer, AudioContext } from 'react-native-audio-api';

import type { SpatialPosition } from '@/domain/announcements/announcement';
import type { SpeechFileModule } from '@/platform/audio/nativeModules';
import { playBuffer } from '@/platform/audio/playBuffer';
import { setStreamTimer, watchSourceEnd } from '@/platform/audio/sourceNodes';
import { getEngineOptions } from '@/platform/audio/speech';
import type { PannedSpeechOutput, SpeechOptions } from '@/ports/audio';

/** A warning is better unpanned than late. The synthesis goes on and serves the next one. */
const SYNTHESIS_TIMEOUT_MS = 400;
/** About 12 MB of two-second phrases at 48 kHz. */
const MAX_CACHED_PHRASES = 32;

export interface FileSpeech extends PannedSpeechOutput {
  /** Rejects before any sound when the synthesis takes longer than `timeoutMs`. */
  speak(
    sentence: string,
    options: SpeechOptions,
    position: SpatialPosition,
    timeoutMs?: number,
  ): Promise<void>;
}

export function createPannedSpeech(
  context: AudioContext,
  speechFile: SpeechFileModule,
): FileSpeech {
  /** From least to most recently used. */
  const buffers = new Map<string, Promise<AudioBuffer>>();
  let fileCount = 0;
  let stopSpeech: (() => void) | undefined;

  async function synthesizeSpeech(sentence: string, options: SpeechOptions): Promise<AudioBuffer> {
    const { language, rate } = getEngineOptions(options);
    const file = new File(Paths.cache, `speech-${fileCount++}.wav`);
    try {
      await speechFile.synthesize(sentence, language, rate, file.uri);
      return await context.decodeAudioData(file.uri);
    } finally {
      if (file.exists) file.delete();
    }
  }

  function loadBuffer(sentence: string, options: SpeechOptions): Promise<AudioBuffer> {
    const key = `${options.language} ${options.rate} ${sentence}`;
    const buffer = buffers.get(key) ?? synthesizeSpeech(sentence, options);
    buffers.delete(key);
    buffers.set(key, buffer);
    buffer.catch(() => buffers.delete(key));
    [...buffers.keys()].slice(0, -MAX_CACHED_PHRASES).forEach((oldKey) => buffers.delete(oldKey));
    return buffer;
  }

  /** Resolves null when `stop` is called first. */
  function waitForBuffer(
    sentence: string,
    options: SpeechOptions,
    timeoutMs: number,
  ): Promise<AudioBuffer | null> {
    return new Promise((resolve, reject) => {
      const error = new Error(`Speech synthesis took over ${timeoutMs} ms`);
      setStreamTimer(context, () => reject(error), timeoutMs);
      stopSpeech = () => resolve(null);
      loadBuffer(sentence, options).then(resolve, reject);
    });
  }

  return {
    speak: async (sentence, options, position, timeoutMs = SYNTHESIS_TIMEOUT_MS) => {
      const buffer = await waitForBuffer(sentence, options, timeoutMs);
      if (buffer === null) return;
      await new Promise<void>((resolve) => {
        const stopSource = watchSourceEnd(playBuffer(context, buffer, position), resolve);
        stopSpeech = () => {
          stopSource();
          resolve();
        };
      });
    },
    stop: () => {
      stopSpeech?.();
      stopSpeech = undefined;
    },
  };
}
