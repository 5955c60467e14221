import { CENTER_POSITION } from '@/domain/announcements/announcement';
import type { AndroidAudioSystem } from '@/platform/audio/nativeModules';
import type { FileSpeech } from '@/platform/audio/pannedSpeech';
import { speech } from '@/platform/audio/speech';
import type { SpeechOutput } from '@/ports/audio';

/** No other engine is left to try, so this is longer than the timeout for panned speech. */
const SYNTHESIS_TIMEOUT_MS = 5000;

/**
 * expo-speech shuts its engine down when the activity is destroyed, as on a change of font size,
 * and is silent for the rest of the process. From then on `fileSpeech` speaks in its place.
 */
export function createAndroidSpeech(
  audioSystem: AndroidAudioSystem,
  fileSpeech: FileSpeech,
): SpeechOutput {
  let isEngineShutDown = false;
  audioSystem.addListener('onActivityDestroyed', () => (isEngineShutDown = true));

  return {
    speak: (sentence, options) =>
      isEngineShutDown
        ? fileSpeech.speak(sentence, options, CENTER_POSITION, SYNTHESIS_TIMEOUT_MS)
        : speech.speak(sentence, options),
    stop: () => (isEngineShutDown ? fileSpeech.stop() : speech.stop()),
    hasVoice: speech.hasVoice,
  };
}
