import type { SearchFigures } from '~/contracts/searchFigures';

export const SEARCH_METRICS = ['clicks', 'impressions', 'ctr', 'position'] as const;
export type SearchMetric = (typeof SEARCH_METRICS)[number];

/** Null when the metric is undefined: a click rate without impressions, or a missing position. */
export function getMetricValue(figures: SearchFigures, metric: SearchMetric): number | null {
  if (metric !== 'ctr') return figures[metric];
  return figures.impressions > 0 ? figures.clicks / figures.impressions : null;
}
