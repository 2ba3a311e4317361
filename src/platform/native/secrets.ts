import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {SecretStore} from '../types';

const KEYCHAIN_ITEM = {service: 'com.pitchlight.app.session'};
const MARKER_KEY = 'hasWrittenSecret';

/** The iOS keychain outlives an uninstall and this storage does not, so a reinstall starts signed out. */
const installStorage = createAsyncStorage('install');

export const secrets: SecretStore = {
  async readSecret() {
    if ((await installStorage.getItem(MARKER_KEY)) === null) {
      return null;
    }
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
    await installStorage.setItem(MARKER_KEY, 'true');
  },

  async deleteSecret() {
    await resetGenericPassword(KEYCHAIN_ITEM);
  },
};
