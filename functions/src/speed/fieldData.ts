import { z } from 'zod';

import type { FieldData, FieldMetrics } from '~/contracts/speed';

// CrUX sends CLS as a decimal string and times as integers.
const decimalStringSchema = z.string().regex(z.regexes.number).transform(Number);
const cruxMetricSchema = z
  .object({ percentiles: z.object({ p75: z.union([z.number(), decimalStringSchema]) }).optional() })
  .optional();

const cruxDateSchema = z
  .object({ year: z.int(), month: z.int(), day: z.int() })
  .transform(({ year, month, day }) =>
    new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10)
  );

export const cruxResponseSchema = z
  .object({
    record: z.object({
      metrics: z.object({
        largest_contentful_paint: cruxMetricSchema,
        cumulative_layout_shift: cruxMetricSchema,
        interaction_to_next_paint: cruxMetricSchema,
      }),
      collectionPeriod: z.object({ firstDate: cruxDateSchema, lastDate: cruxDateSchema }),
    }),
  })
  .transform(({ record: { metrics, collectionPeriod } }): FieldData => {
    const values = {
      lcp: metrics.largest_contentful_paint?.percentiles?.p75 ?? null,
      cls: metrics.cumulative_layout_shift?.percentiles?.p75 ?? null,
      inp: metrics.interaction_to_next_paint?.percentiles?.p75 ?? null,
    };
    if (!hasAnyValue(values)) return { status: 'insufficient' };
    const period = { startDay: collectionPeriod.firstDate, endDay: collectionPeriod.lastDate };
    return { status: 'available', metrics: values, period };
  });

const percentileSchema = z.object({ percentile: z.number() }).optional();

/** PageSpeed's own copy of the CrUX record. Without data the object has no `metrics`. */
export const loadingExperienceSchema = z
  .object({
    metrics: z
      .object({
        LARGEST_CONTENTFUL_PAINT_MS: percentileSchema,
        CUMULATIVE_LAYOUT_SHIFT_SCORE: percentileSchema,
        INTERACTION_TO_NEXT_PAINT: percentileSchema,
      })
      .optional(),
  })
  .transform(({ metrics }): FieldData | null => {
    const clsHundredths = metrics?.CUMULATIVE_LAYOUT_SHIFT_SCORE?.percentile;
    const values = {
      lcp: metrics?.LARGEST_CONTENTFUL_PAINT_MS?.percentile ?? null,
      cls: clsHundredths === undefined ? null : clsHundredths / 100,
      inp: metrics?.INTERACTION_TO_NEXT_PAINT?.percentile ?? null,
    };
    return hasAnyValue(values) ? { status: 'available', metrics: values, period: null } : null;
  });

function hasAnyValue(metrics: FieldMetrics): boolean {
  return Object.values(metrics).some((value) => value !== null);
}
