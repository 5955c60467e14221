import type { KeyValueStorage, Unsubscribe } from '@/ports/core';

/** The keychain on iOS, and storage encrypted by the keystore on Android. */
export type SecureStorage = Pick<KeyValueStorage, 'getItem' | 'setItem'>;

export interface ChangeFeed {
  /** Calls `onChange` whenever the account's routes may have changed on another device. */
  watchChanges(apiUrl: string, token: string, onChange: () => void): Unsubscribe;
}

export type AccountAdapters = { secureStorage: SecureStorage; changeFeed: ChangeFeed };
