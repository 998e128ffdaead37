import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import type { CallableContract } from '~/contracts/callable';
import { AppError, type ErrorCode } from '~/contracts/errors';

import { createRateLimiter } from './rateLimiter';

const MAX_INSTANCES = 10;

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  invalidInput: 'invalid-argument',
  rateLimited: 'resource-exhausted',
  internal: 'internal',
};

interface CallContext<Progress> {
  auth: NonNullable<CallableRequest['auth']>;
  sendProgress: (progress: Progress) => void;
  /** Aborts when the caller disconnects. */
  signal?: AbortSignal;
}

interface Options extends Pick<CallableOptions, 'secrets' | 'memory' | 'concurrency'> {
  maxCallsPerMinute: number;
}

/** Wraps `handleCall` in authentication, rate limiting, input validation and error mapping. */
export function createCallable<Input, Output, Progress>(
  contract: CallableContract<Input, Output, Progress>,
  { maxCallsPerMinute, ...callableOptions }: Options,
  handleCall: (input: Input, context: CallContext<Progress>) => Promise<Output>
) {
  const tryAcquire = createRateLimiter(maxCallsPerMinute);
  const timeoutSeconds = Math.ceil(contract.timeoutMs / 1000);

  return onCall(
    { timeoutSeconds, maxInstances: MAX_INSTANCES, ...callableOptions },
    async ({ auth, data }, response) => {
      try {
        if (!auth) {
          throw new AppError('unauthenticated', `${contract.name} requires a Firebase user.`);
        }
        if (!tryAcquire(auth.uid)) {
          const message = `${contract.name} allows ${maxCallsPerMinute} calls per user per minute.`;
          throw new AppError('rateLimited', message);
        }
        return await handleCall(parseInput(contract, data), {
          auth,
          // A write to a caller that has just left rejects, which would end the whole instance.
          sendProgress: (progress) => void response?.sendChunk(progress).catch(() => {}),
          signal: response?.signal,
        });
      } catch (error) {
        throw toHttpsError(contract.name, error);
      }
    }
  );
}

function parseInput<Input>(contract: CallableContract<Input>, data: unknown): Input {
  const result = contract.input.safeParse(data);
  if (result.success) return result.data;
  const paths = new Set(result.error.issues.map((issue) => issue.path.join('.') || '(root)'));
  throw new AppError(
    'invalidInput',
    `Invalid ${contract.name} input at: ${[...paths].join(', ')}.`
  );
}

function toHttpsError(functionName: string, error: unknown): HttpsError {
  if (error instanceof AppError) {
    if (error.code === 'serverMisconfigured') logger.error(`${functionName}: ${error.message}`);
    const status = STATUS_BY_ERROR_CODE[error.code] ?? 'failed-precondition';
    return new HttpsError(status, error.message, { code: error.code });
  }
  // The message of an unexpected error can quote a URL or a token, so only its frames are logged.
  const { name, message, stack = '' } = error instanceof Error ? error : new Error();
  const frames = stack.replace(message, '').match(/(?<=^ {4})at .*/gm);
  logger.error(`${functionName} threw an unexpected ${name}.`, { frames });
  return new HttpsError('internal', `${functionName} failed.`, { code: 'internal' });
}
