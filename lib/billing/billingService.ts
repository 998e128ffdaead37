export interface Product {
  id: string;
  /** The monthly price as the store formats it, such as `$4.99`. */
  priceText: string;
}

export interface StoreEntitlement {
  isPro: boolean;
  productId: string | null;
  expiresAtMs: number | null;
  /** The store's proof of purchase, which the server verifies. It is never stored. */
  purchaseToken: string | null;
}

/** The app stores' billing. Rejects with `storeUnavailable`, `purchaseFailed` or `cancelled`. */
export interface BillingService {
  getProduct(): Promise<Product>;
  purchase(): Promise<StoreEntitlement>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
}
