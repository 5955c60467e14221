import type { BaseServices } from '@/services/createBaseServices';
import type { GuidanceServices } from '@/services/guidance/createGuidanceServices';

export type RouteServices = object;

export async function createRouteServices(
  _services: BaseServices & GuidanceServices,
): Promise<RouteServices> {
  return {};
}
