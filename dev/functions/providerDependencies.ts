import { getFunctionUrl, getServiceUrl, OAUTH_RELAY_RETURN_URL } from '~/dev/ports';
import { OAUTH_CLIENT_ID, OAUTH_CLIENT_SECRET } from '~/dev/providers/identifiers';
import type { ProviderDependencies } from '~/functions/src/providers/providerDependencies';

export function createDevProviderDependencies(): ProviderDependencies {
  const serverUrl = getServiceUrl('providers');
  return {
    apiBaseUrls: {
      google: `${serverUrl}/google/api`,
      bing: `${serverUrl}/bing/api`,
      yandex: `${serverUrl}/yandex/api`,
    },
    requestTimeoutMs: 20_000,
    getTimeMs: Date.now,
    getOAuthClient: (engine) => ({
      clientId: OAUTH_CLIENT_ID,
      redirectUri: getFunctionUrl('oauthCallback'),
      authorizationEndpoint: `${serverUrl}/${engine}/oauth/authorize`,
      tokenEndpoint: `${serverUrl}/${engine}/oauth/token`,
    }),
    getOAuthClientSecret: () => OAUTH_CLIENT_SECRET,
    secrets: [],
    appReturnUri: OAUTH_RELAY_RETURN_URL,
  };
}
