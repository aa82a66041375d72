import Constants from 'expo-constants';

import { getApiUrl } from './apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: null }));

function setExpoConfig(expoConfig: object) {
  Object.assign(Constants, { expoConfig });
}

it('uses the configured address, without a trailing slash', () => {
  setExpoConfig({ hostUri: '192.168.1.20:8081', extra: { apiUrl: 'https://api.example.com/' } });

  expect(getApiUrl()).toBe('https://api.example.com');
});

it('uses the host of the bundler in development', () => {
  setExpoConfig({ hostUri: '192.168.1.20:8081', extra: { apiPort: 8080 } });

  expect(getApiUrl()).toBe('http://192.168.1.20:8080');
});

it('names the missing setting in a release build', () => {
  setExpoConfig({ extra: { apiPort: 8080 } });

  expect(getApiUrl).toThrow('extra.apiUrl');
});
