import path from 'node:path';

import manifest from '@/domain/perception/modelManifest.json';

import { installModel } from './installModel';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets', 'models');

async function installBundledModels(): Promise<void> {
  for (const model of Object.values(manifest).filter(({ isBundled }) => isBundled)) {
    await installModel(model, OUTPUT_DIRECTORY, process.env.MODEL_DIRECTORY);
    console.log(`${model.fileName}: SHA-256 verified`);
  }
}

installBundledModels().catch((error: Error) => {
  console.error(`Could not install the models: ${error.message}`);
  process.exitCode = 1;
});
