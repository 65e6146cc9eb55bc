import { EMULATOR_PROJECT_ID, getPorts, LOOPBACK_HOST } from './ports';

/** Points the Admin SDK at the emulators. Call it before running server code in this process. */
export function connectAdminSdk(): void {
  Object.assign(process.env, {
    GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${getPorts().firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${getPorts().auth}`,
    METADATA_SERVER_DETECTION: 'none',
  });
}
