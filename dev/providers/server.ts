import { once } from 'node:events';

import express, { type ErrorRequestHandler } from 'express';
import { z, ZodError } from 'zod';

import { createAccountStore } from './accountStore';
import { createBingRoutes } from './routes/bingRoutes';
import { createControlRoutes } from './routes/controlRoutes';
import { createGoogleRoutes } from './routes/googleRoutes';
import { createOAuthRoutes } from './routes/oauthRoutes';
import { createYandexRoutes } from './routes/yandexRoutes';

/** Longer than a client's idle timeout, so the server never closes a socket about to be reused. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

const handleInvalidRequest: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof ZodError)) return next(error);
  response
    .status(400)
    .json({ error: 'invalid_request', error_description: z.prettifyError(error) });
};

/** Stands in for Google, Bing and Yandex, in their wire formats. `client.ts` controls it. */
export async function startProviderServer({ port, host }: { port: number; host: string }) {
  const store = createAccountStore();
  const server = express()
    .set('etag', false)
    .use('/control', createControlRoutes(store))
    .use('/google/oauth', createOAuthRoutes(store, 'google'))
    .use('/yandex/oauth', createOAuthRoutes(store, 'yandex'))
    .use('/google/api', createGoogleRoutes(store))
    .use('/bing/api', createBingRoutes(store))
    .use('/yandex/api', createYandexRoutes(store))
    .use(handleInvalidRequest)
    .listen(port, host);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server, 'listening');

  return {
    async close(): Promise<void> {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
