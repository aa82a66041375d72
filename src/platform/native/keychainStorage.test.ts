import * as Keychain from 'react-native-keychain';

import { keychainStorage } from './keychainStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

it('stores a secret for this device only', async () => {
  await keychainStorage.setItem('session', 'secret');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith('session', 'secret', {
    service: 'covestly.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

it('returns null for a missing secret', async () => {
  jest.mocked(Keychain.getGenericPassword).mockResolvedValue(false);

  expect(await keychainStorage.getItem('session')).toBeNull();
});

it('removes only the service of the key', async () => {
  await keychainStorage.removeItem('appLock');

  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({ service: 'covestly.appLock' });
});
