import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

/** Initialises the Admin SDK on first use, so that loading a module performs no I/O. */
export function getDatabase(): Firestore {
  return getFirestore(getApps()[0] ?? initializeApp());
}
