import { randomUUID } from 'node:crypto';

import { createSettableClock } from '~/dev/services/scriptedServices';
import { writeEntitlement } from '~/lib/billing/entitlementStore';

import { createTestDatabase } from './testDatabase';

/** What the record stores need, without Firebase. */
export async function createLocalRuntime({ isPro = true } = {}) {
  const database = await createTestDatabase();
  const setPro = (newIsPro: boolean) =>
    database.runTransaction((transaction) =>
      writeEntitlement(transaction, {
        isPro: newIsPro,
        productId: null,
        expiresAtMs: null,
        lastVerifiedAtMs: null,
      })
    );
  await setPro(isPro);
  return { database, clock: createSettableClock(), createId: (): string => randomUUID(), setPro };
}
