import {
  FIREBASE_API_KEY,
  FIREBASE_APP_ID,
  FIREBASE_PROJECT_ID,
  FIREBASE_REGION,
  GOOGLE_MAPS_API_KEY,
} from '@env';
import { DEFAULT_REGION } from '../../../domain/region';

/** Inlined at bundle time from .env or the environment; see .env.example. */
export const buildSettings = {
  firebaseOptions: {
    apiKey: FIREBASE_API_KEY,
    appId: FIREBASE_APP_ID,
    projectId: FIREBASE_PROJECT_ID,
  },
  region: FIREBASE_REGION || DEFAULT_REGION,
  hasMapsKey: Boolean(GOOGLE_MAPS_API_KEY),
};
