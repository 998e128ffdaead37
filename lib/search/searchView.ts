import { addDays, type CalendarDay } from '~/contracts/calendarDay';
import { DAY_MS } from '~/contracts/duration';
import type { Engine } from '~/contracts/engine';
import type { DailySeries } from '~/contracts/search';

import { combineSeries, compareLastDays, WEEK_DAY_COUNT, type Comparison } from './series';
import type { EngineSeries } from './seriesStore';

/** How far figures may end before the newest ones and still be added to them. */
const MAX_LAG_DAY_COUNT = 7;

export type EngineOption = Engine | 'all';

/** The figures of one engine, or of several added up. */
export interface SearchView {
  engines: Engine[];
  series: DailySeries;
  week: Comparison;
  /** Of the engine that was refreshed longest ago. */
  fetchedAtMs: number;
  isStale: boolean;
}

/**
 * Adds up the engines of one site, or returns null without any. An engine that is disconnected, far
 * behind or too new to compare is left out, since it would cut the others' days down to its own.
 */
export function createSearchView(seriesList: readonly EngineSeries[]): SearchView | null {
  const counted = selectCountedSeries(seriesList);
  const series = combineSeries(counted);
  if (!series) return null;
  return {
    engines: counted.map(({ engine }) => engine),
    series,
    week: compareLastDays(series),
    fetchedAtMs: Math.min(...counted.map(({ fetchedAtMs }) => fetchedAtMs)),
    isStale: counted.some(({ isStale }) => isStale),
  };
}

/** Last refreshed over a week ago, as on a read-only site, so its week is no longer "this week". */
export function isOutdated({ fetchedAtMs }: Pick<SearchView, 'fetchedAtMs'>, nowMs: number) {
  return nowMs - fetchedAtMs > WEEK_DAY_COUNT * DAY_MS;
}

/** The items that end at most `MAX_LAG_DAY_COUNT` days before the newest one. */
export function filterRecent<Item>(
  items: readonly Item[],
  getEndDay: (item: Item) => CalendarDay
): Item[] {
  const newestDay = items.map(getEndDay).sort().at(-1);
  if (!newestDay) return [];
  const minEndDay = addDays(newestDay, -MAX_LAG_DAY_COUNT);
  return items.filter((item) => getEndDay(item) >= minEndDay);
}

function selectCountedSeries(seriesList: readonly EngineSeries[]): readonly EngineSeries[] {
  if (seriesList.length < 2) return seriesList;
  const linked = seriesList.filter(({ isStale }) => !isStale);
  const recent = filterRecent(linked.length > 0 ? linked : seriesList, ({ range }) => range.endDay);
  const comparable = recent.filter(({ days }) => days.length >= 2 * WEEK_DAY_COUNT);
  return comparable.length > 0 ? comparable : recent.slice(0, 1);
}
