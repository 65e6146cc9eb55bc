import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type UserCredential,
} from 'firebase/auth';
import type { DeviceServices } from '../../platform/PlatformServices';
import type { KeyValueStorage } from '../../platform/storage';
import { Mutex } from '../../utils/Mutex';
import { Observable } from '../../utils/Observable';
import { withTimeout } from '../../utils/withTimeout';
import { Account, GUEST_ACCOUNT_ID } from '../account/Account';
import { openAccount } from '../account/openAccount';
import type { FirebaseClient } from '../firebase/createFirebaseClient';
import { BiometricLock } from './BiometricLock';
import type { Credentials } from './credentials';

const ACCOUNT_ID_KEY = 'accountId';
const AUTH_TIMEOUT_MS = 15_000;

export type SessionState =
  | { status: 'restoring' }
  | { status: 'failed'; error: unknown }
  | { status: 'signedOut'; hasExpired: boolean }
  | { status: 'active'; account: Account };

/** Signs in and out, and keeps exactly one account open. */
export class SessionManager {
  readonly state = new Observable<SessionState>({ status: 'restoring' });
  readonly lock: BiometricLock;
  private readonly storage: KeyValueStorage;
  private readonly mutex = new Mutex();
  private unsubscribeFromAuth: (() => void) | null = null;

  constructor(
    private readonly device: DeviceServices,
    private readonly firebase: FirebaseClient,
  ) {
    this.storage = device.openStorage('session');
    this.lock = new BiometricLock(device, () => this.requirePassword());
  }

  /** Starts from the stored account id, because Firebase Auth blocks on a stalled network. */
  restoreSession(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        const accountId = await this.storage.getItem(ACCOUNT_ID_KEY);
        if (!accountId) {
          this.state.setValue({ status: 'signedOut', hasExpired: false });
        } else if (!this.getAccount()) {
          await this.lock.openAccount(accountId, { hasEnteredPassword: false });
          await this.activateAccount(accountId);
        }
        this.unsubscribeFromAuth ??= onAuthStateChanged(this.firebase.auth, () => {
          this.closeExpiredSession().catch(this.device.reportError);
        });
      } catch (error) {
        this.device.reportError(error);
        this.state.setValue({ status: 'failed', error });
      }
    });
  }

  signIn({ email, password }: Credentials): Promise<Account> {
    return this.completeSignIn(signInWithEmailAndPassword(this.firebase.auth, email, password));
  }

  signUp({ email, password }: Credentials): Promise<Account> {
    return this.completeSignIn(createUserWithEmailAndPassword(this.firebase.auth, email, password));
  }

  continueAsGuest(): Promise<Account> {
    return this.switchAccount(GUEST_ACCOUNT_ID);
  }

  sendPasswordReset(email: string, language: string): Promise<void> {
    this.firebase.auth.languageCode = language;
    return withTimeout(sendPasswordResetEmail(this.firebase.auth, email), AUTH_TIMEOUT_MS);
  }

  /** Pending changes stay on the device, and are sent when the same account signs in again. */
  signOut(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const account = await this.deactivateAccount({ hasExpired: false });
      await signOut(this.firebase.auth);
      await this.device.notifier.cancelAllNotifications();
      await account?.clearCachedData();
    });
  }

  /** Signs out of an account that the server has deleted, and removes its data from the device. */
  eraseAccount(account: Account): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.getAccount() === account) {
        await this.deactivateAccount({ hasExpired: false });
        await signOut(this.firebase.auth);
      }
      await this.device.notifier.cancelAllNotifications();
      await account.clearAllData();
    });
  }

  /** Returns to the sign-in screen, and keeps the account's local data. */
  requirePassword(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.deactivateAccount({ hasExpired: true });
      await signOut(this.firebase.auth);
    });
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.unsubscribeFromAuth?.();
      this.unsubscribeFromAuth = null;
      await this.getAccount()?.close();
      this.state.setValue({ status: 'restoring' });
    });
  }

  getAccount(): Account | null {
    const state = this.state.getValue();
    return state.status === 'active' ? state.account : null;
  }

  private async completeSignIn(request: Promise<UserCredential>): Promise<Account> {
    const { user } = await withTimeout(request, AUTH_TIMEOUT_MS);
    return this.switchAccount(user.uid);
  }

  private switchAccount(accountId: string): Promise<Account> {
    return this.mutex.runExclusive(async () => {
      // A session that expired or was locked out leaves its notifications on the device.
      await this.device.notifier.cancelAllNotifications();
      await this.storage.setItem(ACCOUNT_ID_KEY, accountId);
      await this.lock.openAccount(accountId, { hasEnteredPassword: true });
      return this.activateAccount(accountId);
    });
  }

  private async activateAccount(accountId: string): Promise<Account> {
    await this.getAccount()?.close();
    const account = await openAccount(this.device, this.firebase, accountId);
    account.sync.downloadStatus.subscribe(({ phase }) => {
      if (phase === 'accountDeleted') {
        this.eraseAccount(account).catch(this.device.reportError);
      }
    });
    this.state.setValue({ status: 'active', account });
    return account;
  }

  private async deactivateAccount({
    hasExpired,
  }: {
    hasExpired: boolean;
  }): Promise<Account | null> {
    const account = this.getAccount();
    await this.storage.removeItem(ACCOUNT_ID_KEY);
    this.state.setValue({ status: 'signedOut', hasExpired });
    this.lock.closeAccount();
    await account?.close();
    return account;
  }

  private closeExpiredSession(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const account = this.getAccount();
      if (account && !account.isGuest && this.firebase.auth.currentUser?.uid !== account.id) {
        await this.deactivateAccount({ hasExpired: true });
      }
    });
  }
}
