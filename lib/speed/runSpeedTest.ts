import { measureSpeedContract, type Strategy } from '~/contracts/speed';
import {
  assertTargetAllowed,
  getTargetKey,
  listRunOwners,
  type RunTarget,
} from '~/lib/runs/runTarget';
import type { Runtime } from '~/lib/services/runtime';
import type { TaskState } from '~/lib/tasks/taskStore';

import { insertSpeedRun } from './speedRunStore';

/** PageSpeed reports no progress, so the screen estimates it from the elapsed time. */
export interface SpeedProgress {
  startedAtMs: number;
}

export function getSpeedTaskKey(target: RunTarget, strategy: Strategy): string {
  return `speed:${getTargetKey(target)}:${strategy}`;
}

/** Tests the target as a task whose progress is `SpeedProgress`. A failure stores nothing. */
export function runSpeedTest(
  { backend, clock, database, tasks }: Pick<Runtime, 'backend' | 'clock' | 'database' | 'tasks'>,
  target: RunTarget,
  strategy: Strategy
): Promise<TaskState> {
  const { site, competitor } = target;
  const taskKey = getSpeedTaskKey(target, strategy);

  return tasks.run<SpeedProgress>(taskKey, async ({ signal, reportProgress }) => {
    reportProgress({ startedAtMs: clock.getTimeMs() });
    await assertTargetAllowed(database, target);
    const { domain } = competitor ?? site;
    // `onProgress` selects the streaming transport that the contract asks for.
    const options = { signal, onProgress: () => undefined };
    const result = await backend.call(measureSpeedContract, { domain, strategy }, options);

    await database.runTransaction(async (transaction) => {
      const ranAtMs = clock.getTimeMs();
      for (const owner of await listRunOwners(transaction, target)) {
        await insertSpeedRun(transaction, { ...result, ...owner, strategy, ranAtMs });
      }
    });
  });
}
