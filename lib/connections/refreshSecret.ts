import { AppError } from '~/contracts/errors';
import { oauthExchangeContract } from '~/contracts/oauth';
import type { Runtime } from '~/lib/services/runtime';

import {
  createOAuthSecret,
  isSameSecret,
  readSecret,
  writeSecret,
  type ConnectionSecret,
  type OAuthSecret,
} from './connectionSecrets';

export type SecretRuntime = Pick<Runtime, 'backend' | 'clock' | 'secrets'>;

const pendingRefreshes = new Map<string, Promise<ConnectionSecret>>();

export async function requireSecret(
  { secrets }: SecretRuntime,
  connectionId: string
): Promise<ConnectionSecret> {
  const secret = await readSecret(secrets, connectionId);
  // A backup restored to another phone brings the connection's row but not its keychain item.
  if (!secret) throw new AppError('credentialsExpired', 'The connection has no stored secret.');
  return secret;
}

/** Replaces `staleSecret`. Concurrent callers share one exchange: Yandex rotates the refresh token. */
export function refreshSecret(
  runtime: SecretRuntime,
  connectionId: string,
  staleSecret: OAuthSecret
): Promise<ConnectionSecret> {
  let refresh = pendingRefreshes.get(connectionId);
  if (!refresh) {
    refresh = exchangeRefreshToken(runtime, connectionId, staleSecret).finally(() =>
      pendingRefreshes.delete(connectionId)
    );
    pendingRefreshes.set(connectionId, refresh);
  }
  return refresh;
}

async function exchangeRefreshToken(
  runtime: SecretRuntime,
  connectionId: string,
  staleSecret: OAuthSecret
): Promise<ConnectionSecret> {
  const secretBefore = await requireSecret(runtime, connectionId);
  if (!isSameSecret(secretBefore, staleSecret)) return secretBefore;

  const { engine, refreshToken } = staleSecret;
  const tokens = await runtime.backend.call(oauthExchangeContract, {
    engine,
    grant: { type: 'refresh', refreshToken },
  });

  // A disconnect or a reconnect during the exchange wins over its result.
  const secretAfter = await requireSecret(runtime, connectionId);
  if (!isSameSecret(secretAfter, staleSecret)) return secretAfter;

  const secret = createOAuthSecret(engine, tokens, runtime.clock.getTimeMs());
  await writeSecret(runtime.secrets, connectionId, secret);
  return secret;
}
