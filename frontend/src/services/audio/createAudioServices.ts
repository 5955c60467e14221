import type { Announcer } from '@/services/audio/announcer';
import { createAnnouncer } from '@/services/audio/createAnnouncer';
import type { CoreServices } from '@/services/core/createCoreServices';

export type AudioServices = { announcer: Announcer };

export function createAudioServices(services: CoreServices): AudioServices {
  const { adapters, settings, getFormatter } = services;

  function updateSystemTexts(): void {
    adapters.setSystemTexts(getFormatter().t('audio.system', { returnObjects: true }));
  }

  updateSystemTexts();
  settings.store.subscribe(updateSystemTexts);
  return { announcer: createAnnouncer(services) };
}
