import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStore } from '../DeviceServices';

const ACCOUNT_NAME = 'aftermark';

export function createKeychainStore(): KeyValueStore {
  return {
    async getItem(key) {
      const entry = await getGenericPassword({ service: key });
      return entry ? entry.password : null;
    },
    async setItem(key, value) {
      // Background sync reads the entries while the phone is locked, without a prompt.
      const result = await setGenericPassword(ACCOUNT_NAME, value, {
        service: key,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) throw new Error(`The keychain did not store ${key}`);
    },
    async removeItem(key) {
      await resetGenericPassword({ service: key });
    },
  };
}
