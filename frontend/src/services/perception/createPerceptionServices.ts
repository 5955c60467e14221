import type { BaseServices } from '@/services/createBaseServices';
import type { GuidanceServices } from '@/services/guidance/createGuidanceServices';

export type PerceptionServices = object;

export async function createPerceptionServices(
  _services: BaseServices & GuidanceServices,
): Promise<PerceptionServices> {
  return {};
}
