import { useIsFocused } from 'expo-router';
import { useCallback } from 'react';

import { useRuntime } from '~/contexts/RuntimeContext';
import { findActiveLink } from '~/lib/connections/activeLink';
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
  return {
    insights,
    activeLink: await findActiveLink(reader, { siteId, engine: 'google' }),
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
  const stored = useDatabaseQuery(['insights', siteId], (database) =>
    readSiteInsights(database, siteId)
  );
  const activeLink = stored?.activeLink ?? null;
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
    activeLink,
    opportunities: stored?.opportunities ?? null,
    errorCode,
    isRead: stored !== undefined,
    isFetchingFirst: !insights && activeLink !== null && isOnline && errorCode === null,
    refresh: () => refreshInsights(runtime, siteId, { force: true }),
  };
}
