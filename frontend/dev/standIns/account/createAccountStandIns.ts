import { socketChangeFeed } from '@/platform/account/socketChangeFeed';
import type { AccountAdapters } from '@/ports/account';
import type { Environment } from '@dev/standIns/environment';

export const SECURE_KEY_PREFIX = 'secure/';

export function createAccountStandIns({ storage }: Environment): AccountAdapters {
  return {
    secureStorage: {
      getItem: (key) => storage.getItem(SECURE_KEY_PREFIX + key),
      setItem: (key, value) => storage.setItem(SECURE_KEY_PREFIX + key, value),
    },
    changeFeed: socketChangeFeed,
  };
}
