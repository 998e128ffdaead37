import type { DayRange } from '~/contracts/calendarDay';
import { AppError } from '~/contracts/errors';
import {
  KEYWORD_WINDOW_DAY_COUNT,
  MAX_KEYWORD_PAGE_COUNT,
  type PageFigures,
} from '~/contracts/search';

import { fetchLastCompleteDay } from '../dailySeries';
import { batchKeywords, createExactExpression } from '../keywordPattern';
import type { QueryWindows } from '../searchAdapter';
import { compareByTraffic } from '../topQueries';
import {
  getKeywordRange,
  getRequestRange,
  getStatedLastDay,
  splitIntoKeywordWindows,
} from '../windows';
import type { GoogleAdapter } from './googleAdapter';
import type { DimensionFilter } from './searchAnalytics';

/** About three times what `MAX_KEYWORDS_PER_CALL` keywords return with a row on every day. */
const MAX_KEYWORD_ROW_COUNT = 100_000;

export function createQueryFilter(expression: string): DimensionFilter {
  return { dimension: 'query', operator: 'includingRegex', expression };
}

/** One request per batch covers both windows, the daily positions and the last complete day. */
export async function fetchKeywordWindows(
  adapter: GoogleAdapter,
  propertyId: string,
  keywords: string[]
): Promise<QueryWindows> {
  const range = getRequestRange(adapter.today, 2 * KEYWORD_WINDOW_DAY_COUNT);
  const results = [];
  // Sequential, because concurrent requests grouped by query exhaust Google's load quota sooner.
  for (const batch of batchKeywords(keywords)) {
    const result = await adapter.queryRows(propertyId, {
      dimensions: ['date', 'query'],
      range,
      filters: [createQueryFilter(createExactExpression(batch))],
      dataState: 'all',
      maxRowCount: MAX_KEYWORD_ROW_COUNT,
    });
    if (result.isTruncated) {
      const message = `A keyword batch returned more than ${MAX_KEYWORD_ROW_COUNT} rows.`;
      throw new AppError('providerResponseInvalid', message);
    }
    results.push(result);
  }

  const firstIncompleteDay = results.map((result) => result.firstIncompleteDay).find(Boolean);
  const lastCompleteDay = firstIncompleteDay
    ? getStatedLastDay(adapter.today, firstIncompleteDay)
    : await fetchLastCompleteDay(adapter, propertyId);
  if (getKeywordRange(lastCompleteDay).startDay < range.startDay) {
    throw new AppError('providerUnavailable', `No day since ${lastCompleteDay} is complete yet.`);
  }

  // Keywords in different batches can match one query (`ISI` and `isi`); it must count once.
  const rows = results.flatMap((result) => result.rows);
  const uniqueRows = new Map(rows.map((row) => [`${row.date} ${row.query}`, row]));
  const datedRows = [...uniqueRows.values()].map(({ date, ...row }) => ({ day: date, ...row }));
  const { current, previous } = splitIntoKeywordWindows(datedRows, lastCompleteDay);
  const isPreviousCovered = previous !== null && previous.range.startDay >= range.startDay;
  return { current, previous: isPreviousCovered ? previous : null };
}

export async function fetchKeywordPages(
  adapter: GoogleAdapter,
  propertyId: string,
  keyword: string
): Promise<{ range: DayRange; pages: PageFigures[] }> {
  const range = getKeywordRange(await fetchLastCompleteDay(adapter, propertyId));
  const { rows } = await adapter.queryRows(propertyId, {
    dimensions: ['page'],
    range,
    filters: [createQueryFilter(createExactExpression([keyword]))],
  });
  const pages = rows.map(({ page, ...figures }) => ({ url: page, ...figures }));
  return { range, pages: pages.sort(compareByTraffic).slice(0, MAX_KEYWORD_PAGE_COUNT) };
}
