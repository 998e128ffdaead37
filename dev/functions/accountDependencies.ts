import { parseFakePurchaseToken } from '~/dev/billing/purchaseToken';
import type { AccountDependencies } from '~/functions/src/accountFunctions';

export function createDevAccountDependencies(): AccountDependencies {
  return {
    purchaseVerifier: {
      async verifyPurchase(purchaseToken) {
        const expiresAtMs = parseFakePurchaseToken(purchaseToken);
        return expiresAtMs === null ? null : { expiresAtMs };
      },
    },
  };
}
