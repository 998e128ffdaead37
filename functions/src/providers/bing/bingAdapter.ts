import { z } from 'zod';

import { countSchema, createFigures, createProperty } from '../rowValues';
import type { AdapterOptions, QueryWindows, SearchAdapter } from '../searchAdapter';
import { getDayInTimeZone, inferLastDay, splitIntoKeywordWindows } from '../windows';
import { createBingClient } from './bingClient';
import { bingDaySchema } from './bingDate';

/** Undocumented. Pacific Time matches the offsets that Bing sends, and errs on the early side. */
const TIME_ZONE = 'America/Los_Angeles';
/** Undocumented. Six months is assumed; an older row extends the covered range. */
const RETENTION_DAY_COUNT = 180;
/** Weekly rows arrive later than daily ones. */
const MAX_WEEKLY_DELAY_DAY_COUNT = 21;

const siteSchema = z.object({ Url: z.string(), IsVerified: z.boolean() });
const dailyRowSchema = z.object({
  Date: bingDaySchema,
  Clicks: countSchema,
  Impressions: countSchema,
});
const weeklyRowSchema = dailyRowSchema.extend({
  Query: z.string(),
  AvgImpressionPosition: z.number().nullish(),
});

export function createBingAdapter(apiKey: string, options: AdapterOptions): SearchAdapter {
  const fetchRows = createBingClient(apiKey, options);
  const today = getDayInTimeZone(options.nowMs, TIME_ZONE);

  /** Ending on the last weekly row gives both windows four weeks. */
  async function fetchQueryWindows(siteUrl: string): Promise<QueryWindows> {
    const weeklyRows = await fetchRows('GetQueryStats', weeklyRowSchema, { siteUrl });
    const rows = weeklyRows.flatMap(({ Date: day, Query: query, ...row }) => {
      const figures = createFigures(row.Clicks, row.Impressions, row.AvgImpressionPosition);
      return day ? [{ day, query, ...figures }] : [];
    });
    return splitIntoKeywordWindows(rows, inferLastDay(today, rows, MAX_WEEKLY_DELAY_DAY_COUNT));
  }

  return {
    today,
    retentionDayCount: RETENTION_DAY_COUNT,
    isApproximate: true,
    positionInterval: 'week',

    async listProperties() {
      const sites = await fetchRows('GetUserSites', siteSchema);
      return sites
        .filter((site) => site.IsVerified)
        .flatMap((site) => createProperty(site.Url, 'prefix', site.Url) ?? []);
    },

    async fetchDailyRows(siteUrl) {
      const dailyRows = await fetchRows('GetRankAndTrafficStats', dailyRowSchema, { siteUrl });
      const rows = dailyRows.flatMap(({ Date: day, Clicks, Impressions }) =>
        day ? [{ day, ...createFigures(Clicks, Impressions) }] : []
      );
      return { rows, firstIncompleteDay: null };
    },

    fetchKeywordWindows: fetchQueryWindows,
    fetchTopQueryWindow: async (siteUrl) => (await fetchQueryWindows(siteUrl)).current,
  };
}
