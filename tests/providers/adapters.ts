import { text } from 'node:stream/consumers';

import { createDevProviderDependencies } from '~/dev/functions/providerDependencies';
import { LOOPBACK_HOST } from '~/dev/ports';
import { createProviderAccount, getPropertyId } from '~/dev/providers/client';
import { startHttpServer } from '~/dev/startHttpServer';
import { createAdapter } from '~/functions/src/providers/createAdapter';
import { addCleanup } from '~/tests/support/cleanups';

export const DOMAIN = 'shop.example';
export const SECRET = 'secret-credential';
/** Noon UTC is 15 March in every engine's time zone, so the last complete day is 12 March. */
const NOW_MS = Date.parse('2027-03-15T12:00:00Z');

/** An adapter for a new stand-in account that holds `DOMAIN`, with both clocks at `nowMs`. */
export async function createStandInAdapter(
  engine,
  { site = {}, nowMs = NOW_MS, requestTimeoutMs = 30_000, ...options } = {}
) {
  const account = await createProviderAccount({
    domains: [DOMAIN],
    overrides: { [DOMAIN]: site },
    nowMs,
    ...options,
  });
  const dependencies = {
    ...createDevProviderDependencies(),
    getTimeMs: () => nowMs,
    requestTimeoutMs,
  };
  const adapter = createAdapter(dependencies, await account.getCredentials(engine));
  return { account, adapter, propertyId: getPropertyId(engine, DOMAIN) };
}

/** A server that answers each request with the `[status, body]` that `respond` returns. */
export async function startScriptedServer(respond) {
  const requests = [];
  const server = await startHttpServer(
    async (request, response) => {
      const { url, headers } = request;
      requests.push({ url, headers, body: await text(request) });
      const [status, body] = respond(requests.at(-1), requests.length - 1);
      response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
    },
    { port: 0, host: LOOPBACK_HOST }
  );
  addCleanup(server.close);
  return { url: server.url, requests };
}

/** An adapter for synthetic responses that the stand-in does not produce. */
export async function createScriptedAdapter(engine, respond) {
  const { url, requests } = await startScriptedServer((request, index) =>
    request.url === '/user' ? [200, { user_id: 7 }] : respond(request, index)
  );
  const dependencies = {
    ...createDevProviderDependencies(),
    apiBaseUrls: { [engine]: url },
    getTimeMs: () => NOW_MS,
  };
  const adapter = createAdapter(dependencies, { engine, accessToken: SECRET, apiKey: SECRET });
  return { adapter, requests, propertyId: getPropertyId(engine, DOMAIN) };
}
