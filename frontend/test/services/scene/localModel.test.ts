import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { createModelFileStore } from '@/platform/scene/modelFileStore';
import { createLocalModel } from '@/services/scene/localModel';
import { RANGE_BYTES } from '@/services/scene/rangeDownload';
import { createSimulatedDevice } from '@dev/simulation/createSimulatedDevice';
import { startModelServer } from '@test/fakes/modelServer';
import { Paths } from '@test/fakes/nodeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/nodeFileSystem'));
jest.mock('react-native-blob-util', () => ({
  fs: {
    hash: async (filePath, algorithm) =>
      jest
        .requireActual('node:crypto')
        .createHash(algorithm)
        .update(jest.requireActual('node:fs').readFileSync(filePath))
        .digest('hex'),
  },
}));

const CONTENT = createHash('shake128', { outputLength: RANGE_BYTES * 3.5 }).digest();
const SHA256 = createHash('sha256').update(CONTENT).digest('hex');
const RANGE_OFFSETS = [0, RANGE_BYTES, 2 * RANGE_BYTES, 3 * RANGE_BYTES];
const [, SECOND_OFFSET, THIRD_OFFSET, LAST_OFFSET] = RANGE_OFFSETS;

let server;
let device;

beforeEach(async () => {
  Paths.document.path = fs.mkdtempSync(path.join(os.tmpdir(), 'model store '));
  Paths.availableDiskSpace = 1e9;
  server = await startModelServer(CONTENT);
  device = createSimulatedDevice();
});

afterEach(async () => {
  await server.stop();
  fs.rmSync(Paths.document.path, { recursive: true });
});

/** Starts the service on the files and storage that any earlier start has left. */
function startApp() {
  device = createSimulatedDevice({ storage: device.storage });
  const source = { fileName: 'model', url: server.url, sizeBytes: CONTENT.length, sha256: SHA256 };
  return createLocalModel({ ...device, modelFiles: createModelFileStore() }, source);
}

async function waitUntil(isDone) {
  while (!isDone()) await device.clock.advance(500);
}

async function waitForResult(model) {
  await waitUntil(() => ['ready', 'error'].includes(model.store.getState().status));
  return model.store.getState();
}

async function downloadModel() {
  const model = await startApp();
  model.startDownload();
  await waitForResult(model);
  return model;
}

/** Downloads two ranges and 1000 bytes of the third, which never completes. */
async function startStalledDownload() {
  server.getBehavior = (offset) => (offset === THIRD_OFFSET ? 'stall' : 'serve');
  const model = await startApp();
  model.startDownload();
  await waitUntil(() => model.store.getState().receivedBytes === THIRD_OFFSET + 1000);
  server.getBehavior = () => 'serve';
  server.requestedOffsets = [];
  return model;
}

function expectIntactFile(model) {
  expect(fs.readFileSync(fileURLToPath(model.getVerifiedUri())).equals(CONTENT)).toBe(true);
}

const listFiles = () => fs.readdirSync(path.join(Paths.document.path, 'models'));

test('a download fetches each range once and leaves only the model', async () => {
  const model = await downloadModel();

  expectIntactFile(model);
  expect(server.requestedOffsets).toEqual(RANGE_OFFSETS);
  expect(listFiles()).toEqual(['model']);
});

test('a download completes although the first attempt at every range is dropped', async () => {
  const seenOffsets = new Set();
  server.getBehavior = (offset) =>
    seenOffsets.has(offset) ? 'serve' : seenOffsets.add(offset) && 'drop';

  const model = await downloadModel();

  expectIntactFile(model);
  expect(server.requestedOffsets).toEqual(RANGE_OFFSETS.flatMap((offset) => [offset, offset]));
});

test.each([0, THIRD_OFFSET])(
  'a server that ignores Range from offset %d works',
  async (fromOffset) => {
    server.getBehavior = (offset) => (offset >= fromOffset ? 'ignoreRange' : 'serve');

    expectIntactFile(await downloadModel());
  },
);

test('a corrupt file is refused and removed', async () => {
  server.content = Buffer.from(CONTENT).fill(0, 700_000, 700_004);

  const model = await downloadModel();

  expect(model.store.getState()).toEqual({ status: 'error', reason: 'corrupt' });
  expect(model.getVerifiedUri()).toBeNull();
  expect(listFiles()).toEqual([]);
});

test.each(['drop', 'captivePortal', 'unavailable'])(
  'a lasting %s ends in an error, and a retry continues from the received bytes',
  async (behavior) => {
    server.getBehavior = (offset) => (offset === SECOND_OFFSET ? behavior : 'serve');
    const model = await downloadModel();
    expect(model.store.getState()).toEqual({ status: 'error', reason: 'connection' });

    server.getBehavior = () => 'serve';
    server.requestedOffsets = [];
    model.startDownload();
    await waitForResult(model);

    expectIntactFile(model);
    expect(server.requestedOffsets).toEqual([SECOND_OFFSET, THIRD_OFFSET, LAST_OFFSET]);
  },
);

test('a paused download stays paused across a restart and then continues', async () => {
  (await startStalledDownload()).pauseDownload();

  const model = await startApp();
  expect(model.store.getState()).toEqual({ status: 'paused', receivedBytes: THIRD_OFFSET });
  model.startDownload();
  await waitForResult(model);

  expectIntactFile(model);
  expect(server.requestedOffsets).toEqual([THIRD_OFFSET, LAST_OFFSET]);
});

test('a download that the app was closed during continues by itself', async () => {
  await startStalledDownload();

  const model = await startApp();
  await waitForResult(model);

  expectIntactFile(model);
  expect(server.requestedOffsets).toEqual([THIRD_OFFSET, LAST_OFFSET]);
});

test('a download waits while offline and continues when the connection returns', async () => {
  const model = await startStalledDownload();

  device.isOnline.setState(false);
  expect(model.store.getState()).toEqual({ status: 'waiting', receivedBytes: THIRD_OFFSET });
  device.isOnline.setState(true);
  await waitForResult(model);

  expectIntactFile(model);
});

test('a full disk is reported before any request', async () => {
  Paths.availableDiskSpace = CONTENT.length;

  const model = await downloadModel();

  const requiredBytes = CONTENT.length + RANGE_BYTES;
  expect(model.store.getState()).toEqual({ status: 'error', reason: 'noSpace', requiredBytes });
  expect(server.requestedOffsets).toEqual([]);
});

test('a stored model is verified again at start', async () => {
  await downloadModel();

  const model = await startApp();

  expect(await waitForResult(model)).toEqual({ status: 'ready' });
});

test('a model that was damaged on disk is not used after a restart', async () => {
  fs.appendFileSync(fileURLToPath((await downloadModel()).getVerifiedUri()), 'x');

  const model = await startApp();

  expect(await waitForResult(model)).toEqual({ status: 'error', reason: 'corrupt' });
});

test('deleting during a download removes every file and the request', async () => {
  (await startStalledDownload()).deleteModel();

  expect(listFiles()).toEqual([]);
  expect((await startApp()).store.getState()).toEqual({ status: 'none' });
});
