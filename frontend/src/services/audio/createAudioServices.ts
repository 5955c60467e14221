import type { Announcer } from '@/services/audio/announcer';
import { createAnnouncer } from '@/services/audio/createAnnouncer';
import type { CoreServices } from '@/services/core/createCoreServices';

export type AudioServices = { announcer: Announcer };

export function createAudioServices(services: CoreServices): AudioServices {
  return { announcer: createAnnouncer(services) };
}
