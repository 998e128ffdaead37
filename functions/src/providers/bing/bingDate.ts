import { z } from 'zod';

import type { CalendarDay } from '~/contracts/calendarDay';

const DATE_PATTERN = /^\/Date\((-?\d{1,14})(?:([+-])(\d{2})(\d{2}))?\)\/$/;

/** `/Date(1728975600000-0700)/` as a calendar day, or null for the negative "no date" sentinel. */
export const bingDaySchema = z.string().regex(DATE_PATTERN).transform(parseBingDay);

function parseBingDay(text: string): CalendarDay | null {
  const [, epochMs, sign, hours = 0, minutes = 0] = DATE_PATTERN.exec(text) ?? [];
  if (Number(epochMs) < 0) return null;
  const offsetMs = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * 60_000;
  return new Date(Number(epochMs) + offsetMs).toISOString().slice(0, 10);
}
