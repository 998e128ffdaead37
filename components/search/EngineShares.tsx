import { useTranslation } from 'react-i18next';

import { ListCard } from '~/components/ui/Card';
import { ListRow } from '~/components/ui/ListRow';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { Text } from '~/components/ui/Text';
import type { Engine } from '~/contracts/engine';
import { useFormatter } from '~/lib/i18n/useFormatter';
import type { SearchView } from '~/lib/search/searchView';
import { sumRange } from '~/lib/search/series';
import type { EngineSeries } from '~/lib/search/seriesStore';

interface EngineSharesProps {
  view: SearchView;
  seriesList: readonly EngineSeries[];
  onSelect: (engine: Engine) => void;
}

/** Each engine's part of the week's clicks in the all-engines view. */
export function EngineShares({ view, seriesList, onSelect }: EngineSharesProps) {
  const { t } = useTranslation(['search', 'common']);
  const { formatCount, formatRatio } = useFormatter();
  const total = view.week.current;

  return (
    <>
      <SectionHeader title={t('engines.title')} description={t('engines.description')} />
      <ListCard>
        {seriesList.map((series) => {
          const figures = view.engines.includes(series.engine)
            ? sumRange(series, total.range)
            : null;
          const share = figures && formatRatio(figures.clicks / Math.max(total.clicks, 1), 0);
          return (
            <ListRow
              key={series.engine}
              title={t(`common:engines.${series.engine}`)}
              subtitle={share ? t('engines.share', { percent: share }) : t('engines.notCounted')}
              trailing={figures && <Text variant="strong">{formatCount(figures.clicks)}</Text>}
              onPress={() => onSelect(series.engine)}
            />
          );
        })}
      </ListCard>
    </>
  );
}
