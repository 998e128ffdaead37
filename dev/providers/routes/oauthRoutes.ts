import { createHash, randomUUID } from 'node:crypto';

import { Router, urlencoded } from 'express';
import { z } from 'zod/v3';

import type { OAuthEngine } from '~/contracts/oauth';
import { getFunctionUrl } from '~/dev/ports';

import { TOKEN_LIFETIME_SECONDS, type Account, type AccountStore } from '../accountStore';
import { OAUTH_CLIENT_ID, OAUTH_CLIENT_SECRET } from '../identifiers';
import { renderConsentPage } from './consentPage';

const authorizationSchema = z.object({
  response_type: z.literal('code'),
  client_id: z.literal(OAUTH_CLIENT_ID),
  redirect_uri: z.literal(getFunctionUrl('oauthCallback')),
  scope: z.string().min(1),
  state: z.string().min(1),
  code_challenge: z.string().length(43),
  code_challenge_method: z.literal('S256'),
  access_type: z.string().optional(),
  prompt: z.string().default(''),
});
type Authorization = z.infer<typeof authorizationSchema>;

const consentSchema = z.object({ account: z.string().trim(), decision: z.enum(['allow', 'deny']) });

const clientSchema = z.object({
  client_id: z.literal(OAUTH_CLIENT_ID),
  client_secret: z.literal(OAUTH_CLIENT_SECRET),
});
const grantSchema = z.discriminatedUnion('grant_type', [
  z.object({
    grant_type: z.literal('authorization_code'),
    code: z.string(),
    code_verifier: z.string(),
    redirect_uri: z.string(),
  }),
  z.object({ grant_type: z.literal('refresh_token'), refresh_token: z.string() }),
]);
type Grant = z.infer<typeof grantSchema>;

type Answer = [status: number, body: object];
const INVALID_GRANT: Answer = [400, { error: 'invalid_grant', error_description: 'Bad Request' }];
const UNAVAILABLE: Answer = [503, { error: 'temporarily_unavailable' }];

export function createOAuthRoutes(store: AccountStore, engine: OAuthEngine): Router {
  const pendingCodes = new Map<string, { account: Account; authorization: Authorization }>();

  function createTokenBody(account: Account, hasRefreshToken: boolean) {
    return {
      access_token: store.createToken(account, engine, 'access'),
      refresh_token: hasRefreshToken ? store.createToken(account, engine, 'refresh') : undefined,
      expires_in: TOKEN_LIFETIME_SECONDS[engine],
      token_type: engine === 'google' ? 'Bearer' : 'bearer',
    };
  }

  function answerGrant(grant: Grant): Answer {
    if (grant.grant_type === 'refresh_token') {
      const session = store.readToken(grant.refresh_token, engine, 'refresh');
      if (session) session.account.refreshCount += 1;
      if (!session?.isValid) return INVALID_GRANT;
      if (session.account.faults[engine]?.name === 'serverError') return UNAVAILABLE;
      return [200, createTokenBody(session.account, engine === 'yandex')];
    }

    const pendingCode = pendingCodes.get(grant.code);
    pendingCodes.delete(grant.code);
    if (!pendingCode) return INVALID_GRANT;
    const { account, authorization } = pendingCode;
    const challenge = createHash('sha256').update(grant.code_verifier).digest('base64url');
    if (challenge !== authorization.code_challenge) return INVALID_GRANT;
    if (grant.redirect_uri !== authorization.redirect_uri) return INVALID_GRANT;

    const isOffline =
      authorization.access_type === 'offline' && authorization.prompt.includes('consent');
    const fullScope = engine === 'google' ? authorization.scope : undefined;
    const partialScope = engine === 'google' ? 'openid' : 'webmaster:hostinfo';
    const scope = account.faults[engine]?.name === 'scopeMissing' ? partialScope : fullScope;
    return [200, { ...createTokenBody(account, engine === 'yandex' || isOffline), scope }];
  }

  return Router()
    .use(urlencoded())
    .get('/authorize', (request, response) => {
      authorizationSchema.parse(request.query);
      response.send(renderConsentPage(engine));
    })
    .post('/authorize', (request, response) => {
      const authorization = authorizationSchema.parse(request.query);
      const consent = consentSchema.parse(request.body);
      const account = store.findAccount(consent.account);
      if (!account) return void response.status(404).type('text').send('No such account.');

      const result = new URLSearchParams({ state: authorization.state });
      if (consent.decision === 'allow') {
        const code = `4/${randomUUID()}`;
        pendingCodes.set(code, { account, authorization });
        result.set('code', code);
      } else {
        result.set('error', 'access_denied');
      }
      response.redirect(`${authorization.redirect_uri}?${result}`);
    })
    .post('/token', (request, response) => {
      const [status, body] = clientSchema.safeParse(request.body).success
        ? answerGrant(grantSchema.parse(request.body))
        : [401, { error: 'invalid_client' }];
      response.status(status).json(body);
    });
}
