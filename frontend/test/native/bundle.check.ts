import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'waychime-export-'));

function exportBundles(apiUrl: string) {
  const options = ['-p', 'ios', '-p', 'android', '--source-maps', '--no-bytecode', '--no-minify'];
  return spawnSync('npx', ['expo', 'export', ...options, '--output-dir', outputDirectory], {
    env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
    encoding: 'utf8',
  });
}

function listBundledFiles(platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  return JSON.parse(readFileSync(path.join(bundleDirectory, sourceMapName), 'utf8')).sources;
}

before(() => {
  const { status, stderr } = exportBundles('https://api.example.org');
  assert.equal(status, 0, stderr);
});
after(() => rmSync(outputDirectory, { recursive: true }));

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle contains the phone's adapters`, () => {
    assert.ok(
      listBundledFiles(platform).some(
        (file) => file === '/frontend/src/platform/createPhoneAdapters.ts',
      ),
    );
  });

  test(`the ${platform} bundle contains nothing from dev/ or test/`, () => {
    const files = listBundledFiles(platform).filter((file) =>
      /^\/frontend\/(dev|test)\//.test(file),
    );
    assert.deepEqual(files, []);
  });
}

test('a release build refuses an http:// API address', () => {
  const { status, stderr } = exportBundles('http://api.example.org');

  assert.notEqual(status, 0);
  assert.match(stderr, /needs an https:\/\/ EXPO_PUBLIC_API_URL/);
});
