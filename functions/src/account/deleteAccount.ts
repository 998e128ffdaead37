import { getAuth } from 'firebase-admin/auth';

import { DAY_MS } from '~/contracts/duration';
import { AppError } from '~/contracts/errors';

import { getAdminApp } from './adminApp';

const MAX_SIGN_IN_AGE_MS = 5 * 60 * 1000;
/** An ID token is valid for an hour. Firestore's TTL policy removes the marker after this. */
const MARKER_LIFETIME_MS = DAY_MS;

/** Each step can be repeated, and the user goes last, so a call that failed midway can be retried. */
export async function deleteAccount(uid: string, signedInAtMs: number): Promise<void> {
  if (Date.now() - signedInAtMs > MAX_SIGN_IN_AGE_MS) {
    throw new AppError(
      'unauthenticated',
      `deleteAccount needs a sign-in within ${MAX_SIGN_IN_AGE_MS} ms.`
    );
  }
  // All functions share one bundle, and only this one should pay for loading the Firestore client.
  const { getFirestore } = await import('firebase-admin/firestore');
  const firestore = getFirestore(getAdminApp());

  // First, so that the rules deny another device's writes while its ID token is still valid.
  const expiresAt = new Date(Date.now() + MARKER_LIFETIME_MS);
  await firestore.doc(`deletedUsers/${uid}`).set({ expiresAt });
  await firestore.recursiveDelete(firestore.doc(`users/${uid}`));
  await getAuth(getAdminApp()).deleteUser(uid);
}
