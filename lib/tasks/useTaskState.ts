import { useSyncExternalStore } from 'react';

import { useRuntime } from '~/contexts/RuntimeContext';
import { useIsOnline } from '~/lib/network/useIsOnline';

import type { TaskState } from './taskStore';

const CONNECTION_LOST_STATE = { status: 'failed', errorCode: 'connectionLost' } as const;

/** Once the device is online again, an `offline` failure reads as `connectionLost`. */
export function useTaskState<Progress = never>(key: string): TaskState<Progress> {
  const { tasks } = useRuntime();
  const isOnline = useIsOnline();
  const state = useSyncExternalStore(tasks.subscribe, () => tasks.getState(key));
  const isReconnected = isOnline && state.status === 'failed' && state.errorCode === 'offline';
  return isReconnected ? CONNECTION_LOST_STATE : (state as TaskState<Progress>);
}
