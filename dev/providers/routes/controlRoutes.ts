import { randomUUID } from 'node:crypto';

import cors from 'cors';
import { json, Router } from 'express';
import { z } from 'zod/v3';

import { ENGINES, engineSchema } from '~/contracts/engine';
import { oauthEngineSchema, type OAuthTokens } from '~/contracts/oauth';
import { getRefreshDelaySeconds } from '~/functions/src/providers/oauth/exchangeGrant';

import { faultRequestSchema } from '../accountOptions';
import { TOKEN_LIFETIME_SECONDS, type Account, type AccountStore } from '../accountStore';

/** The server side of `client.ts`. CORS lets the dev panel call it from the browser preview. */
export function createControlRoutes(store: AccountStore): Router {
  function requireAccount(id: string): Account {
    const account = store.findAccount(id);
    if (!account) throw new Error(`No stand-in account has the id ${id}.`);
    return account;
  }

  return Router()
    .use(cors(), json({ limit: '5mb' }))
    .post('/accounts', (request, response) => {
      const id = randomUUID();
      store.addAccount(id, request.body);
      response.json({ id });
    })
    .get('/accounts/:id/counts', (request, response) => {
      const { requestCounts, refreshCount } = requireAccount(request.params.id);
      response.json({ requestCounts, refreshCount });
    })
    .get('/accounts/:id/fault/:engine', (request, response) => {
      const { faults } = requireAccount(request.params.id);
      response.json({ fault: faults[engineSchema.parse(request.params.engine)]?.name ?? null });
    })
    .post('/accounts/:id/fault', (request, response) => {
      const account = requireAccount(request.params.id);
      const { fault, engine } = faultRequestSchema.parse(request.body);
      for (const name of engine ? [engine] : ENGINES) store.setFault(account, name, fault);
      response.json({});
    })
    .post('/accounts/:id/tokens', (request, response) => {
      const account = requireAccount(request.params.id);
      const { engine } = z.object({ engine: oauthEngineSchema }).parse(request.body);
      const expiresInSeconds = TOKEN_LIFETIME_SECONDS[engine];
      response.json({
        accessToken: store.createToken(account, engine, 'access'),
        refreshToken: store.createToken(account, engine, 'refresh'),
        expiresInSeconds,
        refreshAfterSeconds: getRefreshDelaySeconds(engine, expiresInSeconds),
      } satisfies OAuthTokens);
    });
}
