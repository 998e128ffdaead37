import { ConnectCard } from '~/components/connections/ConnectCard';
import { NextActions } from '~/components/insights/NextActions';
import { WinnersAndLosers } from '~/components/insights/WinnersAndLosers';
import { CheckScores } from '~/components/search/CheckScores';
import { ChecksHero } from '~/components/search/ChecksHero';
import { OverviewHero } from '~/components/search/OverviewHero';
import { OverviewSkeleton } from '~/components/search/OverviewSkeleton';
import { SearchFigures } from '~/components/search/SearchFigures';
import { SiteStatus } from '~/components/search/SiteStatus';
import { ScrollBody } from '~/components/ui/ScrollBody';
import { useRuntime } from '~/contexts/RuntimeContext';
import { useSite } from '~/contexts/SiteContext';
import { refreshSites } from '~/lib/dashboard/refreshSites';
import { useSiteChecks } from '~/lib/dashboard/useDashboard';
import { getFirstOpportunity } from '~/lib/insights/untrackedOpportunities';
import { useInsights } from '~/lib/insights/useInsights';
import { isOutdated } from '~/lib/search/searchView';
import { useSiteSearch } from '~/lib/search/useSiteSearch';

export default function OverviewScreen() {
  const runtime = useRuntime();
  const site = useSite();
  const search = useSiteSearch(site.id);
  const checks = useSiteChecks(site.id);
  const insightsState = useInsights(site.id);
  if (!search || !checks || !insightsState.isLoaded) {
    return (
      <ScrollBody>
        <OverviewSkeleton />
      </ScrollBody>
    );
  }

  const { opportunities } = insightsState;
  const { combinedView } = search;
  const isCurrent = combinedView && !isOutdated(combinedView, runtime.clock.getTimeMs());
  const isGoogleShown = search.option === 'all' || search.option === 'google';
  // Without an engine, the results of the checks matter more than the offer to connect one.
  const isChecksFirst = search.option === null && Boolean(checks.audit ?? checks.speed);
  return (
    <ScrollBody
      hero={isChecksFirst ? <ChecksHero checks={checks} /> : <OverviewHero search={search} />}
      onRefresh={() => Promise.all([refreshSites(runtime, site.id), insightsState.refresh()])}>
      {isChecksFirst ? <CheckScores checks={checks} /> : <SearchFigures search={search} />}
      <NextActions
        checks={checks}
        search={isCurrent ? combinedView : null}
        opportunity={opportunities && getFirstOpportunity(opportunities)}
      />
      {isChecksFirst && <ConnectCard />}
      {isGoogleShown && <WinnersAndLosers state={insightsState} />}
      <SiteStatus sslCheck={checks.sslCheck} links={search.links} />
    </ScrollBody>
  );
}
