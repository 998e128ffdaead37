import { z } from 'zod';

import type { ErrorCode } from '~/contracts/errors';

import {
  createProviderError,
  parseProviderBody,
  sendProviderRequest,
  type ProviderResponse,
} from '../providerHttp';
import type { AdapterOptions } from '../searchAdapter';

const reasonListSchema = z.array(z.object({ reason: z.string().optional() })).default([]);
const errorBodySchema = z.object({
  error: z.object({
    message: z.string().default(''),
    errors: reasonListSchema,
    details: reasonListSchema,
  }),
});

/** The causes of a 403 other than a missing permission on the property, in order of precedence. */
const FORBIDDEN_REASONS: [ErrorCode, string[]][] = [
  [
    'quotaExceeded',
    ['quotaExceeded', 'rateLimitExceeded', 'userRateLimitExceeded', 'dailyLimitExceeded'],
  ],
  ['serverMisconfigured', ['accessNotConfigured', 'SERVICE_DISABLED']],
  ['scopeMissing', ['insufficientPermissions', 'ACCESS_TOKEN_SCOPE_INSUFFICIENT']],
];

/** Sends a GET request, or a POST request when `requestBody` is given. */
export type GoogleClient = <Body>(
  path: string,
  schema: z.ZodType<Body>,
  requestBody?: object
) => Promise<Body>;

export function createGoogleClient(accessToken: string, options: AdapterOptions): GoogleClient {
  return async (path, schema, requestBody) => {
    const response = await sendProviderRequest('google', options.baseUrl + path, {
      method: requestBody ? 'POST' : 'GET',
      headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' },
      body: requestBody && JSON.stringify(requestBody),
      timeoutMs: options.requestTimeoutMs,
    });
    if (response.status !== 200) throw createProviderError(response, classifyError(response));
    return parseProviderBody(response, schema);
  };
}

function classifyError({ status, body }: ProviderResponse): ErrorCode | undefined {
  if (status === 401) return 'credentialsExpired';
  const error = errorBodySchema.safeParse(body).data?.error;
  if (!error) return undefined;
  if (status === 400) return 'invalidInput';
  if (status === 404) return 'noAccess';
  if (status !== 403) return undefined;

  if (error.message.includes('load quota exceeded')) return 'quotaExceeded';
  const reasons = new Set([...error.errors, ...error.details].map((entry) => entry.reason));
  const match = FORBIDDEN_REASONS.find(([, names]) => names.some((name) => reasons.has(name)));
  return match?.[0] ?? 'noAccess';
}
