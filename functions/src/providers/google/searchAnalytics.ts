import { z } from 'zod';

import { type CalendarDay, type DayRange } from '~/contracts/calendarDay';
import type { SearchFigures } from '~/contracts/searchFigures';

import { countSchema, createFigures, isoDateSchema } from '../rowValues';
import type { GoogleClient } from './googleClient';

const MAX_PAGE_SIZE = 25_000;

export type Dimension = 'date' | 'query' | 'page' | 'country' | 'device';

export interface DimensionFilter {
  dimension: Exclude<Dimension, 'date'>;
  operator: 'equals' | 'includingRegex';
  expression: string;
}

export interface AnalyticsQuery<Key extends Dimension> {
  dimensions: Key[];
  range: DayRange;
  /** All must match. */
  filters?: DimensionFilter[];
  /** `all` adds provisional days and, when grouped by date, reports where they start. */
  dataState?: 'final' | 'all';
  /** Defaults to one full page. */
  maxRowCount?: number;
}

/** The figures, and the value of each requested dimension under that dimension's name. */
export type AnalyticsRow<Key extends Dimension> = SearchFigures & Record<Key, string>;

export interface AnalyticsResult<Key extends Dimension> {
  /** Most clicks first, or by ascending date when grouped by date. */
  rows: AnalyticsRow<Key>[];
  /** True when `maxRowCount` was reached, so a missing row may exist beyond it. */
  isTruncated: boolean;
  firstIncompleteDay: CalendarDay | null;
}

export async function queryRows<Key extends Dimension>(
  client: GoogleClient,
  propertyId: string,
  { dimensions, range, filters, dataState, maxRowCount = MAX_PAGE_SIZE }: AnalyticsQuery<Key>
): Promise<AnalyticsResult<Key>> {
  const path = `/webmasters/v3/sites/${encodeURIComponent(propertyId)}/searchAnalytics/query`;
  const pageSchema = createPageSchema(dimensions);
  const rows: AnalyticsRow<Key>[] = [];
  let firstIncompleteDay: CalendarDay | null = null;

  while (rows.length < maxRowCount) {
    const rowLimit = Math.min(MAX_PAGE_SIZE, maxRowCount - rows.length);
    const page = await client(path, pageSchema, {
      startDate: range.startDay,
      endDate: range.endDay,
      dimensions,
      dimensionFilterGroups: filters && [{ groupType: 'and', filters }],
      dataState,
      rowLimit,
      startRow: rows.length,
    });
    firstIncompleteDay ??= page.metadata?.firstIncompleteDate ?? null;
    for (const { keys, clicks, impressions, position } of page.rows) {
      const entries = dimensions.map((dimension, index) => [dimension, keys[index]]);
      rows.push({
        ...Object.fromEntries(entries),
        ...createFigures(clicks, impressions, position),
      });
    }
    if (page.rows.length < rowLimit) return { rows, isTruncated: false, firstIncompleteDay };
  }
  return { rows, isTruncated: true, firstIncompleteDay };
}

function createPageSchema(dimensions: Dimension[]) {
  const dateIndex = dimensions.indexOf('date');
  const keysSchema = z
    .array(z.string())
    .length(dimensions.length)
    .refine((keys) => dateIndex === -1 || isoDateSchema.safeParse(keys[dateIndex]).success);
  const rowSchema = z.object({
    keys: keysSchema.prefault([]),
    clicks: countSchema,
    impressions: countSchema,
    position: z.number().optional(),
  });
  return z.object({
    rows: z.array(rowSchema).default([]),
    metadata: z.object({ firstIncompleteDate: isoDateSchema.optional() }).optional(),
  });
}
