import { assertFails } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc } from 'firebase/firestore/lite';
import { createRulesActor, seedServerRecord, writePersonalRecord } from '../support/rulesActors';

/** Outside the registry. Their documents have no readScopes. */
const SERVER_COLLECTIONS = [
  'accountDeletions',
  'commandReceipts',
  'driverPositions',
  'guessCounters',
];

let actor;

beforeEach(async () => {
  actor = await createRulesActor();
});

async function seedOwnDocument(name) {
  await seedServerRecord(name, { id: actor.uid, uid: actor.uid, updatedAt: new Date(0) });
  return doc(actor.firestore, name, actor.uid);
}

describe.each(SERVER_COLLECTIONS)('%s', name => {
  it('cannot be read by the user whom it describes', async () => {
    await assertFails(getDoc(await seedOwnDocument(name)));
  });

  it('cannot be listed', async () => {
    await assertFails(getDocs(collection(actor.firestore, name)));
  });

  it('cannot be created as a personal record', async () => {
    await assertFails(writePersonalRecord(actor, name, { id: actor.uid }));
  });

  it('cannot be made readable', async () => {
    await assertFails(setDoc(await seedOwnDocument(name), { readScopes: [actor.userScope] }));
  });
});

// A driver deletes their position to go offline.
it.each(SERVER_COLLECTIONS.filter(name => name !== 'driverPositions'))(
  '%s cannot be deleted by the user whom it describes',
  async name => {
    await assertFails(deleteDoc(await seedOwnDocument(name)));
  },
);
