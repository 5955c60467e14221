import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';

/** The part of expo-file-system that the model store uses, on real files and real sockets. */
export const Paths = { document: { path: '' }, availableDiskSpace: 0 };

export class Directory {
  constructor(parent, name) {
    this.path = path.join(parent.path, name);
  }

  create() {
    fs.mkdirSync(this.path, { recursive: true });
  }
}

async function downloadFile(url, destination, { headers, signal, onProgress }) {
  const response = await new Promise((resolve, reject) =>
    http.get(url, { headers, signal, agent: false }, resolve).on('error', reject),
  );
  if (response.statusCode >= 300) {
    response.resume();
    throw new Error(`HTTP ${response.statusCode}`);
  }
  let bytesWritten = 0;
  response.on('data', (data) => onProgress({ bytesWritten: (bytesWritten += data.length) }));
  // As on Android, a broken connection leaves a truncated file behind.
  const output = fs.createWriteStream(null, {
    fd: fs.openSync(fileURLToPath(destination.uri), 'w'),
  });
  await pipeline(response, output);
}

export class File {
  constructor(directory, name) {
    this.path = path.join(directory.path, name);
    this.uri = pathToFileURL(this.path).href;
  }

  static createDownloadTask(url, destination, options) {
    return { downloadAsync: () => downloadFile(url, destination, options), release: () => {} };
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  get size() {
    return fs.statSync(this.path).size;
  }

  bytesSync() {
    return fs.readFileSync(this.path);
  }

  write(bytes, { append }) {
    fs.writeFileSync(this.path, bytes, { flag: append ? 'a' : 'w' });
  }

  moveSync(target, { overwrite }) {
    if (target.exists && !overwrite) throw new Error(`Destination exists: ${target.path}`);
    fs.renameSync(this.path, target.path);
  }

  delete() {
    fs.unlinkSync(this.path);
  }
}
