import { createStore } from 'zustand/vanilla';

import type { Announcer, AnnouncerState } from '@/services/audio/announcer';
import type { CoreServices } from '@/services/core/createCoreServices';

export type AudioServices = { announcer: Announcer };

export function createAudioServices({ adapters, settings }: CoreServices): AudioServices {
  const store = createStore<AnnouncerState>(() => ({ latestUtterance: null, isSpeaking: false }));
  const announcer: Announcer = {
    store,
    announce: ({ getText, onFinish }) => {
      const { language, speechRate } = settings.store.getState();
      const text = getText();
      if (text) void adapters.speech.speak(text, { language, rate: speechRate });
      onFinish?.(text === null ? 'dropped' : 'spoken');
    },
    cancel: () => {},
    setCrossing: () => {},
    setBeacon: () => {},
    keepOutputOpen: () => () => {},
    holdSpeech: () => () => {},
    tick: () => {},
    watchResume: () => () => {},
    watchHeartbeat: () => () => {},
  };
  return { announcer };
}
