export type FileDownload = {
  url: string;
  fileName: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
};

/** A private directory for downloaded models. */
export interface ModelFileStore {
  getUri(fileName: string): string;
  /** Returns 0 for a missing file. */
  getSizeBytes(fileName: string): number;
  getFreeBytes(): number;
  /**
   * Writes the response body to `fileName`, replacing it. Rejects on a status outside 2xx and on a
   * broken connection. It may never settle once `signal` is aborted.
   */
  download(request: FileDownload): Promise<void>;
  /** Appends the content of `sourceName` to `targetName`, which is created when missing. */
  append(sourceName: string, targetName: string): void;
  /** Replaces `targetName`. */
  move(sourceName: string, targetName: string): void;
  /** Does nothing for a missing file. */
  remove(fileName: string): void;
  /** Resolves to lower-case hexadecimal. */
  computeSha256(fileName: string): Promise<string>;
}
