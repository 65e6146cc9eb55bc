import { Base64 } from 'js-base64';
import nacl from 'tweetnacl';
import { z } from 'zod';
import { publicKeySchema } from '../../../domain/messaging/thread';
import type { Keychain } from '../../platform/keychain';
import { Mutex } from '../../utils/Mutex';
import { parseJson } from '../../utils/parseJson';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';

const deviceKeySchema = z.object({
  publicKey: publicKeySchema,
  secretKey: z.base64(),
  /** Once true, only the user publishes the key again, so two phones never alternate. */
  isPublished: z.boolean(),
});
export type DeviceKey = z.infer<typeof deviceKeySchema>;

interface KeyringOptions {
  accountId: string;
  keychain: Keychain;
  sendPublicKey(publicKey: string): Promise<unknown>;
}

/** One account's key pair on this phone. */
export class Keyring {
  readonly accountId: string;
  private readonly keychainMutex = new Mutex();
  private readonly publicationMutex = new Mutex();
  private readonly derivationMutex = new Mutex();
  private readonly sharedKeys = new Map<string, Promise<Uint8Array>>();
  private deviceKey: DeviceKey | null = null;

  constructor(private readonly options: KeyringOptions) {
    this.accountId = options.accountId;
  }

  async getPublicKey(): Promise<string> {
    return (await this.loadKey()).publicKey;
  }

  /** A derivation takes up to 90 ms without a JIT, so each runs once, in its own task. */
  async getSharedKey(peerKey: string): Promise<Uint8Array> {
    const { secretKey } = await this.loadKey();
    const sharedKey =
      this.sharedKeys.get(peerKey) ??
      this.derivationMutex.runExclusive(async () => {
        await yieldToEventLoop();
        return nacl.box.before(Base64.toUint8Array(peerKey), Base64.toUint8Array(secretKey));
      });
    this.sharedKeys.set(peerKey, sharedKey);
    return sharedKey;
  }

  /** True when another phone has put its key on the profile since this phone did. */
  async isSuperseded(profileKey: string | null): Promise<boolean> {
    const { isPublished, publicKey } = await this.loadKey();
    return isPublished && profileKey !== null && profileKey !== publicKey;
  }

  /** Does nothing when this phone has published its key before. */
  publishNewKey(): Promise<void> {
    return this.publicationMutex.runExclusive(async () => {
      if (!(await this.loadKey()).isPublished) {
        await this.publishKey();
      }
    });
  }

  /** Makes this phone the one for which new messages are encrypted. */
  async publishKey(): Promise<void> {
    const key = await this.loadKey();
    await this.options.sendPublicKey(key.publicKey);
    await this.saveKey({ ...key, isPublished: true });
  }

  /** A failed keychain read rejects, and never replaces the stored key. */
  private loadKey(): Promise<DeviceKey> {
    return this.keychainMutex.runExclusive(async () => {
      this.deviceKey ??= parseJson(
        await this.options.keychain.getSecret(this.accountId),
        deviceKeySchema,
      );
      return this.deviceKey ?? this.createKey();
    });
  }

  private createKey(): Promise<DeviceKey> {
    const { publicKey, secretKey } = nacl.box.keyPair();
    return this.saveKey({
      publicKey: Base64.fromUint8Array(publicKey),
      secretKey: Base64.fromUint8Array(secretKey),
      isPublished: false,
    });
  }

  private async saveKey(key: DeviceKey): Promise<DeviceKey> {
    await this.options.keychain.setSecret(this.accountId, JSON.stringify(key));
    this.deviceKey = key;
    return key;
  }
}
