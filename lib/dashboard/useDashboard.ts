import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '~/contexts/RuntimeContext';
import { readSetting, writeSetting } from '~/lib/database/settingsStore';
import { useDatabaseQuery } from '~/lib/database/useDatabaseQuery';

import { moveSite, type MoveDirection } from './moveSite';
import { readSiteChecks } from './siteChecks';
import { listSiteSummaries } from './siteSummary';
import { SITE_SORT_SETTING, type SiteSort } from './sortSummaries';

export function useSiteSummaries() {
  const { clock } = useRuntime();
  return useDatabaseQuery(['siteSummaries'], (database) =>
    listSiteSummaries(database, clock.getTimeMs())
  );
}

export function useSiteChecks(siteId: string) {
  const { clock } = useRuntime();
  return useDatabaseQuery(['siteChecks', siteId], async (database) => {
    const getChecks = await readSiteChecks(database, clock.getTimeMs());
    return getChecks(siteId);
  });
}

/** The Dashboard's sort, which each device remembers for itself. */
export function useSiteSort() {
  const { database } = useRuntime();
  const sort = useDatabaseQuery(['siteSort'], (reader) => readSetting(reader, SITE_SORT_SETTING));
  const { mutate: setSort } = useMutation({
    mutationFn: (value: SiteSort) =>
      database.runTransaction((transaction) => writeSetting(transaction, SITE_SORT_SETTING, value)),
  });
  return { sort, setSort };
}

export function useMoveSite() {
  const runtime = useRuntime();
  return useMutation({
    // Quick taps run one after another, each on the order that the one before it left.
    scope: { id: 'moveSite' },
    mutationFn: ({ siteId, direction }: { siteId: string; direction: MoveDirection }) =>
      moveSite(runtime, siteId, direction),
  }).mutate;
}
