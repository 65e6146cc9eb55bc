import { initializeApp, type FirebaseApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import {
  getFirestore as getLiteFirestore,
  type Firestore as LiteFirestore,
} from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseClient {
  app: FirebaseApp;
  auth: Auth;
  /** For listeners only: its writes would queue offline and replay, as a second Outbox. */
  realtimeFirestore: Firestore;
  /** For one-off reads and writes, which fail at once when the network does. */
  liteFirestore: LiteFirestore;
  functions: Functions;
}

interface FirebaseClientOptions {
  firebaseOptions: FirebaseOptions;
  region: string;
  persistence: Persistence;
  appName?: string;
}

export function createFirebaseClient({
  firebaseOptions,
  region,
  persistence,
  appName,
}: FirebaseClientOptions): FirebaseClient {
  const app = initializeApp(firebaseOptions, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    realtimeFirestore: getFirestore(app),
    liteFirestore: getLiteFirestore(app),
    functions: getFunctions(app, region),
  };
}
