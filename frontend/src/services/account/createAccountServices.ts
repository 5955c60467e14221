import { type AccountService, createAccountService } from '@/services/account/accountService';
import type { BaseServices } from '@/services/createBaseServices';
import type { RouteServices } from '@/services/routes/createRouteServices';

export type AccountServices = { account: AccountService };

export async function createAccountServices(
  services: BaseServices & RouteServices,
): Promise<AccountServices> {
  return { account: await createAccountService(services) };
}
