import { setLogLevel } from 'firebase/app';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore/lite';
import { createId } from '../../src/utils/createId';
import { adminFirestore, connectFirestore } from './serverRecords';

setLogLevel('silent');

/** Writes a record past the rules, and returns its id. */
export async function seedServerRecord(collectionName, fields) {
  const record = {
    id: createId(),
    version: 1,
    updatedAt: serverTimestamp(),
    isDeleted: false,
    ...fields,
  };
  await setDoc(doc(adminFirestore, collectionName, record.id), record);
  return record.id;
}

/** Returns a signed-in user whose profile holds their user scope and businessScopes. */
export async function createRulesActor(businessScopes = []) {
  const uid = createId();
  const userScope = `user:${uid}`;
  await seedServerRecord('profiles', {
    id: uid,
    roles: ['customer'],
    readScopes: [userScope],
    grantedScopes: [userScope, ...businessScopes],
  });
  return { uid, userScope, firestore: connectFirestore({ sub: uid }) };
}

/** Writes a personal record as the phone does. */
export function writePersonalRecord(actor, collectionName, fields) {
  const record = {
    version: 1,
    updatedAt: serverTimestamp(),
    isDeleted: false,
    ownerId: actor.uid,
    readScopes: [actor.userScope],
    mutationId: createId(),
    ...fields,
  };
  return setDoc(doc(actor.firestore, collectionName, record.id), record);
}
