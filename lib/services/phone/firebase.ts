import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { Platform } from 'react-native';

import type { FirebaseConnection, SecretStore } from '~/lib/services/services';

// The React Native build exports this function, but the package's types describe the browser build.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: Omit<SecretStore, 'clear'>): Persistence;
}

/** Android's HTTP client queues the requests beyond this, and all functions share one host. */
export const MAX_CONCURRENT_CALL_COUNT = Platform.select({ android: 5 });

/** Keeps the Firebase session in the keychain, which refuses the `:` and `[]` in Firebase's keys. */
export function createAuthPersistence(secrets: SecretStore): Persistence {
  const toSecretKey = (key: string) => key.replace(/[^\w.-]/g, '_');
  return getReactNativePersistence({
    getItem: (key) => secrets.getItem(toSecretKey(key)),
    setItem: (key, value) => secrets.setItem(toSecretKey(key), value),
    removeItem: (key) => secrets.removeItem(toSecretKey(key)),
  });
}

export function connectToFirebase(
  options: FirebaseOptions,
  secrets: SecretStore
): FirebaseConnection {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: createAuthPersistence(secrets) }),
    functions: getFunctions(app),
    maxConcurrentCallCount: MAX_CONCURRENT_CALL_COUNT,
    getFirestore: () => getFirestore(app),
  };
}
