import type { BaseServices } from '@/services/createBaseServices';
import type { GuidanceServices } from '@/services/guidance/createGuidanceServices';
import type { PerceptionServices } from '@/services/perception/createPerceptionServices';
import type { RouteServices } from '@/services/routes/createRouteServices';

export type SceneServices = object;

export async function createSceneServices(
  _services: BaseServices & GuidanceServices & RouteServices & PerceptionServices,
): Promise<SceneServices> {
  return {};
}
