import { Platform } from 'react-native';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'com.tallybin.app.session';
const ACCOUNT = 'session';

/** @returns {import('./types').SecureStorage} */
export function createSecureStorage() {
  return {
    async readSecret() {
      try {
        const credentials = await getGenericPassword({ service: SERVICE });
        return credentials ? credentials.password : null;
      } catch (error) {
        // Android's Keystore can lose a key permanently, and the next sign-in replaces the entry.
        // On iOS the keychain is only locked, so a later read succeeds.
        if (Platform.OS === 'android') {
          return null;
        }
        throw error;
      }
    },

    async writeSecret(secret) {
      await setGenericPassword(ACCOUNT, secret, {
        service: SERVICE,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },

    async clearSecret() {
      await resetGenericPassword({ service: SERVICE });
    },
  };
}
