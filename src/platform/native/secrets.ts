import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {SecretStore} from '../types';

const KEYCHAIN_ITEM = {service: 'com.pitchlight.app.session'};

export const secrets: SecretStore = {
  async readSecret() {
    try {
      const credentials = await getGenericPassword(KEYCHAIN_ITEM);
      return credentials ? credentials.password : null;
    } catch {
      // Android can invalidate the Keystore key. Signing in again replaces the unreadable item.
      return null;
    }
  },

  async writeSecret(value) {
    await setGenericPassword('session', value, {
      ...KEYCHAIN_ITEM,
      // A token refresh can finish while the screen is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async deleteSecret() {
    await resetGenericPassword(KEYCHAIN_ITEM);
  },
};
