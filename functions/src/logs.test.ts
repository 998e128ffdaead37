import { text } from 'node:stream/consumers';

import { LOOPBACK_HOST } from '~/dev/ports';
import { startHttpServer } from '~/dev/startHttpServer';
import { createWebsiteServerNetwork } from '~/dev/websites/networks';
import { addCleanup } from '~/tests/support/cleanups';

// Firebase's logger keeps the console methods that exist when it loads.
const logLines = [];
for (const method of ['debug', 'info', 'log', 'warn', 'error']) {
  jest.spyOn(console, method).mockImplementation((...values) => logLines.push(values.join(' ')));
}
const { createFunctions } = jest.requireActual('./createFunctions');
const { DEFAULT_TIMEOUTS } = jest.requireActual('./website/limits');

/** Part of every token, key, domain and query in this file. */
const MARKER = 'confidential';
const RANGE = { startDay: '2026-01-01', endDay: '2026-01-07' };
/** Valid for every callable, because a schema drops the fields that it does not declare. */
const INPUT = {
  domain: `${MARKER}.example`,
  url: `https://${MARKER}.example/`,
  propertyId: `https://${MARKER}.example/`,
  keyword: MARKER,
  keywords: [MARKER],
  searchText: MARKER,
  purchaseToken: MARKER,
  grant: { type: 'refresh', refreshToken: MARKER },
  ranges: { current: RANGE, previous: RANGE },
  ...{ strategy: 'mobile', language: 'en', dimension: 'query', view: 'all' },
  ...{ dayCount: 7, offset: 0 },
};

function throwQuotingError() {
  throw new TypeError(`Cannot read ${MARKER}.`);
}

/** Dependencies whose every upstream server answers `status` and quotes the request. */
async function createFailingDependencies(status) {
  const { url, close } = await startHttpServer(
    async (request, response) => {
      const message = [request.url, ...request.rawHeaders, await text(request)].join(' ');
      response.writeHead(status).end(JSON.stringify({ error: { message }, Message: message }));
    },
    { port: 0, host: LOOPBACK_HOST }
  );
  addCleanup(close);
  const port = Number(new URL(url).port);
  const oauthClient = { clientId: 'client', redirectUri: url, tokenEndpoint: url };
  return {
    accounts: { purchaseVerifier: { verifyPurchase: throwQuotingError } },
    providers: {
      apiBaseUrls: { google: url, bing: url, yandex: url },
      requestTimeoutMs: 20_000,
      getTimeMs: Date.now,
      getOAuthClient: () => oauthClient,
      getOAuthClientSecret: () => MARKER,
      secrets: [],
    },
    speed: {
      pageSpeedBaseUrl: url,
      pageSpeedTimeoutMs: 20_000,
      getApiKey: () => MARKER,
      secrets: [],
    },
    websites: {
      network: createWebsiteServerNetwork({ ports: { http: port, https: port } }),
      timeouts: { ...DEFAULT_TIMEOUTS, retryDelayMs: 0 },
    },
  };
}

/** Resolves to the error of each callable for each engine; undefined for a call that succeeds. */
function callEveryFunction(dependencies) {
  const callables = Object.values(createFunctions(dependencies)).filter(({ run }) => run);
  const auth = { uid: 'user', token: { auth_time: 0 } };
  return Promise.all(
    ['google', 'bing', 'yandex'].map((engine) => {
      const credentials = { engine, accessToken: MARKER, apiKey: MARKER };
      const data = { ...INPUT, engine, credentials };
      return Promise.all(
        callables.map(({ run }) =>
          run({ auth, data }).then(
            () => undefined,
            (error) => error
          )
        )
      );
    })
  );
}

it('reaches the handler of every callable with INPUT', async () => {
  const [googleErrors] = await callEveryFunction(await createFailingDependencies(500));

  expect(googleErrors.filter((error) => error?.code === 'invalid-argument')).toEqual([]);
});

it.each([200, 400, 401, 403, 500])(
  'neither logs nor returns a token, key, domain or query that an HTTP %i quotes',
  async (status) => {
    logLines.length = 0;

    const errors = await callEveryFunction(await createFailingDependencies(status));

    expect(logLines).toContainEqual(expect.stringContaining('verifyPurchase threw'));
    expect(JSON.stringify([logLines, errors])).not.toContain(MARKER);
  }
);
