import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { COLLECTION_NAMES, getCollectionDefinition } from '../../domain/registry/collections';
import { createId } from '../../src/utils/createId';
import { createRulesActor, seedServerRecord } from '../support/rulesActors';
import { connectFirestore } from '../support/serverRecords';

/** Readable by every signed-in user. Any other collection is tested as private. */
const PUBLIC_COLLECTIONS = COLLECTION_NAMES.filter(name => getCollectionDefinition(name).isPublic);
const PRIVATE_COLLECTIONS = COLLECTION_NAMES.filter(name => !PUBLIC_COLLECTIONS.includes(name));

/** Every collection holds a record with this id, readable by the owner and the customer. */
const recordId = createId();
const businessId = createId();
const [ownerScope, staffScope] = [`owner:${businessId}`, `staff:${businessId}`];
const actors = { signedOut: { firestore: connectFirestore(undefined) } };

beforeAll(async () => {
  actors.owner = await createRulesActor([ownerScope, staffScope]);
  actors.mechanic = await createRulesActor([staffScope]);
  actors.customer = await createRulesActor();
  actors.outsider = await createRulesActor(['owner:competitor', 'staff:competitor']);
  const readScopes = [ownerScope, actors.customer.userScope];
  await Promise.all(
    COLLECTION_NAMES.map(name => seedServerRecord(name, { id: recordId, readScopes })),
  );
});

const listByScopes = (actor, name, scopes) =>
  getDocs(
    query(collection(actor.firestore, name), where('readScopes', 'array-contains-any', scopes)),
  );

describe.each(PRIVATE_COLLECTIONS)('reading %s', name => {
  it.each(['owner', 'customer'])(
    'is allowed for the %s, who holds one of its scopes',
    async actorName => {
      await assertSucceeds(getDoc(doc(actors[actorName].firestore, name, recordId)));
    },
  );

  it.each(['mechanic', 'outsider', 'signedOut'])(
    'is denied for actor %s, who holds none',
    async actorName => {
      await assertFails(getDoc(doc(actors[actorName].firestore, name, recordId)));
    },
  );

  it('allows a query on granted scopes', async () => {
    await assertSucceeds(
      listByScopes(actors.mechanic, name, [staffScope, actors.mechanic.userScope]),
    );
  });

  it('denies a query that includes a foreign scope', async () => {
    await assertFails(listByScopes(actors.mechanic, name, [staffScope, ownerScope]));
  });
});

describe.each(PUBLIC_COLLECTIONS)('reading %s', name => {
  it('is allowed for any signed-in user', async () => {
    await assertSucceeds(getDoc(doc(actors.outsider.firestore, name, recordId)));
  });

  it('is denied when signed out', async () => {
    await assertFails(getDoc(doc(actors.signedOut.firestore, name, recordId)));
  });
});

describe.each(COLLECTION_NAMES)('a reader of %s', name => {
  it('cannot create a record for a business', async () => {
    await assertFails(
      setDoc(doc(actors.owner.firestore, name, createId()), { readScopes: [ownerScope] }),
    );
  });

  it('cannot update a record that the server wrote', async () => {
    await assertFails(
      updateDoc(doc(actors.owner.firestore, name, recordId), {
        status: 'paid',
        version: 2,
      }),
    );
  });

  it('cannot delete a record', async () => {
    await assertFails(deleteDoc(doc(actors.customer.firestore, name, recordId)));
  });
});

describe('a profile', () => {
  it.each([{ roles: ['owner'] }, { grantedScopes: [ownerScope] }])(
    'rejects its own user writing %j',
    async changes => {
      await assertFails(
        updateDoc(doc(actors.customer.firestore, 'profiles', actors.customer.uid), changes),
      );
    },
  );

  it('cannot be created by its own user', async () => {
    const uid = createId();

    await assertFails(
      setDoc(doc(connectFirestore({ sub: uid }), 'profiles', uid), { grantedScopes: [ownerScope] }),
    );
  });
});
