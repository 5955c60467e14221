import type { AudioAdapters } from '@/ports/audio';

export function createAudioAdapters(): AudioAdapters {
  throw new Error('createAudioAdapters is not implemented');
}
