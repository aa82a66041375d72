import * as Keychain from 'react-native-keychain';

import type { SecretKey, SecretStorage } from '../secretStorage';

function getServiceName(key: SecretKey): string {
  return `covestly.${key}`;
}

export const keychainStorage: SecretStorage = {
  async getItem(key) {
    const credentials = await Keychain.getGenericPassword({ service: getServiceName(key) });
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    await Keychain.setGenericPassword(key, value, {
      service: getServiceName(key),
      // A token refresh can finish after the screen locks, and must still be stored.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async removeItem(key) {
    await Keychain.resetGenericPassword({ service: getServiceName(key) });
  },
};
