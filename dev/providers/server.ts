import express, { type ErrorRequestHandler } from 'express';
import { ZodError } from 'zod/v3';

import { startHttpServer } from '~/dev/startHttpServer';

import { createAccountStore } from './accountStore';
import { createBingRoutes } from './routes/bingRoutes';
import { createControlRoutes } from './routes/controlRoutes';
import { createGoogleRoutes } from './routes/googleRoutes';
import { createOAuthRoutes } from './routes/oauthRoutes';
import { createYandexRoutes } from './routes/yandexRoutes';

const handleInvalidRequest: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof ZodError)) return next(error);
  response.status(400).json({ error: 'invalid_request', error_description: error.message });
};

/** Stands in for Google, Bing and Yandex, in their wire formats. `client.ts` controls it. */
export function startProviderServer(address: { port: number; host: string }) {
  const store = createAccountStore();
  const app = express()
    .set('etag', false)
    .use('/control', createControlRoutes(store))
    .use('/google/oauth', createOAuthRoutes(store, 'google'))
    .use('/yandex/oauth', createOAuthRoutes(store, 'yandex'))
    .use('/google/api', createGoogleRoutes(store))
    .use('/bing/api', createBingRoutes(store))
    .use('/yandex/api', createYandexRoutes(store))
    .use(handleInvalidRequest);
  return startHttpServer(app, address);
}
