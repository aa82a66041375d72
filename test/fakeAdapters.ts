import type { Adapters } from '../src/platform/adapters';
import type { SecretKey, SecretStorage } from '../src/platform/secretStorage';

function createMemorySecretStorage(): SecretStorage {
  const secrets = new Map<SecretKey, string>();
  return {
    getItem: (key) => Promise.resolve(secrets.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void secrets.set(key, value)),
    removeItem: (key) => Promise.resolve(void secrets.delete(key)),
  };
}

/** Each function is a Jest mock, except those of the in-memory keychain. */
export function createFakeAdapters(): Adapters {
  return {
    apiUrl: 'https://api.covestly.test',
    biometrics: {
      authenticate: jest.fn().mockResolvedValue('succeeded'),
      setAppSwitcherProtection: jest.fn().mockResolvedValue(undefined),
    },
    crashReporter: { start: jest.fn(), reportError: jest.fn() },
    createUploadPart: jest.fn().mockResolvedValue(new Blob(['content'])),
    pushNotifications: {
      getPermission: jest.fn().mockResolvedValue('denied'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      getDeviceToken: jest.fn().mockResolvedValue({ token: 'device-token', platform: 'ios' }),
      addTokenListener: jest.fn(() => jest.fn()),
      addTapListener: jest.fn(() => jest.fn()),
      dismissAll: jest.fn().mockResolvedValue(undefined),
    },
    secretStorage: createMemorySecretStorage(),
  };
}
