import { useCallback } from 'react';

import { useRuntime } from '~/contexts/RuntimeContext';
import { readTierState } from '~/lib/billing/assertAllowed';
import type { SqlReader } from '~/lib/database/database';
import { useDatabaseQuery } from '~/lib/database/useDatabaseQuery';
import { listSites } from '~/lib/sites/siteStore';
import { useForegroundEffect } from '~/lib/tasks/useForegroundEffect';

import { checkSites } from './checkSites';

/** Holds only what decides which sites to check, so that no other write starts a check. */
async function readMonitoredSites(reader: SqlReader) {
  const sites = (await listSites(reader)).map(({ id, domain }) => ({ id, domain }));
  return { sites, isPro: (await readTierState(reader)).isPro };
}

/**
 * Checks the sites that are due on open, on return to the foreground, on reconnection, and when a
 * site is saved or arrives by sync. `Monitors` mounts it once.
 */
export function useSslMonitor(): void {
  const runtime = useRuntime();
  const monitored = useDatabaseQuery(['monitoredSites'], readMonitoredSites);
  useForegroundEffect(
    useCallback(() => monitored && checkSites(runtime, monitored.sites), [runtime, monitored])
  );
}
