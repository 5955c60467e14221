import type { Track } from '@/domain/perception/tracking';
import type { LightState } from '@/domain/perception/types';
import type { BaseServices } from '@/services/createBaseServices';
import type { NavigationSession } from '@/services/guidance/navigationSession';

export type PerceptionDependencies = BaseServices & { navigationSession: NavigationSession };

/** `off` is the app in the background; `unavailable` is a failed camera or model. */
export type DetectionStatus =
  'idle' | 'starting' | 'on' | 'turnedAway' | 'obscured' | 'off' | 'noPermission' | 'unavailable';

export type PerceptionState = {
  status: DetectionStatus;
  /** Null away from crossings, and at one that is mapped without lights. */
  light: LightState['state'] | null;
  /** What is in view and in range of an announcement. */
  obstacles: Track[];
};
