import { useCallback } from 'react';

import { useRuntime } from '~/contexts/RuntimeContext';
import { useDatabaseQuery } from '~/lib/database/useDatabaseQuery';
import type { Site } from '~/lib/sites/site';
import { useForegroundEffect } from '~/lib/tasks/useForegroundEffect';

import { refreshReportData } from './exportReport';
import { getSectionTimesMs, readReportData } from './reportData';
import type { ReportPeriod } from './reportOptions';

/** Which sections have data for `period`. What is missing is fetched while the user chooses. */
export function useSectionTimesMs(site: Site, period: ReportPeriod) {
  const runtime = useRuntime();
  useForegroundEffect(
    useCallback(() => refreshReportData(runtime, site.id, period), [runtime, site.id, period])
  );
  return useDatabaseQuery(['reportSections', site, period], async (database) =>
    getSectionTimesMs(await readReportData(database, site, period, runtime.clock.getTimeMs()))
  );
}
