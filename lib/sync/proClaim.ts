import { getIdTokenResult, type User } from 'firebase/auth';

import { PRO_CLAIM, verifyPurchaseContract } from '~/contracts/billing';
import { AppError } from '~/contracts/errors';
import { runWithDeadline } from '~/lib/backend/runWithDeadline';
import type { Runtime } from '~/lib/services/runtime';

/** Compares the claim with the token's issue time, which comes from the server's clock. */
export async function checkProClaim(user: User, forceRefresh: boolean): Promise<boolean> {
  const { claims } = await getIdTokenResult(user, forceRefresh);
  return Number(claims[PRO_CLAIM]) > Number(claims.iat) * 1000;
}

/** Has the server verify the store's purchase, and resolves to whether the claim is then valid. */
export async function requestProClaim(
  { billing, backend }: Pick<Runtime, 'billing' | 'backend'>,
  user: User,
  signal: AbortSignal
): Promise<boolean> {
  const { timeoutMs } = verifyPurchaseContract;
  const { purchaseToken } = await runWithDeadline(() => billing.getEntitlement(), {
    timeoutMs,
    signal,
  });
  if (purchaseToken === null)
    throw new AppError('purchaseRejected', 'The store returned no purchaseToken.');
  await backend.call(verifyPurchaseContract, { purchaseToken }, { signal });
  return checkProClaim(user, true);
}
