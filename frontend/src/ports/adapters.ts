import type { AccountAdapters } from '@/ports/account';
import type { AudioAdapters } from '@/ports/audio';
import type { CoreAdapters } from '@/ports/core';
import type { DeviceAdapters } from '@/ports/device';
import type { PerceptionAdapters } from '@/ports/perception';
import type { SceneAdapters } from '@/ports/scene';

/** Everything that an entry point hands to the app. */
export type Adapters = CoreAdapters &
  DeviceAdapters &
  AudioAdapters &
  AccountAdapters &
  PerceptionAdapters &
  SceneAdapters;
