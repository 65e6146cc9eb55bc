import { EMULATOR_PROJECT_ID, getPorts, LOOPBACK_HOST } from '../../dev/emulators/ports';

// Import this before calling server code in-process: it points the Admin SDK at the emulators.
process.env.GCLOUD_PROJECT = EMULATOR_PROJECT_ID;
process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${getPorts().firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${getPorts().auth}`;
