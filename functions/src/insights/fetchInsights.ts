import { getPreviousRange, type DayRange } from '~/contracts/calendarDay';
import {
  BREAKDOWN_PAGE_SIZE,
  STORED_ROW_COUNT,
  type BreakdownDimension,
  type BreakdownList,
  type BreakdownQuery,
  type BreakdownRow,
  type BreakdownView,
  type ComparedRanges,
  type Insights,
} from '~/contracts/insights';
import { cleanKeyword } from '~/contracts/keyword';

import { fetchLastCompleteDay } from '../providers/dailySeries';
import type { GoogleAdapter } from '../providers/google/googleAdapter';
import type { DimensionFilter } from '../providers/google/searchAnalytics';
import { createKeywordPattern } from '../providers/keywordPattern';
import { getKeywordRange } from '../providers/windows';
import { comparePeriods, selectRows, type PeriodRows } from './breakdown';
import { findOpportunities } from './opportunities';

interface ComparedRows {
  rows: BreakdownRow[];
  isTruncated: boolean;
}

export async function fetchInsights(
  adapter: GoogleAdapter,
  request: { propertyId: string; ranges?: ComparedRanges }
): Promise<Insights> {
  const { propertyId } = request;
  const ranges = request.ranges ?? (await fetchRecentRanges(adapter, propertyId));
  const fetchDimension = (dimension: BreakdownDimension) =>
    fetchComparedRows(adapter, propertyId, { ranges, dimension, searchText: '' });
  const [queries, pages, countries, devices] = await Promise.all([
    fetchDimension('query'),
    fetchDimension('page'),
    fetchDimension('country'),
    fetchDimension('device'),
  ]);
  return {
    ranges,
    breakdowns: {
      query: summarizeViews(queries),
      page: summarizeViews(pages),
      country: summarizeViews(countries),
      device: summarizeViews(devices),
    },
    opportunities: findOpportunities(queries.rows),
  };
}

export async function fetchBreakdown(
  adapter: GoogleAdapter,
  { propertyId, offset, ...query }: BreakdownQuery & { propertyId: string; offset: number }
): Promise<BreakdownList> {
  const comparedRows = await fetchComparedRows(adapter, propertyId, query);
  return sliceList(comparedRows, query.view, offset, BREAKDOWN_PAGE_SIZE);
}

async function fetchRecentRanges(adapter: GoogleAdapter, propertyId: string) {
  const current = getKeywordRange(await fetchLastCompleteDay(adapter, propertyId));
  return { current, previous: getPreviousRange(current) };
}

async function fetchComparedRows(
  adapter: GoogleAdapter,
  propertyId: string,
  { ranges, dimension, searchText }: Omit<BreakdownQuery, 'view'>
): Promise<ComparedRows> {
  const filters = createSearchFilters(dimension, cleanKeyword(searchText));

  async function fetchPeriod(range: DayRange): Promise<PeriodRows> {
    const result = await adapter.queryRows(propertyId, { dimensions: [dimension], range, filters });
    const figuresByKey = new Map(
      result.rows.map((row) => {
        const { clicks, impressions, position } = row;
        return [row[dimension], { clicks, impressions, position }];
      })
    );
    return { figuresByKey, isTruncated: result.isTruncated };
  }

  const [current, previous] = await Promise.all([
    fetchPeriod(ranges.current),
    fetchPeriod(ranges.previous),
  ]);
  return {
    rows: comparePeriods(current, previous),
    isTruncated: current.isTruncated || previous.isTruncated,
  };
}

/** Google searches, so that a search also reaches the rows beyond a truncated list. */
function createSearchFilters(
  dimension: BreakdownDimension,
  searchText: string
): DimensionFilter[] | undefined {
  if (searchText === '') return undefined;
  // A page's URL can be stored percent-encoded, while the user types the letters that they see.
  const texts = dimension === 'page' ? [searchText, encodeURI(searchText)] : [searchText];
  const expression = `(?i)${texts.map(createKeywordPattern).join('|')}`;
  return [{ dimension, operator: 'includingRegex', expression }];
}

function summarizeViews(comparedRows: ComparedRows): Record<BreakdownView, BreakdownList> {
  const summarize = (view: BreakdownView) => sliceList(comparedRows, view, 0, STORED_ROW_COUNT);
  return {
    all: summarize('all'),
    winners: summarize('winners'),
    losers: summarize('losers'),
    new: summarize('new'),
    lost: summarize('lost'),
  };
}

function sliceList(
  { rows, isTruncated }: ComparedRows,
  view: BreakdownView,
  offset: number,
  rowCount: number
): BreakdownList {
  const viewRows = selectRows(rows, view);
  return {
    rows: viewRows.slice(offset, offset + rowCount),
    totalCount: viewRows.length,
    isTruncated,
  };
}
