import { z } from 'zod/v3';

import { calendarDaySchema } from './calendarDay';
import { defineCallable } from './callable';
import { credentialsSchema, googleCredentialsSchema } from './credentials';
import { keywordTextSchema } from './keyword';
import { integerSchema } from './schemas';
import { searchFiguresSchema } from './searchFigures';

/** Twelve months and the twelve before them. */
export const MAX_DAY_COUNT = 732;
export const KEYWORD_WINDOW_DAY_COUNT = 28;
export const MAX_KEYWORDS_PER_CALL = 500;
export const MAX_TOP_QUERY_COUNT = 100;
export const MAX_KEYWORD_PAGE_COUNT = 10;

/** Starts the ID of a Google domain property. Any other Google property ID is a URL prefix. */
export const DOMAIN_PROPERTY_PREFIX = 'sc-domain:';

export const dayRangeSchema = z.object({ startDay: calendarDaySchema, endDay: calendarDaySchema });
export const propertyIdSchema = z.string().min(1).max(2048);

const propertyInputSchema = z.object({
  credentials: credentialsSchema,
  propertyId: propertyIdSchema,
});

const propertySchema = z.object({
  /** The engine's own identifier, such as `sc-domain:example.com` or `https:example.com:443`. */
  id: propertyIdSchema,
  /** Lowercase punycode, without a port. */
  host: z.string(),
  /** `domain` covers every subdomain and scheme, and exists only in Google. */
  kind: z.enum(['domain', 'prefix']),
  /** The prefix, or `https://<host>/` for a domain property. */
  url: z.string(),
});
export type Property = z.infer<typeof propertySchema>;

/** The verified properties. This is also the test of a Bing key: a bad one is `invalidApiKey`. */
export const listPropertiesContract = defineCallable({
  name: 'listProperties',
  input: z.object({ credentials: credentialsSchema }),
  output: z.object({ properties: z.array(propertySchema) }),
  timeoutMs: 45_000,
});

const dailyFiguresSchema = searchFiguresSchema.extend({ day: calendarDaySchema });
export type DailyFigures = z.infer<typeof dailyFiguresSchema>;

const dailySeriesSchema = z.object({
  /** Ends on the engine's last complete day. Shorter than `dayCount` past the engine's retention. */
  range: dayRangeSchema,
  /** One entry for every day of `range`, ascending. Days outside `range` are unknown, not zero. */
  days: z.array(dailyFiguresSchema),
});
export type DailySeries = z.infer<typeof dailySeriesSchema>;

/** Costs one Search Console request. */
export const getDailyFiguresContract = defineCallable({
  name: 'getDailyFigures',
  input: propertyInputSchema.extend({ dayCount: integerSchema.min(1).max(MAX_DAY_COUNT) }),
  output: dailySeriesSchema,
  timeoutMs: 45_000,
});

const keywordFiguresSchema = z.object({
  /** As sent. */
  keyword: z.string(),
  /** Null when the engine has no row for the keyword in that window. */
  current: searchFiguresSchema.nullable(),
  previous: searchFiguresSchema.nullable(),
  /** Within `currentRange`, ascending, and only for days with impressions. */
  positions: z.array(z.object({ day: calendarDaySchema, position: z.number().positive() })),
});
export type KeywordFigures = z.infer<typeof keywordFiguresSchema>;

const keywordReportSchema = z.object({
  currentRange: dayRangeSchema,
  /** Null when the engine did not cover a comparable window; every `previous` is then null. */
  previousRange: dayRangeSchema.nullable(),
  /** True for Bing and Yandex, where keywords are matched in the engine's top queries. */
  isApproximate: z.boolean(),
  /** What one entry of `positions` covers: a day in Google, a week in Bing; Yandex has none. */
  positionInterval: z.enum(['day', 'week']).nullable(),
  /** In the order of the input. */
  keywords: z.array(keywordFiguresSchema),
});
export type KeywordReport = z.infer<typeof keywordReportSchema>;

export const getKeywordFiguresContract = defineCallable({
  name: 'getKeywordFigures',
  input: propertyInputSchema.extend({
    keywords: z.array(keywordTextSchema).min(1).max(MAX_KEYWORDS_PER_CALL),
  }),
  output: keywordReportSchema,
  timeoutMs: 120_000,
});

const pageFiguresSchema = searchFiguresSchema.extend({ url: z.string() });
export type PageFigures = z.infer<typeof pageFiguresSchema>;

/** The pages that rank for a keyword in the current window, most clicks first. Google only. */
export const getKeywordPagesContract = defineCallable({
  name: 'getKeywordPages',
  input: z.object({
    credentials: googleCredentialsSchema,
    propertyId: propertyIdSchema,
    keyword: keywordTextSchema,
  }),
  output: z.object({ range: dayRangeSchema, pages: z.array(pageFiguresSchema) }),
  timeoutMs: 45_000,
});

const queryFiguresSchema = searchFiguresSchema.extend({ query: z.string() });
export type QueryFigures = z.infer<typeof queryFiguresSchema>;

const topQueriesSchema = z.object({ range: dayRangeSchema, queries: z.array(queryFiguresSchema) });
export type TopQueries = z.infer<typeof topQueriesSchema>;

/** The top queries of the current window that contain `searchText`, most clicks first. */
export const getTopQueriesContract = defineCallable({
  name: 'getTopQueries',
  input: propertyInputSchema.extend({ searchText: keywordTextSchema.optional() }),
  output: topQueriesSchema,
  timeoutMs: 60_000,
});
