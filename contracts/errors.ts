import { z } from 'zod/v3';

/** Every failure that the app explains to the user. `locales/<language>/errors.ts` words each one. */
export const errorCodeSchema = z.enum([
  // Transport and callable errors.
  'offline',
  'connectionLost',
  'serverUnreachable',
  'timeout',
  'cancelled',
  'unauthenticated',
  'invalidInput',
  'rateLimited',
  'serverMisconfigured',
  'internal',
  // Search engine and PageSpeed errors.
  'credentialsExpired',
  'scopeMissing',
  'invalidApiKey',
  'authorizationFailed',
  'accountBlocked',
  'noAccess',
  'quotaExceeded',
  'providerUnavailable',
  'providerResponseInvalid',
  // Errors of a user's website.
  'siteUnreachable',
  'siteNotFound',
  'siteTimeout',
  'siteBlocked',
  'siteHttpError',
  'siteRedirectLoop',
  'siteNotHtml',
  'siteCertificateInvalid',
  'siteAddressNotPublic',
  'pageNotRendered',
  // Billing errors.
  'storeUnavailable',
  'purchaseFailed',
  'purchaseRejected',
  // Local errors.
  'proRequired',
  'recordNotFound',
  'databaseTooNew',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** An expected failure. `message` is for developers and must hold no token, key, domain or query. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions
  ) {
    super(message, options);
    this.name = 'AppError';
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'internal';
}

/** The `details` of a callable's error response. */
export const errorDetailsSchema = z.object({ code: errorCodeSchema });
