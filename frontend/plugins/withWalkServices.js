const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

/**
 * Notifee declares its service as `shortService`, which Android ends after three minutes.
 * It stops when the user closes the app, as the location service does.
 */
function addNotifeeService(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  const name = 'app.notifee.core.ForegroundService';
  AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
  application.service = [
    ...(application.service ?? []).filter((service) => service.$['android:name'] !== name),
    {
      $: {
        'android:name': name,
        'android:foregroundServiceType': 'mediaPlayback',
        'android:stopWithTask': 'true',
        'tools:replace': 'android:foregroundServiceType',
      },
    },
  ];
  return config;
}

/** Replaces the list, to which expo-task-manager adds a `fetch` mode that the app never uses. */
function setBackgroundModes(config) {
  config.modResults.UIBackgroundModes = ['audio', 'location'];
  return config;
}

/** Keeps guidance running while the screen is locked. */
module.exports = function withWalkServices(config) {
  return withInfoPlist(withAndroidManifest(config, addNotifeeService), setBackgroundModes);
};
