import { z } from 'zod';

import type { ErrorCode } from '~/contracts/errors';

import {
  createProviderError,
  parseProviderBody,
  sendProviderRequest,
  type ProviderResponse,
} from '../providerHttp';
import type { AdapterOptions } from '../searchAdapter';

const NO_DATA_ERROR_NAMES = ['HOST_NOT_INDEXED', 'HOST_NOT_LOADED'];
const ERROR_CODE_BY_NAME: Record<string, ErrorCode> = {
  INVALID_OAUTH_TOKEN: 'credentialsExpired',
  ACCESS_FORBIDDEN: 'scopeMissing',
  HOST_NOT_VERIFIED: 'noAccess',
  HOST_NOT_FOUND: 'noAccess',
  FIELD_VALIDATION_ERROR: 'invalidInput',
  ENTITY_VALIDATION_ERROR: 'invalidInput',
  TOO_MANY_REQUESTS_ERROR: 'quotaExceeded',
  QUOTA_EXCEEDED: 'quotaExceeded',
};

const userIdSchema = z.union([z.int(), z.string().regex(/^\d+$/)]);
const errorBodySchema = z.object({
  error_code: z.string(),
  available_user_id: userIdSchema.optional(),
});

/** Gets `path` under `/user/{user_id}`. Resolves to null when Yandex has no data for the host yet. */
export type YandexClient = <Body>(path: string, schema: z.ZodType<Body>) => Promise<Body | null>;

export function createYandexClient(accessToken: string, options: AdapterOptions): YandexClient {
  let pendingUserId: Promise<number | string> | undefined;

  function sendRequest(path: string): Promise<ProviderResponse> {
    return sendProviderRequest('yandex', options.baseUrl + path, {
      headers: { Authorization: `OAuth ${accessToken}` },
      timeoutMs: options.requestTimeoutMs,
    });
  }

  async function fetchUserId() {
    const response = await sendRequest('/user');
    return readBody(response, z.object({ user_id: userIdSchema })).user_id;
  }

  return async (path, schema) => {
    pendingUserId ??= fetchUserId();
    let response = await sendRequest(`/user/${await pendingUserId}${path}`);

    const availableUserId = readError(response)?.available_user_id;
    if (availableUserId) response = await sendRequest(`/user/${availableUserId}${path}`);

    if (NO_DATA_ERROR_NAMES.includes(readError(response)?.error_code ?? '')) return null;
    return readBody(response, schema);
  };
}

function readError(response: ProviderResponse) {
  return errorBodySchema.safeParse(response.body).data;
}

function readBody<Body>(response: ProviderResponse, schema: z.ZodType<Body>): Body {
  if (response.status === 401) throw createProviderError(response, 'credentialsExpired');
  const error = readError(response);
  if (error || response.status !== 200) {
    throw createProviderError(response, ERROR_CODE_BY_NAME[error?.error_code ?? '']);
  }
  return parseProviderBody(response, schema);
}
