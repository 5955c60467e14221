const { getDefaultConfig } = require('expo/metro-config');

// Requests carry locations, photos and the session token, so a release never sends them in clear.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
  throw new Error(`A release build needs an https:// EXPO_PUBLIC_API_URL; it is "${apiUrl ?? ''}"`);
}

module.exports = getDefaultConfig(__dirname);
