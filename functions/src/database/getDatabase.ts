import { initializeApp, type App } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

let adminApp: App | undefined;

/** Initialises the Admin SDK on first use, so that loading a module performs no I/O. */
export function getAdminApp(): App {
  adminApp ??= initializeApp();
  return adminApp;
}

export function getDatabase(): Firestore {
  return getFirestore(getAdminApp());
}
