import Constants from 'expo-constants';

interface ServerSettings {
  apiUrl?: string;
  apiPort?: number | string;
}

/** Returns the configured address or, in development, the machine that serves the bundle. */
export function getApiUrl(): string {
  const { apiUrl, apiPort }: ServerSettings = Constants.expoConfig?.extra ?? {};
  if (apiUrl) return apiUrl.replace(/\/+$/, '');

  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri || !apiPort) throw new Error('extra.apiUrl must be set in a release build');
  return `http://${hostUri.replace(/:\d+$/, '')}:${apiPort}`;
}
