import { AppError } from '~/contracts/errors';
import { oauthExchangeContract } from '~/contracts/oauth';
import type { Runtime } from '~/lib/services/runtime';

import { createOAuthSecret } from './connectionSecrets';
import { saveConnection, type ConnectOptions } from './manageConnections';
import { consumeOAuthRequest } from './oauthRequestStore';

/** It travels as route parameters, among which the router reserves the name `state`. */
export type OAuthReturn = { code: string; returnedState: string; error: string };

/** An absent parameter is an empty string. */
export function parseOAuthReturn(returnUrl: string): OAuthReturn {
  const query = new URLSearchParams(/\?([^#]*)/.exec(returnUrl)?.[1]);
  return {
    code: query.get('code') ?? '',
    returnedState: query.get('state') ?? '',
    error: query.get('error') ?? '',
  };
}

/** Exchanges the returned code with the stored request's verifier, and stores the connection. */
export async function finishOAuth(
  runtime: Runtime,
  { code, returnedState, error }: OAuthReturn
): Promise<{ connectionId: string; options: ConnectOptions }> {
  const request = await consumeOAuthRequest(runtime, returnedState);
  // Android delivers the link that started the app again when the app is reopened from Recents.
  if (!request) throw new AppError('cancelled', 'No OAuth request is pending.');
  if (error === 'access_denied') {
    throw new AppError('cancelled', 'The user denied access on the consent page.');
  }
  if (!code) throw new AppError('authorizationFailed', 'The return URL has no code.');

  const { engine, codeVerifier, options } = request;
  const tokens = await runtime.backend.call(oauthExchangeContract, {
    engine,
    grant: { type: 'code', code, codeVerifier },
  });
  const secret = createOAuthSecret(engine, tokens, runtime.clock.getTimeMs());
  return { connectionId: await saveConnection(runtime, secret, options), options };
}
