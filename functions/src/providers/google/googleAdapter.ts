import { z } from 'zod';

import type { IndexStatus } from '~/contracts/inspection';
import { DOMAIN_PROPERTY_PREFIX, type Property } from '~/contracts/search';

import { fetchLastCompleteDay } from '../dailySeries';
import { createKeywordPattern } from '../keywordPattern';
import { createProperty } from '../rowValues';
import type { AdapterOptions, SearchAdapter } from '../searchAdapter';
import { getDayInTimeZone, getKeywordRange } from '../windows';
import { createGoogleClient } from './googleClient';
import { createQueryFilter, fetchKeywordWindows } from './googleKeywords';
import {
  queryRows,
  type AnalyticsQuery,
  type AnalyticsResult,
  type Dimension,
} from './searchAnalytics';
import { inspectUrl, type InspectionRequest } from './urlInspection';

const TIME_ZONE = 'America/Los_Angeles';
/** Sixteen months, rounded down. */
const RETENTION_DAY_COUNT = 480;
/** Google orders ties in clicks arbitrarily, so a small site's best queries need a margin. */
const TOP_QUERY_ROW_COUNT = 1000;

const siteListSchema = z.object({
  siteEntry: z.array(z.object({ siteUrl: z.string(), permissionLevel: z.string() })).default([]),
});

export interface GoogleAdapter extends SearchAdapter {
  /** Search Analytics with any dimensions and filters, paged up to `maxRowCount`. */
  queryRows<Key extends Dimension>(
    propertyId: string,
    query: AnalyticsQuery<Key>
  ): Promise<AnalyticsResult<Key>>;
  inspectUrl(request: InspectionRequest): Promise<IndexStatus>;
}

export function createGoogleAdapter(accessToken: string, options: AdapterOptions): GoogleAdapter {
  const client = createGoogleClient(accessToken, options);

  const adapter: GoogleAdapter = {
    today: getDayInTimeZone(options.nowMs, TIME_ZONE),
    retentionDayCount: RETENTION_DAY_COUNT,
    isApproximate: false,
    positionInterval: 'day',

    queryRows: (propertyId, query) => queryRows(client, propertyId, query),
    inspectUrl: (request) => inspectUrl(client, request),
    fetchKeywordWindows: (propertyId, keywords) =>
      fetchKeywordWindows(adapter, propertyId, keywords),

    async listProperties() {
      const { siteEntry } = await client('/webmasters/v3/sites', siteListSchema);
      return siteEntry
        .filter((entry) => entry.permissionLevel !== 'siteUnverifiedUser')
        .flatMap((entry) => parseProperty(entry.siteUrl) ?? []);
    },

    async fetchDailyRows(propertyId, range) {
      const { rows, firstIncompleteDay } = await adapter.queryRows(propertyId, {
        dimensions: ['date'],
        range,
        dataState: 'all',
      });
      return { rows: rows.map(({ date, ...row }) => ({ day: date, ...row })), firstIncompleteDay };
    },

    async fetchTopQueryWindow(propertyId, searchText) {
      const range = getKeywordRange(await fetchLastCompleteDay(adapter, propertyId));
      const { rows } = await adapter.queryRows(propertyId, {
        dimensions: ['query'],
        range,
        filters: searchText
          ? [createQueryFilter(`(?i)${createKeywordPattern(searchText)}`)]
          : undefined,
        maxRowCount: TOP_QUERY_ROW_COUNT,
      });
      return { range, rows: rows.map((row) => ({ ...row, day: null })) };
    },
  };
  return adapter;
}

function parseProperty(siteUrl: string): Property | null {
  return siteUrl.startsWith(DOMAIN_PROPERTY_PREFIX)
    ? createProperty(siteUrl, 'domain', `https://${siteUrl.slice(DOMAIN_PROPERTY_PREFIX.length)}/`)
    : createProperty(siteUrl, 'prefix', siteUrl);
}
