import type { SearchFigures } from '~/contracts/searchFigures';

export const SEARCH_METRICS = ['clicks', 'impressions', 'ctr', 'position'] as const;
export type SearchMetric = (typeof SEARCH_METRICS)[number];

/** The metrics that can be added up across engines. */
export const COUNT_METRICS: readonly SearchMetric[] = ['clicks', 'impressions'];

/** Null when the metric is undefined: a click rate without impressions, or a missing position. */
export function getMetricValue(figures: SearchFigures, metric: SearchMetric): number | null {
  if (metric !== 'ctr') return figures[metric];
  return figures.impressions > 0 ? figures.clicks / figures.impressions : null;
}

export interface MetricChange {
  trend: 'better' | 'worse' | 'unchanged';
  /**
   * Rounded as it is shown, and positive when better: percent for clicks and impressions, points
   * for the click rate, places for the position. Null when the previous value is 0, which is "new".
   */
  amount: number | null;
}

/** Null when there is nothing to compare. */
export function getMetricChange(
  metric: SearchMetric,
  currentFigures: SearchFigures,
  previousFigures: SearchFigures | null
): MetricChange | null {
  const current = getMetricValue(currentFigures, metric);
  const previous = previousFigures && getMetricValue(previousFigures, metric);
  if (current === null || previous === null) return null;

  if (metric === 'position') return createChange(subtractRounded(previous, current));
  if (metric === 'ctr') return createChange(subtractRounded(current * 100, previous * 100));
  if (previous === 0) return current === 0 ? createChange(0) : { trend: 'better', amount: null };
  return createChange(getPercentChange(current, previous));
}

/** In whole percent, rounded half away from zero. `previous` must be above 0. */
export function getPercentChange(current: number, previous: number): number {
  const difference = current - previous;
  return Math.sign(difference) * Math.round((Math.abs(difference) * 100) / previous);
}

/** Subtracts the values as they are printed, so that a row of the table adds up. */
function subtractRounded(first: number, second: number): number {
  return (Math.round(first * 10) - Math.round(second * 10)) / 10;
}

function createChange(amount: number): MetricChange {
  if (amount === 0) return { trend: 'unchanged', amount: 0 };
  return { trend: amount > 0 ? 'better' : 'worse', amount };
}
