import type { ReactNode } from 'react';

import { ReadOnlyBanner } from '~/components/billing/ReadOnlyBanner';
import { ReconnectBanner } from '~/components/connections/ReconnectBanner';
import { OfflineBanner } from '~/components/ui/OfflineBanner';
import { useIsSiteReadOnly } from '~/contexts/EntitlementContext';
import { useSite } from '~/contexts/SiteContext';
import { isReconnectError } from '~/lib/connections/callWithCredentials';
import type { PropertyLinkWithStatus } from '~/lib/connections/connectionStore';
import { useIsOnline } from '~/lib/network/useIsOnline';
import type { TaskState } from '~/lib/tasks/taskStore';

import { RefreshErrorBanner } from './RefreshErrorBanner';

interface RefreshStatusBannerProps {
  link: PropertyLinkWithStatus | null;
  refreshState: TaskState;
  onRetry: () => void;
  /** Shown while `link` is null. */
  unlinkedContent: ReactNode;
}

/** The one reason why the figures of one engine are not being updated, if there is one. */
export function RefreshStatusBanner({
  link,
  refreshState,
  onRetry,
  unlinkedContent,
}: RefreshStatusBannerProps) {
  const siteId = useSite().id;
  const isReadOnly = useIsSiteReadOnly(siteId);
  const isOnline = useIsOnline();

  if (isReadOnly) return <ReadOnlyBanner siteId={siteId} />;
  if (!isOnline) return <OfflineBanner />;
  if (!link) return unlinkedContent;
  if (link.status !== 'active') return <ReconnectBanner siteId={siteId} />;
  if (refreshState.status !== 'failed' || isReconnectError(refreshState.errorCode)) return null;
  return <RefreshErrorBanner link={link} errorCode={refreshState.errorCode} onRetry={onRetry} />;
}
