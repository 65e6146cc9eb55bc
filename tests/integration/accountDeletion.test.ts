import '../support/connectAdminSdk';
import { createVehicleFields } from '../../dev/client/factories';
import { waitUntil } from '../../dev/client/waitUntil';
import { createRecord } from '../../domain/records/recordWrites';
import { COLLECTION_NAMES } from '../../domain/registry/collections';
import { MS_PER_MINUTE } from '../../domain/time/kigaliTime';
import { getDatabase } from '../../functions/src/database/getDatabase';
import { continueAccountDeletion } from '../../functions/src/deletion/continueAccountDeletion';
import { resumeAccountDeletions } from '../../functions/src/deletion/deletionFunctions';
import {
  getDeletionReference,
  startAccountDeletion,
} from '../../functions/src/deletion/startAccountDeletion';
import { createMutationTransport } from '../../src/services/firebase/createMutationTransport';
import { createPopulatedAccount } from '../support/createPopulatedAccount';
import { fetchServerRecord, fetchServerRecords } from '../support/serverRecords';
import { createTestAccount, createTestClient } from '../support/testClients';

const UNSYNCED_COLLECTIONS = ['files', 'driverPositions', 'commandReceipts', 'guessCounters'];

async function fetchAllDocuments() {
  const collections = await getDatabase().listCollections();
  const snapshots = await Promise.all(collections.map(collection => collection.get()));
  return snapshots
    .flatMap(snapshot => snapshot.docs)
    .map(snapshot => ({ reference: snapshot.ref, fields: snapshot.data() }));
}

/** Returns the documents whose id or fields hold one of the values. */
function searchDocuments(documents, values) {
  return documents.filter(({ reference, fields }) => {
    const text = reference.id + JSON.stringify(fields);
    return values.some(value => text.includes(value));
  });
}

const getPaths = documents => documents.map(({ reference }) => reference.path);
const isDeletionPending = async uid => (await getDeletionReference(uid).get()).exists;

let data;
let garageJob;
let documentsBeforeDeletion;
let documentsAfterDeletion;

/** Returns the account and its counterparts to their state before the deletion. */
async function restoreDocuments() {
  const batch = getDatabase().batch();
  searchDocuments(documentsAfterDeletion, data.partyIds).forEach(({ reference }) =>
    batch.delete(reference),
  );
  searchDocuments(documentsBeforeDeletion, data.partyIds).forEach(({ reference, fields }) =>
    batch.set(reference, fields),
  );
  await batch.commit();
}

beforeAll(async () => {
  data = await createPopulatedAccount();
  documentsBeforeDeletion = await fetchAllDocuments();
  await data.person.account.connection.callFunction('deleteAccount', null);
  await waitUntil(async () => !(await isDeletionPending(data.uid)), 2 * MS_PER_MINUTE);
  garageJob = await data.garage.owner.waitForRecord('jobs', data.openJobId, { customerId: null });
  documentsAfterDeletion = await fetchAllDocuments();
}, 5 * MS_PER_MINUTE);

describe('deleting an account that has data in every role', () => {
  it('starts with data in every collection', () => {
    const ids = [data.uid, ...data.ownedBusinessIds, data.activeTripId, data.reviewedJobId];
    const names = searchDocuments(documentsBeforeDeletion, ids).map(
      ({ reference }) => reference.parent.id,
    );

    expect(
      [...COLLECTION_NAMES, ...UNSYNCED_COLLECTIONS].filter(name => !names.includes(name)),
    ).toEqual([]);
  });

  it('leaves its name, email, phone, plate and VIN nowhere in Firestore', () => {
    expect(getPaths(searchDocuments(documentsAfterDeletion, data.personalValues))).toEqual([]);
  });

  it.each(UNSYNCED_COLLECTIONS)('leaves nothing in %s', collection => {
    const paths = getPaths(searchDocuments(documentsAfterDeletion, [data.uid]));

    expect(paths.filter(path => path.startsWith(`${collection}/`))).toEqual([]);
  });

  it.each(['shifts', 'savedServices', 'counterSales', 'parts', 'staffMembers'])(
    "deletes its garage's %s",
    async collection => {
      expect(await fetchServerRecords(collection, { businessId: data.businessId })).toEqual([]);
    },
  );

  it('fails its trip under way', async () => {
    expect(await fetchServerRecord('trips', data.activeTripId)).toMatchObject({ status: 'failed' });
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

  it('deletes its position on a trip', async () => {
    expect(await fetchServerRecord('tripPositions', data.activeTripId)).toMatchObject({
      isDeleted: true,
    });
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

it('finishes a deletion that was interrupted half-way, in the hourly function', async () => {
  const { uid, personalValues } = data;
  await restoreDocuments();
  await startAccountDeletion(uid);
  let transactionCount = 0;
  await continueAccountDeletion(uid, () => (transactionCount += 1) > 10);
  expect(await fetchServerRecords('vehicles', { ownerId: uid })).toHaveLength(1);
  await getDeletionReference(uid).update({ requestedAt: Date.now() - 60 * MS_PER_MINUTE });

  await resumeAccountDeletions.run({});

  expect(getPaths(searchDocuments(await fetchAllDocuments(), personalValues))).toEqual([]);
  expect(await isDeletionPending(uid)).toBe(false);
});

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
