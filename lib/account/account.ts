import {
  EmailAuthProvider,
  linkWithCredential,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type User,
} from 'firebase/auth';

import { deleteAccountContract } from '~/contracts/account';
import { AppError } from '~/contracts/errors';
import type { Language } from '~/contracts/language';
import { assertOnline } from '~/lib/network/assertOnline';
import type { Runtime } from '~/lib/services/runtime';
import { disableSync, enableSync, needsMergeConsent } from '~/lib/sync/syncSwitch';

import { getAccountErrorCode } from './accountErrors';

export interface EmailCredentials {
  email: string;
  password: string;
}

/** A restart needs no such record: at launch, Firebase Auth signs a deleted user out. */
const usersWithDeletionRequest = new WeakSet<User>();

/** Links the anonymous user, which keeps its uid. */
export async function createAccount(
  runtime: Runtime,
  { email, password }: EmailCredentials
): Promise<void> {
  assertOnline(runtime.network, 'Firebase Auth');
  const user = await runtime.backend.ensureUser();
  await linkWithCredential(user, EmailAuthProvider.credential(email, password));
}

export async function signInToAccount(
  runtime: Runtime,
  { email, password }: EmailCredentials
): Promise<void> {
  assertOnline(runtime.network, 'Firebase Auth');
  // An anonymous sign-in that is still under way would replace the account when it ends.
  await runtime.backend.ensureUser();
  await signInWithEmailAndPassword(runtime.firebase.auth, email, password);
}

/** Turns sync on for the signed-in account, unless the user has yet to agree to a merge. */
export async function turnOnSync(
  runtime: Runtime,
  { hasMergeConsent } = { hasMergeConsent: false }
): Promise<'enabled' | 'needsMergeConsent'> {
  const { uid } = requireAccountUser(runtime);
  if (!hasMergeConsent && (await needsMergeConsent(runtime.database, uid)))
    return 'needsMergeConsent';
  await enableSync(runtime, uid);
  return 'enabled';
}

/** Resolves the same whether or not `email` has an account. */
export async function requestPasswordReset(
  runtime: Runtime,
  email: string,
  language: Language
): Promise<void> {
  assertOnline(runtime.network, 'Firebase Auth');
  const { auth } = runtime.firebase;
  auth.languageCode = language;
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    if (getAccountErrorCode(error) !== 'wrongCredentials') throw error;
  }
}

/** Keeps the local data, and the changes that have not been uploaded. */
export async function signOutOfAccount(runtime: Runtime): Promise<void> {
  await disableSync(runtime);
  await signOut(runtime.firebase.auth);
}

/** Removes the user and all their server data. Keeps the local data. */
export async function deleteAccount(runtime: Runtime, password: string): Promise<void> {
  assertOnline(runtime.network, 'Firebase Auth');
  const user = requireAccountUser(runtime);
  try {
    await reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password));
    // The rules refuse the account from the function's first step on, which sync would report.
    await disableSync(runtime);
    usersWithDeletionRequest.add(user);
    await runtime.backend.call(deleteAccountContract, {});
  } catch (error) {
    // After a lost response, this call or its retry fails although the account is gone.
    const isDeleted = usersWithDeletionRequest.has(user) && (await hasSessionEnded(user));
    if (!isDeleted) throw error;
  }
  await signOutOfAccount(runtime);
}

/** False also when Firebase Auth cannot be reached. */
function hasSessionEnded(user: User): Promise<boolean> {
  return user.getIdToken(true).then(
    () => false,
    (error: unknown) => getAccountErrorCode(error) === 'sessionEnded'
  );
}

function requireAccountUser({ firebase }: Runtime): User & { email: string } {
  const user = firebase.auth.currentUser;
  if (!hasEmail(user)) throw new AppError('unauthenticated', 'No e-mail user is signed in.');
  return user;
}

function hasEmail(user: User | null): user is User & { email: string } {
  return Boolean(user?.email);
}
