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
    DatePicker: jest.fn().mockReturnValue(null),
    deviceFiles: {
      downloadFile: jest.fn().mockResolvedValue('file:///cache/download'),
      hasFile: jest.fn().mockResolvedValue(true),
      inspectFile: jest
        .fn()
        .mockResolvedValue({ sizeBytes: 2048, header: new TextEncoder().encode('%PDF-1.7') }),
      shareFile: jest.fn().mockResolvedValue(undefined),
      removeFile: jest.fn(),
      removeTemporaryFiles: jest.fn(),
      removeResizedPhotos: jest.fn(),
    },
    PdfView: jest.fn().mockReturnValue(null),
    requestPhotoPermission: jest.fn().mockResolvedValue(true),
    secretStorage: createMemorySecretStorage(),
  };
}
