import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { DEFAULT_REGION } from '../../domain/region';
import {
  createFirebaseClient,
  type FirebaseClient,
} from '../../src/services/firebase/createFirebaseClient';
import { EMULATOR_PROJECT_ID, LOOPBACK_HOST, type Ports } from './ports';

interface EmulatorClientOptions {
  ports: Ports;
  persistence: Persistence;
  appName?: string;
}

export function createEmulatorClient({
  ports,
  persistence,
  appName,
}: EmulatorClientOptions): FirebaseClient {
  const firebase = createFirebaseClient({
    firebaseOptions: { projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator' },
    region: DEFAULT_REGION,
    persistence,
    appName,
  });
  connectAuthEmulator(firebase.auth, `http://${LOOPBACK_HOST}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebase.realtimeFirestore, LOOPBACK_HOST, ports.firestore);
  connectLiteFirestoreEmulator(firebase.liteFirestore, LOOPBACK_HOST, ports.firestore);
  connectFunctionsEmulator(firebase.functions, LOOPBACK_HOST, ports.functions);
  return firebase;
}
