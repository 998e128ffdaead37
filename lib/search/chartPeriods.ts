import {
  getPreviousRange,
  getRangeEndingOn,
  listDays,
  type DayRange,
} from '~/contracts/calendarDay';
import type { DailySeries } from '~/contracts/search';
import type { SearchFigures } from '~/contracts/searchFigures';

import { sumRange, WEEK_DAY_COUNT } from './series';

/** Whole weeks, so that each day lies over the same weekday of the previous period. */
export const CHART_PERIODS = {
  month: { dayCount: 4 * WEEK_DAY_COUNT, interval: 'day' },
  quarter: { dayCount: 13 * WEEK_DAY_COUNT, interval: 'day' },
  year: { dayCount: 52 * WEEK_DAY_COUNT, interval: 'week' },
} as const;
export type ChartPeriod = keyof typeof CHART_PERIODS;
export const CHART_PERIOD_NAMES = Object.keys(CHART_PERIODS) as ChartPeriod[];

interface ChartBucket {
  range: DayRange;
  /** Null where the series does not cover the whole bucket. */
  current: SearchFigures | null;
  previous: SearchFigures | null;
}

/** The period's days or weeks, oldest first, each beside its counterpart one period earlier. */
export function listChartBuckets(series: DailySeries, period: ChartPeriod): ChartBucket[] {
  const { dayCount, interval } = CHART_PERIODS[period];
  const bucketDayCount = interval === 'week' ? WEEK_DAY_COUNT : 1;
  const range = getRangeEndingOn(series.range.endDay, dayCount);
  const previousRanges = splitRange(getPreviousRange(range), bucketDayCount);
  return splitRange(range, bucketDayCount).map((bucketRange, index) => {
    const previousRange = previousRanges[index];
    return {
      range: bucketRange,
      current: sumRange(series, bucketRange),
      previous: previousRange ? sumRange(series, previousRange) : null,
    };
  });
}

function splitRange(range: DayRange, bucketDayCount: number): DayRange[] {
  return listDays(range)
    .filter((_, index) => (index + 1) % bucketDayCount === 0)
    .map((endDay) => getRangeEndingOn(endDay, bucketDayCount));
}
