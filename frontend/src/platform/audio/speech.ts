import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import type { SpeechOptions, SpeechOutput } from '@/ports/audio';

/** iOS reaches about four times the normal speed at rate 2, where Android reaches twice. */
const IOS_FAST_RATE_SCALE = 1 / 3;

export function getEngineOptions({ language, rate }: SpeechOptions): {
  language: string;
  rate: number;
} {
  // expo-speech passes the whole tag to Android as a language, so it must have no region.
  if (Platform.OS === 'android') return { language, rate };
  return {
    // Without a region iOS may pick Cantonese.
    language: language === 'zh' ? 'zh-CN' : language,
    rate: rate > 1 ? 1 + (rate - 1) * IOS_FAST_RATE_SCALE : rate,
  };
}

export const speech: SpeechOutput = {
  speak: (sentence, options) =>
    new Promise((resolve, reject) =>
      speak(sentence, {
        ...getEngineOptions(options),
        // With a session of its own, the iOS synthesizer is silent when locked or muted.
        useApplicationAudioSession: true,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      }),
    ),
  stop: () => void stop(),
  hasVoice: async (language) =>
    (await getAvailableVoicesAsync()).some((voice) => voice.language.split('-')[0] === language),
};
