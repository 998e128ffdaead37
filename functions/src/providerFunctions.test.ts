import { createProductionProviderDependencies } from './providerFunctions';
import { getOAuthConfig } from './providers/oauth/oauthConfig';

const CALLBACK_URL = 'https://functions.example/oauthCallback';
const dependencies = createProductionProviderDependencies();

function setParameters(parameters) {
  jest.replaceProperty(process, 'env', { OAUTH_CALLBACK_URL: CALLBACK_URL, ...parameters });
}

afterEach(() => jest.restoreAllMocks());

it('gives the app the configured client, without its secret', () => {
  setParameters({ GOOGLE_OAUTH_CLIENT_ID: 'client', GOOGLE_OAUTH_CLIENT_SECRET: 'hidden-value' });
  const config = getOAuthConfig(dependencies, 'google');
  expect(config).toMatchObject({ clientId: 'client', redirectUri: CALLBACK_URL });
  expect(JSON.stringify(config)).not.toContain('hidden-value');
});

it('names the parameter that an engine lacks', () => {
  setParameters({ GOOGLE_OAUTH_CLIENT_ID: 'client' });
  expect(() => getOAuthConfig(dependencies, 'yandex')).toThrow(
    'YANDEX_OAUTH_CLIENT_ID is not set.'
  );
});
