import { signOut } from 'firebase/auth';
import { addVehicle, createVehicleFields } from '../../dev/client/factories';
import { waitUntil } from '../../dev/client/waitUntil';
import { createSamplePhoto } from '../../dev/seed/createSamplePhoto';
import { fetchServerRecord } from '../support/serverRecords';
import { createTestAccount, createTestClient, createTestLogin } from '../support/testClients';

async function createAccountWithPendingVehicle() {
  const client = await createTestAccount();
  const vehicle = createVehicleFields();
  client.device.isOnline.setValue(false);
  await client.account.outbox.saveRecord('vehicles', vehicle);
  return { client, vehicleId: vehicle.id };
}

it('sends pending changes when the same account signs in again', async () => {
  const { client, vehicleId } = await createAccountWithPendingVehicle();
  await client.session.signOut();
  client.device.isOnline.setValue(true);

  await client.signIn(client.login);
  await client.waitForOutbox();

  expect(await fetchServerRecord('vehicles', vehicleId)).toMatchObject({ plate: 'RAD 482 K' });
});

it("hides one account's pending changes from the next account", async () => {
  const { client } = await createAccountWithPendingVehicle();
  await client.session.signOut();
  client.device.isOnline.setValue(true);

  await client.signUp(createTestLogin());

  expect(await client.account.database.queryRecords('vehicles')).toEqual([]);
});

it("cancels a locked-out account's reminders when the next account opens", async () => {
  const client = await createTestAccount();
  const { notifier } = client.device;
  const reminder = { id: 'reminder', title: 'Insurance', body: 'RAD 482 K', data: {} };
  await notifier.scheduleNotification(reminder, Date.now() + 60_000);
  await client.session.requirePassword();

  await client.session.continueAsGuest();

  expect(await notifier.getScheduledIds()).toEqual([]);
});

it('clears cached records at sign-out', async () => {
  const client = await createTestAccount();
  const storage = client.device.openStorage(`records-${client.account.id}`);
  await addVehicle(client);

  await client.session.signOut();

  expect(await storage.getAllKeys()).toEqual([]);
});

it('keeps pending changes when the sign-in expires', async () => {
  const { client } = await createAccountWithPendingVehicle();
  const storage = client.device.openStorage(`outbox-${client.account.id}`);
  await client.restart();

  await signOut(client.firebase.auth);
  await waitUntil(() => client.session.state.getValue().hasExpired);

  expect(await storage.getAllKeys()).toHaveLength(1);
});

it("uploads a guest's photo after sign-up", async () => {
  const client = createTestClient();
  const guest = await client.session.continueAsGuest();
  const photoId = await guest.files.importFile(createSamplePhoto());
  await guest.outbox.saveRecord('vehicles', createVehicleFields({ photoId }));

  await client.signUp(createTestLogin());
  await client.waitForUploads();

  expect(await fetchServerRecord('files', photoId)).toMatchObject({ ownerId: client.account.id });
});
