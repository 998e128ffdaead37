import { z } from 'zod/v3';

import { defineCallable } from './callable';
import { googleCredentialsSchema } from './credentials';
import { languageSchema } from './language';
import { propertyIdSchema } from './search';

export const MAX_INSPECTION_URL_LENGTH = 2048;

const indexStatusSchema = z.object({
  /** `excluded` includes URLs that Google has never seen; `unknown` means that it gave no verdict. */
  verdict: z.enum(['indexed', 'excluded', 'error', 'unknown']),
  /** Google's free text in the requested language. Display it, never branch on it. */
  coverageState: z.string().nullable(),
  /** Null when the URL was never crawled. */
  lastCrawlAtMs: z.number().nullable(),
  crawledAs: z.enum(['mobile', 'desktop']).nullable(),
  googleCanonical: z.string().nullable(),
  userCanonical: z.string().nullable(),
  isBlockedByRobotsTxt: z.boolean(),
  isBlockedByNoindex: z.boolean(),
  /** Why Google's last fetch of the page failed. */
  fetchError: z
    .enum(['notFound', 'softNotFound', 'accessDenied', 'serverError', 'redirectError', 'other'])
    .nullable(),
  /** This result in Search Console, where the user can request indexing. */
  searchConsoleUrl: z.string().nullable(),
});
export type IndexStatus = z.infer<typeof indexStatusSchema>;

export const inspectUrlContract = defineCallable({
  name: 'inspectUrl',
  input: z.object({
    credentials: googleCredentialsSchema,
    propertyId: propertyIdSchema,
    url: z.string().min(1).max(MAX_INSPECTION_URL_LENGTH),
    language: languageSchema,
  }),
  output: indexStatusSchema,
  timeoutMs: 45_000,
});
