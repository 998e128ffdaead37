import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Separator } from '~/components/ui/Card';
import { TrendChart, type TrendPoint } from '~/components/ui/TrendChart';
import { countDays } from '~/contracts/calendarDay';
import type { DailySeries } from '~/contracts/search';
import type { SearchFigures } from '~/contracts/searchFigures';
import { useFormatter } from '~/lib/i18n/useFormatter';
import { CHART_PERIODS, listChartBuckets, type ChartPeriod } from '~/lib/search/chartPeriods';
import { getMetricValue, type SearchMetric } from '~/lib/search/metrics';
import { compareLastDays } from '~/lib/search/series';
import { useSearchText } from '~/lib/search/useSearchText';

import { ChartControls } from './ChartControls';
import { ChartLegend } from './ChartLegend';

const CLICK_RATE_PRECISION = 0.001;

interface SearchChartCardProps {
  series: DailySeries;
  metrics: readonly SearchMetric[];
}

export function SearchChartCard({ series, metrics: allMetrics }: SearchChartCardProps) {
  const { t } = useTranslation('search');
  const formatter = useFormatter();
  const { describeMetric } = useSearchText();
  const [chosenMetric, setMetric] = useState<SearchMetric>('clicks');
  const [period, setPeriod] = useState<ChartPeriod>('month');
  const buckets = useMemo(() => listChartBuckets(series, period), [series, period]);

  const metrics = allMetrics.filter((candidate) =>
    series.days.some((day) => getMetricValue(day, candidate) !== null)
  );
  const metric = metrics.includes(chosenMetric) ? chosenMetric : 'clicks';
  const { dayCount, interval } = CHART_PERIODS[period];
  const comparison = compareLastDays(series, dayCount);
  const coveredDayCount = countDays(comparison.current.range);
  const title = t(`chart.titles.${interval}.${metric}`);
  const getValue = (figures: SearchFigures | null) => figures && getMetricValue(figures, metric);
  const formatLabel = interval === 'week' ? formatter.formatDate : formatter.formatDay;

  const points = buckets.map(({ range, current, previous }): TrendPoint => ({
    label: formatLabel(range.endDay),
    value: getValue(current),
    previousValue: getValue(previous),
    description: `${formatter.formatDayRange(range)} · ${describeMetric(metric, getValue(current))}`,
  }));

  return (
    <Card className="gap-2.5 pb-3">
      <ChartControls
        title={title}
        metrics={metrics}
        metric={metric}
        onChangeMetric={setMetric}
        period={period}
        onChangePeriod={setPeriod}
      />
      <TrendChart
        key={period}
        points={points}
        summary={t('chart.summary', {
          title,
          range: formatter.formatDayRange(comparison.current.range),
          total: describeMetric(metric, getValue(comparison.current)),
        })}
        formatAxisValue={metric === 'ctr' ? formatter.formatRatio : formatter.formatCompact}
        precision={metric === 'ctr' ? CLICK_RATE_PRECISION : 1}
        isInverted={metric === 'position'}
      />
      <Separator />
      <ChartLegend
        metric={metric}
        periodText={
          coveredDayCount === dayCount
            ? t(`chart.periods.${period}`)
            : t('chart.days', { count: coveredDayCount })
        }
        comparison={comparison}
        hasPreviousLine={buckets.some(({ previous }) => previous !== null)}
      />
    </Card>
  );
}
