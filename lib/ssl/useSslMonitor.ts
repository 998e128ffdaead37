import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from '~/contexts/RuntimeContext';
import { readTierState } from '~/lib/billing/assertAllowed';
import type { SqlReader } from '~/lib/database/database';
import { useDatabaseQuery } from '~/lib/database/useDatabaseQuery';
import { useIsOnline } from '~/lib/network/useIsOnline';
import { listSites } from '~/lib/sites/siteStore';

import { checkSites } from './checkSites';

/** Holds only what decides which sites to check, so that no other write starts a check. */
async function readMonitoredSites(reader: SqlReader) {
  const sites = (await listSites(reader)).map(({ id, domain }) => ({ id, domain }));
  return { sites, isPro: (await readTierState(reader)).isPro };
}

/**
 * Checks the sites that are due on open, on return to the foreground, on reconnection, and when a
 * site is saved or arrives by sync. Mount it once, in the root layout.
 */
export function useSslMonitor(): void {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const monitored = useDatabaseQuery(['monitoredSites'], readMonitoredSites);

  useEffect(() => {
    if (!monitored || !isOnline) return;
    void checkSites(runtime, monitored.sites);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void checkSites(runtime, monitored.sites);
    });
    return () => subscription.remove();
  }, [runtime, monitored, isOnline]);
}
