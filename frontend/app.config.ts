import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const APPLICATION_ID = 'app.waychime';
const BRAND_COLOR = '#0A4A4F';
const LOCALES_DIRECTORY = path.join(__dirname, 'src/i18n/locales');
const NOTIFEE_DIRECTORY = path.dirname(require.resolve('@notifee/react-native/package.json'));

const languages = readdirSync(LOCALES_DIRECTORY).map((fileName) => path.parse(fileName).name);
const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY;

function readPermissionTexts(language: string): Record<string, string> {
  const filePath = path.join(LOCALES_DIRECTORY, `${language}.json`);
  return JSON.parse(readFileSync(filePath, 'utf8')).audio.iosPermissions;
}

/** iOS names a Chinese localization by its script. */
function toIosLanguage(language: string): string {
  return language === 'zh' ? 'zh-Hans' : language;
}

function toAndroidPermissions(names: string[]): string[] {
  return names.map((name) => `android.permission.${name}`);
}

const config: ExpoConfig = {
  name: 'Waychime',
  slug: 'waychime',
  scheme: 'waychime',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    languages.map((language) => [toIosLanguage(language), { ios: readPermissionTexts(language) }]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...readPermissionTexts('en'),
      // Saved routes show where the user lives and goes.
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    allowBackup: false,
    permissions: toAndroidPermissions([
      'CAMERA',
      'POST_NOTIFICATIONS',
      // expo-task-manager schedules persisted jobs, and crashes on the first fix without this.
      'RECEIVE_BOOT_COMPLETED',
    ]),
    // Libraries and the template declare these; the app uses none of them.
    blockedPermissions: toAndroidPermissions([
      'ACCESS_NOTIFICATION_POLICY',
      'ACTIVITY_RECOGNITION',
      'DOWNLOAD_WITHOUT_NOTIFICATION',
      'READ_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]),
  },
  plugins: [
    './plugins/withWalkServices',
    './plugins/withBundledModels',
    ['./plugins/withAsyncStorageSize', { sizeMb: 256 }],
    [
      'expo-build-properties',
      {
        android: {
          // VisionCamera's frame resizer needs API level 28.
          minSdkVersion: 28,
          extraMavenRepos: [path.join(NOTIFEE_DIRECTORY, 'android/libs').replaceAll('\\', '/')],
        },
      },
    ],
    [
      'expo-location',
      {
        // A walk starts in the foreground, so the "always" permission is never needed.
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    [
      'react-native-audio-api',
      { androidForegroundService: false, disableFFmpeg: true, disableStaticExternalLibs: true },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
    [
      'expo-localization',
      { supportedLocales: { ios: languages.map(toIosLanguage), android: languages } },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    'expo-speech-recognition',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
  ],
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
};

export default config;
