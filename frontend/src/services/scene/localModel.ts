import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Adapters } from '@/ports/adapters';
import type { Observable } from '@/ports/core';
import { readStoredValue, writeStoredValue } from '@/services/core/storedValue';
import { raceAbort } from '@/services/scene/abortable';
import { downloadInRanges, NoSpaceError } from '@/services/scene/rangeDownload';

const IS_REQUESTED_KEY = 'localModel/isRequested';

export type ModelSource = { fileName: string; url: string; sizeBytes: number; sha256: string };

/** `waiting` is a download that continues by itself when the connection returns. */
export type LocalModelState =
  | { status: 'none' | 'verifying' | 'ready' }
  | { status: 'downloading' | 'waiting' | 'paused'; receivedBytes: number }
  | { status: 'error'; reason: 'connection' | 'corrupt' }
  | { status: 'error'; reason: 'noSpace'; requiredBytes: number };

export interface LocalModel {
  store: Observable<LocalModelState>;
  sizeBytes: number;
  /** Starts the download, or continues it from the bytes already received. */
  startDownload(): void;
  pauseDownload(): void;
  deleteModel(): void;
  /** Returns the model's URI, or null unless its hash has been checked since the app started. */
  getVerifiedUri(): string | null;
}

export async function createLocalModel(
  { modelFiles: files, storage, clock, isOnline }: Adapters,
  { fileName, url, sizeBytes, sha256 }: ModelSource,
): Promise<LocalModel> {
  const partialName = `${fileName}.partial`;
  const responseName = `${fileName}.response`;
  const store = createStore<LocalModelState>(() => ({ status: 'none' }));
  const setState = (state: LocalModelState): void => store.setState(state, true);
  let activeTask: AbortController | null = null;

  function setProgressStatus(status: 'downloading' | 'waiting' | 'paused'): void {
    setState({ status, receivedBytes: files.getSizeBytes(partialName) });
  }

  function storeIsRequested(isRequested: boolean): void {
    // Losing this flag costs one press after a restart; the received bytes are kept either way.
    writeStoredValue(storage, IS_REQUESTED_KEY, isRequested).catch(() => {});
  }

  function reportError(state: Extract<LocalModelState, { status: 'error' }>): void {
    storeIsRequested(false);
    setState(state);
  }

  function runTask(task: (signal: AbortSignal) => Promise<void>): void {
    activeTask?.abort();
    activeTask = new AbortController();
    const { signal } = activeTask;
    task(signal).catch((error: unknown) => {
      if (signal.aborted) return;
      if (error instanceof NoSpaceError) {
        reportError({ status: 'error', reason: 'noSpace', requiredBytes: error.requiredBytes });
      } else {
        reportError({ status: 'error', reason: 'connection' });
      }
    });
  }

  async function verifyFile(signal: AbortSignal): Promise<void> {
    setState({ status: 'verifying' });
    const hash = await raceAbort(
      files.computeSha256(fileName).catch(() => null),
      signal,
    );
    if (hash !== sha256) {
      files.remove(fileName);
      reportError({ status: 'error', reason: 'corrupt' });
      return;
    }
    storeIsRequested(false);
    setState({ status: 'ready' });
  }

  async function downloadFile(signal: AbortSignal): Promise<void> {
    setProgressStatus('downloading');
    const onProgress = (receivedBytes: number): void => {
      if (!signal.aborted) setState({ status: 'downloading', receivedBytes });
    };
    const source = { url, sizeBytes, partialName, responseName };
    await downloadInRanges({ ...source, files, clock, signal, onProgress });
    files.remove(responseName);
    files.move(partialName, fileName);
    await verifyFile(signal);
  }

  function followConnection(): void {
    if (isOnline.getState()) {
      runTask(downloadFile);
      return;
    }
    activeTask?.abort();
    setProgressStatus('waiting');
  }

  function isDownloadRequested(): boolean {
    const { status } = store.getState();
    return status === 'downloading' || status === 'waiting';
  }

  if (files.getSizeBytes(fileName) > 0) runTask(verifyFile);
  else if (await readStoredValue(storage, IS_REQUESTED_KEY, z.boolean())) followConnection();
  else if (files.getSizeBytes(partialName) > 0) setProgressStatus('paused');

  isOnline.subscribe(() => {
    if (isDownloadRequested()) followConnection();
  });

  return {
    store,
    sizeBytes,
    startDownload: () => {
      if (!['none', 'paused', 'error'].includes(store.getState().status)) return;
      storeIsRequested(true);
      followConnection();
    },
    pauseDownload: () => {
      if (!isDownloadRequested()) return;
      activeTask?.abort();
      storeIsRequested(false);
      setProgressStatus('paused');
    },
    deleteModel: () => {
      activeTask?.abort();
      storeIsRequested(false);
      [fileName, partialName, responseName].forEach((name) => files.remove(name));
      setState({ status: 'none' });
    },
    getVerifiedUri: () => (store.getState().status === 'ready' ? files.getUri(fileName) : null),
  };
}
