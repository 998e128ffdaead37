import { useIsFocused } from 'expo-router';
import { useCallback } from 'react';

import { useEntitlement } from '~/contexts/EntitlementContext';
import { useRuntime } from '~/contexts/RuntimeContext';
import { isLinkActive } from '~/lib/connections/activeLink';
import { listPropertyLinks } from '~/lib/connections/connectionStore';
import type { SqlReader } from '~/lib/database/database';
import { useDatabaseQuery } from '~/lib/database/useDatabaseQuery';
import { listKeywords } from '~/lib/keywords/keywordStore';
import { useIsOnline } from '~/lib/network/useIsOnline';
import { useForegroundEffect } from '~/lib/tasks/useForegroundEffect';
import { useTaskState } from '~/lib/tasks/useTaskState';

import { findInsights } from './insightsStore';
import { getInsightsTaskKey, refreshInsights } from './refreshInsights';
import { selectUntrackedOpportunities } from './untrackedOpportunities';

async function readSiteInsights(reader: SqlReader, siteId: string) {
  const insights = await findInsights(reader, siteId, 'recent');
  const links = await listPropertyLinks(reader, siteId);
  return {
    insights,
    link: links.find(({ engine }) => engine === 'google') ?? null,
    opportunities:
      insights && selectUntrackedOpportunities(insights, await listKeywords(reader, siteId)),
  };
}

export type SiteInsights = ReturnType<typeof useInsights>;

/** The site's stored insights, refreshed while they show. */
export function useInsights(siteId: string) {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const tierState = useEntitlement();
  const stored = useDatabaseQuery(['insights', siteId], (database) =>
    readSiteInsights(database, siteId)
  );
  const link = stored?.link ?? null;
  const activeLink = link && isLinkActive(link, tierState) ? link : null;
  const insights = stored?.insights ?? null;
  const refreshState = useTaskState(getInsightsTaskKey(siteId, 'recent'));
  const errorCode = activeLink && refreshState.status === 'failed' ? refreshState.errorCode : null;

  useForegroundEffect(
    useCallback(() => {
      if (isFocused && activeLink) void refreshInsights(runtime, siteId);
    }, [runtime, siteId, isFocused, activeLink])
  );

  return {
    insights,
    link,
    activeLink,
    opportunities: stored?.opportunities ?? null,
    refreshState,
    errorCode,
    isLoaded: stored !== undefined,
    isAwaitingInsights: !insights && activeLink !== null && isOnline && errorCode === null,
    refresh: () => refreshInsights(runtime, siteId, { force: true }),
  };
}
