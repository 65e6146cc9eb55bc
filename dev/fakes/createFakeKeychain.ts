import type { Keychain } from '../../src/platform/keychain';
import type { KeyValueStorage } from '../../src/platform/storage';

export function createFakeKeychain(storage: KeyValueStorage): Keychain {
  return {
    getSecret: accountId => storage.getItem(accountId),
    setSecret: (accountId, secret) => storage.setItem(accountId, secret),
    removeSecret: accountId => storage.removeItem(accountId),
  };
}
