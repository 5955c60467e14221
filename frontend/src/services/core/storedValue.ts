import { Mutex } from 'async-mutex';
import type { ZodType } from 'zod';

import type { KeyValueStorage } from '@/ports/core';

const SCHEMA_VERSION = 1;
const UNREADABLE_KEY_PREFIX = 'unreadable/';

/** `pendingTexts` holds the unreadable values that are still under their own key. */
type Quarantine = { pendingTexts: Map<string, string>; mutex: Mutex };

const quarantines = new WeakMap<KeyValueStorage, Quarantine>();

function getQuarantine(storage: KeyValueStorage): Quarantine {
  const quarantine = quarantines.get(storage) ?? { pendingTexts: new Map(), mutex: new Mutex() };
  quarantines.set(storage, quarantine);
  return quarantine;
}

/** Returns the stored keys that start with `keyPrefix`. */
export async function listKeys(storage: KeyValueStorage, keyPrefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

/** Moves the pending value of `key`, if there is one, under `UNREADABLE_KEY_PREFIX`. */
function quarantineValue(storage: KeyValueStorage, key: string): Promise<void> {
  const { pendingTexts, mutex } = getQuarantine(storage);
  return mutex.runExclusive(async () => {
    const text = pendingTexts.get(key);
    if (text === undefined) return;
    const prefix = `${UNREADABLE_KEY_PREFIX}${key}/`;
    await storage.setItem(`${prefix}${(await listKeys(storage, prefix)).length}`, text);
    await storage.removeItem(key);
    pendingTexts.delete(key);
  });
}

/** Rejects rather than replace an unreadable value that cannot be set aside. */
export async function writeStoredValue(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  if (getQuarantine(storage).pendingTexts.has(key)) await quarantineValue(storage, key);
  await storage.setItem(key, JSON.stringify({ schemaVersion: SCHEMA_VERSION, value }));
}

/** Returns the value in `text`, or null when it is not JSON of this version and `schema`. */
export function parseStoredValue<Value>(text: string, schema: ZodType<Value>): Value | null {
  try {
    const { schemaVersion, value } = JSON.parse(text);
    return schemaVersion === SCHEMA_VERSION ? schema.parse(value) : null;
  } catch {
    return null;
  }
}

/**
 * Returns the value under `key`, or null when there is none or it is unreadable. An unreadable
 * value is set aside, so that a later write cannot destroy it.
 */
export async function readStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  const text = await storage.getItem(key);
  if (text === null) return null;
  const value = parseStoredValue(text, schema);
  if (value === null) {
    getQuarantine(storage).pendingTexts.set(key, text);
    // With full storage the value stays pending, and the next read or write of `key` tries again.
    await quarantineValue(storage, key).catch(() => {});
  }
  return value;
}

/** Counts the values under `keyPrefix` that were found unreadable, whether set aside or pending. */
export async function countUnreadableValues(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<number> {
  const setAsideKeys = await listKeys(storage, UNREADABLE_KEY_PREFIX + keyPrefix);
  const pendingKeys = [...getQuarantine(storage).pendingTexts.keys()];
  return setAsideKeys.length + pendingKeys.filter((key) => key.startsWith(keyPrefix)).length;
}
