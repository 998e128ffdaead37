import { ReadOnlyBanner } from '~/components/billing/ReadOnlyBanner';
import { ReconnectBanner } from '~/components/connections/ReconnectBanner';
import { OfflineBanner } from '~/components/ui/OfflineBanner';
import { useRuntime } from '~/contexts/RuntimeContext';
import { useSite } from '~/contexts/SiteContext';
import type { PropertyLink } from '~/lib/connections/connectionStore';
import { refreshSearchFigures } from '~/lib/search/refreshSearchFigures';
import { useRefreshErrorCode } from '~/lib/search/useSearchRefresh';
import type { SiteSearch } from '~/lib/search/useSiteSearch';

import { DisconnectedBanner } from './DisconnectedBanner';
import { RefreshErrorBanner } from './RefreshErrorBanner';

/** Why the figures on screen are not current. They stay visible below. */
export function OverviewBanners({ search }: { search: SiteSearch }) {
  const siteId = useSite().id;
  const [staleEngine] = search.view?.isStale ? search.view.engines : [];
  const hasSeveralEngines = search.options.length > 1;

  return (
    <>
      <OfflineBanner />
      <ReadOnlyBanner siteId={siteId} />
      <ReconnectBanner siteId={siteId} />
      {search.viewLinks.map((link) => (
        <LinkErrorBanner key={link.engine} link={link} hasEngineName={hasSeveralEngines} />
      ))}
      {staleEngine && <DisconnectedBanner siteId={siteId} engine={staleEngine} />}
    </>
  );
}

function LinkErrorBanner(props: { link: PropertyLink; hasEngineName: boolean }) {
  const runtime = useRuntime();
  const errorCode = useRefreshErrorCode(props.link);
  const retry = () => void refreshSearchFigures(runtime, { siteId: props.link.siteId });
  return errorCode && <RefreshErrorBanner {...props} errorCode={errorCode} onRetry={retry} />;
}
