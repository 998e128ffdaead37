import { z } from 'zod/v3';

import { defineCallable } from './callable';
import { domainSchema } from './domain';

/** `other`: the site was read and matched no platform. `unknown`: the site could not be read. */
export const platformSchema = z.enum([
  'wordpress',
  'shopify',
  'wix',
  'squarespace',
  'webflow',
  'other',
  'unknown',
]);
export type Platform = z.infer<typeof platformSchema>;

export const detectPlatformContract = defineCallable({
  name: 'detectPlatform',
  input: z.object({ domain: domainSchema }),
  output: z.object({ platform: platformSchema }),
  timeoutMs: 30_000,
});
