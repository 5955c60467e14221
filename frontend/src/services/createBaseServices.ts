import type { Adapters } from '@/ports/adapters';
import { type AudioServices, createAudioServices } from '@/services/audio/createAudioServices';
import { type CoreServices, createCoreServices } from '@/services/core/createCoreServices';
import { createMessageService, type MessageService } from '@/services/core/messageService';

/** What every feature builds on. */
export type BaseServices = CoreServices & AudioServices & { messages: MessageService };

export async function createBaseServices(adapters: Adapters): Promise<BaseServices> {
  const core = await createCoreServices(adapters);
  const audio = createAudioServices(core);
  return { ...core, ...audio, messages: createMessageService(adapters, audio.announcer) };
}
