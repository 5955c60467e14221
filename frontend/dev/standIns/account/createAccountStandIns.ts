import type { AccountAdapters, ChangeFeed } from '@/ports/account';
import type { Environment } from '@dev/standIns/environment';

const SECURE_KEY_PREFIX = 'secure/';

export const SILENT_FEED: ChangeFeed = { watchChanges: () => () => {} };

export function createAccountStandIns({ storage }: Environment): AccountAdapters {
  return {
    secureStorage: {
      getItem: (key) => storage.getItem(SECURE_KEY_PREFIX + key),
      setItem: (key, value) => storage.setItem(SECURE_KEY_PREFIX + key, value),
    },
    changeFeed: SILENT_FEED,
  };
}
