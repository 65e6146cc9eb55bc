declare module '@env' {
  export const FIREBASE_API_KEY: string | undefined;
  export const FIREBASE_APP_ID: string | undefined;
  export const FIREBASE_PROJECT_ID: string | undefined;
  export const FIREBASE_REGION: string | undefined;
  export const GOOGLE_MAPS_API_KEY: string | undefined;
}
