import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

type ModelFile = { fileName: string; url: string; sha256: string };

function computeSha256(content: Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}

async function downloadFile(url: string): Promise<Uint8Array> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

/**
 * Puts `model` in `outputDirectory`, from `sourceDirectory` when given and else from its URL.
 * A file with another SHA-256 than `model.sha256` is never written.
 */
export async function installModel(
  model: ModelFile,
  outputDirectory: string,
  sourceDirectory: string | undefined,
): Promise<void> {
  const outputPath = path.join(outputDirectory, model.fileName);
  if (existsSync(outputPath) && computeSha256(await readFile(outputPath)) === model.sha256) return;

  const content = sourceDirectory
    ? await readFile(path.join(sourceDirectory, model.fileName))
    : await downloadFile(model.url);
  const sha256 = computeSha256(content);
  if (sha256 !== model.sha256) {
    throw new Error(`${model.fileName} has SHA-256 ${sha256}; expected ${model.sha256}`);
  }
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(`${outputPath}.partial`, content);
  await rename(`${outputPath}.partial`, outputPath);
}
