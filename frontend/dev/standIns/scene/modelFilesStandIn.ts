import modelManifest from '@/domain/perception/modelManifest.json';
import type { Clock } from '@/ports/core';
import type { ModelFileStore } from '@/ports/modelFiles';

const RANGE_DURATION_MS = 250;

export const DOWNLOAD_FAULTS = ['none', 'connection', 'corrupt', 'noSpace'] as const;

export type DownloadFault = (typeof DOWNLOAD_FAULTS)[number];
export type ModelFilesStandIn = ModelFileStore & { setFault(fault: DownloadFault): void };

/** Keeps only the sizes of files, and answers each range request after a delay on `clock`. */
export function createModelFilesStandIn(clock: Clock): ModelFilesStandIn {
  const sizes = new Map<string, number>();
  const getSizeBytes = (fileName: string): number => sizes.get(fileName) ?? 0;

  let fault: DownloadFault = 'none';

  return {
    setFault: (nextFault) => (fault = nextFault),
    getSizeBytes,
    getUri: (fileName) => `file:///models/${fileName}`,
    getFreeBytes: () => (fault === 'noSpace' ? 0 : 1e9),
    download: async ({ fileName, headers, signal, onProgress }) => {
      await new Promise<void>((resolve) => clock.setTimer(resolve, RANGE_DURATION_MS));
      if (signal.aborted || fault === 'connection') throw new Error('Connection closed');
      const [firstByte = 0, lastByte = 0] = headers.Range?.match(/\d+/g)?.map(Number) ?? [];
      sizes.set(fileName, lastByte - firstByte + 1);
      onProgress(getSizeBytes(fileName));
    },
    append: (source, target) => sizes.set(target, getSizeBytes(target) + getSizeBytes(source)),
    move: (source, target) => {
      sizes.set(target, getSizeBytes(source));
      sizes.delete(source);
    },
    remove: (fileName) => sizes.delete(fileName),
    computeSha256: async () => (fault === 'corrupt' ? '' : modelManifest.sceneDetector.sha256),
  };
}
