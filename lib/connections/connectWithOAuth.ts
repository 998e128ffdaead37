import { AuthRequest } from 'expo-auth-session';

import { AppError } from '~/contracts/errors';
import { getOAuthConfigContract, oauthExchangeContract, type OAuthEngine } from '~/contracts/oauth';
import { assertAllowed } from '~/lib/billing/assertAllowed';
import type { Runtime } from '~/lib/services/runtime';

import { createOAuthSecret } from './connectionSecrets';
import { saveConnection, type ConnectOptions } from './manageConnections';

/** Runs the code flow with PKCE and resolves to the connection's id. */
export async function connectWithOAuth(
  runtime: Runtime,
  engine: OAuthEngine,
  options: ConnectOptions = {}
): Promise<string> {
  // Checked before the browser opens, so that nobody grants access and is then refused.
  if (options.connectionId === undefined) {
    await assertAllowed(runtime.database, { type: 'addConnection' });
  }

  const config = await runtime.backend.call(getOAuthConfigContract, { engine });
  const request = new AuthRequest({ ...config, usePKCE: true });
  // `promptAsync` would wait for the HTTPS redirect URI, but the callback forwards to the app's URI.
  const returnUrl = await runtime.oauthBrowser.authorize(await request.makeAuthUrlAsync(config));
  if (returnUrl === null) throw new AppError('cancelled', 'The user closed the consent page.');

  const result = request.parseReturnUrl(returnUrl);
  if (result.type === 'error' && result.error?.code === 'access_denied') {
    throw new AppError('cancelled', 'The user denied access on the consent page.');
  }
  const code = result.type === 'success' ? result.params.code : undefined;
  if (!code || !request.codeVerifier) {
    throw new AppError('authorizationFailed', 'The return URL has no code or has another state.');
  }

  const tokens = await runtime.backend.call(oauthExchangeContract, {
    engine,
    grant: { type: 'code', code, codeVerifier: request.codeVerifier },
  });
  const secret = createOAuthSecret(engine, tokens, runtime.clock.getTimeMs());
  return saveConnection(runtime, secret, options);
}
