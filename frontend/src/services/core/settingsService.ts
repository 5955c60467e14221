import { createStore } from 'zustand/vanilla';

import { createDefaultSettings, type Settings, settingsSchema } from '@/domain/settings/settings';
import type { CoreAdapters, Observable } from '@/ports/core';
import { readStoredValue, writeStoredValue } from '@/services/core/storedValue';

const STORAGE_KEY = 'settings';

export interface SettingsService {
  store: Observable<Settings>;
  /** Applies `changes` at once, and rejects when they could not be stored. */
  update(changes: Partial<Settings>): Promise<void>;
}

export async function createSettingsService({
  storage,
  locale,
}: CoreAdapters): Promise<SettingsService> {
  const storedSettings = await readStoredValue(storage, STORAGE_KEY, settingsSchema);
  const store = createStore<Settings>(
    () => storedSettings ?? createDefaultSettings(locale.languageCodes, locale.units),
  );
  return {
    store,
    update: (changes) => {
      store.setState(changes);
      return writeStoredValue(storage, STORAGE_KEY, store.getState());
    },
  };
}
