import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Text } from '~/components/ui/Text';
import { getMetricValue, type SearchMetric } from '~/lib/search/metrics';
import type { Comparison } from '~/lib/search/series';
import { useSearchText } from '~/lib/search/useSearchText';
import { useColors } from '~/lib/theme/useColors';

import { MetricChangeChip } from './MetricChangeChip';

interface ChartLegendProps {
  metric: SearchMetric;
  periodText: string;
  comparison: Comparison;
  hasPreviousLine: boolean;
}

/** Names the two lines and gives each period's total. */
export function ChartLegend({ metric, periodText, comparison, hasPreviousLine }: ChartLegendProps) {
  const { t } = useTranslation('search');
  const { formatMetric } = useSearchText();
  const { current, previous } = comparison;
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 flex-row flex-wrap gap-x-3 gap-y-1">
        <LegendItem
          label={periodText}
          value={formatMetric(metric, getMetricValue(current, metric))}
        />
        {hasPreviousLine && (
          <LegendItem
            isDashed
            label={t('table.before')}
            value={
              previous
                ? formatMetric(metric, getMetricValue(previous, metric))
                : t('chart.incomplete')
            }
          />
        )}
      </View>
      <MetricChangeChip metric={metric} comparison={comparison} />
    </View>
  );
}

function LegendItem({
  label,
  value,
  isDashed,
}: {
  label: string;
  value: string;
  isDashed?: boolean;
}) {
  const colors = useColors();
  return (
    <View accessible className="shrink flex-row items-center gap-1.5">
      <Svg width={14} height={4} aria-hidden>
        <Line
          x1={1}
          x2={13}
          y1={2}
          y2={2}
          stroke={isDashed ? colors.outline : colors.accent}
          strokeWidth={isDashed ? 1.5 : 2.5}
          strokeDasharray={isDashed ? [2, 3] : undefined}
          strokeLinecap="round"
        />
      </Svg>
      <Text variant="caption" color="muted" className="shrink">
        {`${label}:`}
      </Text>
      <Text variant="captionStrong">{value}</Text>
    </View>
  );
}
