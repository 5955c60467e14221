import type { AccountAdapters } from '@/ports/account';

export function createAccountAdapters(): AccountAdapters {
  return {};
}
