import { useMemo, useSyncExternalStore } from 'react';

import { useEntitlement } from '~/contexts/EntitlementContext';
import { useRuntime } from '~/contexts/RuntimeContext';
import type { ErrorCode } from '~/contracts/errors';
import { isLinkActive } from '~/lib/connections/activeLink';
import { isReconnectError } from '~/lib/connections/callWithCredentials';
import type { PropertyLinkWithStatus } from '~/lib/connections/connectionStore';
import { useIsOnline } from '~/lib/network/useIsOnline';
import type { TaskState } from '~/lib/tasks/taskStore';

import { getSearchTaskKey } from './refreshSearchFigures';

/** These fail every link alike, so a screen reports them once and names no engine. */
const SERVER_ERROR_CODES: readonly ErrorCode[] = [
  'serverUnreachable',
  'unauthenticated',
  'rateLimited',
];

const isServerError = (errorCode: ErrorCode) => SERVER_ERROR_CODES.includes(errorCode);

/** A failure that neither the offline, the reconnect nor the server banner reports. */
const isLinkError = (errorCode: ErrorCode) =>
  errorCode !== 'offline' && !isReconnectError(errorCode) && !isServerError(errorCode);

export function useServerErrorCode(links: readonly PropertyLinkWithStatus[]): ErrorCode | null {
  return useFirstErrorCode(links, isServerError);
}

export function useLinkErrorCode(link: PropertyLinkWithStatus): ErrorCode | null {
  return useFirstErrorCode([link], isLinkError);
}

/** How many of `links` failed for a reason that a retry can resolve. */
export function useRetryableFailureCount(links: readonly PropertyLinkWithStatus[]): number {
  const { tasks } = useRuntime();
  const taskKeys = useTaskKeys(links);
  const isRetryable = (state: TaskState) =>
    state.status === 'failed' && isLinkError(state.errorCode) && state.errorCode !== 'noAccess';
  return useSyncExternalStore(
    tasks.subscribe,
    () => taskKeys.map(tasks.getState).filter(isRetryable).length
  );
}

/** Whether any of `links` is being refreshed, or is about to be. For a site that has no figures. */
export function useIsAwaitingFigures(links: readonly PropertyLinkWithStatus[]): boolean {
  const { tasks } = useRuntime();
  const taskKeys = useTaskKeys(links);
  return useSyncExternalStore(tasks.subscribe, () =>
    taskKeys.some((key) => tasks.getState(key).status !== 'failed')
  );
}

function useFirstErrorCode(
  links: readonly PropertyLinkWithStatus[],
  isReported: (errorCode: ErrorCode) => boolean
): ErrorCode | null {
  const { tasks } = useRuntime();
  const taskKeys = useTaskKeys(links);
  return useSyncExternalStore(tasks.subscribe, () => {
    for (const key of taskKeys) {
      const state = tasks.getState(key);
      if (state.status === 'failed' && isReported(state.errorCode)) return state.errorCode;
    }
    return null;
  });
}

/** The refresh tasks that can run now: none while offline, and none for an inactive link. */
function useTaskKeys(links: readonly PropertyLinkWithStatus[]): string[] {
  const isOnline = useIsOnline();
  const tierState = useEntitlement();
  return useMemo(
    () => links.filter((link) => isOnline && isLinkActive(link, tierState)).map(getSearchTaskKey),
    [links, isOnline, tierState]
  );
}
