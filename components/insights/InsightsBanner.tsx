import { DisconnectedBanner } from '~/components/search/DisconnectedBanner';
import { RefreshStatusBanner } from '~/components/search/RefreshStatusBanner';
import { useSite } from '~/contexts/SiteContext';
import type { SiteInsights } from '~/lib/insights/useInsights';

export function InsightsBanner({ state }: { state: SiteInsights }) {
  return (
    <RefreshStatusBanner
      link={state.link}
      refreshState={state.refreshState}
      onRetry={state.refresh}
      unlinkedContent={<DisconnectedBanner siteId={useSite().id} engine="google" />}
    />
  );
}
