import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReconnectBanner } from '~/components/connections/ReconnectBanner';
import { ServerErrorBanner } from '~/components/search/ServerErrorBanner';
import { Hero } from '~/components/ui/Hero';
import { OfflineBanner } from '~/components/ui/OfflineBanner';
import { Text } from '~/components/ui/Text';
import { useRuntime } from '~/contexts/RuntimeContext';
import type { SiteSummary } from '~/lib/dashboard/siteSummary';
import {
  countSitesNeedingAttention,
  getLastUpdatedAtMs,
  getSearchTotals,
} from '~/lib/dashboard/totals';
import { useFormatter } from '~/lib/i18n/useFormatter';
import { useLastUpdatedText } from '~/lib/i18n/useLastUpdatedText';
import { refreshSearchFigures } from '~/lib/search/refreshSearchFigures';
import { useIsAwaitingFigures } from '~/lib/search/useRefreshStatus';

import { ActiveSiteBanner } from './ActiveSiteBanner';
import { FailedRefreshBanner } from './FailedRefreshBanner';

interface DashboardHeroProps {
  summaries: readonly SiteSummary[];
  /** The search and sort controls. */
  children: ReactNode;
}

export function DashboardHero({ summaries, children }: DashboardHeroProps) {
  const { t } = useTranslation(['dashboard', 'search']);
  const { formatCount, formatDayRange } = useFormatter();
  const runtime = useRuntime();
  const links = useMemo(() => summaries.flatMap((summary) => summary.links), [summaries]);
  const isAwaitingFigures = useIsAwaitingFigures(links);
  const totals = getSearchTotals(summaries);
  const lastUpdatedText = useLastUpdatedText(getLastUpdatedAtMs(summaries));
  const attentionCount = countSitesNeedingAttention(summaries);
  const retryRefresh = () => void refreshSearchFigures(runtime);

  const siteCountText =
    totals && totals.siteCount < summaries.length
      ? t('totals.countedSites', { countedCount: totals.siteCount, siteCount: summaries.length })
      : t('totals.sites', { count: summaries.length });
  const captionParts = totals
    ? [siteCountText, totals.range ? formatDayRange(totals.range) : t('totals.latestWeek')]
    : [t(isAwaitingFigures ? 'search:loading.title' : 'totals.noFigures')];
  if (attentionCount > 0) captionParts.push(t('totals.attention', { count: attentionCount }));

  return (
    <Hero
      headline={
        totals
          ? t('totals.clicks', { count: totals.clicks, value: formatCount(totals.clicks) })
          : siteCountText
      }
      headlineVariant="display"
      caption={captionParts.join(' · ')}
      overlap={totals ? 104 : undefined}>
      {lastUpdatedText ? (
        <Text variant="caption" className="-mt-2.5 px-1">
          {lastUpdatedText}
        </Text>
      ) : null}
      <OfflineBanner />
      <ActiveSiteBanner summaries={summaries} />
      <ReconnectBanner />
      <ServerErrorBanner links={links} onRetry={retryRefresh} />
      <FailedRefreshBanner links={links} onRetry={retryRefresh} />
      {children}
    </Hero>
  );
}
