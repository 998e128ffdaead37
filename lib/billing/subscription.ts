import { AppError } from '~/contracts/errors';
import type { Runtime } from '~/lib/services/runtime';

import type { StoreEntitlement } from './billingService';
import { writeEntitlement } from './entitlementStore';

/** Asks the store for the current entitlement. A refusal rejects and keeps the stored one. */
export async function verifyEntitlement(runtime: Runtime): Promise<void> {
  if (!runtime.network.isOnline()) return;
  await saveEntitlement(runtime, await runtime.billing.getEntitlement());
}

export async function purchasePro(runtime: Runtime): Promise<void> {
  assertOnline(runtime);
  const entitlement = await runtime.billing.purchase();
  if (!entitlement.isPro) {
    throw new AppError('purchaseFailed', 'The store completed a purchase with isPro = false.');
  }
  await saveEntitlement(runtime, entitlement);
}

/** Resolves to whether the store account has an active subscription. */
export async function restorePurchases(runtime: Runtime): Promise<boolean> {
  assertOnline(runtime);
  const entitlement = await runtime.billing.restore();
  await saveEntitlement(runtime, entitlement);
  return entitlement.isPro;
}

function assertOnline({ network }: Runtime): void {
  if (!network.isOnline()) {
    throw new AppError('offline', 'Cannot reach the store: the device is offline.');
  }
}

async function saveEntitlement(
  runtime: Runtime,
  { isPro, productId, expiresAtMs }: StoreEntitlement
): Promise<void> {
  const lastVerifiedAtMs = runtime.clock.getTimeMs();
  await runtime.database.runTransaction((transaction) =>
    writeEntitlement(transaction, { isPro, productId, expiresAtMs, lastVerifiedAtMs })
  );
}
