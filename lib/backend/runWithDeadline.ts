import { AppError } from '~/contracts/errors';

interface DeadlineOptions {
  /** Without it, only `signal` ends the wait. */
  timeoutMs?: number;
  signal?: AbortSignal;
}

/**
 * Rejects with `timeout` after `timeoutMs`, or with `cancelled` when `signal` aborts, whether or not
 * `execute` honours the signal that it is given.
 */
export async function runWithDeadline<Result>(
  execute: (signal: AbortSignal) => Promise<Result>,
  { timeoutMs, signal }: DeadlineOptions
): Promise<Result> {
  const createCancelledError = () => new AppError('cancelled', 'The operation was cancelled.');
  if (signal?.aborted) throw createCancelledError();

  const controller = new AbortController();
  let abort: (error: AppError) => void;
  const aborted = new Promise<never>((_, reject) => {
    abort = (error) => {
      reject(error);
      controller.abort();
    };
  });
  const handleTimeout = () => abort(new AppError('timeout', `No result within ${timeoutMs} ms.`));
  const handleCancel = () => abort(createCancelledError());

  const timer = timeoutMs === undefined ? undefined : setTimeout(handleTimeout, timeoutMs);
  signal?.addEventListener('abort', handleCancel);
  try {
    return await Promise.race([aborted, execute(controller.signal)]);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', handleCancel);
  }
}
