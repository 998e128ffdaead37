import { ChangeChip } from '~/components/ui/ChangeChip';
import { getMetricChange, type SearchMetric } from '~/lib/search/metrics';
import type { Comparison } from '~/lib/search/series';
import { useSearchText } from '~/lib/search/useSearchText';

interface MetricChangeChipProps {
  metric: SearchMetric;
  comparison: Comparison;
}

/** Renders nothing when the two periods cannot be compared. */
export function MetricChangeChip({ metric, comparison }: MetricChangeChipProps) {
  const { formatChange } = useSearchText();
  const change = getMetricChange(metric, comparison.current, comparison.previous);
  return change && <ChangeChip trend={change.trend} label={formatChange(metric, change)} />;
}
