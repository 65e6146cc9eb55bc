/** One secret per account. It stays on this device, and survives sign-out. */
export interface Keychain {
  /** Resolves to null only when no secret is stored. A failed read rejects. */
  getSecret(accountId: string): Promise<string | null>;
  setSecret(accountId: string, secret: string): Promise<void>;
  removeSecret(accountId: string): Promise<void>;
}
