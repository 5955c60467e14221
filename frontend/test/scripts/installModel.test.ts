import { createHash } from 'node:crypto';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { installModel } from '../../scripts/installModel';

const MODEL = {
  fileName: 'model.tflite',
  url: 'https://models.example/model.tflite',
  sha256: createHash('sha256').update('weights').digest('hex'),
};

let directory: string;

function mockDownload(text: string, status = 200) {
  const response = { ok: status === 200, status, arrayBuffer: async () => Buffer.from(text) };
  return jest.spyOn(globalThis, 'fetch').mockClear().mockResolvedValue(response);
}

const readModel = () => readFileSync(path.join(directory, MODEL.fileName), 'utf8');

beforeEach(() => (directory = mkdtempSync(path.join(tmpdir(), 'models-'))));
afterEach(() => rmSync(directory, { recursive: true }));

it('downloads a model once', async () => {
  const download = mockDownload('weights');

  await installModel(MODEL, directory, undefined);
  await installModel(MODEL, directory, undefined);

  expect(readModel()).toBe('weights');
  expect(download).toHaveBeenCalledTimes(1);
});

it('replaces a damaged file', async () => {
  mockDownload('weights');
  writeFileSync(path.join(directory, MODEL.fileName), 'weig');

  await installModel(MODEL, directory, undefined);

  expect(readModel()).toBe('weights');
});

it('writes nothing when the hash differs', async () => {
  mockDownload('other weights');

  await expect(installModel(MODEL, directory, undefined)).rejects.toThrow(
    `expected ${MODEL.sha256}`,
  );
  expect(readdirSync(directory)).toEqual([]);
});

it('names the status of a refused download', async () => {
  mockDownload('', 404);

  await expect(installModel(MODEL, directory, undefined)).rejects.toThrow('returned status 404');
});

it('copies from a source directory without downloading', async () => {
  const download = mockDownload('');
  const sourceDirectory = path.join(directory, 'source');
  mkdirSync(sourceDirectory);
  writeFileSync(path.join(sourceDirectory, MODEL.fileName), 'weights');

  await installModel(MODEL, directory, sourceDirectory);

  expect(readModel()).toBe('weights');
  expect(download).not.toHaveBeenCalled();
});
