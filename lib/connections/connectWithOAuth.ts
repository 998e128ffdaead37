import { AuthRequest } from 'expo-auth-session';

import { AppError } from '~/contracts/errors';
import { getOAuthConfigContract, type OAuthEngine } from '~/contracts/oauth';
import { assertAllowed } from '~/lib/billing/assertAllowed';
import type { Runtime } from '~/lib/services/runtime';

import { finishOAuth, parseOAuthReturn } from './finishOAuth';
import type { ConnectOptions } from './manageConnections';
import { saveOAuthRequest } from './oauthRequestStore';

let isRunning = false;

/** True while `connectWithOAuth` handles the return link itself. */
export function isOAuthRunning(): boolean {
  return isRunning;
}

/** Runs the code flow with PKCE and resolves to the connection's id. One flow runs at a time. */
export async function connectWithOAuth(
  runtime: Runtime,
  engine: OAuthEngine,
  options: ConnectOptions
): Promise<string> {
  if (isRunning) throw new AppError('cancelled', 'Another OAuth flow is running.');
  isRunning = true;
  try {
    const returnUrl = await requestConsent(runtime, engine, options);
    return (await finishOAuth(runtime, parseOAuthReturn(returnUrl))).connectionId;
  } finally {
    isRunning = false;
  }
}

async function requestConsent(runtime: Runtime, engine: OAuthEngine, options: ConnectOptions) {
  // Checked before the browser opens, so that nobody grants access and is then refused.
  if (options.connectionId === undefined) {
    await assertAllowed(runtime.database, { type: 'addConnection' });
  }

  const config = await runtime.backend.call(getOAuthConfigContract, { engine });
  const request = new AuthRequest({ ...config, usePKCE: true });
  const authorizationUrl = await request.makeAuthUrlAsync(config);
  const { state, codeVerifier } = request;
  if (!codeVerifier) throw new Error('AuthRequest has no codeVerifier although usePKCE is true.');
  await saveOAuthRequest(runtime, { engine, state, codeVerifier, options });

  // `promptAsync` would wait for the HTTPS redirect URI, but the callback forwards to the app's URI.
  const returnUrl = await runtime.oauthBrowser.authorize(authorizationUrl);
  // The request stays stored: Android reports a cancel whenever the app returns to the foreground,
  // and the user may still finish in the browser.
  if (returnUrl === null) throw new AppError('cancelled', 'The user closed the consent page.');
  return returnUrl;
}
