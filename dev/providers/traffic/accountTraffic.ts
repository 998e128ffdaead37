import type { CalendarDay } from '~/contracts/calendarDay';
import { DAY_MS } from '~/contracts/duration';
import type { Engine } from '~/contracts/engine';
import { sumFigures, type SearchFigures } from '~/contracts/searchFigures';

import type { Account } from '../accountStore';
import type { CatalogQuery } from './queryCatalog';
import { createSiteTraffic, type SiteTraffic } from './siteTraffic';

const APP_LAG_DAY_COUNT = 3;
const MAX_CACHED_SITE_COUNT = 400;

const createDayFormat = (timeZone: string) => new Intl.DateTimeFormat('en-CA', { timeZone });
const PACIFIC_DAY_FORMAT = createDayFormat('America/Los_Angeles');
const ENGINE_CALENDARS = {
  google: { dayFormat: PACIFIC_DAY_FORMAT, retentionDayCount: 486 },
  bing: { dayFormat: PACIFIC_DAY_FORMAT, retentionDayCount: 365 },
  yandex: { dayFormat: createDayFormat('Europe/Moscow'), retentionDayCount: 450 },
};

/** A site's traffic and the days of it that an engine shows, as day numbers. */
export interface PublishedTraffic extends SiteTraffic {
  today: number;
  firstDay: number;
  lastPublishedDay: number;
}

const trafficCache = new Map<string, SiteTraffic>();

export function getPublishedTraffic(
  account: Account,
  engine: Engine,
  host: string
): PublishedTraffic {
  const { dayFormat, retentionDayCount } = ENGINE_CALENDARS[engine];
  const today = toDayNumber(dayFormat.format(account.nowMs ?? Date.now()));
  const domain = account.domains.includes(host) ? host : host.replace(/^www\./, '');
  const options = {
    engine,
    domain,
    lastCompleteDayNumber: today - Math.max(account.lagDayCount, APP_LAG_DAY_COUNT),
    overrides: account.overrides[domain],
  };

  const cacheKey = JSON.stringify(options);
  if (trafficCache.size > MAX_CACHED_SITE_COUNT) trafficCache.clear();
  const traffic = trafficCache.get(cacheKey) ?? createSiteTraffic(options);
  trafficCache.set(cacheKey, traffic);
  return {
    ...traffic,
    today,
    firstDay: today - retentionDayCount,
    lastPublishedDay: today - account.lagDayCount,
  };
}

export function sumQueryFigures(
  traffic: SiteTraffic,
  query: CatalogQuery,
  dayNumbers: number[]
): SearchFigures {
  return sumFigures(dayNumbers.map((dayNumber) => traffic.getQueryFigures(query, dayNumber)));
}

export function listDayNumbers(first: number, last: number): number[] {
  return Array.from({ length: Math.max(last - first + 1, 0) }, (_, index) => first + index);
}

export function toDayNumber(day: CalendarDay): number {
  return Date.parse(day) / DAY_MS;
}

export function toCalendarDay(dayNumber: number): CalendarDay {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}
