import { z } from 'zod';

import { MAX_IMPROVEMENT_COUNT, type Improvement } from '~/contracts/speed';

const MIN_PASSING_SCORE = 0.9;

/** Ranks CLS against times: CLS and LCP weigh the same, and their middle bands are 0.15 and 1500. */
const MS_PER_CLS_UNIT = 10_000;

/** The other groups hold the metrics themselves, and hidden audits that repeat a visible one. */
const IMPROVEMENT_GROUPS = ['insights', 'diagnostics'];

export const auditSchema = z.object({
  score: z.number().nullish(),
  numericValue: z.number().nullish(),
  metricSavings: z.record(z.string(), z.number()).optional(),
  details: z
    .object({
      overallSavingsBytes: z.number().optional(),
      debugData: z.object({ wastedBytes: z.number().optional() }).optional(),
    })
    .optional(),
});
type Audit = z.infer<typeof auditSchema>;

export const auditReferenceSchema = z.object({ id: z.string(), group: z.string().optional() });

export function listLargestImprovements(
  references: z.infer<typeof auditReferenceSchema>[],
  audits: Record<string, Audit>
): Improvement[] {
  return references
    .filter(({ group }) => group !== undefined && IMPROVEMENT_GROUPS.includes(group))
    .flatMap(({ id }) => {
      const audit = audits[id];
      const hasFailed = typeof audit?.score === 'number' && audit.score < MIN_PASSING_SCORE;
      return hasFailed ? [toImprovement(id, audit)] : [];
    })
    .filter(({ metricSavings, byteSavings }) => metricSavings !== null || byteSavings !== null)
    .sort(
      (first, second) =>
        getImpactMs(second.metricSavings) - getImpactMs(first.metricSavings) ||
        (second.byteSavings ?? 0) - (first.byteSavings ?? 0)
    )
    .slice(0, MAX_IMPROVEMENT_COUNT);
}

function toImprovement(auditId: string, { metricSavings = {}, details }: Audit): Improvement {
  const { LCP = 0, FCP = 0, TBT = 0, CLS = 0 } = metricSavings;
  const candidates: NonNullable<Improvement['metricSavings']>[] = [
    { metric: 'lcp', value: Math.round(LCP) },
    { metric: 'fcp', value: Math.round(FCP) },
    { metric: 'tbt', value: Math.round(TBT) },
    { metric: 'cls', value: Number(CLS.toFixed(3)) },
  ];
  const [largestSavings = null] = candidates
    .filter(({ value }) => value > 0)
    .sort((first, second) => getImpactMs(second) - getImpactMs(first));
  const byteCount = Math.round(
    details?.overallSavingsBytes ?? details?.debugData?.wastedBytes ?? 0
  );
  return { auditId, metricSavings: largestSavings, byteSavings: byteCount > 0 ? byteCount : null };
}

function getImpactMs(savings: Improvement['metricSavings']): number {
  if (!savings) return 0;
  return savings.metric === 'cls' ? savings.value * MS_PER_CLS_UNIT : savings.value;
}
