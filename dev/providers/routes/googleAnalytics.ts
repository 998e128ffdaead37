import { RE2JS } from 're2js';
import { z } from 'zod/v3';

import { groupBy } from '~/contracts/groupBy';
import { integerSchema } from '~/contracts/schemas';
import { sumFigures, type SearchFigures } from '~/contracts/searchFigures';

import {
  listDayNumbers,
  sumQueryFigures,
  toCalendarDay,
  toDayNumber,
  type PublishedTraffic,
} from '../traffic/accountTraffic';
import { splitCount } from '../traffic/random';
import { ApiFailure } from './apiHandler';

const DEVICES = { MOBILE: 63, DESKTOP: 33, TABLET: 4 };
/** How much of a provisional day's traffic has been counted. */
const PROVISIONAL_SHARE = 0.4;

const dimensionSchema = z.enum(['date', 'query', 'page', 'country', 'device']);
type Dimension = z.infer<typeof dimensionSchema>;

const filterSchema = z.object({
  dimension: dimensionSchema.exclude(['date']),
  operator: z
    .enum(['equals', 'notEquals', 'contains', 'notContains', 'includingRegex', 'excludingRegex'])
    .default('equals'),
  expression: z.string().max(4096),
});
type Filter = z.infer<typeof filterSchema>;

const requestSchema = z
  .object({
    startDate: z.string().date(),
    endDate: z.string().date(),
    dimensions: z.array(dimensionSchema).default([]),
    dimensionFilterGroups: z.array(z.object({ filters: z.array(filterSchema) })).default([]),
    dataState: z.enum(['final', 'all']).default('final'),
    rowLimit: integerSchema.min(1).max(25_000).default(1000),
    startRow: integerSchema.nonnegative().default(0),
  })
  .refine((request) => request.startDate <= request.endDate);

type Row = SearchFigures & Partial<Record<Dimension, string>>;

export function answerAnalyticsQuery(traffic: PublishedTraffic, requestBody: unknown): object {
  const request = requestSchema.parse(requestBody);
  const { dimensions, startRow, rowLimit } = request;
  const filters = request.dimensionFilterGroups.flatMap((group) => group.filters);
  const lastDay = Math.min(
    toDayNumber(request.endDate),
    request.dataState === 'all' ? traffic.today - 1 : traffic.lastPublishedDay
  );
  const days = listDayNumbers(Math.max(toDayNumber(request.startDate), traffic.firstDay), lastDay);

  const isByDate = dimensions.includes('date');
  const getKeys = (row: Row) => dimensions.map((dimension) => row[dimension]);
  const groups = groupBy(listRows(traffic, days, dimensions, filters), (row) =>
    getKeys(row).join()
  );
  const rows = [...groups.values()]
    .map((group): Row => ({ ...group[0], ...sumFigures(group) }))
    .sort(
      (first, second) =>
        (first.date ?? '').localeCompare(second.date ?? '') || second.clicks - first.clicks
    )
    .slice(startRow, startRow + rowLimit)
    .map((row) => ({
      keys: dimensions.length > 0 ? getKeys(row) : undefined,
      clicks: row.clicks,
      impressions: row.impressions,
      ctr: row.clicks / row.impressions,
      position: row.position,
    }));

  const firstIncompleteDate = toCalendarDay(traffic.lastPublishedDay + 1);
  return {
    rows: rows.length > 0 ? rows : undefined,
    responseAggregationType: dimensions.includes('page') ? 'byPage' : 'byProperty',
    metadata: isByDate && lastDay > traffic.lastPublishedDay ? { firstIncompleteDate } : undefined,
  };
}

/** The rows with impressions that pass `filters`, split only by the dimensions in use. */
function listRows(
  traffic: PublishedTraffic,
  days: number[],
  dimensions: Dimension[],
  filters: Filter[]
): Row[] {
  const usedDimensions = new Set([...dimensions, ...filters.map((filter) => filter.dimension)]);
  const createPredicate = (dimension: Dimension) => {
    const predicates = filters.filter((item) => item.dimension === dimension).map(compileFilter);
    return (value = '') => predicates.every((predicate) => predicate(value));
  };
  const createSplitter = (dimension: Dimension) => {
    const isIncluded = createPredicate(dimension);
    return (row: Row, weights: Record<string, number>): Row[] =>
      usedDimensions.has(dimension)
        ? splitRow(row, dimension, weights).filter((part) => isIncluded(part[dimension]))
        : [row];
  };
  const isQueryIncluded = createPredicate('query');
  const splitByPage = createSplitter('page');
  const splitByCountry = createSplitter('country');
  const splitByDevice = createSplitter('device');

  const dates = days.map(toCalendarDay);
  const listDailyRows = (getFigures: (day: number) => SearchFigures): Row[] =>
    days.map((day, index) => {
      const share = day > traffic.lastPublishedDay ? PROVISIONAL_SHARE : 1;
      const { clicks, impressions, position } = getFigures(day);
      return {
        date: dimensions.includes('date') ? dates[index] : undefined,
        clicks: Math.floor(clicks * share),
        impressions: Math.floor(impressions * share),
        position,
      };
    });

  const listQueryRows = () =>
    traffic.queries
      .filter(({ text }) => (text === null ? !usedDimensions.has('query') : isQueryIncluded(text)))
      .flatMap((query) => {
        const rows = dimensions.includes('date')
          ? listDailyRows((day) => traffic.getQueryFigures(query, day))
          : [sumQueryFigures(traffic, query, days)];
        const pages = Object.fromEntries(
          Object.entries(query.pages).map(([path, weight]) => [
            `https://${traffic.domain}${path}`,
            weight,
          ])
        );
        return rows.flatMap((row) => splitByPage({ ...row, query: query.text ?? '' }, pages));
      });

  const isByQuery = usedDimensions.has('query') || usedDimensions.has('page');
  return (isByQuery ? listQueryRows() : listDailyRows(traffic.getTotals))
    .flatMap((row) => splitByCountry(row, traffic.profile.countries))
    .flatMap((row) => splitByDevice(row, DEVICES))
    .filter((row) => row.impressions > 0);
}

function splitRow(row: Row, dimension: Dimension, weights: Record<string, number>): Row[] {
  const impressions = splitCount(row.impressions, Object.values(weights));
  const clicks = splitCount(row.clicks, impressions);
  return Object.keys(weights).map((value, index) => ({
    ...row,
    [dimension]: value,
    clicks: clicks[index] ?? 0,
    impressions: impressions[index] ?? 0,
  }));
}

function compileFilter({ operator, expression }: Filter): (value: string) => boolean {
  const isNegated = ['notEquals', 'notContains', 'excludingRegex'].includes(operator);
  if (operator === 'equals' || operator === 'notEquals') {
    return (value) => (value === expression) !== isNegated;
  }
  if (operator === 'contains' || operator === 'notContains') {
    return (value) => value.toLowerCase().includes(expression.toLowerCase()) !== isNegated;
  }
  try {
    const pattern = RE2JS.compile(expression);
    return (value) => pattern.test(value) !== isNegated;
  } catch {
    throw new ApiFailure('invalidRequest');
  }
}
