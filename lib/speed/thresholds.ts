import { FIELD_METRICS, type FieldMetrics, type SpeedMetric } from '~/contracts/speed';
import { getScoreTone } from '~/lib/theme/tone';

export const RATINGS = ['good', 'needsWork', 'poor'] as const;
export type Rating = (typeof RATINGS)[number];

export const RATING_TONES = { good: 'success', needsWork: 'warning', poor: 'danger' } as const;

/** A value up to and including `good` is good, and one above `poor` is poor. */
export const THRESHOLDS: Record<SpeedMetric, { good: number; poor: number }> = {
  lcp: { good: 2500, poor: 4000 },
  cls: { good: 0.1, poor: 0.25 },
  inp: { good: 200, poor: 500 },
  fcp: { good: 1800, poor: 3000 },
  tbt: { good: 200, poor: 600 },
  speedIndex: { good: 3400, poor: 5800 },
};

export function rateMetric(metric: SpeedMetric, value: number): Rating {
  const { good, poor } = THRESHOLDS[metric];
  if (value <= good) return 'good';
  return value <= poor ? 'needsWork' : 'poor';
}

export function rateScore(score: number): Rating {
  return ({ success: 'good', warning: 'needsWork', danger: 'poor' } as const)[getScoreTone(score)];
}

/** CrUX has no overall category, so it is the worst rating of the metrics that it reports. */
export function rateFieldMetrics(metrics: FieldMetrics): Rating | null {
  const ratings = FIELD_METRICS.map((metric) => {
    const value = metrics[metric];
    return value === null ? null : rateMetric(metric, value);
  });
  return [...RATINGS].reverse().find((rating) => ratings.includes(rating)) ?? null;
}

/**
 * The position of `value` from 0 to 1 on a bar of three equal bands. The poor band is unbounded, so
 * it ends at twice its threshold.
 */
export function getBarPosition(metric: SpeedMetric, value: number): number {
  const { good, poor } = THRESHOLDS[metric];
  if (value <= good) return value / good / 3;
  if (value <= poor) return (1 + (value - good) / (poor - good)) / 3;
  return (2 + Math.min((value - poor) / poor, 1)) / 3;
}
