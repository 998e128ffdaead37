import { ChangeChip } from '~/components/ui/ChangeChip';
import { getKeywordChange } from '~/lib/keywords/keywordTrend';
import type { KeywordSnapshot, KeywordWindow } from '~/lib/keywords/trackedKeyword';
import type { SearchMetric } from '~/lib/search/metrics';
import { useSearchText } from '~/lib/search/useSearchText';

interface KeywordChangeChipProps {
  metric: SearchMetric;
  snapshot: KeywordSnapshot;
  keywordWindow: KeywordWindow;
}

/** Renders nothing when the two windows cannot be compared. */
export function KeywordChangeChip({ metric, snapshot, keywordWindow }: KeywordChangeChipProps) {
  const { formatChange } = useSearchText();
  const change = getKeywordChange(metric, snapshot, keywordWindow);
  return change && <ChangeChip trend={change.trend} label={formatChange(metric, change)} />;
}
