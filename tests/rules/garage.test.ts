import { doc, getDoc } from 'firebase/firestore/lite';
import { addStaffMember, inviteMechanic } from '../../dev/client/garageFactories';
import { createId } from '../../src/utils/createId';
import { createInspectionItem } from '../support/garageFixtures';
import { PRICING } from '../support/jobFixtures';
import { connectFirestore, fetchServerRecords } from '../support/serverRecords';
import { createTestAccount, createTestGarage, createTestRepair } from '../support/testClients';

const uidsByActor = {};
const idsByCollection = {};

/** The real commands write every record, so this checks their readScopes together with the rules. */
beforeAll(async () => {
  const { owner, customer, businessId, jobId } = await createTestRepair('paid');
  const clients = { owner, customer, outsider: (await createTestGarage()).owner };
  const staffIds = {};
  for (const name of ['mechanic', 'colleague', 'formerMechanic']) {
    clients[name] = await createTestAccount({ roles: ['mechanic'] });
    staffIds[name] = await addStaffMember(owner, businessId, name);
    await inviteMechanic(owner, clients[name], staffIds[name]);
  }
  const shift = {
    shiftId: createId(),
    staffId: staffIds.mechanic,
    date: '2027-01-04',
    startMinute: 480,
    endMinute: 1020,
  };
  await owner.runCommand('deactivateStaffMember', { staffId: staffIds.formerMechanic });
  await owner.runCommand('saveShift', shift);
  await owner.runCommand('saveService', { ...PRICING, id: createId(), businessId, name: 'Brakes' });
  await owner.runCommand('signInspection', {
    jobId,
    inspectionId: createId(),
    items: [createInspectionItem()],
  });

  Object.entries(clients).forEach(([name, client]) => (uidsByActor[name] = client.account.id));
  idsByCollection.businesses = businessId;
  idsByCollection.staffMembers = staffIds.mechanic;
  idsByCollection.accessCodes = (
    await fetchServerRecords('accessCodes', { subjectId: staffIds.mechanic })
  )[0].id;
  idsByCollection.guessCounters = `${uidsByActor.mechanic}_staff_invite`;
});

async function fetchReaderNames(collectionName) {
  const id =
    idsByCollection[collectionName] ??
    (await fetchServerRecords(collectionName, { businessId: idsByCollection.businesses }))[0].id;
  const results = await Promise.allSettled(
    Object.values(uidsByActor).map(uid =>
      getDoc(doc(connectFirestore({ sub: uid }), collectionName, id)),
    ),
  );
  return Object.keys(uidsByActor).filter(
    (_name, index) => results[index].reason?.code !== 'permission-denied',
  );
}

it.each([
  ['jobs', ['owner', 'customer', 'mechanic', 'colleague']],
  ['inspections', ['owner', 'customer', 'mechanic', 'colleague']],
  ['businesses', ['owner', 'mechanic', 'colleague']],
  ['garageCustomers', ['owner', 'mechanic', 'colleague']],
  ['garageVehicles', ['owner', 'mechanic', 'colleague']],
  ['quotes', ['owner', 'customer']],
  ['invoices', ['owner', 'customer']],
  ['payments', ['owner', 'customer']],
  ['staffMembers', ['owner', 'mechanic']],
  ['shifts', ['owner', 'mechanic']],
  ['savedServices', ['owner']],
  ['accessCodes', []],
  ['guessCounters', []],
])('a record in %s is readable by exactly %j', async (collectionName, expectedReaders) => {
  expect(await fetchReaderNames(collectionName)).toEqual(expectedReaders);
});
