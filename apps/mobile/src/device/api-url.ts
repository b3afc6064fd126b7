const DEFAULT_DEVELOPMENT_PORT = '3000';

/** Returns `EXPO_PUBLIC_API_URL`, or else the API server on `metroHostname`, which is undefined in a release build. */
export function resolveApiUrl(metroHostname: string | undefined): string {
  const configuredUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  if (!metroHostname) {
    throw new Error('EXPO_PUBLIC_API_URL must be set in a build that is not served by Metro');
  }
  return `http://${metroHostname}:${process.env.EXPO_PUBLIC_API_PORT || DEFAULT_DEVELOPMENT_PORT}`;
}
