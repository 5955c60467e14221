import { Mutex } from 'async-mutex';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';

import type { Model, ModelSpec } from '@/platform/perception/vision';

const BYTES_PER_CHANNEL: Record<string, number> = { uint8: 1, float32: 4 };

/** Two loads of one model must not copy its file at the same time. */
const copyMutex = new Mutex();

/** The library reads file URLs only, so an asset inside the Android package is copied out once. */
async function getBundledUrl({ fileName, sha256, sizeBytes }: ModelSpec): Promise<string> {
  if (Platform.OS === 'ios') return new File(Paths.bundle, fileName).uri;
  const copy = new File(Paths.cache, `${sha256}.tflite`);
  if (!copy.exists || copy.size !== sizeBytes) {
    await new File(`asset:///${fileName}`).copy(copy, { overwrite: true });
  }
  return copy.uri;
}

function checkInputTensor({ inputs }: TfliteModel, { name, input }: ModelSpec): void {
  const actual = inputs.map(({ dataType, shape }) => `${dataType}[${shape}]`).join();
  const expected = `${input.dataType}[${[1, input.size, input.size, 3]}]`;
  if (actual !== expected) throw new Error(`${name} takes ${actual}; expected ${expected}`);
}

export async function loadTfliteModel(spec: ModelSpec, path?: string): Promise<Model> {
  const url = path ?? (await copyMutex.runExclusive(() => getBundledUrl(spec)));
  // No delegate: `run` moves between threads, which Android's GPU delegate forbids, and the library
  // passes uninitialised options to the Core ML delegate.
  const model = await loadTensorflowModel({ url }, []);
  checkInputTensor(model, spec);
  const inputByteLength = spec.input.size ** 2 * 3 * BYTES_PER_CHANNEL[spec.input.dataType]!;
  const runMutex = new Mutex();

  async function runModel(input: ArrayBuffer): Promise<ArrayBuffer[]> {
    // The library ignores an input of another length, and would run on the previous frame.
    if (input.byteLength !== inputByteLength) {
      throw new Error(`${spec.name} got ${input.byteLength} bytes; expected ${inputByteLength}`);
    }
    // The interpreter is not thread-safe, and each run overwrites the same output buffers.
    return runMutex.runExclusive(async () =>
      (await model.run([input])).map((output) => output.slice(0)),
    );
  }

  return { spec, run: runModel };
}
