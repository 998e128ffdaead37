import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDocs,
  getFirestore,
  setDoc,
  type DocumentData,
  type Firestore,
} from 'firebase/firestore/lite';

import { DEV_HOST, PORTS, PROJECT_ID } from '~/dev/ports';

/** The emulator skips the rules for the token `owner`. */
async function withAdminFirestore<Result>(execute: (firestore: Firestore) => Promise<Result>) {
  const app = initializeApp({ projectId: PROJECT_ID }, randomUUID());
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, DEV_HOST, PORTS.firestore, { mockUserToken: 'owner' });
  try {
    return await execute(firestore);
  } finally {
    await deleteApp(app);
  }
}

/** A user's documents in the emulator, by their path under `users/{uid}`. */
export function readUserDocuments(uid: string): Promise<Record<string, DocumentData>> {
  return withAdminFirestore(async (firestore) => {
    const documents: Record<string, DocumentData> = {};
    for (const name of ['sites', 'settings']) {
      const snapshot = await getDocs(collection(firestore, 'users', uid, name));
      for (const document of snapshot.docs) documents[`${name}/${document.id}`] = document.data();
    }
    return documents;
  });
}

export function writeDocumentAsAdmin(path: string, data: DocumentData): Promise<void> {
  return withAdminFirestore((firestore) => setDoc(doc(firestore, path), data));
}
