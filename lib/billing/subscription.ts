import { AppError } from '~/contracts/errors';
import { runWithDeadline } from '~/lib/backend/runWithDeadline';
import { assertOnline } from '~/lib/network/assertOnline';
import type { Runtime } from '~/lib/services/runtime';

import type { Product, StoreEntitlement } from './billingService';
import { readEntitlement, writeEntitlement, type Entitlement } from './entitlementStore';

/** For the requests that show no store sheet, and so never wait for the user. */
const STORE_TIMEOUT_MS = 20_000;

/** Asks the store for the current entitlement. A refusal rejects and keeps the stored one. */
export async function verifyEntitlement(runtime: Runtime, signal?: AbortSignal): Promise<void> {
  if (!runtime.network.isOnline()) return;
  const { isPro: wasPro } = await readEntitlement(runtime.database);
  const deadline = { timeoutMs: STORE_TIMEOUT_MS, signal };
  const storeEntitlement = await runWithDeadline(() => runtime.billing.getEntitlement(), deadline);
  const entitlement = createEntitlement(runtime, storeEntitlement);
  await runtime.database.runTransaction(async (transaction) => {
    // A purchase or restore that ended meanwhile is newer than this answer.
    const { isPro } = await readEntitlement(transaction);
    if (isPro === wasPro) await writeEntitlement(transaction, entitlement);
  });
}

export async function fetchProduct(runtime: Runtime): Promise<Product> {
  assertOnline(runtime.network, 'the store');
  return runWithDeadline(() => runtime.billing.getProduct(), { timeoutMs: STORE_TIMEOUT_MS });
}

export async function purchasePro(runtime: Runtime): Promise<void> {
  assertOnline(runtime.network, 'the store');
  const entitlement = await runtime.billing.purchase();
  if (!entitlement.isPro) {
    throw new AppError('purchaseFailed', 'The store completed a purchase with isPro = false.');
  }
  await saveEntitlement(runtime, entitlement);
}

/** Resolves to whether the store account has an active subscription. */
export async function restorePurchases(runtime: Runtime): Promise<boolean> {
  assertOnline(runtime.network, 'the store');
  const entitlement = await runtime.billing.restore();
  await saveEntitlement(runtime, entitlement);
  return entitlement.isPro;
}

function saveEntitlement(runtime: Runtime, storeEntitlement: StoreEntitlement): Promise<void> {
  return runtime.database.runTransaction((transaction) =>
    writeEntitlement(transaction, createEntitlement(runtime, storeEntitlement))
  );
}

/** Leaves out the purchase token, which is never stored. */
function createEntitlement(
  { clock }: Runtime,
  { isPro, productId, expiresAtMs }: StoreEntitlement
): Entitlement {
  return { isPro, productId, expiresAtMs, lastVerifiedAtMs: clock.getTimeMs() };
}
