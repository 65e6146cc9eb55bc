import { DEFAULT_REGION } from '../../domain/region';

/** The build replaces process.env.FIREBASE_REGION with the value that the app is built with. */
export const FUNCTIONS_REGION = process.env.FIREBASE_REGION || DEFAULT_REGION;
