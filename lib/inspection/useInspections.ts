import { useState } from 'react';

import { useRuntime } from '~/contexts/RuntimeContext';
import { useSite } from '~/contexts/SiteContext';
import { useDatabaseQuery } from '~/lib/database/useDatabaseQuery';
import { useCurrentLanguage } from '~/lib/i18n/useFormatter';
import { useRunBlocker } from '~/lib/tasks/useRunBlocker';
import { useTaskState } from '~/lib/tasks/useTaskState';

import { readInspectionOverview } from './inspectionOverview';
import { getInspectionTaskKey, runInspection } from './runInspection';

/** The current site's inspections, and the page whose result is open. */
export function useInspections() {
  const runtime = useRuntime();
  const site = useSite();
  const language = useCurrentLanguage();
  const runBlocker = useRunBlocker();
  const overview = useDatabaseQuery(['inspectionOverview', site.id, site.domain], (database) =>
    readInspectionOverview(database, site)
  );
  const [openUrl, setOpenUrl] = useState<string | null>(null);
  const [requestedUrl, setRequestedUrl] = useState('');
  const requestState = useTaskState(getInspectionTaskKey(site.domain, requestedUrl));
  const openState = useTaskState(getInspectionTaskKey(site.domain, openUrl ?? ''));

  const link = overview?.link;
  const canInspect = link?.status === 'active' && runBlocker === null;

  /** While Google cannot be asked, opens the stored result of `url` if there is one. */
  function inspectUrl(url: string) {
    if (!canInspect) {
      if (overview?.pages.some(({ latest }) => latest.url === url)) setOpenUrl(url);
      return;
    }
    setRequestedUrl(url);
    setOpenUrl(url);
    void runInspection(runtime, { site, link, url, language });
  }

  return {
    overview,
    canInspect,
    inspectUrl,
    /** The most recent request, which goes on after its sheet is closed. */
    request: { url: requestedUrl, state: requestState },
    openUrl,
    openState,
    setOpenUrl,
  };
}
