const DEV_API_PORT = 8000;

type BuildInfo = {
  configuredUrl: string | undefined;
  /** The address that Metro served the bundle from, such as `192.0.2.7:8081`. */
  metroHost: string | undefined;
  isRelease: boolean;
};

/** Returns the server's address. A development build finds it on the machine that runs Metro. */
export function getApiUrl({ configuredUrl, metroHost, isRelease }: BuildInfo): string {
  if (isRelease && !configuredUrl?.startsWith('https://')) {
    throw new Error(
      `A release build needs an https:// EXPO_PUBLIC_API_URL, got "${configuredUrl}"`,
    );
  }
  if (configuredUrl) return configuredUrl;
  if (!metroHost) throw new Error('EXPO_PUBLIC_API_URL is not set and the Metro host is unknown');
  return `http://${metroHost.replace(/:\d+$/, '')}:${DEV_API_PORT}`;
}
