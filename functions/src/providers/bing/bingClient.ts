import { z } from 'zod';

import type { ErrorCode } from '~/contracts/errors';

import {
  createProviderError,
  parseProviderBody,
  sendProviderRequest,
  type ProviderResponse,
} from '../providerHttp';
import type { AdapterOptions } from '../searchAdapter';

/** `InternalError` and `UnknownError`. */
const TRANSIENT_ERROR_NUMBERS = [1, 2];
const ERROR_CODE_BY_NUMBER: Record<number, ErrorCode> = {
  3: 'invalidApiKey', // InvalidApiKey
  4: 'quotaExceeded', // ThrottleUser
  5: 'quotaExceeded', // ThrottleHost
  6: 'accountBlocked', // UserBlocked
  7: 'invalidInput', // InvalidUrl
  8: 'invalidInput', // InvalidParameter
  10: 'accountBlocked', // UserNotFound
  14: 'noAccess', // NotAuthorized
  17: 'quotaExceeded', // ThrottleIP
};

const errorBodySchema = z.object({ ErrorCode: z.number() });

export function createBingClient(apiKey: string, options: AdapterOptions) {
  return async function fetchRows<Row>(
    method: string,
    rowSchema: z.ZodType<Row>,
    parameters: { siteUrl?: string } = {}
  ): Promise<Row[]> {
    const query = new URLSearchParams({ ...parameters, apikey: apiKey });
    const sendRequest = () =>
      sendProviderRequest('bing', `${options.baseUrl}/${method}?${query}`, {
        timeoutMs: options.requestTimeoutMs,
      });

    let response = await sendRequest();
    if (TRANSIENT_ERROR_NUMBERS.includes(getErrorNumber(response))) response = await sendRequest();

    const errorNumber = getErrorNumber(response);
    if (errorNumber !== 0 || response.status !== 200) {
      throw createProviderError(response, ERROR_CODE_BY_NUMBER[errorNumber]);
    }
    return parseProviderBody(response, z.object({ d: z.array(rowSchema) })).d;
  };
}

/** Bing reports an error in the body at any status, including 200. Zero means no error. */
function getErrorNumber(response: ProviderResponse): number {
  return errorBodySchema.safeParse(response.body).data?.ErrorCode ?? 0;
}
