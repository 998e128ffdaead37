import {
  getPreviousRange,
  getRangeEndingOn,
  isDayInRange,
  type DayRange,
} from '~/contracts/calendarDay';
import type { DailyFigures, DailySeries } from '~/contracts/search';
import { sumFigures, type SearchFigures } from '~/contracts/searchFigures';

export const WEEK_DAY_COUNT = 7;

export interface RangeFigures extends SearchFigures {
  range: DayRange;
}

export interface Comparison {
  current: RangeFigures;
  /** Null when the series does not cover the whole previous range. */
  previous: RangeFigures | null;
}

export function getDaysInRange({ days }: DailySeries, range: DayRange): DailyFigures[] {
  return days.filter(({ day }) => isDayInRange(day, range));
}

/** Null unless the series covers every day of `range`: an unknown day is never a zero. */
export function sumRange(series: DailySeries, range: DayRange): RangeFigures | null {
  if (range.startDay < series.range.startDay || range.endDay > series.range.endDay) return null;
  return { ...sumFigures(getDaysInRange(series, range)), range };
}

/** The last `dayCount` days, or all days of a shorter series, against the days before them. */
export function compareLastDays(series: DailySeries, dayCount = WEEK_DAY_COUNT): Comparison {
  const range = getRangeEndingOn(series.range.endDay, dayCount);
  return {
    current: sumRange(series, range) ?? { ...sumFigures(series.days), range: series.range },
    previous: sumRange(series, getPreviousRange(range)),
  };
}

/**
 * Adds up clicks and impressions over the days that every series has, or returns null when they
 * share none. Engines rank differently, so several series have no position.
 */
export function combineSeries(seriesList: readonly DailySeries[]): DailySeries | null {
  const [first, ...others] = seriesList;
  if (!first || others.length === 0) return first ?? null;

  const range = others.reduce((shared, other) => intersectRanges(shared, other.range), first.range);
  if (range.startDay > range.endDay) return null;

  const dayLists = seriesList.map((series) => getDaysInRange(series, range));
  const days = getDaysInRange(first, range).map(({ day }, index) => ({
    ...sumFigures(dayLists.flatMap((dayList) => dayList[index] ?? [])),
    day,
    position: null,
  }));
  return { range, days };
}

function intersectRanges(first: DayRange, second: DayRange): DayRange {
  return {
    startDay: first.startDay > second.startDay ? first.startDay : second.startDay,
    endDay: first.endDay < second.endDay ? first.endDay : second.endDay,
  };
}
