import dayjs from 'dayjs';

import type { ComparedRanges } from '~/contracts/insights';
import type { Language } from '~/contracts/language';
import type { InsightsPeriod } from '~/lib/insights/insightsStore';

/** In the order in which they are printed. */
export const REPORT_SECTIONS = [
  'summary',
  'search',
  'movers',
  'keywords',
  'speed',
  'audit',
  'ssl',
  'competitors',
] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

export const RECENT_DAY_COUNT = 28;
export const MAX_NOTE_LENGTH = 1000;

/** `recent` is the last 28 complete days, and `month` the last calendar month. */
export type ReportPeriod = InsightsPeriod;

export interface ReportOptions {
  sections: readonly ReportSection[];
  period: ReportPeriod;
  language: Language;
  note: string;
}

/** Last calendar month and the month before it, by the device's calendar. */
export function getMonthRanges(nowMs: number): ComparedRanges {
  function getMonthRange(monthsAgo: number) {
    const month = dayjs(nowMs).startOf('month').subtract(monthsAgo, 'month');
    return {
      startDay: month.format('YYYY-MM-DD'),
      endDay: month.endOf('month').format('YYYY-MM-DD'),
    };
  }
  return { current: getMonthRange(1), previous: getMonthRange(2) };
}
