/** Used when FIREBASE_REGION is not set. A region must offer Firestore, Functions and Cloud Scheduler. */
export const DEFAULT_REGION = 'europe-west1';
