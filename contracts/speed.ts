import { z } from 'zod/v3';

import { calendarDaySchema } from './calendarDay';
import { defineCallable } from './callable';
import { domainSchema } from './domain';
import { integerSchema } from './schemas';

export const MAX_IMPROVEMENT_COUNT = 3;

export const strategySchema = z.enum(['mobile', 'desktop']);
export type Strategy = z.infer<typeof strategySchema>;

/** Whole milliseconds, except for the unitless `cls`. Null when not measured; 0 is a measurement. */
const metricValueSchema = z.number().nonnegative().nullable();

/** A Lighthouse navigation has no interaction, so there is no lab INP. */
const labMetricsSchema = z.object({
  lcp: metricValueSchema,
  cls: metricValueSchema,
  fcp: metricValueSchema,
  tbt: metricValueSchema,
  speedIndex: metricValueSchema,
});
export type LabMetrics = z.infer<typeof labMetricsSchema>;
type LabMetric = keyof LabMetrics;
export const LAB_METRICS = labMetricsSchema.keyof().options;

/** The 75th percentile of real Chrome visits to the whole origin. */
const fieldMetricsSchema = z.object({
  lcp: metricValueSchema,
  cls: metricValueSchema,
  inp: metricValueSchema,
});
export type FieldMetrics = z.infer<typeof fieldMetricsSchema>;
type FieldMetric = keyof FieldMetrics;
export const FIELD_METRICS = fieldMetricsSchema.keyof().options;

export type SpeedMetric = LabMetric | FieldMetric;

/** `insufficient`: CrUX has no record of the origin. `failed`: CrUX could not be read. */
const fieldDataSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('available'),
    metrics: fieldMetricsSchema,
    period: z.object({ startDay: calendarDaySchema, endDay: calendarDaySchema }).nullable(),
  }),
  z.object({ status: z.enum(['insufficient', 'failed']) }),
]);
export type FieldData = z.infer<typeof fieldDataSchema>;

/** A failed Lighthouse audit. It holds no text, so a stored run reads in either language. */
const improvementSchema = z.object({
  auditId: z.string(),
  /** The metric that would gain most, and by how much in that metric's unit. */
  metricSavings: z.object({ metric: labMetricsSchema.keyof(), value: z.number() }).nullable(),
  byteSavings: z.number().nullable(),
});
export type Improvement = z.infer<typeof improvementSchema>;

const speedResultSchema = z.object({
  /** The tested page, after redirects. */
  url: z.string(),
  /** Null when Lighthouse could not measure one of the weighted metrics. */
  score: integerSchema.min(0).max(100).nullable(),
  lab: labMetricsSchema,
  field: fieldDataSchema,
  /** Largest first. */
  improvements: z.array(improvementSchema).max(MAX_IMPROVEMENT_COUNT),
});
export type SpeedResult = z.infer<typeof speedResultSchema>;

export const measureSpeedContract = defineCallable({
  name: 'measureSpeed',
  input: z.object({ domain: domainSchema, strategy: strategySchema }),
  output: speedResultSchema,
  // Streams without chunks: only a streamed call can be aborted, and its heartbeats keep a silent
  // connection open for the length of a run.
  progress: z.never(),
  timeoutMs: 120_000,
});
