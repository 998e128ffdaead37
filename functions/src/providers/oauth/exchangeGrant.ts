import { z } from 'zod';

import { TOKEN_PATTERN } from '~/contracts/credentials';
import { AppError, type ErrorCode } from '~/contracts/errors';
import type { OAuthEngine, OAuthGrant, OAuthTokens } from '~/contracts/oauth';

import type { ProviderDependencies } from '../providerDependencies';
import {
  createProviderError,
  parseProviderBody,
  sendProviderRequest,
  type ProviderResponse,
} from '../providerHttp';
import { OAUTH_SCOPES } from './oauthConfig';

/**
 * Yandex's refresh token expires with its access token and the app refreshes only while it is open,
 * so refreshing monthly leaves the user months to come back in.
 */
const MAX_REFRESH_DELAY_SECONDS = 30 * 24 * 60 * 60;
const REFRESH_LIFETIME_FRACTION: Record<OAuthEngine, number> = { google: 0.9, yandex: 0.25 };

const REFUSED_GRANT_ERRORS = ['invalid_grant', 'bad_verification_code'];
const REFUSED_CLIENT_ERRORS = ['invalid_client', 'unauthorized_client', 'redirect_uri_mismatch'];

const tokenSchema = z.string().regex(TOKEN_PATTERN);
const errorBodySchema = z.object({ error: z.string() });
const tokenBodySchema = z.object({
  access_token: tokenSchema,
  refresh_token: tokenSchema.optional(),
  expires_in: z.number().positive(),
  /** Yandex sends it only when the user granted less than was requested. */
  scope: z.string().optional(),
});

export async function exchangeGrant(
  dependencies: ProviderDependencies,
  engine: OAuthEngine,
  grant: OAuthGrant
): Promise<OAuthTokens> {
  const { clientId, redirectUri, tokenEndpoint } = dependencies.getOAuthClient(engine);
  const response = await sendProviderRequest(engine, tokenEndpoint, {
    method: 'POST',
    body: new URLSearchParams({
      ...getGrantParameters(grant, redirectUri),
      client_id: clientId,
      client_secret: dependencies.getOAuthClientSecret(engine),
    }),
    timeoutMs: dependencies.requestTimeoutMs,
  });
  if (response.status !== 200) throw createProviderError(response, classifyError(response, grant));

  const body = parseProviderBody(response, tokenBodySchema);
  const grantedScopes = body.scope?.split(' ') ?? OAUTH_SCOPES[engine];
  const missingScope = OAUTH_SCOPES[engine].find((scope) => !grantedScopes.includes(scope));
  if (missingScope) {
    throw new AppError('scopeMissing', `The ${engine} grant lacks the scope ${missingScope}.`);
  }
  const refreshToken = body.refresh_token ?? (grant.type === 'refresh' ? grant.refreshToken : null);
  if (!refreshToken) {
    throw new AppError('authorizationFailed', `The ${engine} response has no refresh_token.`);
  }

  return {
    accessToken: body.access_token,
    refreshToken,
    expiresInSeconds: body.expires_in,
    refreshAfterSeconds: getRefreshDelaySeconds(engine, body.expires_in),
  };
}

export function getRefreshDelaySeconds(engine: OAuthEngine, lifetimeSeconds: number): number {
  return Math.min(lifetimeSeconds * REFRESH_LIFETIME_FRACTION[engine], MAX_REFRESH_DELAY_SECONDS);
}

function getGrantParameters(grant: OAuthGrant, redirectUri: string): Record<string, string> {
  if (grant.type === 'refresh') {
    return { grant_type: 'refresh_token', refresh_token: grant.refreshToken };
  }
  return {
    grant_type: 'authorization_code',
    code: grant.code,
    code_verifier: grant.codeVerifier,
    redirect_uri: redirectUri,
  };
}

/** Only an explicit refusal expires a connection; an outage must leave it active. */
function classifyError(response: ProviderResponse, grant: OAuthGrant): ErrorCode | undefined {
  const error = errorBodySchema.safeParse(response.body).data?.error ?? '';
  if (REFUSED_CLIENT_ERRORS.includes(error)) return 'serverMisconfigured';
  if (!REFUSED_GRANT_ERRORS.includes(error)) return undefined;
  return grant.type === 'refresh' ? 'credentialsExpired' : 'authorizationFailed';
}
