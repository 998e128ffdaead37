import type { TFunction } from 'i18next';

import type { DayRange } from '~/contracts/calendarDay';
import type { Engine } from '~/contracts/engine';
import type { Formatter } from '~/lib/i18n/formatter';
import type { Headline } from '~/lib/insights/headline';

import type { MetricChange, SearchMetric } from './metrics';

export const UNAVAILABLE_VALUE = '–';

interface HeadlineText {
  title: string;
  /** Whether the change is real and which part moved. */
  detail: string;
}

/** The wording of search figures, for the screens and the report alike. */
export function createSearchText(t: TFunction<['search', 'common']>, formatter: Formatter) {
  function formatMetric(metric: SearchMetric, value: number | null): string {
    if (value === null) return UNAVAILABLE_VALUE;
    if (metric === 'clicks') return formatter.formatCount(value);
    if (metric === 'impressions') return formatter.formatCompact(value);
    return metric === 'ctr' ? formatter.formatRatio(value) : formatter.formatDecimal(value);
  }

  /** `191 clicks`, `position 7.4` */
  function describeMetric(metric: SearchMetric, value: number | null): string {
    if (value === null) return t('values.none');
    if (metric === 'clicks' || metric === 'impressions')
      return t(`values.${metric}`, { count: value });
    return t(`values.${metric}`, { value: formatMetric(metric, value) });
  }

  function formatChange(metric: SearchMetric, { amount }: MetricChange): string {
    if (amount === null) return t('change.new');
    if (metric === 'position') return formatter.formatDecimal(Math.abs(amount));
    if (metric === 'ctr') return t('change.points', { value: formatter.formatSigned(amount, 1) });
    return formatter.formatPercentChange(amount);
  }

  const listEngines = (engines: readonly Engine[]) =>
    engines.map((engine) => t(`common:engines.${engine}`)).join(' + ');

  /** The headline of one week of `engines`. It says "this week" unless `pastWeek` is given. */
  function describeHeadline(
    headline: Headline,
    engines: readonly Engine[],
    pastWeek?: DayRange
  ): HeadlineText {
    const subject = {
      source: engines.length === 1 ? listEngines(engines) : t('headline.allEngines'),
      week: pastWeek
        ? t('headline.pastWeek', { range: formatter.formatDayRange(pastWeek) })
        : t('headline.thisWeek'),
    };
    switch (headline.kind) {
      case 'noClicks':
        return {
          title: t('headline.noClicks', subject),
          detail:
            headline.impressions > 0
              ? t('headline.seenOnly', { count: headline.impressions })
              : t('headline.neverSeen'),
        };
      case 'noComparison':
        return {
          title: t('headline.visits', { ...subject, count: headline.clicks }),
          detail: t('headline.noComparison'),
        };
      case 'new':
        return {
          title: t('headline.visits', { ...subject, count: headline.clicks }),
          detail: t(headline.isSignificant ? 'headline.new' : 'headline.newWithinVariation'),
        };
      case 'fewClicks':
        return {
          title:
            headline.clicks > 0
              ? t('headline.visits', { ...subject, count: headline.clicks })
              : t('headline.noClicks', subject),
          detail: t('headline.fewClicks', { previousClicks: headline.previousClicks }),
        };
      case 'unchanged':
        return {
          title: t('headline.unchanged', subject),
          detail: t('headline.unchangedDetail', { percent: formatter.formatPercent(0) }),
        };
      default:
        return {
          title: t(`headline.${headline.kind}`, {
            ...subject,
            percent: formatter.formatPercent(headline.percent),
          }),
          detail: headline.driver
            ? t(`headline.drivers.${headline.kind}.${headline.driver}`)
            : t('headline.withinVariation'),
        };
    }
  }

  return { formatMetric, describeMetric, formatChange, listEngines, describeHeadline };
}
