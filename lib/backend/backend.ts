import { FirebaseError } from 'firebase/app';
import { signInAnonymously, signOut, type User } from 'firebase/auth';
import { FunctionsError, httpsCallable } from 'firebase/functions';
import pLimit from 'p-limit';

import type { CallableContract } from '~/contracts/callable';
import { AppError, errorDetailsSchema, type ErrorCode } from '~/contracts/errors';
import { getAccountErrorCode } from '~/lib/account/accountErrors';
import { assertOnline } from '~/lib/network/assertOnline';
import type { FirebaseConnection, NetworkStatus } from '~/lib/services/services';

import { runWithDeadline } from './runWithDeadline';

export interface CallOptions<Progress> {
  onProgress?: (progress: Progress) => void;
  signal?: AbortSignal;
}

export interface Backend {
  /** Calls a Cloud Function and validates its result. Rejects only with `AppError`. */
  call<Input, Output, Progress>(
    contract: CallableContract<Input, Output, Progress>,
    input: Input,
    options?: CallOptions<Progress>
  ): Promise<Output>;
  /** The Firebase user, signed in anonymously on first need and after a session has ended. */
  ensureUser(): Promise<User>;
}

const ERROR_CODE_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'functions/deadline-exceeded': 'timeout',
  'functions/unauthenticated': 'unauthenticated',
  'functions/resource-exhausted': 'rateLimited',
  'auth/too-many-requests': 'rateLimited',
};

export function createBackend(
  { auth, functions, maxConcurrentCallCount = Infinity }: FirebaseConnection,
  network: NetworkStatus
): Backend {
  const enqueue = pLimit(maxConcurrentCallCount);
  let pendingSignIn: Promise<User> | null = null;

  async function ensureUser(): Promise<User> {
    await auth.authStateReady();
    const { currentUser } = auth;
    if (currentUser) {
      if (await hasValidSession(currentUser)) return currentUser;
      if (auth.currentUser === currentUser) await signOut(auth);
      return ensureUser();
    }
    pendingSignIn ??= signInAnonymously(auth)
      .then(({ user }) => user)
      .finally(() => (pendingSignIn = null));
    return pendingSignIn;
  }

  async function sendRequest<Input, Output, Progress>(
    contract: CallableContract<Input, Output, Progress>,
    input: Input,
    { onProgress, signal }: CallOptions<Progress>
  ): Promise<unknown> {
    await ensureUser();
    const callable = httpsCallable(functions, contract.name, { timeout: contract.timeoutMs });
    // The SDK sends an undefined property as null, which an optional field's schema refuses.
    const body: unknown = JSON.parse(JSON.stringify(input));
    if (!contract.progress || !onProgress) return (await callable(body)).data;

    const { stream, data } = await callable.stream(body, { signal });
    // A failure rejects both `stream` and `data`; the loop below reports it.
    data.catch(() => undefined);
    for await (const chunk of stream) onProgress(contract.progress.parse(chunk));
    // The SDK never settles `data` if the response ends without a result, as an error page does.
    const error = new AppError('serverUnreachable', `${contract.name} ended without a result.`);
    return Promise.race([data, Promise.reject(error)]);
  }

  return {
    ensureUser,
    async call(contract, input, options = {}) {
      assertOnline(network, contract.name);
      const sendWithDeadline = () =>
        runWithDeadline((signal) => sendRequest(contract, input, { ...options, signal }), {
          timeoutMs: contract.timeoutMs,
          signal: options.signal,
        });
      try {
        // A call can be cancelled in the queue, but its timeout starts only when it is sent.
        const data = await runWithDeadline(() => enqueue(sendWithDeadline), {
          signal: options.signal,
        });
        return contract.output.parse(data);
      } catch (error) {
        if (error instanceof AppError) throw error;
        assertOnline(network, contract.name);
        const message = `${contract.name} failed: ${String(error)}`;
        throw new AppError(classifyError(error), message, { cause: error });
      }
    },
  };
}

/** The SDK would hide a failed token refresh, and send the call without a user. */
async function hasValidSession(user: User): Promise<boolean> {
  try {
    await user.getIdToken();
    return true;
  } catch (error) {
    const errorCode = getAccountErrorCode(error);
    if (errorCode === 'sessionEnded' || errorCode === 'accountDisabled') return false;
    throw error;
  }
}

function classifyError(error: unknown): ErrorCode {
  if (error instanceof FunctionsError) {
    const details = errorDetailsSchema.safeParse(error.details);
    if (details.success) return details.data.code;
  }
  // The functions attach `details` to every error, so one without them never reached a function.
  if (error instanceof FirebaseError) {
    return ERROR_CODE_BY_FIREBASE_CODE[error.code] ?? 'serverUnreachable';
  }
  return 'internal';
}
