import { Router, type Request } from 'express';
import { z } from 'zod/v3';

import type { SearchFigures } from '~/contracts/searchFigures';

import type { AccountStore } from '../accountStore';
import { getPropertyId } from '../identifiers';
import {
  getPublishedTraffic,
  listDayNumbers,
  sumQueryFigures,
  toCalendarDay,
  toDayNumber,
  type PublishedTraffic,
} from '../traffic/accountTraffic';
import { createApiHandler, requirePropertyHost, type EngineProtocol } from './apiHandler';

const USER_ID = 1130000012345678;
const TOP_QUERY_COUNT = 3000;

function createFailure(status: number, errorCode: string): [number, object] {
  return [status, { error_code: errorCode, error_message: 'Refused by the stand-in.' }];
}

const FAILURES: EngineProtocol['failures'] = {
  unauthorized: createFailure(403, 'INVALID_OAUTH_TOKEN'),
  scopeMissing: createFailure(403, 'ACCESS_FORBIDDEN'),
  noAccess: createFailure(404, 'HOST_NOT_VERIFIED'),
  quota: createFailure(429, 'TOO_MANY_REQUESTS_ERROR'),
  invalidRequest: createFailure(400, 'FIELD_VALIDATION_ERROR'),
};

const FIELDS_BY_INDICATOR = {
  TOTAL_SHOWS: 'impressions',
  TOTAL_CLICKS: 'clicks',
  AVG_SHOW_POSITION: 'position',
} as const satisfies Record<string, keyof SearchFigures>;

const indicatorSchema = z.enum(['TOTAL_SHOWS', 'TOTAL_CLICKS', 'AVG_SHOW_POSITION']);
const historyQuerySchema = z.object({
  date_from: z.string().date().transform(toDayNumber),
  date_to: z.string().date().transform(toDayNumber),
  query_indicator: z.preprocess((value) => [value].flat(), z.array(indicatorSchema)),
});
const popularQuerySchema = historyQuerySchema.extend({
  order_by: indicatorSchema.exclude(['AVG_SHOW_POSITION']),
  offset: z.coerce.number().min(0).default(0),
  limit: z.coerce.number().min(1).max(500).default(500),
});

export function createYandexRoutes(store: AccountStore): Router {
  const protocol: EngineProtocol = {
    engine: 'yandex',
    failures: FAILURES,
    authenticate: (request) => {
      const token = /^OAuth (.+)$/.exec(request.get('Authorization') ?? '')?.[1] ?? '';
      return store.readToken(token, 'yandex', 'access');
    },
  };

  const listHosts = createApiHandler(protocol, {
    emptyBody: { hosts: [] },
    getBody: ({ domains, unverifiedDomains }) => ({
      hosts: [...domains, ...unverifiedDomains].map((domain) => ({
        host_id: getPropertyId('yandex', domain),
        ascii_host_url: `https://${domain}/`,
        unicode_host_url: `https://${domain}/`,
        verified: domains.includes(domain),
        main_mirror: null,
      })),
    }),
  });

  const createHostHandler = (
    answer: (traffic: PublishedTraffic, request: Request) => object,
    emptyBody: object
  ) =>
    createApiHandler(protocol, {
      emptyBody,
      getBody(account, request) {
        const host = requirePropertyHost(account, 'yandex', request.params.hostId);
        return answer(getPublishedTraffic(account, 'yandex', host), request);
      },
    });

  const queriesPath = `/user/${USER_ID}/hosts/:hostId/search-queries`;
  return Router()
    .get('/user', createApiHandler(protocol, { getBody: () => ({ user_id: USER_ID }) }))
    .get(`/user/${USER_ID}/hosts`, listHosts)
    .get(`${queriesPath}/all/history`, createHostHandler(answerHistory, { indicators: {} }))
    .get(`${queriesPath}/popular`, createHostHandler(answerPopular, { queries: [], count: '0' }));
}

/** Days that are not collected yet come back as zeros. */
function answerHistory(traffic: PublishedTraffic, request: Request): object {
  const query = historyQuerySchema.parse(request.query);
  const days = listDayNumbers(
    Math.max(query.date_from, traffic.firstDay),
    Math.min(query.date_to, traffic.today)
  );
  const series = query.query_indicator.map((indicator) => [
    indicator,
    days.map((day) => ({
      date: `${toCalendarDay(day)}T00:00:00.000+03:00`,
      value:
        day > traffic.lastPublishedDay ? 0 : traffic.getTotals(day)[FIELDS_BY_INDICATOR[indicator]],
    })),
  ]);
  return { indicators: Object.fromEntries(series) };
}

function answerPopular(traffic: PublishedTraffic, request: Request): object {
  const query = popularQuerySchema.parse(request.query);
  const lastDay = Math.min(query.date_to, traffic.lastPublishedDay);
  const days = listDayNumbers(query.date_from, lastDay);
  const orderField = FIELDS_BY_INDICATOR[query.order_by];
  const rows = traffic.queries
    .map((entry) => ({ entry, figures: sumQueryFigures(traffic, entry, days) }))
    .filter(({ entry, figures }) => entry.text !== null && figures.impressions > 0)
    .sort((first, second) => second.figures[orderField] - first.figures[orderField])
    .slice(0, TOP_QUERY_COUNT);

  return {
    queries: rows.slice(query.offset, query.offset + query.limit).map(({ entry, figures }) => ({
      query_id: (entry.seed >>> 0).toString(16),
      query_text: entry.text,
      indicators: Object.fromEntries(
        query.query_indicator.map((name) => [name, figures[FIELDS_BY_INDICATOR[name]]])
      ),
    })),
    date_from: toCalendarDay(query.date_from),
    date_to: toCalendarDay(lastDay),
    count: String(rows.length),
  };
}
