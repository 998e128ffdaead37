import { z } from 'zod/v3';

import { defineCallable } from './callable';
import { googleCredentialsSchema } from './credentials';
import { createRecordSchema, integerSchema } from './schemas';
import { dayRangeSchema, propertyIdSchema } from './search';
import { searchFiguresSchema } from './searchFigures';

/** The rows of each list that the phone stores. Further rows are fetched as the user scrolls. */
export const STORED_ROW_COUNT = 10;
export const BREAKDOWN_PAGE_SIZE = 200;
export const MAX_OPPORTUNITY_COUNT = 20;
export const MAX_SEARCH_TEXT_LENGTH = 100;

export const breakdownDimensionSchema = z.enum(['query', 'page', 'country', 'device']);
export type BreakdownDimension = z.infer<typeof breakdownDimensionSchema>;

export const breakdownViewSchema = z.enum(['all', 'winners', 'losers', 'new', 'lost']);
export type BreakdownView = z.infer<typeof breakdownViewSchema>;

const breakdownRowSchema = z.object({
  /** A query, a URL, a lowercase ISO 3166 alpha-3 code, or `MOBILE`, `DESKTOP` or `TABLET`. */
  key: z.string(),
  /** Zeros for a lost row. */
  current: searchFiguresSchema,
  /** Zeros for a new row. Null when the row may lie beyond the end of a truncated list. */
  previous: searchFiguresSchema.nullable(),
});
export type BreakdownRow = z.infer<typeof breakdownRowSchema>;

const breakdownListSchema = z.object({
  rows: z.array(breakdownRowSchema),
  /** The length of the whole list, of which `rows` is a part. */
  totalCount: integerSchema.nonnegative(),
  /** Google had more rows than one request returns. */
  isTruncated: z.boolean(),
});
export type BreakdownList = z.infer<typeof breakdownListSchema>;

const opportunitySchema = searchFiguresSchema.extend({ query: z.string(), position: z.number() });
export type Opportunity = z.infer<typeof opportunitySchema>;

export const opportunityKindSchema = z.enum(['nearFirstPage', 'rarelyClicked']);

const comparedRangesSchema = z.object({ current: dayRangeSchema, previous: dayRangeSchema });
export type ComparedRanges = z.infer<typeof comparedRangesSchema>;

const insightsSchema = z.object({
  ranges: comparedRangesSchema,
  breakdowns: createRecordSchema(
    breakdownDimensionSchema,
    createRecordSchema(breakdownViewSchema, breakdownListSchema)
  ),
  opportunities: createRecordSchema(opportunityKindSchema, z.array(opportunitySchema)),
});
export type Insights = z.infer<typeof insightsSchema>;

/** The first rows of every list, and the opportunities. */
export const getInsightsContract = defineCallable({
  name: 'getInsights',
  input: z.object({
    credentials: googleCredentialsSchema,
    propertyId: propertyIdSchema,
    /** Defaults to the last 28 complete days and the 28 before them. */
    ranges: comparedRangesSchema.optional(),
  }),
  output: insightsSchema,
  timeoutMs: 60_000,
});

const breakdownQuerySchema = z.object({
  ranges: comparedRangesSchema,
  dimension: breakdownDimensionSchema,
  view: breakdownViewSchema,
  /** Empty for no search. Applies to queries and pages. */
  searchText: z.string().max(MAX_SEARCH_TEXT_LENGTH),
});
export type BreakdownQuery = z.infer<typeof breakdownQuerySchema>;

/** One page of one list. */
export const getBreakdownContract = defineCallable({
  name: 'getBreakdown',
  input: breakdownQuerySchema.extend({
    credentials: googleCredentialsSchema,
    propertyId: propertyIdSchema,
    offset: integerSchema.nonnegative(),
  }),
  output: breakdownListSchema,
  timeoutMs: 60_000,
});

/** Null when the previous clicks are unknown. */
export function getClickChange({ current, previous }: BreakdownRow): number | null {
  return previous && current.clicks - previous.clicks;
}

/** A row is new or lost only if it brought clicks in one period and never appeared in the other. */
export function getRowStatus({ current, previous }: BreakdownRow): 'new' | 'lost' | null {
  if (previous?.impressions === 0 && current.clicks > 0) return 'new';
  return previous && previous.clicks > 0 && current.impressions === 0 ? 'lost' : null;
}
