import type { DayRange } from '~/contracts/calendarDay';
import { needsAttention } from '~/lib/insights/nextActions';
import { filterRecent } from '~/lib/search/searchView';

import type { SiteSummary } from './siteSummary';

interface SearchTotals {
  clicks: number;
  /** How many sites `clicks` counts. */
  siteCount: number;
  /** Null when the sites' last complete weeks end on different days. */
  range: DayRange | null;
}

export function countSitesNeedingAttention(summaries: readonly SiteSummary[]): number {
  return summaries.filter(({ actions }) => needsAttention(actions)).length;
}

/** Null when no site has figures. A site whose figures are far behind the others is not counted. */
export function getSearchTotals(summaries: readonly SiteSummary[]): SearchTotals | null {
  const counted = filterRecent(
    summaries.flatMap(({ figures }) => figures ?? []),
    ({ week }) => week.current.range.endDay
  );
  const weeks = counted.map(({ week }) => week.current);
  const range = weeks[0]?.range;
  if (!range) return null;

  const isSharedRange = weeks.every(
    (week) => week.range.startDay === range.startDay && week.range.endDay === range.endDay
  );
  return {
    clicks: weeks.reduce((sum, { clicks }) => sum + clicks, 0),
    siteCount: weeks.length,
    range: isSharedRange ? range : null,
  };
}

/**
 * When figures last arrived or, without any, when SSL was last checked. A card that could not be
 * refreshed says so itself.
 */
export function getLastUpdatedAtMs(summaries: readonly SiteSummary[]): number | null {
  const fetchTimesMs = summaries.flatMap(({ figures }) => figures?.fetchedAtMs ?? []);
  const checkTimesMs = summaries.flatMap(({ sslCheck }) => sslCheck?.checkedAtMs ?? []);
  const timesMs = fetchTimesMs.length > 0 ? fetchTimesMs : checkTimesMs;
  return timesMs.length > 0 ? Math.max(...timesMs) : null;
}
