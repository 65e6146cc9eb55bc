import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  increment,
  query,
  serverTimestamp,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { EMULATOR_PROJECT_ID, getPorts, LOOPBACK_HOST } from '../../dev/emulators/ports';
import { createId } from '../../src/utils/createId';

/** mockUserToken is a claims object, undefined for a signed-out user, or "owner" to bypass the rules. */
export function connectFirestore(mockUserToken) {
  const firestore = getFirestore(initializeApp({ projectId: EMULATOR_PROJECT_ID }, createId()));
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, getPorts().firestore, { mockUserToken });
  return firestore;
}

export const adminFirestore = connectFirestore('owner');

export async function fetchServerRecord(collectionName, id) {
  return (await getDoc(doc(adminFirestore, collectionName, id))).data();
}

export async function fetchServerRecords(collectionName, filter) {
  const constraints = Object.entries(filter).map(([field, value]) => where(field, '==', value));
  const snapshot = await getDocs(query(collection(adminFirestore, collectionName), ...constraints));
  return snapshot.docs.map(document => document.data());
}

export function updateServerRecord(collectionName, id, changes) {
  return updateDoc(doc(adminFirestore, collectionName, id), {
    ...changes,
    version: increment(1),
    updatedAt: serverTimestamp(),
  });
}
