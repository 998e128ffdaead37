import { useIsFocused } from 'expo-router';
import { useCallback, useState } from 'react';

import { useEntitlement } from '~/contexts/EntitlementContext';
import { useRuntime } from '~/contexts/RuntimeContext';
import { ENGINES, type Engine } from '~/contracts/engine';
import { isLinkActive } from '~/lib/connections/activeLink';
import { listPropertyLinks } from '~/lib/connections/connectionStore';
import type { SqlReader } from '~/lib/database/database';
import { useDatabaseQuery } from '~/lib/database/useDatabaseQuery';
import { useForegroundEffect } from '~/lib/tasks/useForegroundEffect';
import { useTaskState } from '~/lib/tasks/useTaskState';

import { listKeywordWindows, readKeywordList } from './keywordFiguresStore';
import { getKeywordTaskKey, refreshKeywords } from './refreshKeywords';

/** The engines that are linked or still have figures, and the one to show first. */
async function readKeywordSources(reader: SqlReader, siteId: string) {
  const links = await listPropertyLinks(reader, siteId);
  const sources = [...links, ...(await listKeywordWindows(reader, siteId))];
  const engines = ENGINES.filter((engine) => sources.some((source) => source.engine === engine));
  const linkedEngine = engines.find((engine) => links.some((link) => link.engine === engine));
  return { links, engines, defaultEngine: linkedEngine ?? engines[0] };
}

export type KeywordListState = ReturnType<typeof useKeywordList>;

/** The site's keywords with the selected engine's stored figures, refreshed while they show. */
export function useKeywordList(siteId: string) {
  const runtime = useRuntime();
  const [selectedEngine, selectEngine] = useState<Engine>();
  const sources = useDatabaseQuery(['keywordSources', siteId], (database) =>
    readKeywordSources(database, siteId)
  );
  const engines = sources?.engines ?? [];
  const engine =
    engines.find((option) => option === selectedEngine) ?? sources?.defaultEngine ?? 'google';
  const link = sources?.links.find((candidate) => candidate.engine === engine) ?? null;
  const storedList = useDatabaseQuery(['keywordList', siteId, engine], (database) =>
    readKeywordList(database, siteId, engine)
  );
  const list = sources && storedList;

  const isFocused = useIsFocused();
  const tierState = useEntitlement();
  const activeLink = link && isLinkActive(link, tierState) ? link : null;
  // A new count runs the effect again, so a keyword added here or by sync gets its figures.
  const keywordCount = list?.keywords.length;
  useForegroundEffect(
    useCallback(() => {
      if (isFocused && activeLink && keywordCount) {
        void refreshKeywords(runtime, activeLink);
      }
    }, [runtime, isFocused, activeLink, keywordCount])
  );

  return {
    list,
    engines,
    engine,
    selectEngine,
    link,
    activeLink,
    refreshState: useTaskState(getKeywordTaskKey({ siteId, engine })),
    refresh: () => refreshKeywords(runtime, { siteId, engine }, { force: true }),
  };
}
