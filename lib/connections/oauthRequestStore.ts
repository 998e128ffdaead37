import pLimit from 'p-limit';

import { HOUR_MS } from '~/contracts/duration';
import { AppError } from '~/contracts/errors';
import type { OAuthEngine } from '~/contracts/oauth';
import type { Runtime } from '~/lib/services/runtime';
import { isRecent } from '~/lib/time/isRecent';

import type { ConnectOptions } from './manageConnections';

const SECRET_KEY = 'oauthRequest';
/** Long enough to recover a password and pass a second factor on the consent page. */
export const OAUTH_REQUEST_LIFETIME_MS = HOUR_MS / 2;

/** What finishes a sign-in. It is in the keychain because the system can end the app during consent. */
interface OAuthRequest {
  engine: OAuthEngine;
  state: string;
  codeVerifier: string;
  options: ConnectOptions;
}

type StoredRequest = OAuthRequest & { startedAtMs: number };
type RequestRuntime = Pick<Runtime, 'clock' | 'secrets'>;

const enqueue = pLimit(1);

/** Replaces the previous request. */
export function saveOAuthRequest({ clock, secrets }: RequestRuntime, request: OAuthRequest) {
  const storedRequest: StoredRequest = { ...request, startedAtMs: clock.getTimeMs() };
  return enqueue(() => secrets.setItem(SECRET_KEY, JSON.stringify(storedRequest)));
}

/**
 * Removes the stored request and resolves to it, or to null if there is none. A link with another
 * `state` is refused and leaves the request in place, so that it cannot end the user's own sign-in.
 */
export function consumeOAuthRequest(
  { clock, secrets }: RequestRuntime,
  state: string
): Promise<OAuthRequest | null> {
  return enqueue(async () => {
    const json = await secrets.getItem(SECRET_KEY);
    if (json === null) return null;
    const { startedAtMs, ...request } = JSON.parse(json) as StoredRequest;
    if (request.state !== state) {
      throw new AppError('authorizationFailed', 'The returned state differs from the stored one.');
    }
    await secrets.removeItem(SECRET_KEY);
    if (!isRecent(startedAtMs, clock.getTimeMs(), OAUTH_REQUEST_LIFETIME_MS)) {
      const message = `The request is older than ${OAUTH_REQUEST_LIFETIME_MS} ms.`;
      throw new AppError('authorizationFailed', message);
    }
    return request;
  });
}
