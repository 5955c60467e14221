import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';

import { socketChangeFeed } from '@/platform/account/socketChangeFeed';
import type { AccountAdapters } from '@/ports/account';

// Readable while the screen is locked during a walk, and never restored to another phone.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createAccountAdapters(): AccountAdapters {
  return {
    secureStorage: {
      getItem: (key) => getItemAsync(key, OPTIONS),
      setItem: (key, value) => setItemAsync(key, value, OPTIONS),
    },
    changeFeed: socketChangeFeed,
  };
}
