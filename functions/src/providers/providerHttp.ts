import type { z } from 'zod';

import type { Engine } from '~/contracts/engine';
import { AppError, type ErrorCode } from '~/contracts/errors';

type Provider = Engine | 'pagespeed' | 'crux';

export interface ProviderResponse {
  provider: Provider;
  status: number;
  /** Undefined when the body is not JSON. */
  body: unknown;
}

/** Errors name only the provider: the URL and the body can hold a key, a domain or a query. */
export async function sendProviderRequest(
  provider: Provider,
  url: string,
  { timeoutMs, ...init }: RequestInit & { timeoutMs: number }
): Promise<ProviderResponse> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, { ...init, signal, redirect: 'manual' });
    return { provider, status: response.status, body: parseJson(await response.text()) };
  } catch {
    const reason = signal.aborted ? `timed out after ${timeoutMs} ms` : 'failed without a response';
    throw new AppError('providerUnavailable', `The ${provider} request ${reason}.`);
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** `code` is the adapter's classification of the body; the status decides only without one. */
export function createProviderError(response: ProviderResponse, code?: ErrorCode): AppError {
  const errorCode = code ?? (response.status === 429 ? 'quotaExceeded' : 'providerUnavailable');
  const message = `The ${response.provider} request failed with HTTP ${response.status} (${errorCode}).`;
  return new AppError(errorCode, message);
}

export function parseProviderBody<Body>(response: ProviderResponse, schema: z.ZodType<Body>): Body {
  const result = schema.safeParse(response.body);
  if (result.success) return result.data;
  const path = result.error.issues[0]?.path.join('.') || '(root)';
  const message = `The ${response.provider} response does not match its schema at ${path}.`;
  throw new AppError('providerResponseInvalid', message);
}
