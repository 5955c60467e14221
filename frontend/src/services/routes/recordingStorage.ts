import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { Recording, RecordingChunk } from '@/domain/routes/recording';
import { coordinateSchema, destinationSchema, routePlanSchema } from '@/domain/routes/routeSchemas';
import type { KeyValueStorage } from '@/ports/core';
import { listKeys, readStoredValue, writeStoredValue } from '@/services/core/storedValue';

const KEY_PREFIX = 'recordings/';
const HEADER_KEY_PREFIX = `${KEY_PREFIX}header/`;
const CHUNK_KEY_PREFIX = `${KEY_PREFIX}chunk/`;
/** In both kinds of key, the recording's id follows the prefix. */
const ID_SEGMENT_INDEX = 2;

const headerSchema = z.object({
  id: z.string(),
  ownerId: z.string().nullable(),
  destination: destinationSchema.nullable(),
  startedAtMs: z.number(),
  hasArrived: z.boolean(),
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

  async function listRecordingIds(): Promise<string[]> {
    const keys = await listKeys(storage, KEY_PREFIX);
    return [...new Set(keys.map((key) => key.split('/')[ID_SEGMENT_INDEX]!))];
  }

  async function readChunks(recordingId: string): Promise<RecordingChunk[]> {
    const keyPrefix = getChunkKey(recordingId, '');
    const keys = await listKeys(storage, keyPrefix);
    const chunkCount = Math.max(0, ...keys.map((key) => Number(key.slice(keyPrefix.length)) + 1));
    const chunks = await Promise.all(
      Array.from({ length: chunkCount }, (_, chunkIndex) =>
        readStoredValue(storage, getChunkKey(recordingId, chunkIndex), chunkSchema),
      ),
    );
    // An unreadable chunk leaves an empty one, so that the later chunks keep their keys.
    return chunks.map((chunk) => chunk ?? { newPlan: null, breadcrumbs: [] });
  }

  async function readRecording(id: string): Promise<Recording[]> {
    const header = await readStoredValue(storage, HEADER_KEY_PREFIX + id, headerSchema);
    const chunks = await readChunks(id);
    if (header) return [{ ...header, chunks }];
    // An unreadable header costs the destination's name; the path is in the chunks.
    const startedAtMs = chunks.flatMap(({ breadcrumbs }) => breadcrumbs)[0]?.timestampMs;
    if (startedAtMs === undefined) return [];
    return [{ id, ownerId: null, destination: null, startedAtMs, hasArrived: false, chunks }];
  }

  async function writeRecording({ chunks, ...header }: Recording): Promise<void> {
    await writeStoredValue(storage, HEADER_KEY_PREFIX + header.id, header);
    for (const [chunkIndex, chunk] of chunks.entries()) {
      if (storedChunks.has(chunk)) continue;
      await writeStoredValue(storage, getChunkKey(header.id, chunkIndex), chunk);
      storedChunks.add(chunk);
    }
  }

  async function removeRecording(recordingId: string): Promise<void> {
    const chunkKeys = await listKeys(storage, getChunkKey(recordingId, ''));
    for (const key of chunkKeys) await storage.removeItem(key);
    await storage.removeItem(HEADER_KEY_PREFIX + recordingId);
  }

  return {
    readAll: async () => {
      const recordingIds = await listRecordingIds();
      return (await Promise.all(recordingIds.map(readRecording))).flat();
    },
    write: (recording) => mutex.runExclusive(() => writeRecording(recording)),
    remove: (recordingId) => mutex.runExclusive(() => removeRecording(recordingId)),
  };
}
