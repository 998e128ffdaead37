import { DAY_MS } from '~/contracts/duration';
import { AppError } from '~/contracts/errors';
import type { BillingService, Product, StoreEntitlement } from '~/lib/billing/billingService';

import { createFakePurchaseToken } from './purchaseToken';

export const FAKE_PRODUCT: Product = { id: 'sitepano.pro.monthly', priceText: '$4.99' };

const SUBSCRIPTION_PERIOD_MS = 30 * DAY_MS;

export const FAKE_TIERS = ['free', 'pro', 'expired'] as const;
export type FakeTier = (typeof FAKE_TIERS)[number];

/**
 * `fail` and `cancel` apply to a purchase or restore. `unavailable` rejects every call, and `hang`
 * never answers one.
 */
export type FakeOutcome = 'succeed' | 'fail' | 'cancel' | 'unavailable' | 'hang';

interface FakeBilling extends BillingService {
  getTier(): FakeTier;
  /** The app sees the new tier at its next verification: on open, on foreground or on restore. */
  setTier(tier: FakeTier): void;
  getOutcome(): FakeOutcome;
  setOutcome(outcome: FakeOutcome): void;
}

interface FakeBillingOptions {
  tier?: FakeTier;
  outcome?: FakeOutcome;
  /** Lets the caller persist the tier, as a real store account would. */
  onTierChange?: (tier: FakeTier) => void;
}

export function createFakeBilling(options: FakeBillingOptions = {}): FakeBilling {
  const createdAtMs = Date.now();
  let tier = options.tier ?? 'free';
  let outcome = options.outcome ?? 'succeed';

  function setTier(newTier: FakeTier) {
    tier = newTier;
    options.onTierChange?.(tier);
  }

  function createEntitlement(): StoreEntitlement {
    if (tier === 'free') {
      return { isPro: false, productId: null, expiresAtMs: null, purchaseToken: null };
    }
    const isPro = tier === 'pro';
    const expiresAtMs = createdAtMs + (isPro ? SUBSCRIPTION_PERIOD_MS : -DAY_MS);
    const purchaseToken = isPro ? createFakePurchaseToken(expiresAtMs) : null;
    return { isPro, productId: FAKE_PRODUCT.id, expiresAtMs, purchaseToken };
  }

  async function connectToStore(): Promise<void> {
    if (outcome === 'hang') await new Promise(() => undefined);
    if (outcome === 'unavailable') {
      throw new AppError('storeUnavailable', 'The fake store outcome is "unavailable".');
    }
  }

  async function confirmTransaction(): Promise<void> {
    await connectToStore();
    if (outcome === 'fail') {
      throw new AppError('purchaseFailed', 'The fake store outcome is "fail".');
    }
    if (outcome === 'cancel') {
      throw new AppError('cancelled', 'The fake store outcome is "cancel".');
    }
  }

  return {
    getProduct: () => connectToStore().then(() => FAKE_PRODUCT),
    getEntitlement: () => connectToStore().then(createEntitlement),
    restore: () => confirmTransaction().then(createEntitlement),
    async purchase() {
      await confirmTransaction();
      setTier('pro');
      return createEntitlement();
    },
    getTier: () => tier,
    setTier,
    getOutcome: () => outcome,
    setOutcome: (newOutcome) => void (outcome = newOutcome),
  };
}
