import type { Clock } from '@/ports/core';
import type { ModelFileStore } from '@/ports/modelFiles';
import { raceAbort, waitForDelay } from '@/services/scene/abortable';

/**
 * expo-file-system resumes only after an explicit pause: on iOS it discards the resume data of a
 * failed request. So its download task fetches one range at a time, and an interruption loses one.
 */
export const RANGE_BYTES = 512 * 1024;
const RETRY_DELAYS_MS = [1000, 2000, 4000, 8000];

export class NoSpaceError extends Error {
  constructor(
    readonly requiredBytes: number,
    freeBytes: number,
  ) {
    super(`The download needs ${requiredBytes} free bytes, but freeBytes is ${freeBytes}`);
  }
}

export type RangeDownload = {
  files: ModelFileStore;
  clock: Clock;
  url: string;
  sizeBytes: number;
  /** Holds the bytes received so far; the download continues from its end. */
  partialName: string;
  /** Holds one response until it is complete. */
  responseName: string;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
};

function checkFreeSpace({ files, sizeBytes, partialName }: RangeDownload): void {
  // A range exists twice while it is appended.
  const requiredBytes = sizeBytes - files.getSizeBytes(partialName) + RANGE_BYTES;
  const freeBytes = files.getFreeBytes();
  if (freeBytes < requiredBytes) throw new NoSpaceError(requiredBytes, freeBytes);
}

async function downloadNextRange(download: RangeDownload): Promise<void> {
  const { files, url, sizeBytes, partialName, responseName, signal, onProgress } = download;
  const offset = files.getSizeBytes(partialName);
  const rangeBytes = Math.min(RANGE_BYTES, sizeBytes - offset);
  const request = files.download({
    url,
    fileName: responseName,
    // Offsets into a compressed response would not be offsets into the file.
    headers: { Range: `bytes=${offset}-${offset + rangeBytes - 1}`, 'Accept-Encoding': 'identity' },
    signal,
    onProgress: (responseBytes) =>
      onProgress(responseBytes > rangeBytes ? responseBytes : offset + responseBytes),
  });
  await raceAbort(request, signal);

  // The download API exposes no status code: a server that ignores Range sends the whole file.
  const responseBytes = files.getSizeBytes(responseName);
  if (responseBytes === sizeBytes) files.move(responseName, partialName);
  else if (responseBytes === rangeBytes) files.append(responseName, partialName);
  else throw new Error(`Expected ${rangeBytes} bytes at offset ${offset}, got ${responseBytes}`);
}

async function downloadNextRangeWithRetries(download: RangeDownload): Promise<void> {
  for (let attempt = 0; ; attempt++) {
    checkFreeSpace(download);
    try {
      return await downloadNextRange(download);
    } catch (error) {
      const delayMs = RETRY_DELAYS_MS[attempt];
      if (delayMs === undefined) throw error;
      await waitForDelay(download.clock, delayMs, download.signal);
    }
  }
}

/** Completes `partialName`. Rejects with `NoSpaceError`, when aborted, or after the last retry. */
export async function downloadInRanges(download: RangeDownload): Promise<void> {
  while (download.files.getSizeBytes(download.partialName) < download.sizeBytes) {
    await downloadNextRangeWithRetries(download);
  }
}
