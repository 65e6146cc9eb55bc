import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { createMemoryStorageFactory } from '../../dev/fakes/MemoryStorage';
import { Account } from '../../src/services/account/Account';
import { ServerConnection } from '../../src/services/firebase/ServerConnection';

/** Returns an Account with no server, whose cache holds the actor's profile. Sync is not started. */
export async function createLocalAccount(
  actor,
  device = createFakeDevice(createMemoryStorageFactory()),
  transports = {},
) {
  const account = new Account(device, new ServerConnection(null, actor.id), transports);
  await account.loadLocalState();
  await account.database.cache.mergeRecords([{ collection: 'profiles', record: actor }]);
  return account;
}
