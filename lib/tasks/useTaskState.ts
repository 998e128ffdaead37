import { useSyncExternalStore } from 'react';

import { useRuntime } from '~/contexts/RuntimeContext';

import type { TaskState } from './taskStore';

export function useTaskState<Progress = never>(key: string): TaskState<Progress> {
  const { tasks } = useRuntime();
  return useSyncExternalStore(tasks.subscribe, () => tasks.getState(key)) as TaskState<Progress>;
}
