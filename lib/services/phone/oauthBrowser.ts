import { openAuthSessionAsync } from 'expo-web-browser';

import type { OAuthBrowser } from '~/lib/services/services';

export function createOAuthBrowser(returnUri: string): OAuthBrowser {
  return {
    async authorize(authorizationUrl) {
      const result = await openAuthSessionAsync(authorizationUrl, returnUri);
      return result.type === 'success' ? result.url : null;
    },
  };
}
