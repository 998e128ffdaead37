import { ConnectCard } from '~/components/connections/ConnectCard';
import { COUNT_METRICS, SEARCH_METRICS } from '~/lib/search/metrics';
import { useIsAwaitingFigures } from '~/lib/search/useRefreshStatus';
import type { SiteSearch } from '~/lib/search/useSiteSearch';

import { EngineShares } from './EngineShares';
import { OverviewSkeleton } from './OverviewSkeleton';
import { SearchChartCard } from './SearchChartCard';
import { WeekTable } from './WeekTable';

/** The chart and the table of the chosen engine, or what stands in for them. */
export function SearchFigures({ search }: { search: SiteSearch }) {
  const { option, view, viewLinks, seriesList, selectOption } = search;
  const isAwaitingFigures = useIsAwaitingFigures(viewLinks);
  if (option === null) return <ConnectCard />;
  if (!view) return isAwaitingFigures ? <OverviewSkeleton /> : null;

  const metrics = option === 'all' ? COUNT_METRICS : SEARCH_METRICS;
  return (
    <>
      <SearchChartCard series={view.series} metrics={metrics} />
      <WeekTable week={view.week} metrics={metrics} />
      {option === 'all' && (
        <EngineShares view={view} seriesList={seriesList} onSelect={selectOption} />
      )}
    </>
  );
}
