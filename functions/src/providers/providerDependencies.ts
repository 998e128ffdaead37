import type { CallableOptions } from 'firebase-functions/https';

import type { Engine } from '~/contracts/engine';
import type { OAuthEngine } from '~/contracts/oauth';

export interface OAuthClient {
  clientId: string;
  /** The URL of the `oauthCallback` function. */
  redirectUri: string;
  authorizationEndpoint: string;
  tokenEndpoint: string;
}

export interface ProviderDependencies {
  apiBaseUrls: Record<Engine, string>;
  requestTimeoutMs: number;
  getTimeMs(): number;
  /** Functions, because Firebase parameters have values only while a request is handled. */
  getOAuthClient(engine: OAuthEngine): OAuthClient;
  getOAuthClientSecret(engine: OAuthEngine): string;
  /** Bound to `oauthExchange` alone. */
  secrets: CallableOptions['secrets'];
  /** Where `oauthCallback` forwards to. */
  appReturnUri: string;
}
