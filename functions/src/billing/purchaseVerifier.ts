import { AppError } from '~/contracts/errors';

export interface PurchaseVerifier {
  /**
   * Resolves to the subscription's expiry, or to null if the store does not confirm the purchase.
   * `uid` lets an implementation refuse one purchase for several accounts.
   */
  verifyPurchase(purchaseToken: string, uid: string): Promise<{ expiresAtMs: number } | null>;
}

/** No store is integrated, so production fails closed. A store integration replaces this. */
export function createProductionPurchaseVerifier(): PurchaseVerifier {
  return {
    async verifyPurchase() {
      throw new AppError('storeUnavailable', 'No store is configured to verify purchaseToken.');
    },
  };
}
