import { defineSecret, defineString } from 'firebase-functions/params';

import { getBreakdownContract, getInsightsContract } from '~/contracts/insights';
import { inspectUrlContract } from '~/contracts/inspection';
import { getOAuthConfigContract, OAUTH_RETURN_URI, oauthExchangeContract } from '~/contracts/oauth';
import {
  getDailyFiguresContract,
  getKeywordFiguresContract,
  getKeywordPagesContract,
  getTopQueriesContract,
  listPropertiesContract,
} from '~/contracts/search';

import { createCallable } from './createCallable';
import { fetchBreakdown, fetchInsights } from './insights/fetchInsights';
import { createAdapter } from './providers/createAdapter';
import { fetchDailySeries } from './providers/dailySeries';
import { fetchKeywordPages } from './providers/google/googleKeywords';
import { fetchKeywordReport } from './providers/keywordReport';
import { exchangeGrant } from './providers/oauth/exchangeGrant';
import { createOAuthCallback } from './providers/oauth/oauthCallback';
import { getOAuthConfig } from './providers/oauth/oauthConfig';
import type { ProviderDependencies } from './providers/providerDependencies';
import { fetchTopQueries } from './providers/topQueries';
import { readParameter } from './readParameter';

export type { ProviderDependencies };

const REQUEST_TIMEOUT_MS = 20_000;

const OAUTH_ENDPOINTS = {
  google: {
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenEndpoint: 'https://oauth2.googleapis.com/token',
  },
  yandex: {
    authorizationEndpoint: 'https://oauth.yandex.com/authorize',
    tokenEndpoint: 'https://oauth.yandex.com/token',
  },
};

/** For the calls that a user starts one at a time. */
const INTERACTIVE_LIMIT = { maxCallsPerMinute: 240 };
/** For the calls that a refresh makes for every site: 1,000 sites and 3 engines at once. */
const REFRESH_LIMIT = { maxCallsPerMinute: 3600 };
/** For the calls that hold up to 100,000 rows in memory. */
const LARGE_RESULT_OPTIONS = { ...INTERACTIVE_LIMIT, memory: '1GiB', concurrency: 10 } as const;

export function createProductionProviderDependencies(): ProviderDependencies {
  const callbackUrl = defineString('OAUTH_CALLBACK_URL');
  const clientIds = {
    google: defineString('GOOGLE_OAUTH_CLIENT_ID'),
    yandex: defineString('YANDEX_OAUTH_CLIENT_ID'),
  };
  const clientSecrets = {
    google: defineSecret('GOOGLE_OAUTH_CLIENT_SECRET'),
    yandex: defineSecret('YANDEX_OAUTH_CLIENT_SECRET'),
  };

  return {
    apiBaseUrls: {
      google: 'https://searchconsole.googleapis.com',
      bing: 'https://ssl.bing.com/webmaster/api.svc/json',
      yandex: 'https://api.webmaster.yandex.net/v4',
    },
    requestTimeoutMs: REQUEST_TIMEOUT_MS,
    getTimeMs: Date.now,
    getOAuthClient: (engine) => ({
      ...OAUTH_ENDPOINTS[engine],
      clientId: readParameter(clientIds[engine]),
      redirectUri: readParameter(callbackUrl),
    }),
    getOAuthClientSecret: (engine) => readParameter(clientSecrets[engine]),
    secrets: Object.values(clientSecrets),
    appReturnUri: OAUTH_RETURN_URI,
  };
}

export function createProviderFunctions(dependencies: ProviderDependencies) {
  return {
    oauthCallback: createOAuthCallback(dependencies.appReturnUri),
    getOAuthConfig: createCallable(getOAuthConfigContract, INTERACTIVE_LIMIT, async ({ engine }) =>
      getOAuthConfig(dependencies, engine)
    ),
    oauthExchange: createCallable(
      oauthExchangeContract,
      { ...INTERACTIVE_LIMIT, secrets: dependencies.secrets },
      ({ engine, grant }) => exchangeGrant(dependencies, engine, grant)
    ),
    listProperties: createCallable(
      listPropertiesContract,
      INTERACTIVE_LIMIT,
      async ({ credentials }) => ({
        properties: await createAdapter(dependencies, credentials).listProperties(),
      })
    ),
    getDailyFigures: createCallable(
      getDailyFiguresContract,
      REFRESH_LIMIT,
      ({ credentials, propertyId, dayCount }) =>
        fetchDailySeries(createAdapter(dependencies, credentials), propertyId, dayCount)
    ),
    getKeywordFigures: createCallable(
      getKeywordFiguresContract,
      { ...INTERACTIVE_LIMIT, memory: '512MiB' },
      ({ credentials, propertyId, keywords }) =>
        fetchKeywordReport(createAdapter(dependencies, credentials), propertyId, keywords)
    ),
    getKeywordPages: createCallable(
      getKeywordPagesContract,
      INTERACTIVE_LIMIT,
      ({ credentials, propertyId, keyword }) =>
        fetchKeywordPages(createAdapter(dependencies, credentials), propertyId, keyword)
    ),
    getTopQueries: createCallable(
      getTopQueriesContract,
      INTERACTIVE_LIMIT,
      ({ credentials, propertyId, searchText }) =>
        fetchTopQueries(createAdapter(dependencies, credentials), propertyId, searchText)
    ),
    getInsights: createCallable(
      getInsightsContract,
      LARGE_RESULT_OPTIONS,
      ({ credentials, ...request }) =>
        fetchInsights(createAdapter(dependencies, credentials), request)
    ),
    getBreakdown: createCallable(
      getBreakdownContract,
      LARGE_RESULT_OPTIONS,
      ({ credentials, ...request }) =>
        fetchBreakdown(createAdapter(dependencies, credentials), request)
    ),
    inspectUrl: createCallable(
      inspectUrlContract,
      INTERACTIVE_LIMIT,
      ({ credentials, ...request }) => createAdapter(dependencies, credentials).inspectUrl(request)
    ),
  };
}
