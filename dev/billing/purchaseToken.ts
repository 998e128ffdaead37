const PURCHASE_TOKEN_PATTERN = /^fake-purchase:(\d+)$/;

export function createFakePurchaseToken(expiresAtMs: number): string {
  return `fake-purchase:${expiresAtMs}`;
}

/** The expiry that the token holds, or null if the fake store did not issue it. */
export function parseFakePurchaseToken(purchaseToken: string): number | null {
  const match = PURCHASE_TOKEN_PATTERN.exec(purchaseToken);
  return match ? Number(match[1]) : null;
}
