import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';

import { PROJECT_DIRECTORY } from '@test/native/prebuildProject';

function runAutolinking(command, platform) {
  const script = require.resolve('expo/bin/autolinking');
  const output = execFileSync(process.execPath, [script, command, '-p', platform, '--json'], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

const LOCAL_MODULES = {
  apple: ['audio-system', 'headphone-motion', 'speech-file'],
  android: ['audio-system', 'speech-file'],
};

for (const [platform, expectedNames] of Object.entries(LOCAL_MODULES)) {
  test(`autolinking finds the local modules for ${platform}`, () => {
    const names = runAutolinking('resolve', platform).modules.map(({ packageName }) => packageName);
    assert.deepEqual(
      expectedNames.filter((name) => !names.includes(name)),
      [],
    );
  });
}

const NATIVE_LIBRARIES = [
  '@notifee/react-native',
  'react-native-audio-api',
  'react-native-fast-tflite',
  'react-native-vision-camera',
];

for (const platform of ['ios', 'android']) {
  test(`autolinking finds the native libraries for ${platform}`, () => {
    const { dependencies } = runAutolinking('react-native-config', platform);
    assert.deepEqual(
      NATIVE_LIBRARIES.filter((name) => !dependencies[name]?.platforms[platform]),
      [],
    );
  });
}
