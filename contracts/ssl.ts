import { z } from 'zod/v3';

import { defineCallable } from './callable';
import { domainSchema } from './domain';
import { integerSchema } from './schemas';

const certificateProblemSchema = z.enum([
  'expired',
  'notYetValid',
  'selfSigned',
  // The certificate is issued for other hostnames.
  'wrongHost',
  // The server omits an intermediate certificate. Most browsers recover, so this only warns.
  'incompleteChain',
  // Any other verification failure, such as an unknown root authority.
  'untrusted',
]);
export type CertificateProblem = z.infer<typeof certificateProblemSchema>;

/** Why a request to a website gave no usable response. */
export const fetchErrorSchema = z.enum([
  // The hostname has no DNS record.
  'hostNotFound',
  // The host resolves to a private address, or the URL names a port other than 80 and 443.
  'addressNotPublic',
  'connectionRefused',
  // The connection was reset, the TLS handshake failed or the response was malformed.
  'connectionFailed',
  'timeout',
  'redirectLoop',
  // A redirect's target is not an HTTP(S) URL.
  'invalidRedirect',
  // The body does not decode with its Content-Encoding or its character encoding.
  'invalidBody',
]);
export type FetchError = z.infer<typeof fetchErrorSchema>;

/**
 * Reachable with a null `certExpiresAt` means that the site answers over plain HTTP only.
 * The app derives the days left, and a later expiry, from `certExpiresAt`.
 */
const sslResultSchema = z.object({
  reachable: z.boolean(),
  httpStatus: integerSchema.nullable(),
  certExpiresAt: z.string().datetime().nullable(),
  certIssuer: z.string().nullable(),
  /** Null when the certificate is trusted, or when there is none. */
  certProblem: certificateProblemSchema.nullable(),
  /** Why the site is unreachable; null when it is reachable. */
  error: fetchErrorSchema.nullable(),
});
export type SslResult = z.infer<typeof sslResultSchema>;

export const checkSslContract = defineCallable({
  name: 'checkSsl',
  input: z.object({ domain: domainSchema }),
  output: sslResultSchema,
  timeoutMs: 40_000,
});
