import { requireNativeModule } from 'expo';

/** modules/speech-file */
export type SpeechFileModule = {
  /** Writes `text` to `fileUri` as WAV. `language` and `rate` are as in expo-speech. */
  synthesize(text: string, language: string, rate: number, fileUri: string): Promise<void>;
};

/** modules/audio-system on iOS */
export type IosAudioSystem = {
  isInCall(): boolean;
  isOtherAudioPlaying(): boolean;
  addListener(eventName: 'onHeadsetButton', listener: () => void): { remove(): void };
};

/** modules/audio-system on Android, where react-native-audio-api reports none of this. */
export type AndroidAudioSystem = {
  isInCall(): boolean;
  setHeadsetButtonEnabled(isEnabled: boolean): Promise<void>;
  addListener(
    eventName: 'onHeadphonesDisconnected' | 'onHeadsetButton' | 'onActivityDestroyed',
    listener: () => void,
  ): { remove(): void };
};

export function loadSpeechFile(): SpeechFileModule {
  return requireNativeModule('SpeechFile');
}

export function loadAudioSystem<Module extends IosAudioSystem | AndroidAudioSystem>(): Module {
  return requireNativeModule('AudioSystem');
}
