import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDoc, setDoc } from 'firebase/firestore/lite';
import { createVehicleFields } from '../../dev/client/factories';
import {
  createAlertFields,
  createDocumentFields,
  createFuelEntryFields,
  createServiceRecordFields,
} from '../../dev/client/vehicleFactories';
import { createId } from '../../src/utils/createId';
import { createRulesActor, writePersonalRecord } from '../support/rulesActors';

let owner;
let outsider;
let vehicleId;

beforeAll(async () => {
  owner = await createRulesActor();
  outsider = await createRulesActor(['owner:garage', 'staff:garage']);
  vehicleId = createId();
  await writePersonalRecord(owner, 'vehicles', createVehicleFields({ id: vehicleId }));
});

describe.each([
  ['fuelEntries', createFuelEntryFields, { litres: 1000 }],
  ['documents', createDocumentFields, { expiresOn: '2027-13-01' }],
  ['serviceRecords', createServiceRecordFields, { cost: -1 }],
  ['healthAlerts', createAlertFields, { description: '' }],
])('a record in %s', (collectionName, createFields, invalidFields) => {
  const writeRecord = (actor, overrides = {}) =>
    writePersonalRecord(actor, collectionName, createFields({ vehicleId, ...overrides }));

  it("can be created, edited and deleted by the vehicle's owner", async () => {
    const id = createId();

    await assertSucceeds(writeRecord(owner, { id }));
    await assertSucceeds(writeRecord(owner, { id, version: 2 }));
    await assertSucceeds(
      writePersonalRecord(owner, collectionName, { id, version: 3, isDeleted: true }),
    );
  });

  it("cannot be added to another user's vehicle", async () => {
    await assertFails(writeRecord(outsider));
  });

  it('cannot be deleted by another user', async () => {
    const id = createId();
    await writeRecord(owner, { id });

    await assertFails(
      writePersonalRecord(outsider, collectionName, { id, version: 2, isDeleted: true }),
    );
  });

  it.each([invalidFields, { isPremium: true }, { vehicleId: 'missing' }])(
    'is denied with %j',
    async overrides => {
      await assertFails(writeRecord(owner, overrides));
    },
  );
});

describe("a document's file chunk", () => {
  let chunkPath;

  beforeAll(async () => {
    const document = createDocumentFields({ vehicleId, fileId: `${owner.uid}_insurance.pdf` });
    chunkPath = `files/${document.fileId}/chunks/0`;
    await writePersonalRecord(owner, 'documents', document);
    await setDoc(doc(owner.firestore, 'files', document.fileId), {
      ownerId: owner.uid,
      parentCollection: 'documents',
      parentId: document.id,
      chunkCount: 1,
    });
    await setDoc(doc(owner.firestore, chunkPath), { data: 'AAAA' });
  });

  it('is readable by the owner', async () => {
    await assertSucceeds(getDoc(doc(owner.firestore, chunkPath)));
  });

  it('is not readable by a garage', async () => {
    await assertFails(getDoc(doc(outsider.firestore, chunkPath)));
  });

  it('is not writable by a garage', async () => {
    await assertFails(setDoc(doc(outsider.firestore, chunkPath), { data: 'AAAA' }));
  });
});

it.each(['reviews', 'publicReviews', 'directoryEntries'])(
  'denies a rating that a phone writes to %s',
  async collectionName => {
    await assertFails(
      writePersonalRecord(outsider, collectionName, {
        id: createId(),
        businessId: 'garage',
        rating: 5,
      }),
    );
  },
);
