import type { ZodType } from 'zod';

import type { KeyValueStorage } from '@/ports/core';

const SCHEMA_VERSION = 1;
export const UNREADABLE_KEY_PREFIX = 'unreadable/';

export function writeStoredValue(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  return storage.setItem(key, JSON.stringify({ schemaVersion: SCHEMA_VERSION, value }));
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
 * Returns the value under `key`, or null when there is none. An unreadable value is moved under
 * `UNREADABLE_KEY_PREFIX`, so that a later write cannot destroy it.
 */
export async function readStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  const text = await storage.getItem(key);
  if (text === null) return null;
  const value = parseStoredValue(text, schema);
  if (value === null) await quarantineValue(storage, key, text);
  return value;
}

async function quarantineValue(storage: KeyValueStorage, key: string, text: string): Promise<void> {
  const prefix = `${UNREADABLE_KEY_PREFIX}${key}/`;
  const copyCount = (await storage.getAllKeys()).filter((name) => name.startsWith(prefix)).length;
  await storage.setItem(`${prefix}${copyCount}`, text);
  await storage.removeItem(key);
}
