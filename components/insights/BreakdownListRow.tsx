import { useTranslation } from 'react-i18next';

import { ChangeChip } from '~/components/ui/ChangeChip';
import { ListRow } from '~/components/ui/ListRow';
import {
  getClickChange,
  getRowStatus,
  type BreakdownDimension,
  type BreakdownRow,
} from '~/contracts/insights';
import { useFormatter } from '~/lib/i18n/useFormatter';
import { useRowLabel } from '~/lib/insights/useRowLabel';
import { useKeywordText } from '~/lib/keywords/useKeywordText';
import { useSearchText } from '~/lib/search/useSearchText';

interface BreakdownListRowProps {
  dimension: BreakdownDimension;
  row: BreakdownRow;
  onPress: () => void;
}

export function BreakdownListRow({ dimension, row, onPress }: BreakdownListRowProps) {
  const { t } = useTranslation('insights');
  const { formatSigned } = useFormatter();
  const { describeMetric } = useSearchText();
  const { describeCount } = useKeywordText();
  const getLabel = useRowLabel(dimension);
  const change = getClickChange(row);
  const status = getRowStatus(row);
  const clicks = describeCount('clicks', row.current.clicks);
  const detail = status ? t(`status.${status}`) : describeMetric('position', row.current.position);

  return (
    <ListRow
      title={getLabel(row.key)}
      subtitle={`${clicks} · ${detail}`}
      trailing={
        change ? (
          <ChangeChip trend={change > 0 ? 'better' : 'worse'} label={formatSigned(change)} />
        ) : null
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}
