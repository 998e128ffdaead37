import { createHash } from 'node:crypto';

import { createDevProviderDependencies } from '~/dev/functions/providerDependencies';
import { getFunctionUrl, OAUTH_RELAY_RETURN_URL } from '~/dev/ports';
import { createProviderAccount } from '~/dev/providers/client';
import { createAdapter } from '~/functions/src/providers/createAdapter';
import { exchangeGrant } from '~/functions/src/providers/oauth/exchangeGrant';
import { getOAuthConfig } from '~/functions/src/providers/oauth/oauthConfig';

import { DOMAIN, startScriptedServer } from './adapters';

const dependencies = createDevProviderDependencies();
const codeVerifier = 'v'.repeat(43);

async function requestAuthorization(engine, account, decision) {
  const config = getOAuthConfig(dependencies, engine);
  const parameters = new URLSearchParams({
    response_type: 'code',
    client_id: config.clientId,
    redirect_uri: config.redirectUri,
    scope: config.scopes.join(' '),
    state: 'state value',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    ...config.extraParams,
  });
  const returnUrl = await account.authorize(
    `${config.authorizationEndpoint}?${parameters}`,
    decision
  );
  return Object.fromEntries(new URL(returnUrl).searchParams);
}

async function refreshTokens(engine, fault) {
  const account = await createProviderAccount();
  const { refreshToken } = await account.getTokens(engine);
  if (fault) await account.setFault(fault);
  const tokens = await exchangeGrant(dependencies, engine, { type: 'refresh', refreshToken });
  return { tokens, oldRefreshToken: refreshToken };
}

describe.each(['google', 'yandex'])('%s', (engine) => {
  let account;
  const exchangeCode = (code, overrides) =>
    exchangeGrant(dependencies, engine, { type: 'code', code, codeVerifier, ...overrides });

  beforeEach(async () => {
    account = await createProviderAccount({ domains: [DOMAIN] });
  });

  it('turns a consent into a token that reads the account’s properties', async () => {
    const { accessToken } = await exchangeCode((await requestAuthorization(engine, account)).code);
    const properties = await createAdapter(dependencies, { engine, accessToken }).listProperties();
    expect(properties).toMatchObject([{ host: DOMAIN }]);
  });

  it('returns a denial with its state', async () => {
    expect(await requestAuthorization(engine, account, 'deny')).toEqual({
      error: 'access_denied',
      state: 'state value',
    });
  });

  it('refuses a code with another verifier', async () => {
    const { code } = await requestAuthorization(engine, account);
    await expect(exchangeCode(code, { codeVerifier: 'w'.repeat(43) })).rejects.toMatchObject({
      code: 'authorizationFailed',
    });
  });

  it('refuses a grant that lacks a scope', async () => {
    await account.setFault('scopeMissing');
    const { code } = await requestAuthorization(engine, account);
    await expect(exchangeCode(code)).rejects.toMatchObject({ code: 'scopeMissing' });
  });

  it('reports a revoked refresh token as expired', async () => {
    await expect(refreshTokens(engine, 'revoked')).rejects.toMatchObject({
      code: 'credentialsExpired',
    });
  });

  it('does not report an outage as expired', async () => {
    await expect(refreshTokens(engine, 'serverError')).rejects.toMatchObject({
      code: 'providerUnavailable',
    });
  });

  it('reports a wrong client secret as the server’s fault', async () => {
    const misconfigured = { ...dependencies, getOAuthClientSecret: () => 'wrong' };
    const grant = { type: 'refresh', refreshToken: (await account.getTokens(engine)).refreshToken };
    await expect(exchangeGrant(misconfigured, engine, grant)).rejects.toMatchObject({
      code: 'serverMisconfigured',
    });
  });
});

it('asks Google for the read-only scope alone', () => {
  expect(getOAuthConfig(dependencies, 'google').scopes).toEqual([
    'https://www.googleapis.com/auth/webmasters.readonly',
  ]);
});

it('keeps the refresh token that Google omits from a refresh', async () => {
  const { tokens, oldRefreshToken } = await refreshTokens('google');
  expect(tokens.refreshToken).toBe(oldRefreshToken);
});

it('returns the new refresh token from Yandex', async () => {
  const { tokens, oldRefreshToken } = await refreshTokens('yandex');
  expect(tokens.refreshToken).not.toBe(oldRefreshToken);
});

it('schedules a Yandex refresh months before the token expires', async () => {
  const { tokens } = await refreshTokens('yandex');
  expect([tokens.refreshAfterSeconds, tokens.expiresInSeconds]).toEqual([
    30 * 86_400,
    180 * 86_400,
  ]);
});

it.each([
  ['bad_verification_code', [400, { error: 'bad_verification_code' }]],
  ['no refresh token', [200, { access_token: 'token', expires_in: 3600 }]],
])('fails a code exchange that is answered with %s', async (_, response) => {
  const { url } = await startScriptedServer(() => response);
  const client = { ...dependencies.getOAuthClient('yandex'), tokenEndpoint: url };
  const scripted = { ...dependencies, getOAuthClient: () => client };
  await expect(
    exchangeGrant(scripted, 'yandex', { type: 'code', code: '1', codeVerifier })
  ).rejects.toMatchObject({ code: 'authorizationFailed' });
});

it('forwards only code, state and error from the callback, to the fixed return URI', async () => {
  const query = 'code=4%2Fa%26b&state=s&scope=x&redirect_uri=https://other.example';
  const response = await fetch(`${getFunctionUrl('oauthCallback')}?${query}`, {
    redirect: 'manual',
  });
  expect(response.headers.get('Location')).toBe(`${OAUTH_RELAY_RETURN_URL}?code=4%2Fa%26b&state=s`);
});
