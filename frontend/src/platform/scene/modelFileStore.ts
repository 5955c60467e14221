import { Directory, File, Paths } from 'expo-file-system';
import ReactNativeBlobUtil from 'react-native-blob-util';

import type { ModelFileStore } from '@/ports/modelFiles';

/** Uses the document directory, because the system may empty the cache before an offline walk. */
export function createModelFileStore(): ModelFileStore {
  const directory = new Directory(Paths.document, 'models');
  const getFile = (fileName: string): File => new File(directory, fileName);

  return {
    getUri: (fileName) => getFile(fileName).uri,
    getSizeBytes: (fileName) => (getFile(fileName).exists ? getFile(fileName).size : 0),
    getFreeBytes: () => Paths.availableDiskSpace,
    download: async ({ url, fileName, headers, signal, onProgress }) => {
      directory.create({ idempotent: true });
      const task = File.createDownloadTask(url, getFile(fileName), {
        headers,
        signal,
        // A background session on iOS delays each new request and never reports a lost connection.
        sessionType: 'foreground',
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      try {
        await task.downloadAsync();
      } finally {
        task.release();
      }
    },
    append: (sourceName, targetName) =>
      getFile(targetName).write(getFile(sourceName).bytesSync(), { append: true }),
    move: (sourceName, targetName) =>
      getFile(sourceName).moveSync(getFile(targetName), { overwrite: true }),
    remove: (fileName) => {
      if (getFile(fileName).exists) getFile(fileName).delete();
    },
    // On iOS the library takes a path, not a URI.
    computeSha256: (fileName) =>
      ReactNativeBlobUtil.fs.hash(
        decodeURI(getFile(fileName).uri).replace('file://', ''),
        'sha256',
      ),
  };
}
