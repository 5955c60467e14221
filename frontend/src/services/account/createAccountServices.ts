import type { BaseServices } from '@/services/createBaseServices';
import type { RouteServices } from '@/services/routes/createRouteServices';

export type AccountServices = object;

export async function createAccountServices(
  _services: BaseServices & RouteServices,
): Promise<AccountServices> {
  return {};
}
