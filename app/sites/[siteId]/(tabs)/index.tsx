import { NextActions } from '~/components/insights/NextActions';
import { OverviewHero } from '~/components/search/OverviewHero';
import { OverviewSkeleton } from '~/components/search/OverviewSkeleton';
import { SearchFigures } from '~/components/search/SearchFigures';
import { SiteStatus } from '~/components/search/SiteStatus';
import { ScrollBody } from '~/components/ui/ScrollBody';
import { useRuntime } from '~/contexts/RuntimeContext';
import { useSite } from '~/contexts/SiteContext';
import { refreshSites } from '~/lib/dashboard/refreshSites';
import { useSiteChecks } from '~/lib/dashboard/useDashboard';
import { useSiteSearch } from '~/lib/search/useSiteSearch';

export default function OverviewScreen() {
  const runtime = useRuntime();
  const site = useSite();
  const search = useSiteSearch(site.id);
  const checks = useSiteChecks(site.id);
  if (!search || !checks) {
    return (
      <ScrollBody>
        <OverviewSkeleton />
      </ScrollBody>
    );
  }

  return (
    <ScrollBody
      hero={<OverviewHero search={search} />}
      onRefresh={() => refreshSites(runtime, site.id)}>
      <SearchFigures search={search} />
      <NextActions checks={checks} search={search.combinedView} />
      <SiteStatus sslCheck={checks.sslCheck} links={search.links} />
    </ScrollBody>
  );
}
