import { AppError } from '~/contracts/errors';
import type { BillingService } from '~/lib/billing/billingService';

async function rejectAsUnavailable(): Promise<never> {
  throw new AppError('storeUnavailable', 'This build has no app store billing integration.');
}

/** Fails closed: nobody becomes Pro until a store integration replaces this file. */
export const unavailableBilling: BillingService = {
  getProduct: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};
