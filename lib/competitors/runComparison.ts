import pLimit from 'p-limit';

import { AppError } from '~/contracts/errors';
import { getAuditTaskKey, runAudit } from '~/lib/audit/runAudit';
import { getTargetKey, listRunOwners, type RunTarget } from '~/lib/runs/runTarget';
import type { Runtime } from '~/lib/services/runtime';
import { getSpeedTaskKey, runSpeedTest } from '~/lib/speed/runSpeedTest';
import type { TaskState, TaskStore } from '~/lib/tasks/taskStore';

import { COMPARED_STRATEGY, type ComparisonEntry, type ScoreColumn } from './comparison';

/**
 * A row has one request in flight at a time. Android's HTTP client allows five per host, so four
 * leave one for the rest of the app.
 */
export const MAX_CONCURRENT_ROW_COUNT = 4;

const limitConcurrency = pLimit(MAX_CONCURRENT_ROW_COUNT);

type ComparisonRuntime = Pick<Runtime, 'backend' | 'clock' | 'database' | 'tasks'>;

const STEPS = {
  audit: { getTaskKey: getAuditTaskKey, run: runAudit },
  speed: {
    getTaskKey: (target: RunTarget) => getSpeedTaskKey(target, COMPARED_STRATEGY),
    run: (runtime: ComparisonRuntime, target: RunTarget) =>
      runSpeedTest(runtime, target, COMPARED_STRATEGY),
  },
};

/** The audit is the quicker step, so it goes first. */
const ALL_STEPS: ScoreColumn[] = ['audit', 'speed'];

/** The step in flight. A row that waits for its turn has no progress. */
export type RowProgress = ScoreColumn;

export interface RunAllProgress {
  completedCount: number;
  totalCount: number;
}

export function getRowTarget(
  site: RunTarget['site'],
  { competitorId, domain }: Pick<ComparisonEntry, 'competitorId' | 'domain'>
): RunTarget {
  return competitorId === null ? { site } : { site, competitor: { id: competitorId, domain } };
}

export function getRowTaskKey(target: RunTarget): string {
  return `comparisonRow:${getTargetKey(target)}`;
}

export function getRunAllTaskKey(siteId: string): string {
  return `comparison:${siteId}`;
}

/** Runs `steps` when the queue has room. A failed step does not stop the next; it fails the row. */
export function runRow(
  runtime: ComparisonRuntime,
  target: RunTarget,
  steps: ScoreColumn[] = ALL_STEPS
): Promise<TaskState> {
  const { database, tasks } = runtime;
  return tasks.run<RowProgress>(getRowTaskKey(target), ({ signal, reportProgress }) => {
    async function runSteps() {
      let failure: AppError | undefined;
      for (const step of steps) {
        const owners = await listRunOwners(database, target);
        if (owners.length === 0 || signal.aborted) return;
        reportProgress(step);
        const { getTaskKey, run } = STEPS[step];
        const state = await forwardCancel(
          tasks,
          signal,
          [getTaskKey(target)],
          run(runtime, target)
        );
        if (state.status === 'failed') {
          failure ??= new AppError(state.errorCode, `The ${step} step of the row failed.`);
        }
      }
      if (failure) throw failure;
    }
    // A cancelled row ends at once, also while it waits behind the rows of another site.
    const aborted = new Promise<void>((resolve) =>
      signal.addEventListener('abort', () => resolve())
    );
    return Promise.race([limitConcurrency(runSteps), aborted]);
  });
}

/** Repeats only the steps that failed, so that a good result costs no second PageSpeed run. */
export function retryRow(runtime: ComparisonRuntime, target: RunTarget): Promise<TaskState> {
  const failedSteps = ALL_STEPS.filter(
    (step) => runtime.tasks.getState(STEPS[step].getTaskKey(target)).status === 'failed'
  );
  return runRow(runtime, target, failedSteps);
}

/** Runs the steps that have no stored result, in each of `entries`. */
export async function runMissingSteps(
  runtime: ComparisonRuntime,
  site: RunTarget['site'],
  entries: ComparisonEntry[]
): Promise<void> {
  await Promise.all(
    entries.map((entry) => {
      const steps = ALL_STEPS.filter((step) => entry[step] === null);
      return steps.length > 0 ? runRow(runtime, getRowTarget(site, entry), steps) : null;
    })
  );
}

/** Runs every row, as a task whose progress is `RunAllProgress`. Each row reports its own failure. */
export function runAllRows(
  runtime: ComparisonRuntime,
  site: RunTarget['site'],
  entries: ComparisonEntry[]
): Promise<TaskState> {
  const { tasks } = runtime;
  return tasks.run<RunAllProgress>(
    getRunAllTaskKey(site.id),
    async ({ signal, reportProgress }) => {
      if (signal.aborted) return;
      const targets = entries.map((entry) => getRowTarget(site, entry));
      const totalCount = targets.length;
      let completedCount = 0;
      reportProgress({ completedCount, totalCount });
      const allRowsDone = Promise.all(
        targets.map(async (target) => {
          await runRow(runtime, target);
          completedCount += 1;
          reportProgress({ completedCount, totalCount });
        })
      );
      await forwardCancel(tasks, signal, targets.map(getRowTaskKey), allRowsDone);
    }
  );
}

/** Awaits `completion`, and cancels the tasks under `taskKeys` if `signal` aborts first. */
function forwardCancel<Result>(
  tasks: TaskStore,
  signal: AbortSignal,
  taskKeys: string[],
  completion: Promise<Result>
): Promise<Result> {
  const cancelTasks = () => taskKeys.forEach((taskKey) => tasks.cancel(taskKey));
  signal.addEventListener('abort', cancelTasks);
  return completion.finally(() => signal.removeEventListener('abort', cancelTasks));
}
