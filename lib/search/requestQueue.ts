import pLimit from 'p-limit';

import { AppError, getErrorCode, type ErrorCode } from '~/contracts/errors';

export const MAX_CONCURRENT_REQUEST_COUNT = 6;
export const MAX_CONSECUTIVE_FAILURE_COUNT = 6;

/** The failures that can take a whole timeout to arrive. */
const OUTAGE_ERROR_CODES: readonly ErrorCode[] = ['timeout', 'providerUnavailable'];

export type RequestQueue = (sendRequest: () => Promise<void>) => Promise<void>;

/**
 * The queue of one engine, so that a slow engine does not hold up the others. During an outage the
 * queued requests fail unsent: a refresh of many sites must not wait out a timeout for each.
 */
export function createRequestQueue(): RequestQueue {
  const limit = pLimit(MAX_CONCURRENT_REQUEST_COUNT);
  let consecutiveErrorCodes: ErrorCode[] = [];

  return (sendRequest) =>
    limit(async () => {
      const outageErrorCode = consecutiveErrorCodes[MAX_CONSECUTIVE_FAILURE_COUNT - 1];
      if (outageErrorCode) {
        const message = `Not sent after ${MAX_CONSECUTIVE_FAILURE_COUNT} consecutive failures.`;
        throw new AppError(outageErrorCode, message);
      }
      try {
        await sendRequest();
        consecutiveErrorCodes = [];
      } catch (error) {
        const errorCode = getErrorCode(error);
        if (OUTAGE_ERROR_CODES.includes(errorCode)) consecutiveErrorCodes.push(errorCode);
        throw error;
      }
    });
}
