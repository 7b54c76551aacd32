import * as Keychain from 'react-native-keychain';
import type { KeyValueStore } from '../KeyValueStore';

export function createNativeKeychainStore(): KeyValueStore {
  return {
    async getItem(key) {
      const item = await Keychain.getGenericPassword({ service: key });
      return item ? item.password : null;
    },

    async setItem(key, value) {
      await Keychain.setGenericPassword(key, value, {
        service: key,
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },

    async removeItem(key) {
      await Keychain.resetGenericPassword({ service: key });
    },
  };
}
