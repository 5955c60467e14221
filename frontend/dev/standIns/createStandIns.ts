import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreAdapters } from '@/ports/core';
import { createAccountStandIns } from '@dev/standIns/account/createAccountStandIns';
import { createAudioStandIns } from '@dev/standIns/audio/createAudioStandIns';
import { createDeviceStandIns } from '@dev/standIns/device/createDeviceStandIns';
import type { Environment } from '@dev/standIns/environment';
import { createPerceptionStandIns } from '@dev/standIns/perception/createPerceptionStandIns';
import { createSceneStandIns } from '@dev/standIns/scene/createSceneStandIns';

type CoreStandIns = Omit<CoreAdapters, 'isOnline' | 'isForeground'> & {
  isOnline: StoreApi<boolean>;
  isForeground: StoreApi<boolean>;
  screenReader: { isEnabled: StoreApi<boolean>; announcements: string[] };
};

export type StandIns = CoreStandIns &
  ReturnType<typeof createDeviceStandIns> &
  ReturnType<typeof createAudioStandIns> &
  ReturnType<typeof createAccountStandIns> &
  ReturnType<typeof createPerceptionStandIns> &
  ReturnType<typeof createSceneStandIns>;

function createCoreStandIns(environment: Environment): CoreStandIns {
  const announcements: string[] = [];
  return {
    ...environment,
    createUuid: () => crypto.randomUUID(),
    locale: { languageCodes: ['en'], units: 'meters', uses24HourClock: true },
    isOnline: createStore<boolean>(() => true),
    isForeground: createStore<boolean>(() => true),
    screenReader: {
      isEnabled: createStore<boolean>(() => false),
      announcements,
      announce: (text) => announcements.push(text),
      focus: () => {},
    },
  };
}

/** Scriptable adapters for the browser preview, the replay command, benchmarks and tests. */
export function createStandIns(environment: Environment): StandIns {
  return {
    ...createCoreStandIns(environment),
    ...createDeviceStandIns(),
    ...createAudioStandIns(environment.clock),
    ...createAccountStandIns(environment),
    ...createPerceptionStandIns(environment),
    ...createSceneStandIns(environment),
  };
}
