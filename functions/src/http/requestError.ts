import type { FetchError } from '~/contracts/ssl';

export class RequestError extends Error {
  constructor(
    readonly fetchError: FetchError,
    message: string
  ) {
    super(message);
    this.name = 'RequestError';
  }
}

const FETCH_ERROR_BY_SYSTEM_CODE: Record<string, FetchError> = {
  ENOTFOUND: 'hostNotFound',
  ENODATA: 'hostNotFound',
  ECONNREFUSED: 'connectionRefused',
  ETIMEDOUT: 'timeout',
};

export function getSystemErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}

export function classifyRequestError(error: unknown): FetchError {
  if (error instanceof RequestError) return error.fetchError;
  return FETCH_ERROR_BY_SYSTEM_CODE[getSystemErrorCode(error)] ?? 'connectionFailed';
}
