import { countDays } from '~/contracts/calendarDay';
import type { Engine } from '~/contracts/engine';
import type { ComparedRanges } from '~/contracts/insights';
import type { DailySeries } from '~/contracts/search';
import { isSignificantChange } from '~/lib/insights/headline';
import { createSearchView, type SearchView } from '~/lib/search/searchView';
import { compareLastDays, sumRange, type Comparison } from '~/lib/search/series';
import type { EngineSeries } from '~/lib/search/seriesStore';

import { RECENT_DAY_COUNT } from './reportOptions';

/** A site's search figures over the report's period. */
export interface SearchPeriod extends Omit<SearchView, 'week'> {
  total: Comparison;
  /** The engines that `total` adds up. */
  engineComparisons: { engine: Engine; comparison: Comparison }[];
}

function compareRanges(series: DailySeries, ranges: ComparedRanges): Comparison | null {
  const current = sumRange(series, ranges.current);
  return current && { current, previous: sumRange(series, ranges.previous) };
}

/** The last 28 days, or `monthRanges`. Null when no engine covers the whole month. */
export function createSearchPeriod(
  seriesList: readonly EngineSeries[],
  monthRanges: ComparedRanges | null
): SearchPeriod | null {
  const view = createSearchView(
    seriesList.filter((series) => !monthRanges || sumRange(series, monthRanges.current))
  );
  if (!view) return null;
  const total = monthRanges
    ? compareRanges(view.series, monthRanges)
    : compareLastDays(view.series, RECENT_DAY_COUNT);
  if (!total) return null;

  const engineComparisons = seriesList
    .filter(({ engine }) => view.engines.includes(engine))
    .flatMap((series) => {
      const current = sumRange(series, total.current.range);
      const previous = total.previous && sumRange(series, total.previous.range);
      return current ? { engine: series.engine, comparison: { current, previous } } : [];
    });
  return { ...view, total, engineComparisons };
}

/** Months differ in length, so a change is real only if it also holds for the daily average. */
export function isRealChange({ current, previous }: Comparison): boolean {
  if (!previous) return false;
  const scaledClicks = (previous.clicks * countDays(current.range)) / countDays(previous.range);
  return (
    isSignificantChange(current.clicks, previous.clicks) &&
    isSignificantChange(current.clicks, scaledClicks) &&
    current.clicks > previous.clicks === current.clicks > scaledClicks
  );
}
