import { type PlaybackControlName, PlaybackNotificationManager } from 'react-native-audio-api';

import type { IosAudioSystem } from '@/platform/audio/nativeModules';
import type { WalkNotification } from '@/ports/walkNotification';

/** The library enables the track controls by default. A double press must not end a walk. */
const CONTROLS: Record<PlaybackControlName, boolean> = {
  play: true,
  pause: true,
  stop: true,
  nextTrack: false,
  previousTrack: false,
  skipForward: false,
  skipBackward: false,
  seekTo: false,
};

/** The lock-screen media controls: play and pause repeat the instruction, stop ends the walk. */
export function createIosWalkNotification(audioSystem: IosAudioSystem): WalkNotification {
  let isShown = false;

  return {
    show: ({ title, body }) => {
      void PlaybackNotificationManager.show({ title, artist: body, state: 'playing', speed: 1 });
      if (isShown) return;
      isShown = true;
      for (const [control, isEnabled] of Object.entries(CONTROLS)) {
        void PlaybackNotificationManager.enableControl(control as PlaybackControlName, isEnabled);
      }
    },
    hide: () => {
      if (isShown) void PlaybackNotificationManager.hide();
      isShown = false;
    },
    watchActions: (listener) => {
      const manager = PlaybackNotificationManager;
      const subscriptions = [
        manager.addEventListener('playbackNotificationPlay', () => listener('repeat')),
        manager.addEventListener('playbackNotificationPause', () => listener('repeat')),
        manager.addEventListener('playbackNotificationStop', () => listener('end')),
        audioSystem.addListener('onHeadsetButton', () => listener('repeat')),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
