import { Router } from 'express';

import { DAY_MS } from '~/contracts/duration';

import type { AccountStore } from '../accountStore';
import { BING_KEY_PREFIX, getPropertyId } from '../identifiers';
import {
  getPublishedTraffic,
  listDayNumbers,
  sumQueryFigures,
  type PublishedTraffic,
} from '../traffic/accountTraffic';
import { createApiHandler, requirePropertyHost, type EngineProtocol } from './apiHandler';

const TOP_QUERY_COUNT = 120;
const WEEK_COUNT = 16;
const WEEKLY_LAG_DAY_COUNT = 3;
const FRIDAY = 5;

function createFailure(errorCode: number, name: string): [number, object] {
  return [400, { ErrorCode: errorCode, Message: `ERROR!!! ${name}` }];
}

const FAILURES: EngineProtocol['failures'] = {
  unauthorized: createFailure(3, 'InvalidApiKey'),
  scopeMissing: createFailure(14, 'NotAuthorized'),
  noAccess: createFailure(14, 'NotAuthorized'),
  quota: createFailure(4, 'ThrottleUser'),
  invalidRequest: createFailure(8, 'InvalidParameter'),
};

export function createBingRoutes(store: AccountStore): Router {
  const protocol: EngineProtocol = {
    engine: 'bing',
    failures: FAILURES,
    authenticate({ query: { apikey } }) {
      if (typeof apikey !== 'string' || !apikey.startsWith(BING_KEY_PREFIX)) return undefined;
      const account = store.findAccount(apikey.slice(BING_KEY_PREFIX.length));
      const fault = account?.faults.bing?.name;
      return account && { account, isValid: fault !== 'expiredToken' && fault !== 'revoked' };
    },
  };

  const listSites = createApiHandler(protocol, {
    emptyBody: { d: [] },
    getBody: ({ domains, unverifiedDomains }) => ({
      d: [...domains, ...unverifiedDomains].map((domain) => ({
        __type: 'Site:#Microsoft.Bing.Webmaster.Api',
        AuthenticationCode: 'stand-in-authentication-code',
        DnsVerificationCode: `stand-in-dns-code.${domain}`,
        IsVerified: domains.includes(domain),
        Url: getPropertyId('bing', domain),
      })),
    }),
  });

  const createStatsHandler = (listRows: (traffic: PublishedTraffic) => object[]) =>
    createApiHandler(protocol, {
      emptyBody: { d: [] },
      getBody(account, request) {
        const host = requirePropertyHost(account, 'bing', request.query.siteUrl);
        return { d: listRows(getPublishedTraffic(account, 'bing', host)) };
      },
    });

  return Router()
    .get('/GetUserSites', listSites)
    .get('/GetRankAndTrafficStats', createStatsHandler(listDailyRows))
    .get('/GetQueryStats', createStatsHandler(listWeeklyRows));
}

function listDailyRows(traffic: PublishedTraffic): object[] {
  return listDayNumbers(traffic.firstDay, traffic.lastPublishedDay)
    .map((day) => ({ day, ...traffic.getTotals(day) }))
    .filter((row) => row.impressions > 0)
    .map((row) => ({
      __type: 'RankAndTrafficStats:#Microsoft.Bing.Webmaster.Api',
      Clicks: row.clicks,
      Date: formatDate(row.day),
      Impressions: row.impressions,
    }));
}

/** One row per top query and week, dated on the Friday that ends the week. */
function listWeeklyRows(traffic: PublishedTraffic): object[] {
  const lastDay = traffic.lastPublishedDay - WEEKLY_LAG_DAY_COUNT;
  const fridays = listDayNumbers(lastDay - WEEK_COUNT * 7 + 1, lastDay).filter(
    (day) => new Date(day * DAY_MS).getUTCDay() === FRIDAY
  );
  const queries = traffic.queries.filter(({ text }) => text !== null).slice(0, TOP_QUERY_COUNT);
  return fridays.flatMap((friday) =>
    queries.flatMap((query) => {
      const week = sumQueryFigures(traffic, query, listDayNumbers(friday - 6, friday));
      if (week.position === null) return [];
      return {
        __type: 'QueryStats:#Microsoft.Bing.Webmaster.Api',
        AvgClickPosition: -1,
        AvgImpressionPosition: Math.round(week.position),
        Clicks: week.clicks,
        Date: formatDate(friday),
        Impressions: week.impressions,
        Query: query.text,
      };
    })
  );
}

function formatDate(dayNumber: number): string {
  return `/Date(${dayNumber * DAY_MS})/`;
}
