import { FirebaseError } from 'firebase/app';

import { getErrorCode, type ErrorCode } from '~/contracts/errors';

/** `locales/<language>/account.ts` words each one. */
type AccountErrorCode =
  | 'invalidEmail'
  | 'emailInUse'
  | 'weakPassword'
  | 'wrongCredentials'
  | 'accountDisabled'
  | 'tooManyAttempts'
  | 'sessionEnded'
  | 'network'
  | 'unavailable'
  | 'unknown';

const CODES_BY_AUTH_CODE: Record<string, AccountErrorCode> = {
  'auth/invalid-email': 'invalidEmail',
  'auth/missing-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailInUse',
  'auth/credential-already-in-use': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  // One message for these, so that sign-in does not reveal which addresses have an account.
  'auth/invalid-credential': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/missing-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/user-mismatch': 'wrongCredentials',
  'auth/user-disabled': 'accountDisabled',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-token-expired': 'sessionEnded',
  'auth/invalid-user-token': 'sessionEnded',
  'auth/invalid-refresh-token': 'sessionEnded',
  'auth/requires-recent-login': 'sessionEnded',
  'auth/network-request-failed': 'network',
  'auth/timeout': 'network',
  'auth/operation-not-allowed': 'unavailable',
  'auth/admin-restricted-operation': 'unavailable',
  'auth/quota-exceeded': 'unavailable',
  'auth/invalid-api-key': 'unavailable',
};

const CODES_BY_APP_CODE: Partial<Record<ErrorCode, AccountErrorCode>> = {
  offline: 'network',
  serverUnreachable: 'network',
  timeout: 'network',
  rateLimited: 'tooManyAttempts',
  unauthenticated: 'sessionEnded',
};

export function getAccountErrorCode(error: unknown): AccountErrorCode {
  if (error instanceof FirebaseError) return CODES_BY_AUTH_CODE[error.code] ?? 'unknown';
  return CODES_BY_APP_CODE[getErrorCode(error)] ?? 'unknown';
}
