import { ReadOnlyBanner } from '~/components/billing/ReadOnlyBanner';
import { ReconnectBanner } from '~/components/connections/ReconnectBanner';
import { OfflineBanner } from '~/components/ui/OfflineBanner';
import { useRuntime } from '~/contexts/RuntimeContext';
import { useSite } from '~/contexts/SiteContext';
import type { PropertyLinkWithStatus } from '~/lib/connections/connectionStore';
import { refreshSearchFigures } from '~/lib/search/refreshSearchFigures';
import { useLinkErrorCode } from '~/lib/search/useRefreshStatus';
import type { SiteSearch } from '~/lib/search/useSiteSearch';

import { DisconnectedBanner } from './DisconnectedBanner';
import { RefreshErrorBanner } from './RefreshErrorBanner';
import { ServerErrorBanner } from './ServerErrorBanner';

/** Why the figures on screen are not current. They stay visible below. */
export function OverviewBanners({ search }: { search: SiteSearch }) {
  const runtime = useRuntime();
  const siteId = useSite().id;
  const [staleEngine] = search.view?.isStale ? search.view.engines : [];
  const hasSeveralEngines = search.options.length > 1;
  const retry = () => void refreshSearchFigures(runtime, { siteId });

  return (
    <>
      <OfflineBanner />
      <ReadOnlyBanner siteId={siteId} />
      <ReconnectBanner siteId={siteId} />
      <ServerErrorBanner links={search.viewLinks} onRetry={retry} />
      {search.viewLinks.map((link) => (
        <LinkErrorBanner
          key={link.engine}
          link={link}
          hasEngineName={hasSeveralEngines}
          onRetry={retry}
        />
      ))}
      {staleEngine && <DisconnectedBanner siteId={siteId} engine={staleEngine} />}
    </>
  );
}

interface LinkErrorBannerProps {
  link: PropertyLinkWithStatus;
  hasEngineName: boolean;
  onRetry: () => void;
}

function LinkErrorBanner(props: LinkErrorBannerProps) {
  const errorCode = useLinkErrorCode(props.link);
  return errorCode && <RefreshErrorBanner {...props} errorCode={errorCode} />;
}
