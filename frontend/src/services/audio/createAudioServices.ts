import type { Announcer } from '@/services/audio/announcer';
import { createAnnouncer } from '@/services/audio/createAnnouncer';
import { createSoundSamples, type SoundSamples } from '@/services/audio/soundSamples';
import type { CoreServices } from '@/services/core/createCoreServices';

export type AudioServices = { announcer: Announcer; soundSamples: SoundSamples };

export function createAudioServices(services: CoreServices): AudioServices {
  const { adapters, settings, getFormatter } = services;

  function updateSystemTexts(): void {
    adapters.setSystemTexts(getFormatter().t('audio.system', { returnObjects: true }));
  }

  updateSystemTexts();
  settings.store.subscribe(updateSystemTexts);
  const announcer = createAnnouncer(services);
  return { announcer, soundSamples: createSoundSamples(services, announcer) };
}
