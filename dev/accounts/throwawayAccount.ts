import { randomUUID } from 'node:crypto';

import {
  createAccount,
  signInToAccount,
  turnOnSync,
  type EmailCredentials,
} from '~/lib/account/account';
import type { Runtime } from '~/lib/services/runtime';

/** An address that no other test, benchmark or screenshot uses in the shared Auth emulator. */
export function createUniqueCredentials(): EmailCredentials {
  return { email: `user-${randomUUID().slice(0, 8)}@sitepano.example`, password: 'sitepano-dev' };
}

export async function syncWithNewAccount(runtime: Runtime): Promise<EmailCredentials> {
  const credentials = createUniqueCredentials();
  await createAccount(runtime, credentials);
  await turnOnSync(runtime, { hasMergeConsent: true });
  return credentials;
}

export async function syncWithAccount(
  runtime: Runtime,
  credentials: EmailCredentials
): Promise<void> {
  await signInToAccount(runtime, credentials);
  await turnOnSync(runtime, { hasMergeConsent: true });
}
