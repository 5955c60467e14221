import { createAccountAdapters } from '@/platform/account/createAccountAdapters';
import { createAudioAdapters } from '@/platform/audio/createAudioAdapters';
import { createCoreAdapters } from '@/platform/core/createCoreAdapters';
import { createDeviceAdapters } from '@/platform/device/createDeviceAdapters';
import { createPerceptionAdapters } from '@/platform/perception/createPerceptionAdapters';
import { createSceneAdapters } from '@/platform/scene/createSceneAdapters';
import type { Adapters } from '@/ports/adapters';

export async function createPhoneAdapters(): Promise<Adapters> {
  return {
    // First, and before any await: background tasks must be registered while the bundle loads.
    ...createDeviceAdapters(),
    ...createAudioAdapters(),
    ...createAccountAdapters(),
    ...createPerceptionAdapters(),
    ...createSceneAdapters(),
    ...(await createCoreAdapters()),
  };
}
