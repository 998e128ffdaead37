import { useRuntime } from '~/contexts/RuntimeContext';
import type { Strategy } from '~/contracts/speed';
import type { Site } from '~/lib/sites/site';
import { useTaskState } from '~/lib/tasks/useTaskState';

import { getSpeedTaskKey, runSpeedTest, type SpeedProgress } from './runSpeedTest';

export type SpeedTest = ReturnType<typeof useSpeedTest>;

export function useSpeedTest(site: Site, strategy: Strategy) {
  const runtime = useRuntime();
  const taskKey = getSpeedTaskKey({ site }, strategy);
  return {
    strategy,
    state: useTaskState<SpeedProgress>(taskKey),
    start: () => void runSpeedTest(runtime, { site }, strategy),
    cancel: () => runtime.tasks.cancel(taskKey),
  };
}
