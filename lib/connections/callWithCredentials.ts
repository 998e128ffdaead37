import {
  googleCredentialsSchema,
  type Credentials,
  type GoogleCredentials,
} from '~/contracts/credentials';
import { getErrorCode, type ErrorCode } from '~/contracts/errors';
import type { Runtime } from '~/lib/services/runtime';

import {
  getCredentials,
  isSameSecret,
  readSecret,
  type ConnectionSecret,
} from './connectionSecrets';
import { updateConnectionStatus, type ConnectionStatus } from './connectionStore';
import { refreshSecret, requireSecret, type SecretRuntime } from './refreshSecret';

export type CredentialsRuntime = SecretRuntime & Pick<Runtime, 'database'>;

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, ConnectionStatus>> = {
  credentialsExpired: 'expired',
  invalidApiKey: 'expired',
  scopeMissing: 'revoked',
  accountBlocked: 'error',
};

/** True for the failures that `ReconnectBanner` reports, so that no second banner repeats them. */
export function isReconnectError(errorCode: ErrorCode): boolean {
  return errorCode in STATUS_BY_ERROR_CODE;
}

/**
 * Runs `call` with the connection's credentials. It refreshes a token that is due or that the engine
 * refuses, and records a final refusal in the connection's status before it rethrows.
 */
export async function callWithCredentials<Result>(
  runtime: CredentialsRuntime,
  { connectionId }: { connectionId: string },
  call: (credentials: Credentials) => Promise<Result>
): Promise<Result> {
  let secret: ConnectionSecret | null = null;
  try {
    secret = await requireSecret(runtime, connectionId);
    secret = await refreshIfDue(runtime, connectionId, secret);
    try {
      return await call(getCredentials(secret));
    } catch (error) {
      if (secret.engine === 'bing' || getErrorCode(error) !== 'credentialsExpired') throw error;
      secret = await refreshSecret(runtime, connectionId, secret);
      return await call(getCredentials(secret));
    }
  } catch (error) {
    const status = STATUS_BY_ERROR_CODE[getErrorCode(error)];
    // A refusal that arrives after a reconnect says nothing about the new secret.
    if (status && isSameSecret(secret, await readSecret(runtime.secrets, connectionId))) {
      await runtime.database.runTransaction((transaction) =>
        updateConnectionStatus(transaction, connectionId, status)
      );
    }
    throw error;
  }
}

/** `callWithCredentials` for the calls that only Google offers. */
export function callWithGoogleCredentials<Result>(
  runtime: CredentialsRuntime,
  link: { connectionId: string },
  call: (credentials: GoogleCredentials) => Promise<Result>
): Promise<Result> {
  return callWithCredentials(runtime, link, (credentials) =>
    call(googleCredentialsSchema.parse(credentials))
  );
}

async function refreshIfDue(
  runtime: SecretRuntime,
  connectionId: string,
  secret: ConnectionSecret
): Promise<ConnectionSecret> {
  const nowMs = runtime.clock.getTimeMs();
  if (secret.engine === 'bing' || nowMs < secret.refreshAtMs) return secret;
  try {
    return await refreshSecret(runtime, connectionId, secret);
  } catch (error) {
    // An early refresh that fails in passing does not stop a token that still works.
    if (nowMs < secret.expiresAtMs && !isReconnectError(getErrorCode(error))) return secret;
    throw error;
  }
}
