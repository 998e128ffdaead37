import type { FirebaseOptions } from 'firebase/app';

/** Expo inlines a variable only where it is written out as `process.env.EXPO_PUBLIC_NAME`. */
export function readFirebaseConfig(): FirebaseOptions {
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
  const missingNames = Object.entries(variables).flatMap(([name, value]) => (value ? [] : [name]));
  if (missingNames.length > 0) {
    throw new Error(`Missing configuration: ${missingNames.join(', ')}. See .env.example.`);
  }
  return {
    apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
}
