import { json, Router } from 'express';

import type { AccountStore } from '../accountStore';
import { getPropertyId } from '../identifiers';
import { getPublishedTraffic } from '../traffic/accountTraffic';
import { createApiHandler, requirePropertyHost, type EngineProtocol } from './apiHandler';
import { answerAnalyticsQuery } from './googleAnalytics';
import { answerInspection, inspectionRequestSchema } from './googleInspection';

function createFailure(code: number, reason: string, message: string): [number, object] {
  return [code, { error: { code, message, errors: [{ message, domain: 'global', reason }] } }];
}

const FAILURES: EngineProtocol['failures'] = {
  unauthorized: createFailure(401, 'authError', 'Request had invalid authentication credentials.'),
  scopeMissing: createFailure(403, 'insufficientPermissions', 'Insufficient Permission'),
  noAccess: createFailure(403, 'forbidden', 'User does not have sufficient permission for site.'),
  quota: createFailure(403, 'quotaExceeded', 'Search Analytics load quota exceeded.'),
  invalidRequest: createFailure(400, 'invalid', 'Request contains an invalid argument.'),
};

/** URL inspection is a newer API and sends `status` without `errors`. */
const INSPECTION_FAILURES: EngineProtocol['failures'] = {
  ...FAILURES,
  noAccess: [
    403,
    { error: { code: 403, message: 'You do not own this site.', status: 'PERMISSION_DENIED' } },
  ],
  quota: [429, { error: { code: 429, message: 'Quota exceeded.', status: 'RESOURCE_EXHAUSTED' } }],
};

export function createGoogleRoutes(store: AccountStore): Router {
  const protocol: EngineProtocol = {
    engine: 'google',
    failures: FAILURES,
    authenticate: (request) => {
      const token = /^Bearer (.+)$/.exec(request.get('Authorization') ?? '')?.[1] ?? '';
      return store.readToken(token, 'google', 'access');
    },
  };

  const listSites = createApiHandler(protocol, {
    emptyBody: {},
    getBody({ domains, prefixes, unverifiedDomains }) {
      const toEntry = (siteUrl: string, permissionLevel: string) => ({ siteUrl, permissionLevel });
      const siteEntry = [
        ...prefixes.map((prefix) => toEntry(prefix, 'siteFullUser')),
        ...domains.map((domain) => toEntry(getPropertyId('google', domain), 'siteOwner')),
        ...unverifiedDomains.map((domain) =>
          toEntry(getPropertyId('google', domain), 'siteUnverifiedUser')
        ),
      ];
      return siteEntry.length > 0 ? { siteEntry } : {};
    },
  });

  const queryAnalytics = createApiHandler(protocol, {
    emptyBody: { responseAggregationType: 'byProperty' },
    getBody(account, request) {
      const host = requirePropertyHost(account, 'google', request.params.siteUrl);
      return answerAnalyticsQuery(getPublishedTraffic(account, 'google', host), request.body);
    },
  });

  const inspectUrl = createApiHandler(
    { ...protocol, failures: INSPECTION_FAILURES },
    {
      emptyBody: { inspectionResult: {} },
      getBody(account, request) {
        const body = inspectionRequestSchema.parse(request.body);
        const host = requirePropertyHost(account, 'google', body.siteUrl);
        return answerInspection(body, host, account.nowMs ?? Date.now());
      },
    }
  );

  return Router()
    .use(json())
    .get('/webmasters/v3/sites', listSites)
    .post('/webmasters/v3/sites/:siteUrl/searchAnalytics/query', queryAnalytics)
    .post('/v1/urlInspection/index\\:inspect', inspectUrl);
}
