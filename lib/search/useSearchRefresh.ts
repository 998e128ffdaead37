import { useCallback, useSyncExternalStore } from 'react';

import { useEntitlement } from '~/contexts/EntitlementContext';
import { useRuntime } from '~/contexts/RuntimeContext';
import type { ErrorCode } from '~/contracts/errors';
import { isReconnectError } from '~/lib/connections/callWithCredentials';
import type { PropertyLink, PropertyLinkWithStatus } from '~/lib/connections/connectionStore';
import { useDatabaseQuery } from '~/lib/database/useDatabaseQuery';
import { useIsOnline } from '~/lib/network/useIsOnline';
import { useForegroundEffect } from '~/lib/tasks/useForegroundEffect';
import { useTaskState } from '~/lib/tasks/useTaskState';

import {
  canRefreshLink,
  getSearchTaskKey,
  listRefreshableLinks,
  refreshSearchFigures,
} from './refreshSearchFigures';

/**
 * Refreshes the figures that are due on open, on return to the foreground, on reconnection, and
 * when a link or the tier changes. `Monitors` mounts it once.
 */
export function useSearchRefresh(): void {
  const runtime = useRuntime();
  const links = useDatabaseQuery(['refreshableLinks'], listRefreshableLinks);
  useForegroundEffect(
    useCallback(() => links?.length && refreshSearchFigures(runtime), [runtime, links])
  );
}

/** Why the last refresh of `link` failed, unless a banner of its own already says so. */
export function useRefreshErrorCode(link: PropertyLink): ErrorCode | null {
  const state = useTaskState(getSearchTaskKey(link));
  if (state.status !== 'failed') return null;
  const { errorCode } = state;
  // Reconnection repeats the refresh by itself.
  const isNetworkError = errorCode === 'offline' || errorCode === 'connectionLost';
  return isNetworkError || isReconnectError(errorCode) ? null : errorCode;
}

/** Whether any of `links` is being refreshed, or is about to be. For a site that has no figures. */
export function useIsAwaitingFigures(links: readonly PropertyLinkWithStatus[]): boolean {
  const { tasks } = useRuntime();
  const isOnline = useIsOnline();
  const tierState = useEntitlement();
  const isPending = (link: PropertyLinkWithStatus) =>
    canRefreshLink(link, tierState) && tasks.getState(getSearchTaskKey(link)).status !== 'failed';
  return useSyncExternalStore(tasks.subscribe, () => isOnline && links.some(isPending));
}
