import { Base64 } from 'js-base64';
import nacl from 'tweetnacl';
import type { Keychain } from '../../src/platform/keychain';
import { Account } from '../../src/services/account/Account';
import type { DeviceKey } from '../../src/services/messaging/Keyring';
import { hashText } from '../../src/services/messaging/textCipher';
import { TEST_LOGINS } from './testLogins';

/** Derived from the uid, so that the seed and every preview tab hold the same key. */
export function createTestLoginSecret(accountId: string): string {
  const { publicKey, secretKey } = nacl.box.keyPair.fromSecretKey(
    hashText(accountId).slice(0, nacl.box.secretKeyLength),
  );
  return JSON.stringify({
    publicKey: Base64.fromUint8Array(publicKey),
    secretKey: Base64.fromUint8Array(secretKey),
    isPublished: true,
  } satisfies DeviceKey);
}

/** Pre-fills the keychain for a test login. Any other account makes a new key in each tab. */
export function withTestLoginKeys(keychain: Keychain, getAccount: () => Account | null): Keychain {
  return {
    ...keychain,
    async getSecret(accountId) {
      const email = getAccount()?.connection.firebase.auth.currentUser?.email;
      const isTestLogin = Object.values(TEST_LOGINS).some(login => login.email === email);
      if (isTestLogin && !(await keychain.getSecret(accountId))) {
        await keychain.setSecret(accountId, createTestLoginSecret(accountId));
      }
      return keychain.getSecret(accountId);
    },
  };
}
