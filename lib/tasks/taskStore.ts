import { getErrorCode, type ErrorCode } from '~/contracts/errors';
import { createEmitter, type Subscribe } from '~/lib/emitter';

export type TaskState<Progress = unknown> =
  | { status: 'idle' }
  | { status: 'running'; progress: Progress | null }
  | { status: 'failed'; errorCode: ErrorCode };

export interface TaskContext<Progress> {
  signal: AbortSignal;
  reportProgress: (progress: Progress) => void;
}

/** Long work that outlives the screen that started it. Tasks write their results to SQLite. */
export interface TaskStore {
  /**
   * Starts `execute`, or joins the task already running under `key`. Resolves to the final state and
   * never rejects. A cancelled task ends as `idle`.
   */
  run<Progress>(
    key: string,
    execute: (context: TaskContext<Progress>) => Promise<void>
  ): Promise<TaskState>;
  cancel(key: string): void;
  /** Cancels every task, waits for them to end and forgets their failures. */
  cancelAll(): Promise<void>;
  getState(key: string): TaskState;
  subscribe: Subscribe;
}

const IDLE_STATE: TaskState = { status: 'idle' };

export function createTaskStore(): TaskStore {
  const states = new Map<string, TaskState>();
  const runningTasks = new Map<
    string,
    { controller: AbortController; completion: Promise<TaskState> }
  >();
  const changes = createEmitter();

  function setState(key: string, state: TaskState): TaskState {
    if (state.status === 'idle') states.delete(key);
    else states.set(key, state);
    changes.emit();
    return state;
  }

  return {
    run(key, execute) {
      const runningTask = runningTasks.get(key);
      if (runningTask) return runningTask.completion;

      const controller = new AbortController();
      const { signal } = controller;
      const reportProgress = (progress: unknown) => {
        const isCurrent = runningTasks.get(key)?.controller === controller;
        if (isCurrent) setState(key, { status: 'running', progress });
      };
      const completion = Promise.resolve()
        .then(() => execute({ signal, reportProgress }))
        .then(
          () => IDLE_STATE,
          (error: unknown) => getStateAfterError(error, signal)
        )
        .then((state) => {
          runningTasks.delete(key);
          return setState(key, state);
        });
      runningTasks.set(key, { controller, completion });
      setState(key, { status: 'running', progress: null });
      return completion;
    },
    cancel: (key) => runningTasks.get(key)?.controller.abort(),
    async cancelAll() {
      const tasks = [...runningTasks.values()];
      for (const { controller } of tasks) controller.abort();
      await Promise.all(tasks.map(({ completion }) => completion));
      for (const [key, { status }] of states) if (status === 'failed') states.delete(key);
      changes.emit();
    },
    getState: (key) => states.get(key) ?? IDLE_STATE,
    subscribe: changes.subscribe,
  };
}

function getStateAfterError(error: unknown, signal: AbortSignal): TaskState {
  const errorCode = getErrorCode(error);
  if (signal.aborted || errorCode === 'cancelled') return IDLE_STATE;
  if (errorCode === 'internal') console.error('A task failed with an unexpected error.', error);
  return { status: 'failed', errorCode };
}
