import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, type Firestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { DEV_HOST, getServiceUrl, PORTS, PROJECT_ID } from '~/dev/ports';
import type { FirebaseConnection } from '~/lib/services/services';

/** Connects a Firebase app of its own, named `appName`, to the emulators. */
export function connectToEmulators(appName: string, persistence: Persistence): FirebaseConnection {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, appName);

  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, getServiceUrl('auth'), { disableWarnings: true });

  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, DEV_HOST, PORTS.functions);

  let firestore: Firestore | undefined;
  return {
    auth,
    functions,
    getFirestore() {
      if (!firestore) {
        firestore = getFirestore(app);
        connectFirestoreEmulator(firestore, DEV_HOST, PORTS.firestore);
      }
      return firestore;
    },
  };
}
