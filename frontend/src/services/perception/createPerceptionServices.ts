import type { SceneObservation } from '@/domain/perception/types';
import type { BaseServices } from '@/services/createBaseServices';
import type { GuidanceServices } from '@/services/guidance/createGuidanceServices';

export type SceneCapture = { jpeg: Uint8Array; observation: SceneObservation };

export interface PerceptionService {
  /** Returns null without a camera. A null `detectorPath` selects the bundled detector. */
  captureScene(options: { detectorPath: string | null }): Promise<SceneCapture | null>;
}

export type PerceptionServices = { perception: PerceptionService };

export async function createPerceptionServices(
  _services: BaseServices & GuidanceServices,
): Promise<PerceptionServices> {
  return { perception: { captureScene: async () => null } };
}
