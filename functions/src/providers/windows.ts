import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

import {
  addDays,
  getPreviousRange,
  getRangeEndingOn,
  isDayInRange,
  type CalendarDay,
  type DayRange,
} from '~/contracts/calendarDay';
import { KEYWORD_WINDOW_DAY_COUNT, type DailyFigures } from '~/contracts/search';

import type { QueryRow, QueryWindows } from './searchAdapter';

dayjs.extend(utc);
dayjs.extend(timezone);

const DATA_LAG_DAY_COUNT = 3;
/** A longer gap after the last row is read as a site without traffic, not as a late engine. */
const MAX_DELAY_DAY_COUNT = 10;

export function getDayInTimeZone(timeMs: number, timeZone: string): CalendarDay {
  return dayjs(timeMs).tz(timeZone).format('YYYY-MM-DD');
}

/** The range that holds `dayCount` complete days wherever the last complete day turns out to be. */
export function getRequestRange(today: CalendarDay, dayCount: number): DayRange {
  return getRangeEndingOn(today, dayCount + DATA_LAG_DAY_COUNT + MAX_DELAY_DAY_COUNT);
}

/** The last complete day according to an engine that states where its provisional data starts. */
export function getStatedLastDay(today: CalendarDay, firstIncompleteDay: CalendarDay): CalendarDay {
  return getEarlierDay(addDays(today, -DATA_LAG_DAY_COUNT), addDays(firstIncompleteDay, -1));
}

/**
 * The last complete day of an engine that states nothing. Days after the last row with impressions
 * may be unpublished, so the window ends on that row instead of counting them as zeros.
 */
export function inferLastDay(
  today: CalendarDay,
  rows: readonly Pick<DailyFigures, 'day' | 'impressions'>[],
  maxDelayDayCount = MAX_DELAY_DAY_COUNT
): CalendarDay {
  const expectedDay = addDays(today, -DATA_LAG_DAY_COUNT);
  const lastRowDay = rows
    .filter((row) => row.impressions > 0)
    .reduce((lastDay, row) => getLaterDay(lastDay, row.day), '');
  const isSiteInactive = lastRowDay < addDays(expectedDay, -maxDelayDayCount);
  return isSiteInactive ? expectedDay : getEarlierDay(expectedDay, lastRowDay);
}

export function getKeywordRange(lastCompleteDay: CalendarDay): DayRange {
  return getRangeEndingOn(lastCompleteDay, KEYWORD_WINDOW_DAY_COUNT);
}

export function splitIntoKeywordWindows(
  rows: readonly (QueryRow & { day: CalendarDay })[],
  lastCompleteDay: CalendarDay
): QueryWindows {
  const selectWindow = (range: DayRange) => ({
    range,
    rows: rows.filter((row) => isDayInRange(row.day, range)),
  });
  const currentRange = getKeywordRange(lastCompleteDay);
  return {
    current: selectWindow(currentRange),
    previous: selectWindow(getPreviousRange(currentRange)),
  };
}

export function getEarlierDay(first: CalendarDay, second: CalendarDay): CalendarDay {
  return first < second ? first : second;
}

export function getLaterDay(first: CalendarDay, second: CalendarDay): CalendarDay {
  return first > second ? first : second;
}
