import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useEntitlement } from '~/contexts/EntitlementContext';
import { useRuntime } from '~/contexts/RuntimeContext';
import type { PropertyLink } from '~/lib/connections/connectionStore';
import { usePropertyLinks } from '~/lib/connections/useConnections';
import { useIsOnline } from '~/lib/network/useIsOnline';
import type { TaskState } from '~/lib/tasks/taskStore';

import { getSearchTaskKey, refreshSearchFigures } from './refreshSearchFigures';

const IDLE_STATE: TaskState = { status: 'idle' };

/**
 * Refreshes the figures that are due on open, on return to the foreground, on reconnection, and
 * when a link or the tier changes. Mount it once, in the root layout.
 */
export function useSearchRefresh(): void {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const links = usePropertyLinks();
  const { isPro, firstSiteId } = useEntitlement();

  useEffect(() => {
    if (!isOnline || !links?.length) return;
    void refreshSearchFigures(runtime);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshSearchFigures(runtime);
    });
    return () => subscription.remove();
  }, [runtime, isOnline, links, isPro, firstSiteId]);
}

/** The first failed refresh of `links`, or else a running one. */
export function useSearchRefreshState(links: readonly PropertyLink[]): TaskState {
  const { tasks } = useRuntime();
  return useSyncExternalStore(tasks.subscribe, () => {
    const states = links.map((link) => tasks.getState(getSearchTaskKey(link)));
    return (
      states.find(({ status }) => status === 'failed') ??
      states.find(({ status }) => status === 'running') ??
      IDLE_STATE
    );
  });
}
