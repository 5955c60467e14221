import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { Recording, RecordingChunk } from '@/domain/routes/recording';
import { coordinateSchema, destinationSchema, routePlanSchema } from '@/domain/routes/routeSchemas';
import type { KeyValueStorage } from '@/ports/core';
import { readStoredValue, writeStoredValue } from '@/services/core/storedValue';

const HEADER_KEY_PREFIX = 'recordings/header/';
const CHUNK_KEY_PREFIX = 'recordings/chunk/';

const headerSchema = z.object({
  id: z.string(),
  ownerId: z.string().nullable(),
  destination: destinationSchema.nullable(),
  startedAtMs: z.number(),
  hasArrived: z.boolean(),
  chunkCount: z.number(),
});

const chunkSchema = z.object({
  newPlan: routePlanSchema.nullable(),
  breadcrumbs: z.array(coordinateSchema.extend({ accuracyM: z.number(), timestampMs: z.number() })),
});

/** Unsaved recordings in local storage, so that they survive the app being killed. */
export interface RecordingStorage {
  readAll(): Promise<Recording[]>;
  /** Writes the header and every chunk that is not stored yet, such as after a failed write. */
  write(recording: Recording): Promise<void>;
  remove(recordingId: string): Promise<void>;
}

function getChunkKey(recordingId: string, chunkIndex: number | ''): string {
  return `${CHUNK_KEY_PREFIX}${recordingId}/${chunkIndex}`;
}

export function createRecordingStorage(storage: KeyValueStorage): RecordingStorage {
  const mutex = new Mutex();
  // Chunks are immutable, so identity tells whether one is stored.
  const storedChunks = new WeakSet<RecordingChunk>();

  async function listKeys(keyPrefix: string): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  }

  async function readRecording(headerKey: string): Promise<Recording[]> {
    const storedHeader = await readStoredValue(storage, headerKey, headerSchema);
    if (!storedHeader) return [];
    const { chunkCount, ...header } = storedHeader;
    const chunks = await Promise.all(
      Array.from({ length: chunkCount }, (_, chunkIndex) =>
        readStoredValue(storage, getChunkKey(header.id, chunkIndex), chunkSchema),
      ),
    );
    const emptyChunk = { newPlan: null, breadcrumbs: [] };
    return [{ ...header, chunks: chunks.map((chunk) => chunk ?? emptyChunk) }];
  }

  async function write({ chunks, ...header }: Recording): Promise<void> {
    const storedHeader = { ...header, chunkCount: chunks.length };
    await writeStoredValue(storage, HEADER_KEY_PREFIX + header.id, storedHeader);
    for (const [chunkIndex, chunk] of chunks.entries()) {
      if (storedChunks.has(chunk)) continue;
      await writeStoredValue(storage, getChunkKey(header.id, chunkIndex), chunk);
      storedChunks.add(chunk);
    }
  }

  async function remove(recordingId: string): Promise<void> {
    // The header goes last, so that an interrupted removal leaves no unreachable location data.
    for (const key of await listKeys(getChunkKey(recordingId, ''))) await storage.removeItem(key);
    await storage.removeItem(HEADER_KEY_PREFIX + recordingId);
  }

  return {
    readAll: async () => {
      const headerKeys = await listKeys(HEADER_KEY_PREFIX);
      return (await Promise.all(headerKeys.map(readRecording))).flat();
    },
    write: (recording) => mutex.runExclusive(() => write(recording)),
    remove: (recordingId) => mutex.runExclusive(() => remove(recordingId)),
  };
}
