import { router, useSegments } from 'expo-router';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MetricChangeChip } from '~/components/search/MetricChangeChip';
import { Button } from '~/components/ui/Button';
import { SeparatedRows } from '~/components/ui/Card';
import { ListRow } from '~/components/ui/ListRow';
import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import { useSite } from '~/contexts/SiteContext';
import type { BreakdownDimension, BreakdownRow, ComparedRanges } from '~/contracts/insights';
import { isKeywordTooLong } from '~/contracts/keyword';
import { useFormatter } from '~/lib/i18n/useFormatter';
import { useRowLabel } from '~/lib/insights/useRowLabel';
import { useTrackQuery } from '~/lib/insights/useTrackQuery';
import { getMetricValue, SEARCH_METRICS, type SearchMetric } from '~/lib/search/metrics';
import { useSearchText } from '~/lib/search/useSearchText';

interface BreakdownRowSheetProps {
  dimension: BreakdownDimension;
  ranges: ComparedRanges;
  /** Null closes the sheet. */
  row: BreakdownRow | null;
  onClose: () => void;
}

export function BreakdownRowSheet({ dimension, ranges, row, onClose }: BreakdownRowSheetProps) {
  const { t } = useTranslation('insights');
  const { formatDayRange } = useFormatter();
  const siteId = useSite().id;
  const getLabel = useRowLabel(dimension);
  const trackQuery = useTrackQuery();
  const isInTabs = useSegments().some((segment) => segment === '(tabs)');
  const key = row?.key ?? '';

  function trackKeyword() {
    onClose();
    trackQuery(key);
  }

  function inspectPage() {
    onClose();
    const href = { pathname: '/sites/[siteId]/inspect', params: { siteId, url: key } } as const;
    // A tab navigator ignores `dismissTo`, and `navigate` would push a second one over a list.
    if (isInTabs) router.navigate(href);
    else router.dismissTo(href);
  }

  return (
    <Sheet isOpen={row !== null} onClose={onClose} title={getLabel(key)}>
      <Text variant="caption" color="muted" className="-mt-2">
        {t('comparedRanges', {
          current: formatDayRange(ranges.current),
          previous: formatDayRange(ranges.previous),
        })}
      </Text>
      <View>
        <SeparatedRows>
          {row &&
            SEARCH_METRICS.map((metric) => <MetricRow key={metric} metric={metric} row={row} />)}
        </SeparatedRows>
      </View>
      {dimension === 'query' && !isKeywordTooLong(key) && (
        <Button label={t('trackThis')} onPress={trackKeyword} />
      )}
      {dimension === 'page' && (
        <Button label={t('inspectThis')} icon={ScanSearch} onPress={inspectPage} />
      )}
    </Sheet>
  );
}

function MetricRow({ metric, row }: { metric: SearchMetric; row: BreakdownRow }) {
  const { t } = useTranslation(['insights', 'common']);
  const { formatMetric } = useSearchText();
  const previous = row.previous && getMetricValue(row.previous, metric);
  return (
    <ListRow
      title={t(`common:metrics.${metric}`)}
      subtitle={previous === null ? null : t('before', { value: formatMetric(metric, previous) })}
      trailing={
        <View className="items-end gap-0.5">
          <Text variant="title">{formatMetric(metric, getMetricValue(row.current, metric))}</Text>
          <MetricChangeChip metric={metric} comparison={row} />
        </View>
      }
    />
  );
}
