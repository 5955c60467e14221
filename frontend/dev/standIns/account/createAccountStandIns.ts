import type { AccountAdapters } from '@/ports/account';
import type { Environment } from '@dev/standIns/environment';

export function createAccountStandIns(_environment: Environment): AccountAdapters {
  return {};
}
