import { listDays, type CalendarDay } from '~/contracts/calendarDay';

import type { KeywordSnapshot, KeywordWindow, TrackedKeyword } from './trackedKeyword';

/**
 * The places gained since the previous window: positive when the position value fell. It is the
 * difference of the positions as shown, to one decimal. Null unless both windows have a position.
 */
export function getPositionGain(snapshot: KeywordSnapshot | null): number | null {
  const current = snapshot?.current?.position;
  const previous = snapshot?.previous?.position;
  if (!current || !previous) return null;
  return (Math.round(previous * 10) - Math.round(current * 10)) / 10;
}

export interface KeywordSummary {
  withDataCount: number;
  comparedCount: number;
  improvedCount: number;
  declinedCount: number;
}

export function summarizeKeywords(keywords: readonly TrackedKeyword[]): KeywordSummary {
  const gains = keywords.flatMap(({ snapshot }) => getPositionGain(snapshot) ?? []);
  return {
    withDataCount: keywords.filter(({ snapshot }) => snapshot?.current).length,
    comparedCount: gains.length,
    improvedCount: gains.filter((gain) => gain > 0).length,
    declinedCount: gains.filter((gain) => gain < 0).length,
  };
}

/** The points of a position chart. A day without impressions has no position and stays a gap. */
export function listPositionPoints(
  { positions }: KeywordSnapshot,
  { range, positionInterval }: KeywordWindow
): { day: CalendarDay; position: number | null }[] {
  if (positionInterval !== 'day') return positions;
  const positionsByDay = new Map(positions.map(({ day, position }) => [day, position]));
  return listDays(range).map((day) => ({ day, position: positionsByDay.get(day) ?? null }));
}
