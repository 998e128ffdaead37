import { getAuth } from 'firebase-admin/auth';

import { PRO_CLAIM } from '~/contracts/billing';
import { AppError } from '~/contracts/errors';

import { getAdminApp } from '../account/adminApp';
import type { PurchaseVerifier } from './purchaseVerifier';

/** The only writer of the Pro claim. */
export async function grantPro(
  verifier: PurchaseVerifier,
  uid: string,
  purchaseToken: string
): Promise<{ expiresAtMs: number }> {
  const purchase = await verifier.verifyPurchase(purchaseToken, uid);
  if (!purchase || purchase.expiresAtMs <= Date.now()) {
    throw new AppError('purchaseRejected', 'purchaseToken is not an active subscription.');
  }
  const { expiresAtMs } = purchase;
  await getAuth(getAdminApp()).setCustomUserClaims(uid, { [PRO_CLAIM]: expiresAtMs });
  return { expiresAtMs };
}
