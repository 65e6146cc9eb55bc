import { randomBytes } from 'node:crypto';
import { addVehicle, createVehicleFields } from '../../dev/client/factories';
import { waitUntil } from '../../dev/client/waitUntil';
import { createRecord } from '../../domain/records/recordWrites';
import { runRecordTransaction } from '../../functions/src/database/runRecordTransaction';
import { createMutationTransport } from '../../src/services/firebase/createMutationTransport';
import { seedServerRecord } from '../support/rulesActors';
import { fetchServerRecord, updateServerRecord } from '../support/serverRecords';
import { createSecondDevice, createTestAccount, createTestRepair } from '../support/testClients';

import '../support/connectAdminSdk';

describe('two phones that edit one vehicle', () => {
  async function createConflict() {
    const firstPhone = await createTestAccount();
    const vehicle = createVehicleFields();
    await firstPhone.saveRecord('vehicles', vehicle);
    const secondPhone = await createSecondDevice(firstPhone);
    const { outbox } = secondPhone.account;

    secondPhone.device.isOnline.setValue(false);
    await outbox.saveRecord('vehicles', { ...vehicle, odometerKm: 222 });
    await firstPhone.saveRecord('vehicles', { ...vehicle, odometerKm: 111 });
    secondPhone.device.isOnline.setValue(true);
    await secondPhone.waitForOutbox();
    return { secondPhone, vehicleId: vehicle.id, losingEntry: outbox.queue.getEntries()[0] };
  }

  it('keep the losing edit as a rejected entry', async () => {
    const { losingEntry } = await createConflict();

    expect(losingEntry).toMatchObject({
      rejection: { code: 'version_conflict' },
      write: { record: { odometerKm: 222 } },
    });
  });

  it('can apply the losing edit again', async () => {
    const { secondPhone, vehicleId, losingEntry } = await createConflict();

    await secondPhone.account.outbox.retryEntry(losingEntry.id);
    await secondPhone.waitForOutbox();

    expect(await fetchServerRecord('vehicles', vehicleId)).toMatchObject({
      odometerKm: 222,
      version: 3,
    });
  });
});

it('accepts a replayed record write', async () => {
  const { account } = await createTestAccount();
  const transport = createMutationTransport(account.connection);
  const write = createRecord('vehicles', {
    ...createVehicleFields(),
    readScopes: [`user:${account.id}`],
  });
  await transport.sendRecord('mutation', write);

  expect(await transport.sendRecord('mutation', write)).toMatchObject({ rejection: null });
});

it('downloads a collection larger than one page', async () => {
  const client = await createTestAccount();
  const ownership = {
    ownerId: client.account.id,
    readScopes: [`user:${client.account.id}`],
    updatedAt: new Date('2026-01-01'),
  };
  await Promise.all(
    Array.from({ length: 230 }, () =>
      seedServerRecord('vehicles', { ...createVehicleFields(), ...ownership }),
    ),
  );

  const secondPhone = await createSecondDevice(client);

  expect(await secondPhone.account.database.queryRecords('vehicles')).toHaveLength(230);
});

describe('more changes than a listener holds', () => {
  /** One commit, so that every record has the same updatedAt. */
  function addServerVehicles({ account }, count) {
    const ownership = { ownerId: account.id, readScopes: [`user:${account.id}`] };
    const writes = Array.from({ length: count }, () =>
      createRecord('vehicles', { ...createVehicleFields(), ...ownership }),
    );
    return runRecordTransaction(async transaction => transaction.stageWrites(writes));
  }

  const countVehicles = async ({ account }) =>
    (await account.database.queryRecords('vehicles')).length;

  it('are all stored before a returning phone is up to date', async () => {
    const client = await createTestAccount();
    client.device.isOnline.setValue(false);
    await addServerVehicles(client, 230);

    client.device.isOnline.setValue(true);
    await client.waitForDownload();

    expect(await countVehicles(client)).toBe(230);
  });

  it('all reach a connected phone', async () => {
    const client = await createTestAccount();

    await addServerVehicles(client, 230);

    await waitUntil(() => client.account.sync.downloadStatus.getValue().downloadedCount >= 230);
    expect(await countVehicles(client)).toBe(230);
  });

  it('are not downloaded again after the next change', async () => {
    const client = await createTestAccount();
    await addServerVehicles(client, 230);
    await waitUntil(async () => (await countVehicles(client)) === 230);

    // Snapshots are handled in order, so the second change arrives after any download for the first.
    for (const expectedCount of [231, 232]) {
      await addServerVehicles(client, 1);
      await waitUntil(async () => (await countVehicles(client)) === expectedCount);
    }

    expect(client.account.sync.downloadStatus.getValue().downloadedCount).toBe(230);
  });
});

it('does not download unchanged records after a restart', async () => {
  const client = await createTestAccount();
  await addVehicle(client);

  await client.restart();
  await client.waitForDownload();

  expect(client.account.sync.downloadStatus.getValue().downloadedCount).toBe(0);
});

it('downloads a corrupt cached record again', async () => {
  const client = await createTestAccount();
  const vehicleId = await addVehicle(client);
  client.device.isOnline.setValue(false);
  await client.device
    .openStorage(`records-${client.account.id}`)
    .setItem(`record/vehicles/${vehicleId}`, '{"id');
  await client.restart();
  await client.account.database.queryRecords('vehicles');

  client.device.isOnline.setValue(true);
  await client.waitForDownload();

  expect(client.account.sync.downloadStatus.getValue().downloadedCount).toBe(1);
});

it("purges a business's records when its scope is revoked", async () => {
  const { owner, jobId } = await createTestRepair('requested');
  const { id, database } = owner.account;

  await updateServerRecord('profiles', id, { grantedScopes: [`user:${id}`] });

  await waitUntil(async () => !(await database.findRecord('jobs', jobId)));
  expect(
    await owner.device.openStorage(`records-${id}`).getItem(`record/jobs/${jobId}`),
  ).toBeNull();
});

it('transfers a file of several chunks to another phone unchanged', async () => {
  const client = await createTestAccount();
  const data = randomBytes(450_001).toString('base64');
  const photoId = await client.account.files.importFile({
    uri: `data:image/jpeg;base64,${data}`,
    mimeType: 'image/jpeg',
  });
  await addVehicle(client, { photoId });
  await client.waitForUploads();

  const { account, device } = await createSecondDevice(client);

  expect(await device.fileSystem.readBase64(await account.files.fetchFile(photoId))).toBe(data);
});
