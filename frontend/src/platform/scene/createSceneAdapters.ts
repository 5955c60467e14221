import type { SceneAdapters } from '@/ports/scene';

export function createSceneAdapters(): SceneAdapters {
  return {};
}
