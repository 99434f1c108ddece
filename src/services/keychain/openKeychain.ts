import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { OpenKeychain } from './types';

export const openKeychain: OpenKeychain = (name) => {
  const service = `qrpay.${name}`;
  return {
    async read() {
      const entry = await getGenericPassword({ service });
      return entry ? entry.password : null;
    },
    async write(secret) {
      const saved = await setGenericPassword(name, secret, {
        service,
        // A token refresh can finish just after the phone locks, and must still be saved.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!saved) throw new Error('The keychain did not save the secret');
    },
    async clear() {
      await resetGenericPassword({ service });
    },
  };
};
