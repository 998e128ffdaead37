import { ChangeChip } from '~/components/ui/ChangeChip';
import type { SearchFigures } from '~/contracts/searchFigures';
import { getMetricChange, type SearchMetric } from '~/lib/search/metrics';
import { useSearchText } from '~/lib/search/useSearchText';

interface MetricChangeChipProps {
  metric: SearchMetric;
  comparison: { current: SearchFigures; previous: SearchFigures | null };
}

/** Renders nothing when the two periods cannot be compared. */
export function MetricChangeChip({ metric, comparison }: MetricChangeChipProps) {
  const { formatChange } = useSearchText();
  const change = getMetricChange(metric, comparison.current, comparison.previous);
  return change && <ChangeChip trend={change.trend} label={formatChange(metric, change)} />;
}
