import Constants from 'expo-constants';

interface ServerSettings {
  apiUrl?: string;
  apiPort?: number | string;
}

/** Returns the configured address or, in development, the machine that serves the bundle. */
export function getApiUrl(): string {
  const { apiUrl, apiPort }: ServerSettings = Constants.expoConfig?.extra ?? {};
  if (!__DEV__ && !apiUrl?.startsWith('https://')) {
    throw new Error(`extra.apiUrl must be an HTTPS address in a release build, got ${apiUrl}`);
  }
  if (apiUrl) return apiUrl.replace(/\/+$/, '');

  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri || !apiPort)
    throw new Error('extra.apiUrl must be set when no bundler serves the app');
  return `http://${hostUri.replace(/:\d+$/, '')}:${apiPort}`;
}
