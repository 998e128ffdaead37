import { AppError } from '~/contracts/errors';
import { createMemorySecretStore } from '~/dev/services/memorySecretStore';
import { createLocalRuntime } from '~/tests/support/localRuntime';

import { listConnections } from './connectionStore';
import { finishOAuth, parseOAuthReturn } from './finishOAuth';
import { OAUTH_REQUEST_LIFETIME_MS, saveOAuthRequest } from './oauthRequestStore';

const REQUEST = { engine: 'google', state: 'state', codeVerifier: 'verifier', options: {} };
const RETURN = parseOAuthReturn('sitepano://oauth?code=4%2Fcode&state=state');
const TOKENS = {
  accessToken: 'access',
  refreshToken: 'refresh',
  expiresInSeconds: 3600,
  refreshAfterSeconds: 3000,
};

let runtime, secretValues;

beforeEach(async () => {
  secretValues = new Map();
  runtime = {
    ...(await createLocalRuntime()),
    secrets: createMemorySecretStore(secretValues),
    backend: { call: jest.fn(async () => TOKENS) },
  };
  await saveOAuthRequest(runtime, REQUEST);
});

it('exchanges the code with the stored verifier', async () => {
  await finishOAuth(runtime, RETURN);

  expect(runtime.backend.call.mock.lastCall[1]).toEqual({
    engine: 'google',
    grant: { type: 'code', code: '4/code', codeVerifier: 'verifier' },
  });
});

it('adds one connection when the link is delivered twice', async () => {
  await Promise.allSettled([finishOAuth(runtime, RETURN), finishOAuth(runtime, RETURN)]);

  expect(await listConnections(runtime.database)).toHaveLength(1);
});

it('refuses another state and still finishes the user’s own sign-in', async () => {
  await expect(finishOAuth(runtime, { ...RETURN, returnedState: 'other' })).rejects.toMatchObject({
    code: 'authorizationFailed',
  });

  await finishOAuth(runtime, RETURN);
  expect(runtime.backend.call).toHaveBeenCalledTimes(1);
});

it('refuses an expired request and removes it', async () => {
  runtime.clock.advanceTime(OAUTH_REQUEST_LIFETIME_MS);

  await expect(finishOAuth(runtime, RETURN)).rejects.toMatchObject({ code: 'authorizationFailed' });
  expect([...secretValues]).toEqual([]);
});

it('stores nothing when the server is unreachable during the exchange', async () => {
  runtime.backend.call.mockRejectedValue(new AppError('serverUnreachable', 'Test failure.'));

  await expect(finishOAuth(runtime, RETURN)).rejects.toMatchObject({ code: 'serverUnreachable' });
  expect([...secretValues, ...(await listConnections(runtime.database))]).toEqual([]);
});
