import { z } from 'zod/v3';

import { defineCallable } from './callable';
import { tokenSchema } from './credentials';
import { engineSchema } from './engine';

/** The only URI that the `oauthCallback` function forwards `code`, `state` and `error` to. */
export const OAUTH_RETURN_URI = 'sitepano://oauth';

export const oauthEngineSchema = engineSchema.extract(['google', 'yandex']);
export type OAuthEngine = z.infer<typeof oauthEngineSchema>;

const oauthConfigSchema = z.object({
  authorizationEndpoint: z.string().url(),
  clientId: z.string(),
  /** The HTTPS URL of `oauthCallback`, as registered with the engine. */
  redirectUri: z.string().url(),
  scopes: z.array(z.string()),
  extraParams: z.record(z.string(), z.string()),
});
export type OAuthConfig = z.infer<typeof oauthConfigSchema>;

/** Everything that the app needs for an authorization URL except `state` and the PKCE challenge. */
export const getOAuthConfigContract = defineCallable({
  name: 'getOAuthConfig',
  input: z.object({ engine: oauthEngineSchema }),
  output: oauthConfigSchema,
  timeoutMs: 20_000,
});

const oauthGrantSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('code'),
    code: tokenSchema,
    codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
  }),
  z.object({ type: z.literal('refresh'), refreshToken: tokenSchema }),
]);
export type OAuthGrant = z.infer<typeof oauthGrantSchema>;

const oauthTokensSchema = z.object({
  accessToken: tokenSchema,
  /** Always the token to store: a new one from Yandex, the unchanged one from Google. */
  refreshToken: tokenSchema,
  expiresInSeconds: z.number().positive(),
  /** Earlier than expiry. Yandex's refresh token expires with its access token, so far earlier. */
  refreshAfterSeconds: z.number().positive(),
});
export type OAuthTokens = z.infer<typeof oauthTokensSchema>;

/**
 * A refused code fails with `authorizationFailed`, a refused refresh token with
 * `credentialsExpired`, and a grant without the search data scopes with `scopeMissing`.
 */
export const oauthExchangeContract = defineCallable({
  name: 'oauthExchange',
  input: z.object({ engine: oauthEngineSchema, grant: oauthGrantSchema }),
  output: oauthTokensSchema,
  timeoutMs: 30_000,
});
