import { AudioManager, type IOSOption } from 'react-native-audio-api';

import type { AudioSession } from '@/platform/audio/audioSession';
import type { IosAudioSystem } from '@/platform/audio/nativeModules';

const MIXING_OPTIONS: IOSOption[] = ['duckOthers', 'interruptSpokenAudioAndMixWithOthers'];

/** The playback category is audible when the phone is locked or muted. */
function configureSession(iosOptions: IOSOption[]): void {
  AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default', iosOptions });
}

function activateSession(iosOptions: IOSOption[]): Promise<boolean> {
  configureSession(iosOptions);
  return AudioManager.setAudioSessionActivity(true).then(
    () => true,
    () => false,
  );
}

/**
 * iOS gives the media controls and the headset button only to a session that does not mix. So the
 * session mixes, and ducks, only when another app is playing or iOS refuses the exclusive one.
 */
export function createIosAudioSession(audioSystem: IosAudioSystem): AudioSession {
  // The library activates the session on the first sound, by default stopping other apps.
  configureSession(MIXING_OPTIONS);
  AudioManager.observeAudioInterruptions(true);

  return {
    activate: async () => {
      // iOS can grant a mixing session during a call, so a refusal alone does not reveal one.
      if (audioSystem.isInCall()) return false;
      const isExclusive = !audioSystem.isOtherAudioPlaying() && (await activateSession([]));
      return isExclusive || activateSession(MIXING_OPTIONS);
    },
    // iOS reports "busy" when a sound is still ending, and deactivates all the same.
    deactivate: () => AudioManager.setAudioSessionActivity(false).catch(() => undefined),
    // The library applies its category again on a route change, which would close the microphone.
    allowRecording: () =>
      AudioManager.setAudioSessionOptions({
        iosCategory: 'playAndRecord',
        iosMode: 'default',
        iosOptions: ['defaultToSpeaker', 'allowBluetoothHFP'],
        iosAllowHaptics: true,
      }),
    // iOS ducks for as long as the session is active.
    setDucking: () => undefined,
    watchEvents: (listener) => {
      const subscriptions = [
        AudioManager.addSystemEventListener('interruption', ({ type }) =>
          listener(type === 'began' ? 'interruptionBegan' : 'interruptionEnded'),
        ),
        AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
          if (reason === 'OldDeviceUnavailable') listener('headphonesDisconnected');
        }),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
