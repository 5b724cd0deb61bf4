import * as Keychain from 'react-native-keychain';
import type { SecureStorage } from '../services';

const KEYCHAIN_ITEM = { service: 'com.stayline.app.session' };
const KEYCHAIN_USERNAME = 'session';

export function createSecureStorage(): SecureStorage {
  return {
    async readSecret() {
      const credentials = await Keychain.getGenericPassword(KEYCHAIN_ITEM);
      return credentials ? credentials.password : null;
    },

    async writeSecret(secret) {
      const result = await Keychain.setGenericPassword(KEYCHAIN_USERNAME, secret, {
        ...KEYCHAIN_ITEM,
        // Background sync reads the item while the phone is locked, with no user to prompt.
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`setGenericPassword did not store service "${KEYCHAIN_ITEM.service}"`);
      }
    },

    async clearSecret() {
      await Keychain.resetGenericPassword(KEYCHAIN_ITEM);
    },
  };
}
