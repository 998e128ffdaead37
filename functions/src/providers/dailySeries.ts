import { addDays, getRangeEndingOn, listDays, type CalendarDay } from '~/contracts/calendarDay';
import { AppError } from '~/contracts/errors';
import { groupBy } from '~/contracts/groupBy';
import type { DailySeries } from '~/contracts/search';
import { sumFigures } from '~/contracts/searchFigures';

import type { SearchAdapter } from './searchAdapter';
import {
  getEarlierDay,
  getLaterDay,
  getRequestRange,
  getStatedLastDay,
  inferLastDay,
} from './windows';

/** Up to `dayCount` days that end on the last complete day. Omitted days inside them are zeros. */
export async function fetchDailySeries(
  adapter: SearchAdapter,
  propertyId: string,
  dayCount: number
): Promise<DailySeries> {
  const { today } = adapter;
  const requestRange = getRequestRange(today, dayCount);
  const { rows, firstIncompleteDay } = await adapter.fetchDailyRows(propertyId, requestRange);

  const endDay = firstIncompleteDay
    ? getStatedLastDay(today, firstIncompleteDay)
    : inferLastDay(today, rows);
  const firstRetainedDay = rows
    .filter((row) => row.impressions > 0)
    .map((row) => row.day)
    .reduce(getEarlierDay, addDays(today, -adapter.retentionDayCount));
  const startDay = [requestRange.startDay, firstRetainedDay].reduce(
    getLaterDay,
    getRangeEndingOn(endDay, dayCount).startDay
  );
  if (startDay > endDay) {
    throw new AppError('providerUnavailable', `No day since ${startDay} is complete yet.`);
  }

  const range = { startDay, endDay };
  const rowsByDay = groupBy(rows, (row) => row.day);
  const days = listDays(range).map((day) => ({ day, ...sumFigures(rowsByDay.get(day) ?? []) }));
  return { range, days };
}

export async function fetchLastCompleteDay(
  adapter: SearchAdapter,
  propertyId: string
): Promise<CalendarDay> {
  const { range } = await fetchDailySeries(adapter, propertyId, 1);
  return range.endDay;
}
