import { addVehicle, createVehicleFields } from '../../dev/client/factories';
import { waitUntil } from '../../dev/client/waitUntil';
import { fetchServerRecord } from '../support/serverRecords';
import { createSecondDevice, createTestAccount } from '../support/testClients';

async function createOfflineAccount() {
  const client = await createTestAccount();
  client.device.isOnline.setValue(false);
  return client;
}

/** Reconnects with a full record cache, and returns its storage once a write has failed. */
async function reconnectWithFullDisk({ account, device }) {
  const storage = device.openStorage(`records-${account.id}`);
  await account.sync.state.waitForWrites();
  storage.isFull = true;
  device.isOnline.setValue(true);
  await waitUntil(() => account.sync.downloadStatus.getValue().phase === 'failed');
  return storage;
}

async function freeDisk(client, storage) {
  storage.isFull = false;
  client.account.sync.restartTransfers();
  await client.waitForOutbox();
  await client.waitForDownload();
  client.device.reportedErrors.splice(0).forEach(error => expect(error.message).toMatch('full'));
}

describe('a full disk', () => {
  it('applies a command once when its response cannot be stored', async () => {
    const client = await createOfflineAccount();
    const { id, outbox } = client.account;
    await outbox.submitCommand('updateProfile', { name: 'Aline Ingabire' });
    const storage = await reconnectWithFullDisk(client);
    // The download and the Outbox sender each report one failed write.
    await waitUntil(() => client.device.reportedErrors.length >= 2);

    await freeDisk(client, storage);

    expect(await fetchServerRecord('profiles', id)).toMatchObject({
      name: 'Aline Ingabire',
      version: 2,
    });
  });

  it('downloads a record that it could not store once there is space', async () => {
    const client = await createTestAccount();
    const { id, database, sync } = client.account;
    const storage = client.device.openStorage(`records-${id}`);
    storage.isFull = true;
    const vehicleId = await addVehicle(await createSecondDevice(client));
    await waitUntil(() => sync.downloadStatus.getValue().phase === 'failed');

    await freeDisk(client, storage);

    expect(await database.queryRecords('vehicles')).toMatchObject([{ id: vehicleId }]);
  });
});

it('sends the entries that follow a corrupt Outbox entry', async () => {
  const client = await createOfflineAccount();
  const { id, outbox } = client.account;
  await outbox.saveRecord('vehicles', createVehicleFields());
  await outbox.submitCommand('updateProfile', { name: 'Aline Ingabire' });
  await client.device
    .openStorage(`outbox-${id}`)
    .setItem(outbox.queue.getEntries()[0].id, '{"form');

  await client.restart();
  client.device.isOnline.setValue(true);
  await client.waitForOutbox();

  expect(await fetchServerRecord('profiles', id)).toMatchObject({ name: 'Aline Ingabire' });
});
