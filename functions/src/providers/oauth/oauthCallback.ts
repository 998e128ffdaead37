import { onRequest } from 'firebase-functions/https';

const FORWARDED_PARAMETERS = ['code', 'state', 'error'];
const MAX_INSTANCES = 2;

/** No part of the destination comes from the request, so this cannot serve as an open redirect. */
function createReturnUrl(appReturnUri: string, query: Record<string, unknown>): string {
  const parameters = new URLSearchParams();
  for (const name of FORWARDED_PARAMETERS) {
    const value = query[name];
    if (typeof value === 'string') parameters.set(name, value);
  }
  return `${appReturnUri}?${parameters}`;
}

/** The engines accept only an HTTPS redirect URI, so this function relays to the app's scheme. */
export function createOAuthCallback(appReturnUri: string) {
  return onRequest({ maxInstances: MAX_INSTANCES }, (request, response) => {
    response.set({ 'Cache-Control': 'no-store', 'Referrer-Policy': 'no-referrer' });
    response.redirect(createReturnUrl(appReturnUri, request.query));
  });
}
