import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { z } from 'zod/v3';

dayjs.extend(utc);

/** A date without a time zone, as `YYYY-MM-DD`. Days compare correctly as strings. */
export const calendarDaySchema = z.string().date();
export type CalendarDay = string;

/** Both ends are inclusive. */
export interface DayRange {
  startDay: CalendarDay;
  endDay: CalendarDay;
}

export function addDays(day: CalendarDay, dayCount: number): CalendarDay {
  return dayjs.utc(day).add(dayCount, 'day').toISOString().slice(0, 10);
}

export function countDays({ startDay, endDay }: DayRange): number {
  return dayjs.utc(endDay).diff(dayjs.utc(startDay), 'day') + 1;
}

export function getRangeEndingOn(endDay: CalendarDay, dayCount: number): DayRange {
  return { startDay: addDays(endDay, 1 - dayCount), endDay };
}

/** The range of the same length that ends the day before `range` starts. */
export function getPreviousRange(range: DayRange): DayRange {
  return getRangeEndingOn(addDays(range.startDay, -1), countDays(range));
}

export function listDays(range: DayRange): CalendarDay[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.startDay, index));
}

export function isDayInRange(day: CalendarDay, { startDay, endDay }: DayRange): boolean {
  return day >= startDay && day <= endDay;
}
