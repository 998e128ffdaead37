import type { OAuthConfig, OAuthEngine } from '~/contracts/oauth';

import type { ProviderDependencies } from '../providerDependencies';

export const OAUTH_SCOPES: Record<OAuthEngine, string[]> = {
  google: ['https://www.googleapis.com/auth/webmasters.readonly'],
  // Without the second scope Yandex lists hosts but refuses their statistics.
  yandex: ['webmaster:hostinfo', 'webmaster:verify'],
};

/** Both let the user choose the account. Google issues a refresh token only with these two. */
const EXTRA_PARAMS: Record<OAuthEngine, OAuthConfig['extraParams']> = {
  google: { access_type: 'offline', prompt: 'select_account consent' },
  yandex: { force_confirm: 'yes' },
};

export function getOAuthConfig(
  dependencies: ProviderDependencies,
  engine: OAuthEngine
): OAuthConfig {
  const { authorizationEndpoint, clientId, redirectUri } = dependencies.getOAuthClient(engine);
  return {
    authorizationEndpoint,
    clientId,
    redirectUri,
    scopes: OAUTH_SCOPES[engine],
    extraParams: EXTRA_PARAMS[engine],
  };
}
