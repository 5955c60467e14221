const DEV_API_PORT = 8000;

/**
 * Returns `configuredUrl`. Without one, a development build finds the server on `metroHost`, the
 * address that served its bundle, such as `192.0.2.7:8081`.
 */
export function getApiUrl(
  configuredUrl: string | undefined,
  metroHost: string | undefined,
): string {
  if (configuredUrl) return configuredUrl;
  if (!metroHost) throw new Error('EXPO_PUBLIC_API_URL is not set and the Metro host is unknown');
  return `http://${metroHost.replace(/:\d+$/, '')}:${DEV_API_PORT}`;
}
