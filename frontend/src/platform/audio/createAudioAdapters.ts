import { Platform } from 'react-native';
import { AudioContext } from 'react-native-audio-api';

import { createAndroidAudioSession } from '@/platform/audio/androidAudioSession';
import { createAndroidSpeech } from '@/platform/audio/androidSpeech';
import { createAudioOutput } from '@/platform/audio/audioOutput';
import { haptics } from '@/platform/audio/haptics';
import { createIosAudioSession } from '@/platform/audio/iosAudioSession';
import { loadAudioSystem, loadSpeechFile } from '@/platform/audio/nativeModules';
import { createPannedSpeech } from '@/platform/audio/pannedSpeech';
import { setStreamTimer } from '@/platform/audio/sourceNodes';
import { speech } from '@/platform/audio/speech';
import type { AudioAdapters } from '@/ports/audio';

export function createAudioAdapters(): AudioAdapters {
  const context = new AudioContext();
  const session =
    Platform.OS === 'ios'
      ? createIosAudioSession(loadAudioSystem())
      : createAndroidAudioSession(loadAudioSystem(), (callback, delayMs) =>
          setStreamTimer(context, callback, delayMs),
        );
  const pannedSpeech = createPannedSpeech(context, loadSpeechFile());
  return {
    speech: Platform.OS === 'ios' ? speech : createAndroidSpeech(loadAudioSystem(), pannedSpeech),
    pannedSpeech,
    audioOutput: createAudioOutput(context, session),
    haptics,
  };
}
