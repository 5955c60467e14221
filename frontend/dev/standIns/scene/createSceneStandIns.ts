import type { SceneAdapters } from '@/ports/scene';
import type { Environment } from '@dev/standIns/environment';

export function createSceneStandIns(_environment: Environment): SceneAdapters {
  return {};
}
