import { z } from 'zod/v3';

import { engineSchema } from '~/contracts/engine';
import { integerSchema } from '~/contracts/schemas';

/**
 * `expiredToken` rejects the access tokens issued so far, so a refresh recovers. `revoked` also
 * rejects their refresh tokens, so only a new consent recovers. Both invalidate the Bing key.
 */
const providerFaultSchema = z.enum([
  'expiredToken',
  'revoked',
  'scopeMissing',
  'noAccess',
  'quota',
  'slow',
  'empty',
  'malformed',
  'serverError',
]);
export type ProviderFault = z.infer<typeof providerFaultSchema>;

export const faultRequestSchema = z.object({
  fault: providerFaultSchema.nullable(),
  engine: engineSchema.optional(),
});

const figuresOverrideSchema = z
  .object({
    clicks: integerSchema.nonnegative().optional(),
    impressions: integerSchema.nonnegative().optional(),
    position: z.number().min(1).optional(),
  })
  .strict();
export type FiguresOverride = z.infer<typeof figuresOverrideSchema>;

const siteOverridesSchema = z
  .object({
    /** Exact site totals for the current 7-day window, the previous one, and so on. */
    weeks: z.array(figuresOverrideSchema).optional(),
    /** Exact 28-day figures by query, as the engine stores it. An omitted window has no rows. */
    keywords: z
      .record(
        z.string(),
        z
          .object({
            current: figuresOverrideSchema.optional(),
            previous: figuresOverrideSchema.optional(),
          })
          .strict()
      )
      .optional(),
    /** The sample domain whose traffic pattern and queries this site borrows. */
    profile: z.string().optional(),
    /** The number of generated queries, beside those in `keywords`. */
    queryCount: integerSchema.nonnegative().max(100_000).optional(),
  })
  .strict();
export type SiteOverrides = z.infer<typeof siteOverridesSchema>;

export const accountOptionsSchema = z
  .object({
    /** Each is a verified property in every engine; in Google, a domain property. */
    domains: z.array(z.string()).default([]),
    /** Google URL-prefix properties, such as `https://www.shop.example/`. */
    prefixes: z.array(z.string()).default([]),
    unverifiedDomains: z.array(z.string()).default([]),
    /** By domain. They apply to every engine. */
    overrides: z.record(z.string(), siteOverridesSchema).default({}),
    /** Freezes the engines' clock for this account. */
    nowMs: z.number().optional(),
    /** How many days before today the last published day is. */
    lagDayCount: integerSchema.positive().default(2),
    /** How long the `slow` fault delays each response. */
    slowDelayMs: integerSchema.nonnegative().default(4000),
  })
  .strict();
export type AccountOptions = z.output<typeof accountOptionsSchema>;
export type AccountOptionsInput = z.input<typeof accountOptionsSchema>;
