import '../support/connectAdminSdk';
import { createVehicleFields } from '../../dev/client/factories';
import { waitUntil } from '../../dev/client/waitUntil';
import { createRecord } from '../../domain/records/recordWrites';
import { MS_PER_MINUTE } from '../../domain/time/kigaliTime';
import { getDatabase } from '../../functions/src/database/getDatabase';
import { continueAccountDeletion } from '../../functions/src/deletion/continueAccountDeletion';
import {
  getDeletionReference,
  startAccountDeletion,
} from '../../functions/src/deletion/startAccountDeletion';
import { createMutationTransport } from '../../src/services/firebase/createMutationTransport';
import { createPopulatedAccount } from '../support/createPopulatedAccount';
import { fetchServerRecord, fetchServerRecords } from '../support/serverRecords';
import { createTestAccount, createTestClient } from '../support/testClients';

/** Returns the path of every document, in any collection, that holds one of the values. */
async function searchFirestore(values) {
  const snapshots = await Promise.all(
    (await getDatabase().listCollections()).map(collection => collection.get()),
  );
  const documents = snapshots.flatMap(snapshot => snapshot.docs);
  return documents
    .filter(document => {
      const text = JSON.stringify(document.data());
      return values.some(value => text.includes(value));
    })
    .map(({ ref }) => ref.path);
}

const isDeletionPending = async uid => (await getDeletionReference(uid).get()).exists;

describe('deleting an account that has data in every role', () => {
  let data;
  let garageJob;

  beforeAll(async () => {
    data = await createPopulatedAccount();
    await data.person.account.connection.callFunction('deleteAccount', null);
    await waitUntil(async () => !(await isDeletionPending(data.uid)), 2 * MS_PER_MINUTE);
    garageJob = await data.garage.owner.waitForRecord('jobs', data.openJobId, { customerId: null });
  }, 5 * MS_PER_MINUTE);

  it('leaves its name, email, phone, plate and VIN nowhere in Firestore', async () => {
    expect(await searchFirestore(data.personalValues)).toEqual([]);
  });

  it.each([
    'vehicles',
    'fuelEntries',
    'documents',
    'serviceRecords',
    'healthAlerts',
    'vehicleScans',
    'messages',
  ])('leaves only a tombstone in %s', async collection => {
    const snapshot = await getDatabase()
      .collection(collection)
      .where('readScopes', 'array-contains', `user:${data.uid}`)
      .get();

    expect(snapshot.docs.map(document => document.get('isDeleted'))).toEqual([true]);
  });

  it('deletes its file chunks', async () => {
    expect(await fetchServerRecord(`files/${data.fileId}/chunks`, '0')).toBeUndefined();
  });

  it('deletes its position', async () => {
    expect(await fetchServerRecord('driverPositions', data.uid)).toBeUndefined();
  });

  it("keeps an invoice's amounts", async () => {
    expect(await fetchServerRecord('invoices', data.invoiceId)).toMatchObject({
      total: 23_600,
      paidAmount: 23_600,
      customerName: '—',
    });
  });

  it("cancels and anonymises its open job on the garage's phone", () => {
    expect(garageJob).toMatchObject({
      status: 'cancelled',
      customerName: '—',
      customerPhone: '',
      plate: '—',
    });
  });

  it('tells the shop that its order is cancelled', async () => {
    expect(
      await fetchServerRecords('notifications', {
        subjectId: data.orderId,
        type: 'order_cancelled',
      }),
    ).toHaveLength(1);
  });

  it('takes its garage off the directory', async () => {
    expect(await fetchServerRecord('directoryEntries', data.businessId)).toMatchObject({
      isDeleted: true,
    });
  });

  it('removes the sign-in', async () => {
    await expect(createTestClient().session.signIn(data.person.login)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });
});

it(
  'finishes a deletion that was interrupted half-way',
  async () => {
    const { uid, personalValues } = await createPopulatedAccount();
    await startAccountDeletion(uid);
    let pageCount = 0;
    await continueAccountDeletion(uid, () => (pageCount += 1) > 20);
    expect(await searchFirestore(personalValues)).not.toEqual([]);

    await continueAccountDeletion(uid, () => false);

    expect(await searchFirestore(personalValues)).toEqual([]);
  },
  5 * MS_PER_MINUTE,
);

it("does not let a second phone's queued change bring data back", async () => {
  const client = await createTestAccount();
  const { id, connection } = client.account;
  client.device.isOnline.setValue(false);
  await startAccountDeletion(id);

  const write = createRecord('vehicles', { ...createVehicleFields(), readScopes: [`user:${id}`] });
  const result = await createMutationTransport(connection).sendRecord('mutation', write);

  expect(result.rejection.code).toBe('permission_denied');
});

it('erases the account from a second phone that is online', async () => {
  const client = await createTestAccount();
  const { drafts, id } = client.account;
  await drafts.setItem('inspection', '{}');

  await startAccountDeletion(id);
  await waitUntil(async () => (await drafts.getAllKeys()).length === 0);

  expect(client.session.state.getValue().status).toBe('signedOut');
});
