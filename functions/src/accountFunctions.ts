import { deleteAccountContract } from '~/contracts/account';
import { verifyPurchaseContract } from '~/contracts/billing';

import { deleteAccount } from './account/deleteAccount';
import { grantPro } from './billing/grantPro';
import {
  createProductionPurchaseVerifier,
  type PurchaseVerifier,
} from './billing/purchaseVerifier';
import { createCallable } from './createCallable';

export interface AccountDependencies {
  purchaseVerifier: PurchaseVerifier;
}

export function createProductionAccountDependencies(): AccountDependencies {
  return { purchaseVerifier: createProductionPurchaseVerifier() };
}

export function createAccountFunctions({ purchaseVerifier }: AccountDependencies) {
  return {
    verifyPurchase: createCallable(
      verifyPurchaseContract,
      { maxCallsPerMinute: 20 },
      ({ purchaseToken }, { auth }) => grantPro(purchaseVerifier, auth.uid, purchaseToken)
    ),
    deleteAccount: createCallable(
      deleteAccountContract,
      { maxCallsPerMinute: 5 },
      async (_input, { auth }) => {
        await deleteAccount(auth.uid, auth.token.auth_time * 1000);
        return {};
      }
    ),
  };
}
