import { OAUTH_RETURN_URI } from '~/contracts/oauth';
import { LOOPBACK_HOST, PORTS } from '~/dev/ports';
import { startHttpServer } from '~/dev/startHttpServer';

/**
 * Production returns from OAuth to one fixed URI, which neither Expo Go nor a browser can receive.
 * So a dev client opens `/start` with its own return URI, and the dev callback function forwards to
 * `/return`, which finds that URI by the `state` parameter.
 */
export function startOAuthRelay() {
  const returnUrisByState = new Map<string | null, string>();

  function getRedirectUrl({ pathname, search, searchParams }: URL): string | null {
    if (pathname === '/return') {
      return (returnUrisByState.get(searchParams.get('state')) ?? OAUTH_RETURN_URI) + search;
    }
    const authorizationUrl = searchParams.get('authorizationUrl') ?? '';
    const returnUri = searchParams.get('returnUri');
    if (pathname !== '/start' || !URL.canParse(authorizationUrl) || !returnUri) return null;
    const url = new URL(authorizationUrl);
    returnUrisByState.set(url.searchParams.get('state'), encodeURI(returnUri));
    return url.href;
  }

  return startHttpServer(
    (request, response) => {
      const location = getRedirectUrl(new URL(`http://relay${request.url}`));
      if (location) response.writeHead(302, { location }).end();
      else response.writeHead(404).end();
    },
    { port: PORTS.oauthRelay, host: LOOPBACK_HOST }
  );
}
