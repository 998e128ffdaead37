import { z } from 'zod';

import { type DayRange } from '~/contracts/calendarDay';
import type { DailyFigures } from '~/contracts/search';

import { countSchema, createFigures, isoDateSchema } from '../rowValues';
import type { QueryRow, QueryWindow } from '../searchAdapter';
import type { YandexClient } from './yandexClient';

const INDICATORS = ['TOTAL_SHOWS', 'TOTAL_CLICKS', 'AVG_SHOW_POSITION'];
const PAGE_SIZE = 500;
/** Yandex lists no query beyond this rank. */
const MAX_QUERY_COUNT = 3000;

/** Timestamps are in Moscow time, so converting one to UTC would give the previous day. */
const daySchema = z
  .string()
  .transform((timestamp) => timestamp.slice(0, 10))
  .pipe(isoDateSchema);

const createSeriesSchema = (valueSchema: z.ZodType<number>) =>
  z
    .array(z.object({ date: daySchema, value: valueSchema.nullish() }))
    .nullish()
    .transform((points) => new Map(points?.map(({ date, value }) => [date, value])));

const historySchema = z.object({
  indicators: z.object({
    TOTAL_SHOWS: createSeriesSchema(countSchema),
    TOTAL_CLICKS: createSeriesSchema(countSchema),
    AVG_SHOW_POSITION: createSeriesSchema(z.number()),
  }),
});

const popularPageSchema = z.object({
  queries: z.array(
    z.object({
      query_text: z.string(),
      indicators: z.object({
        TOTAL_SHOWS: countSchema.nullish(),
        TOTAL_CLICKS: countSchema.nullish(),
        AVG_SHOW_POSITION: z.number().nullish(),
      }),
    })
  ),
  date_from: daySchema.nullish(),
  date_to: daySchema.nullish(),
});

export async function fetchHistory(
  client: YandexClient,
  hostId: string,
  range: DayRange
): Promise<DailyFigures[]> {
  const history = await client(createPath(hostId, 'all/history', range), historySchema);
  if (!history) return [];
  const { TOTAL_SHOWS, TOTAL_CLICKS, AVG_SHOW_POSITION } = history.indicators;
  const days = new Set([...TOTAL_SHOWS.keys(), ...TOTAL_CLICKS.keys()]);
  return [...days].map((day) => ({
    day,
    ...createFigures(
      TOTAL_CLICKS.get(day) ?? 0,
      TOTAL_SHOWS.get(day) ?? 0,
      AVG_SHOW_POSITION.get(day)
    ),
  }));
}

/** The window has the range that Yandex answered for, which can be narrower than `range`. */
export async function fetchPopularQueries(
  client: YandexClient,
  hostId: string,
  range: DayRange
): Promise<QueryWindow> {
  const rows: QueryRow[] = [];
  let coveredRange = range;
  for (let offset = 0; offset < MAX_QUERY_COUNT; offset += PAGE_SIZE) {
    const paging = { order_by: 'TOTAL_SHOWS', offset: `${offset}`, limit: `${PAGE_SIZE}` };
    const page = await client(createPath(hostId, 'popular', range, paging), popularPageSchema);
    if (!page) break;
    coveredRange = {
      startDay: page.date_from ?? range.startDay,
      endDay: page.date_to ?? range.endDay,
    };
    for (const { query_text: query, indicators } of page.queries) {
      const { TOTAL_CLICKS, TOTAL_SHOWS, AVG_SHOW_POSITION } = indicators;
      const figures = createFigures(TOTAL_CLICKS ?? 0, TOTAL_SHOWS ?? 0, AVG_SHOW_POSITION);
      rows.push({ query, day: null, ...figures });
    }
    if (page.queries.length < PAGE_SIZE) break;
  }
  return { range: coveredRange, rows };
}

function createPath(hostId: string, resource: string, range: DayRange, parameters = {}): string {
  const query = new URLSearchParams({
    date_from: range.startDay,
    date_to: range.endDay,
    ...parameters,
  });
  for (const indicator of INDICATORS) query.append('query_indicator', indicator);
  return `/hosts/${encodeURIComponent(hostId)}/search-queries/${resource}?${query}`;
}
