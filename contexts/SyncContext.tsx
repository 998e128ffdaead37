import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useSyncExternalStore,
  type ReactNode,
} from 'react';

import {
  createSyncController,
  type SyncController,
  type SyncState,
} from '~/lib/sync/syncController';
import { useForegroundEffect } from '~/lib/tasks/useForegroundEffect';

import { useRuntime } from './RuntimeContext';

const SyncContext = createContext<SyncController | null>(null);

export function SyncProvider({ children }: { children: ReactNode }) {
  const runtime = useRuntime();
  const controller = useMemo(() => createSyncController(runtime), [runtime]);
  useEffect(() => controller.start(), [controller]);
  // The user should not have to wait out a retry delay that grew while the app was away.
  useForegroundEffect(
    useCallback(() => {
      if (controller.getState().status.type === 'failed') controller.retry();
    }, [controller])
  );
  return <SyncContext value={controller}>{children}</SyncContext>;
}

interface SyncStatusResult extends SyncState {
  /** Firestore failed or is unreachable. A document that is held back does not count. */
  hasBlockingError: boolean;
  retry: () => void;
}

export function useSyncStatus(): SyncStatusResult {
  const controller = use(SyncContext);
  if (!controller) throw new Error('useSyncStatus was called outside SyncProvider.');
  const state = useSyncExternalStore(controller.subscribe, controller.getState);
  return { ...state, hasBlockingError: state.status.type === 'failed', retry: controller.retry };
}
