import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../keychain';

function getServiceName(accountId: string): string {
  return `dukanike.messaging.${accountId}`;
}

export const nativeKeychain: Keychain = {
  async getSecret(accountId) {
    const item = await getGenericPassword({ service: getServiceName(accountId) });
    return item ? item.password : null;
  },

  async setSecret(accountId, secret) {
    const result = await setGenericPassword(accountId, secret, {
      service: getServiceName(accountId),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error('setGenericPassword returned false');
    }
  },

  async removeSecret(accountId) {
    await resetGenericPassword({ service: getServiceName(accountId) });
  },
};
