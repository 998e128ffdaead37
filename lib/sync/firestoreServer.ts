import {
  collection,
  doc,
  FirestoreError,
  onSnapshot,
  runTransaction,
  type Firestore,
  type FirestoreErrorCode,
} from 'firebase/firestore';

import { AppError, type ErrorCode } from '~/contracts/errors';

import type { DocumentId } from './changes';
import type { SyncListener, SyncServer } from './syncServer';

const COLLECTION_NAMES = ['sites', 'settings'] as const;

const ERROR_CODES: Partial<Record<FirestoreErrorCode, ErrorCode>> = {
  unavailable: 'serverUnreachable',
  'deadline-exceeded': 'serverUnreachable',
  'resource-exhausted': 'quotaExceeded',
  'permission-denied': 'unauthenticated',
  unauthenticated: 'unauthenticated',
};

export function createFirestoreServer(firestore: Firestore, uid: string): SyncServer {
  return {
    listen: (listener) => listenToCollections(firestore, uid, listener),
    async updateDocument(documentId, plan) {
      const reference = doc(firestore, `users/${uid}/${documentId}`);
      try {
        // The SDK's own retries would go on after sync is switched off.
        return await runTransaction(
          firestore,
          async (transaction) => {
            const result = plan((await transaction.get(reference)).data());
            if (result.write) transaction.set(reference, result.write);
            return result;
          },
          { maxAttempts: 1 }
        );
      } catch (error) {
        throw error instanceof FirestoreError ? toAppError(error) : error;
      }
    },
  };
}

function listenToCollections(firestore: Firestore, uid: string, listener: SyncListener) {
  const connectedCollections = new Set<string>();
  // A change is reported once, possibly in a cached snapshot, so it waits here for a server one.
  const changedDocuments = new Map<DocumentId, unknown>();

  const unsubscribes = COLLECTION_NAMES.map((name) =>
    onSnapshot(
      collection(firestore, 'users', uid, name),
      { includeMetadataChanges: true },
      (snapshot) => {
        for (const change of snapshot.docChanges()) {
          if (change.type === 'removed') changedDocuments.delete(`${name}/${change.doc.id}`);
          else changedDocuments.set(`${name}/${change.doc.id}`, change.doc.data());
        }
        if (snapshot.metadata.fromCache) {
          connectedCollections.delete(name);
          listener.onDisconnect();
          return;
        }
        connectedCollections.add(name);
        if (connectedCollections.size < COLLECTION_NAMES.length) return;
        const documents = [...changedDocuments].map(([documentId, data]) => ({ documentId, data }));
        changedDocuments.clear();
        listener.onSnapshot(documents);
      },
      (error) => listener.onError(toAppError(error))
    )
  );
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}

function toAppError(error: FirestoreError): AppError {
  const code = ERROR_CODES[error.code] ?? 'internal';
  return new AppError(code, `Firestore failed with code ${error.code}.`, { cause: error });
}
