import Constants from 'expo-constants';

import { getApiUrl } from './apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: null }));

function setExpoConfig(expoConfig: object) {
  Object.assign(Constants, { expoConfig });
}

afterEach(() => Object.assign(globalThis, { __DEV__: true }));

it('uses the configured address, without a trailing slash', () => {
  setExpoConfig({ hostUri: '192.168.1.20:8081', extra: { apiUrl: 'https://api.example.com/' } });

  expect(getApiUrl()).toBe('https://api.example.com');
});

it('uses the host of the bundler in development', () => {
  setExpoConfig({ hostUri: '192.168.1.20:8081', extra: { apiPort: 8080 } });

  expect(getApiUrl()).toBe('http://192.168.1.20:8080');
});

it('names the missing setting when no bundler serves the app', () => {
  setExpoConfig({ extra: { apiPort: 8080 } });

  expect(getApiUrl).toThrow('extra.apiUrl');
});

it('refuses an HTTP address in a release build', () => {
  setExpoConfig({ extra: { apiUrl: 'http://api.example.com' } });
  Object.assign(globalThis, { __DEV__: false });

  expect(getApiUrl).toThrow('HTTPS');
});
