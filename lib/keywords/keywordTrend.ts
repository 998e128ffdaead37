import { listDays, type CalendarDay } from '~/contracts/calendarDay';
import type { KeywordFigures } from '~/contracts/search';
import { getMetricChange, type MetricChange, type SearchMetric } from '~/lib/search/metrics';

import type { KeywordSnapshot, KeywordWindow, TrackedKeyword } from './trackedKeyword';

/** Positive when the position value fell. Null unless both windows have a position. */
export function getPositionGain(snapshot: KeywordSnapshot | null): number | null {
  if (!snapshot?.current) return null;
  return getMetricChange('position', snapshot.current, snapshot.previous)?.amount ?? null;
}

interface KeywordSummary {
  kind: 'improved' | 'declined' | 'unchanged' | 'withData' | 'noData';
  /** How many keywords `kind` describes. */
  matchCount: number;
  totalCount: number;
}

/** Reports the larger of the two movements, so that one rise never hides many drops. */
export function summarizeKeywords(keywords: readonly TrackedKeyword[]): KeywordSummary {
  const totalCount = keywords.length;
  const gains = keywords.flatMap(({ snapshot }) => getPositionGain(snapshot) ?? []);
  const improvedCount = gains.filter((gain) => gain > 0).length;
  const declinedCount = gains.filter((gain) => gain < 0).length;
  const withDataCount = keywords.filter(({ snapshot }) => snapshot?.current).length;

  if (declinedCount > improvedCount)
    return { kind: 'declined', matchCount: declinedCount, totalCount };
  if (improvedCount > 0) return { kind: 'improved', matchCount: improvedCount, totalCount };
  if (gains.length > 0) return { kind: 'unchanged', matchCount: gains.length, totalCount };
  return { kind: withDataCount > 0 ? 'withData' : 'noData', matchCount: withDataCount, totalCount };
}

/** The points of a position chart. A day without impressions has no position and stays a gap. */
export function listPositionPoints(
  { positionsJson }: KeywordSnapshot,
  { range, positionInterval }: KeywordWindow
): { day: CalendarDay; position: number | null }[] {
  const positions = JSON.parse(positionsJson) as KeywordFigures['positions'];
  if (positionInterval !== 'day') return positions;
  const positionsByDay = new Map(positions.map(({ day, position }) => [day, position]));
  return listDays(range).map((day) => ({ day, position: positionsByDay.get(day) ?? null }));
}

/** The position of a keyword that had no rows in the previous window is "new". */
export function getKeywordChange(
  metric: SearchMetric,
  { current, previous }: KeywordSnapshot,
  { isComparable, isApproximate }: KeywordWindow
): MetricChange | null {
  if (!current) return null;
  if (previous) return getMetricChange(metric, current, previous);
  // An approximate source omits every query outside its top list, so a missing row is not a zero.
  const isNew = isComparable && !isApproximate && metric === 'position';
  return isNew ? { trend: 'better', amount: null } : null;
}
