import { z } from 'zod/v3';

import { defineCallable } from './callable';
import { integerSchema } from './schemas';

/** The custom claim that `firestore.rules` compares with the request's time. */
export const PRO_CLAIM = 'proExpiresAtMs';

export const verifyPurchaseContract = defineCallable({
  name: 'verifyPurchase',
  input: z.object({ purchaseToken: z.string().min(1).max(20_000) }),
  output: z.object({ expiresAtMs: integerSchema }),
  timeoutMs: 30_000,
});
