import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { type AccountApi, isUnauthorized } from '@/api/accountApi';
import type { SecureStorage } from '@/ports/account';

const STORAGE_KEY = 'session';
/** Keeps the entry under 2 kB, above which some iOS versions reject it. */
const MAX_RETIRED_TOKEN_COUNT = 5;

const credentialsSchema = z.object({ userId: z.string(), email: z.string(), token: z.string() });
const entrySchema = z.object({
  schemaVersion: z.literal(1),
  credentials: credentialsSchema.nullable(),
  retiredTokens: z.array(z.string()),
});

export type Credentials = z.infer<typeof credentialsSchema>;
type Entry = z.infer<typeof entrySchema>;

/** The session token, and earlier tokens that the server has not revoked yet. */
export interface CredentialStore {
  readCredentials(): Promise<Credentials | null>;
  /** Retires the current token. It is revoked now or, without a connection, later. */
  replaceCredentials(credentials: Credentials | null): Promise<void>;
  /** Never rejects: a token that could not be revoked stays for the next call. */
  revokeRetiredTokens(): Promise<void>;
}

/** A corrupt entry holds no usable token, and must not prevent storing a new one. */
function parseEntry(text: string | null): Entry {
  try {
    return entrySchema.parse(JSON.parse(text ?? 'null'));
  } catch {
    return { schemaVersion: 1, credentials: null, retiredTokens: [] };
  }
}

export function createCredentialStore(storage: SecureStorage, api: AccountApi): CredentialStore {
  const mutex = new Mutex();

  async function readEntry(): Promise<Entry> {
    return parseEntry(await storage.getItem(STORAGE_KEY));
  }

  function updateEntry(getChanges: (entry: Entry) => Partial<Entry>): Promise<void> {
    return mutex.runExclusive(async () => {
      const entry = await readEntry();
      await storage.setItem(STORAGE_KEY, JSON.stringify({ ...entry, ...getChanges(entry) }));
    });
  }

  async function revokeToken(token: string): Promise<void> {
    await api.revokeToken(token).catch((error: unknown) => {
      if (!isUnauthorized(error)) throw error;
    });
    await updateEntry((entry) => ({
      retiredTokens: entry.retiredTokens.filter((retiredToken) => retiredToken !== token),
    }));
  }

  async function revokeRetiredTokens(): Promise<void> {
    try {
      await Promise.all((await readEntry()).retiredTokens.map(revokeToken));
    } catch {
      // The next start, reconnection or return to the foreground tries again.
    }
  }

  return {
    readCredentials: async () => (await readEntry()).credentials,
    replaceCredentials: async (credentials) => {
      await updateEntry((entry) => {
        const currentTokens = entry.credentials ? [entry.credentials.token] : [];
        const retiredTokens = [...currentTokens, ...entry.retiredTokens];
        return { credentials, retiredTokens: retiredTokens.slice(0, MAX_RETIRED_TOKEN_COUNT) };
      });
      void revokeRetiredTokens();
    },
    revokeRetiredTokens,
  };
}
