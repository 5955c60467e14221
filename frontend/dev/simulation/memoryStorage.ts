import type { KeyValueStorage } from '@/ports/core';

export type MemoryStorage = KeyValueStorage & { items: Map<string, string>; isFull: boolean };

export function createMemoryStorage(): MemoryStorage {
  const items = new Map<string, string>();
  const storage: MemoryStorage = {
    items,
    isFull: false,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => {
      if (storage.isFull) throw new Error(`Storage is full: cannot write key "${key}"`);
      items.set(key, value);
    },
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
  };
  return storage;
}
