import type { DeviceServices } from '../../platform/PlatformServices';
import type { FirebaseClient } from '../firebase/createFirebaseClient';
import { createTransports } from '../firebase/createTransports';
import { ServerConnection } from '../firebase/ServerConnection';
import { watchStaffAccess } from '../jobs/watchStaffAccess';
import { Account, GUEST_ACCOUNT_ID } from './Account';
import { discardOrphanedUploads } from './discardOrphanedUploads';
import { importGuestData } from './importGuestData';

async function loadAccount(
  device: DeviceServices,
  firebase: FirebaseClient,
  accountId: string,
): Promise<Account> {
  const connection = new ServerConnection(firebase, accountId);
  const account = new Account(device, connection, createTransports(connection));
  await account.loadLocalState();
  return account;
}

/** Loads an account from local storage, and starts its sync. It never waits for the network. */
export async function openAccount(
  device: DeviceServices,
  firebase: FirebaseClient,
  accountId: string,
): Promise<Account> {
  const account = await loadAccount(device, firebase, accountId);
  if (!account.isGuest) {
    await importGuestData(await loadAccount(device, firebase, GUEST_ACCOUNT_ID), account);
  }
  await discardOrphanedUploads(account);
  if (!account.isGuest) {
    watchStaffAccess(account);
    account.sync.start();
  }
  return account;
}
