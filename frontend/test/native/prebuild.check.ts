import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';

import plist from '@expo/plist';
import { XMLParser } from 'fast-xml-parser';

import { prebuildProject, PROJECT_DIRECTORY } from '@test/native/prebuildProject';

const outputDirectory = prebuildProject({ GOOGLE_MAPS_API_KEY: 'test-key' });
after(() => rmSync(outputDirectory, { recursive: true }));

const readOutput = (name) => readFileSync(path.join(outputDirectory, name), 'utf8');
const localesDirectory = path.join(PROJECT_DIRECTORY, 'src/i18n/locales');
const readPermissionTexts = (language) =>
  JSON.parse(readFileSync(path.join(localesDirectory, `${language}.json`), 'utf8')).audio
    .iosPermissions;

const infoPlist = plist.parse(readOutput('ios/Waychime/Info.plist'));
const gradleProperties = readOutput('android/gradle.properties');
const { manifest } = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (name) => ['uses-permission', 'service', 'meta-data'].includes(name),
}).parse(readOutput('android/app/src/main/AndroidManifest.xml'));

function getPermissions(isRemoved) {
  return manifest['uses-permission']
    .filter((permission) => (permission['tools:node'] === 'remove') === isRemoved)
    .map((permission) => permission['android:name'].replace('android.permission.', ''))
    .sort();
}

test('iOS keeps audio and location running in the background, and nothing else', () => {
  assert.deepEqual(infoPlist.UIBackgroundModes, ['audio', 'location']);
});

test("iOS asks for exactly the permissions that the app uses, in the app's words", () => {
  // expo-dev-client adds the local network keys, and strips them from release builds.
  const descriptions = Object.entries(infoPlist).filter(
    ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );
  assert.deepEqual(Object.fromEntries(descriptions), readPermissionTexts('en'));
});

test('iOS has well-formed permission texts in every language', () => {
  const languages = readdirSync(localesDirectory).map((name) => path.parse(name).name);
  for (const language of languages) {
    const name = language === 'zh' ? 'zh-Hans' : language;
    const strings = readOutput(`ios/Waychime/Supporting/${name}.lproj/InfoPlist.strings`);
    const entries = [...strings.matchAll(/^"?(\w+)"? = "([^"]*)";$/gm)].map((match) =>
      match.slice(1),
    );
    assert.deepEqual(Object.fromEntries(entries), readPermissionTexts(language));
  }
});

test('both platforms open waychime: links', () => {
  assert.ok(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes('waychime'));
  assert.match(JSON.stringify(manifest.application.activity), /"android:scheme":"waychime"/);
});

test('both platforms keep saved routes out of cloud backups', () => {
  assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, true);
  assert.equal(manifest.application['android:allowBackup'], 'false');
});

test('Android declares exactly the permissions that the app uses', () => {
  assert.deepEqual(getPermissions(false), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
});

test("Android removes the libraries' unused permissions", () => {
  for (const name of ['ACTIVITY_RECOGNITION', 'READ_EXTERNAL_STORAGE', 'SCHEDULE_EXACT_ALARM']) {
    assert.ok(getPermissions(true).includes(name), name);
  }
});

test("Notifee's service has no three-minute limit", () => {
  assert.deepEqual(manifest.application.service, [
    {
      'android:name': 'app.notifee.core.ForegroundService',
      'android:foregroundServiceType': 'mediaPlayback',
      'android:stopWithTask': 'true',
      'tools:replace': 'android:foregroundServiceType',
    },
  ]);
});

test("Gradle finds Notifee's bundled library", () => {
  const [repository] = JSON.parse(/^android\.extraMavenRepos=(.*)$/m.exec(gradleProperties)[1]);
  assert.ok(existsSync(path.join(repository.url, 'app/notifee/core')));
});

test('the icon of the walk notification exists', () => {
  const name = 'android/app/src/main/res/drawable-xhdpi/location_foreground_service_icon.png';
  assert.ok(existsSync(path.join(outputDirectory, name)));
});

test('Android starts at API level 28', () => {
  assert.match(gradleProperties, /^android\.minSdkVersion=28$/m);
});

test('Android storage holds 256 MB', () => {
  assert.match(gradleProperties, /^AsyncStorage_db_size_in_MB=256$/m);
});

test('the Google Maps key comes from the environment', () => {
  const entry = manifest.application['meta-data'].find(
    (item) => item['android:name'] === 'com.google.android.geo.API_KEY',
  );
  assert.equal(entry['android:value'], 'test-key');
});
