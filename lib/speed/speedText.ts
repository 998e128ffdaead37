import type { TFunction } from 'i18next';

import {
  LAB_METRICS,
  type Improvement,
  type SpeedMetric,
  type SpeedResult,
} from '~/contracts/speed';
import type { Formatter } from '~/lib/i18n/formatter';
import english from '~/locales/en/speed';

import { getBarPosition, rateMetric, rateScore } from './thresholds';

export type SpeedText = ReturnType<typeof createSpeedText>;

function isKnownAuditId(auditId: string): auditId is keyof typeof english.audit {
  return Object.keys(english.audit).includes(auditId);
}

/** Words a run in the language of `t` and `formatter`, for the Speed tab and the report. */
export function createSpeedText(t: TFunction<'speed'>, formatter: Formatter) {
  /** Adds digits where rounding would contradict the rating: 2,530 ms needs work, 2.5 s does not. */
  function formatMetric(metric: SpeedMetric, value: number): string {
    const keepsRating = (rounded: number) =>
      rateMetric(metric, rounded) === rateMetric(metric, value);
    if (metric === 'cls') {
      return formatter.formatDecimal(value, keepsRating(Math.round(value * 100) / 100) ? 2 : 3);
    }
    return value < 1000 || keepsRating(Math.round(value / 100) * 100)
      ? formatter.formatDuration(value)
      : t('exactMilliseconds', { value });
  }

  function describeMetric(metric: SpeedMetric, value: number | null): string {
    if (value === null) return t('notMeasured');
    const rating = rateMetric(metric, value);
    if (metric === 'cls') return t(`metric.cls.sentence.${rating}`);
    if (metric === 'tbt' && rating === 'good') return t('metric.tbt.goodSentence');
    return t(`metric.${metric}.sentence`, { value: formatMetric(metric, value) });
  }

  /** The verdict, and a sentence on the weakest metric or, when all are good, on LCP. */
  function describeScore({ score, lab }: Pick<SpeedResult, 'score' | 'lab'>) {
    if (score === null)
      return { verdict: t('noScore', { ns: 'common' }), sentence: t('score.none') };
    const getPosition = (metric: keyof typeof lab) => getBarPosition(metric, lab[metric] ?? 0);
    const [weakestMetric = 'lcp'] = LAB_METRICS.filter(
      (metric) => rateMetric(metric, lab[metric] ?? 0) !== 'good'
    ).sort((first, second) => getPosition(second) - getPosition(first));
    return {
      verdict: t(`score.verdict.${rateScore(score)}`),
      sentence: describeMetric(weakestMetric, lab[weakestMetric]),
    };
  }

  /** PageSpeed updates Lighthouse without notice, so an unknown audit is worded by its metric. */
  function describeImprovement({ auditId, metricSavings, byteSavings }: Improvement) {
    const savings: string[] = [];
    if (metricSavings?.metric === 'cls') {
      const value = formatter.formatDecimal(
        metricSavings.value,
        metricSavings.value < 0.01 ? 3 : 2
      );
      savings.push(t('improvements.savings.cls', { value }));
    } else if (metricSavings) {
      const value = formatter.formatDuration(metricSavings.value);
      savings.push(t('improvements.savings.time', { value }));
    }
    if (byteSavings !== null) {
      savings.push(t('improvements.savings.bytes', { value: formatter.formatBytes(byteSavings) }));
    }
    return isKnownAuditId(auditId)
      ? { title: t(`audit.${auditId}.title`), advice: t(`audit.${auditId}.advice`), savings }
      : {
          title: t(`unknownAudit.title.${metricSavings?.metric ?? 'bytes'}`),
          advice: t('unknownAudit.advice'),
          savings,
        };
  }

  return { formatMetric, describeMetric, describeScore, describeImprovement };
}
