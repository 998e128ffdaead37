import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { createUserWithEmailAndPassword, inMemoryPersistence } from 'firebase/auth';

import { connectToEmulators } from '~/dev/services/emulatorConnection';
import { getAccountErrorCode } from '~/lib/account/accountErrors';

import { TEST_LOGINS } from './testLogins';

/** Creates the test logins that the running Auth emulator does not have yet. */
export async function seedTestLogins(): Promise<void> {
  const { auth } = connectToEmulators(randomUUID(), inMemoryPersistence);
  try {
    for (const { email, password } of TEST_LOGINS) {
      await createUserWithEmailAndPassword(auth, email, password).catch((error: unknown) => {
        if (getAccountErrorCode(error) !== 'emailInUse') throw error;
      });
    }
  } finally {
    await deleteApp(auth.app);
  }
}
